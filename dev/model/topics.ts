import { Analyst } from '@wontak/contracts/conversations';
import type { Judgment } from '@wontak/contracts/facts';
import type { Topic } from './points/point';
import { sideOf, totalLean, type Table } from './views';
import type { Wording } from './wording';

interface TopicWords extends Record<Judgment | 'unknown' | 'factor', Wording> {
  asked: RegExp;
}

/** In the order in which a question is tried against them. Each verdict also reads after "물어보신". */
export const topics: Record<Topic, TopicWords> = {
  account: {
    asked:
      /비중|계좌|자산|포트|평단|물렸|몰빵|쏠|현금|내 수익|weight|portfolio|account|position|concentrat|too much|my (gain|loss)/i,
    positive: ['비중은 부담스러운 크기가 아니에요.', 'The position is not a heavy one.'],
    neutral: ['비중은 쏠렸다고 할 정도는 아니에요.', 'The position is not lopsided.'],
    negative: ['비중은 한 종목치고 큰 편이에요.', 'The position is large for a single stock.'],
    unknown: [
      '비중은 이 종목의 보유 내역이 없어 알 수 없어요.',
      'You have no registered position in this stock.',
    ],
    factor: [
      '한 종목이 흔들릴 때 계좌가 얼마나 따라 움직이는지가 살펴볼 요인이에요.',
      'The factor to consider is how far one stock can move the whole account.',
    ],
  },
  dividend: {
    asked: /배당|분배금|dividend|yield|payout/i,
    positive: ['배당은 눈여겨볼 만한 수준이에요.', 'The dividend is worth noticing.'],
    neutral: ['배당은 덤에 가까워요.', 'The dividend is more of an extra.'],
    negative: ['배당은 기대하기 어려워요.', 'There is little dividend to count on.'],
    unknown: ['배당은 지난 1년 기록에서 찾지 못했어요.', 'I found no payout in the past year.'],
    factor: [
      '배당은 이익에서 나오니 이익이 꾸준한지가 살펴볼 요인이에요.',
      'Payouts come from profit, so the factor to consider is how steady that is.',
    ],
  },
  valuation: {
    asked:
      /비싸|비싼|비쌀|싼|싸[다요]|[저고]평가|밸류|거품|가치|\bp[eb]r\b|p\/e|expensive|cheap|valu|pricey|bubble/i,
    positive: ['가격은 비싼 편이 아니에요.', 'The shares do not look expensive.'],
    neutral: ['가격은 싸지도 비싸지도 않아요.', 'The shares look neither cheap nor expensive.'],
    negative: ['가격은 비싼 편이에요.', 'The shares look expensive.'],
    unknown: [
      '가격 수준은 견줄 지표가 없어 말하기 어려워요.',
      'There is no ratio here to judge the price by.',
    ],
    factor: [
      '주가에 담긴 기대만큼 이익이 따라오는지가 살펴볼 요인이에요.',
      'The factor to consider is whether profit keeps up with what the price assumes.',
    ],
  },
  risk: {
    asked:
      /위험|리스크|걱정|불안|변동성|낙폭|부채|안전|환율|베타|beta|risk|danger|worr|safe|volatil|debt|downside|go wrong/i,
    positive: ['위험은 크지 않은 편이에요.', 'The risks look modest.'],
    neutral: ['위험은 보통 수준이에요.', 'The risks are about average.'],
    negative: ['위험은 가볍게 볼 수준이 아니에요.', 'The risks are not to be taken lightly.'],
    unknown: ['위험은 자료가 없어 재지 못했어요.', 'There is no data here to measure the risk.'],
    factor: [
      '나쁜 경우가 왔을 때 감당할 수 있는 크기인지가 살펴볼 요인이에요.',
      'The factor to consider is whether you could live with the bad case.',
    ],
  },
  earnings: {
    asked:
      /실적|매출|이익|적자|흑자|성장|마진|업황|\b(roe|eps)\b|earning|revenue|profit|sales|growth|margin|results/i,
    positive: ['실적은 좋은 흐름이에요.', 'Earnings are in good shape.'],
    neutral: ['실적은 어느 한쪽이라고 말하기 어려워요.', 'Earnings point neither way.'],
    negative: ['실적은 부진한 편이에요.', 'Earnings are on the weak side.'],
    unknown: ['실적은 자료가 없어 확인하지 못했어요.', 'There are no earnings here to check.'],
    factor: [
      '다음 분기에도 같은 흐름이 이어지는지가 살펴볼 요인이에요.',
      'The factor to consider is whether next quarter tells the same story.',
    ],
  },
  flows: {
    asked: /수급|외국인|외인|기관|누가 (사|팔)|foreign|institution|flows|who is (buy|sell)/i,
    positive: ['수급은 좋은 편이에요.', 'Big investors have been net buyers.'],
    neutral: ['수급은 엇갈리고 있어요.', 'Big investors are split.'],
    negative: ['수급은 약한 편이에요.', 'Big investors have been net sellers.'],
    unknown: ['수급은 이 종목에 자료가 없어요.', 'There are no investor flows on record for this stock.'],
    factor: [
      '수급은 금방 바뀌니 같은 방향이 이어지는지가 살펴볼 요인이에요.',
      'Flows turn quickly, so the factor to consider is whether they last.',
    ],
  },
  trend: {
    asked:
      /추세|차트|흐름|주가|올랐|오르|내렸|내리|떨어|빠[지졌]|상승|하락|과열|바닥|이동평균|일선|\b(rsi|macd)\b|average|trend|chart|momentum|price|ris(e|ing)|fall|drop|rally/i,
    positive: ['주가 흐름은 오름세예요.', 'The trend is up.'],
    neutral: ['주가 흐름은 방향이 뚜렷하지 않아요.', 'The trend has no clear direction.'],
    negative: ['주가 흐름은 내림세예요.', 'The trend is down.'],
    unknown: ['주가 흐름은 자료가 없어 읽지 못했어요.', 'There is no trend here to read.'],
    factor: [
      '주가와 실적이 같은 쪽을 가리키는지가 살펴볼 요인이에요.',
      'The factor to consider is whether price and earnings point the same way.',
    ],
  },
};

/** What the table knows of one topic, and the short answer that it adds up to. */
export function answerOn(topic: Topic, { dossier, views }: Table) {
  const claims = Analyst.options
    .flatMap((analyst) => views[analyst].claims)
    .filter((claim) => claim.topic === topic);
  const sides: Partial<Record<Topic, Judgment>> = {
    account:
      dossier.position === 'concentrated' ? 'negative' : dossier.values.weight < 10 ? 'positive' : 'neutral',
    risk: views.risk.stance,
    trend: views.technical.stance,
  };
  const side = sides[topic] ?? sideOf(totalLean(claims), 0.5);
  // An urgent claim that leans neither way only says that evidence is missing.
  const isKnown =
    topic === 'account' ? dossier.position !== 'none' : claims.some(({ lean, urgent }) => lean || !urgent);
  return { side, claims, isKnown, verdict: topics[topic][isKnown ? side : 'unknown'] };
}
