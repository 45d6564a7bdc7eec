import type { Exchange } from './exchange';

export const earningsExchanges = {
  betterProfit: {
    gist: ['이익 개선', 'the better profits'],
    objection: [
      '{who}, [이익이 좋아진 건 맞지만|나아진 이익은 반갑지만] [이미 발표된 숫자는 시장도 다 알아요|좋은 실적이 주가까지 지켜 주지는 않아요|그건 지난 분기의 성적표예요].',
      "{who}, profits have improved, but [the market has already read that report|good results don't shield a price].",
    ],
    question: [
      '[눈높이가 올라간 다음 분기에도 그만한 실적이 나올까요|높아진 눈높이를 다음 실적이 또 넘을 수 있을까요]?',
      '[Can the company repeat those profits now that expectations are higher|With expectations raised, can the next results clear the bar]?',
    ],
    concession: [
      '{who}, 눈높이가 올라간 만큼 다음 분기가 더 어려운 시험이라는 [데 동의해요|말씀은 옳아요].',
      '{who}, I agree that higher expectations make next quarter a harder test.',
    ],
  },
  worseProfit: {
    gist: ['실적 부진', 'the weak results'],
    objection: [
      '{who}, 실적이 나쁜 것과 회사가 위험한 것은 [구분하고 싶어요|다른 문제예요].',
      '{who}, a poor quarter and a company in danger are not the same thing.',
    ],
    question: [
      '[이 부진은 한 분기로 끝날 일인가요, 더 길게 갈 일인가요|부진이 언제쯤 끝날지 장부에 단서가 있나요]?',
      '[Is this one weak quarter, or the start of something longer|Do the books hint at when the weakness ends]?',
    ],
    concession: [
      '{who}, 부진이 얼마나 갈지 [지금 숫자만으로는 솔직히 알 수 없어요|저도 단정할 수는 없어요].',
      "{who}, I admit these figures can't say how long the weakness lasts.",
    ],
  },
  growth: {
    gist: ['매출 성장', 'the growth'],
    objection: [
      '{who}, 잘 크는 회사일수록 [속도가 조금만 줄어도 주가가 크게 반응해요|실망의 대가도 커요].',
      '{who}, the better a company grows, the [more a small slowdown hurts|higher the cost of a letdown].',
    ],
    question: [
      '성장이 한 번 주춤해도 지금 가격이 설명될까요?',
      "Would today's price still make sense after one slow quarter?",
    ],
    concession: [
      '{who}, 성장이 주춤하면 주가가 먼저 반응한다는 [지적은 옳아요|데 동의해요].',
      '{who}, you are right that the price would react first to a slowdown.',
    ],
  },
  steady: {
    gist: ['무난한 실적', 'the steady results'],
    objection: [
      '{who}, 실적이 무난하다고 주가까지 무난한 건 아니에요.',
      "{who}, steady results don't make a steady share price.",
    ],
    question: [
      '시장이 나빠질 때 이 정도 실적이 방패가 될까요?',
      'Would results like these be any shield in a bad market?',
    ],
    concession: [
      '{who}, 이 정도 실적으로 시장의 충격까지 막기는 어렵다는 데 동의해요.',
      '{who}, I agree that results like these would not stop a market shock.',
    ],
  },
  losses: {
    gist: ['적자', 'the losses'],
    objection: [
      '{who}, 적자라는 사실보다 중요한 건 버틸 수 있느냐예요.',
      '{who}, what matters more than the loss is whether it can be survived.',
    ],
    question: ['흑자로 돌아설 때까지 얼마나 걸릴까요?', 'How long until it turns a profit?'],
    concession: [
      '{who}, 흑자 전환 시점은 지금 자료로는 저도 말할 수 없어요.',
      '{who}, I concede that nothing here tells me when profit arrives.',
    ],
  },
  cheap: {
    gist: ['낮은 가격 부담', 'the modest valuation'],
    objection: [
      '{who}, 싼 주식은 [싼 채로 오래 머물기도 해요|더 싸지기도 해요].',
      '{who}, a cheap stock can [stay cheap for years|always get cheaper].',
    ],
    question: [
      '시장이 값을 낮게 매긴 데는 이유가 있지 않을까요?',
      'Might the market have a reason for pricing it low?',
    ],
    concession: [
      '{who}, 싸다는 것만으로 주가가 움직이지는 않는다는 말씀은 옳아요.',
      '{who}, I accept that cheapness alone moves nothing.',
    ],
  },
  dear: {
    gist: ['가격 부담', 'the rich valuation'],
    objection: [
      '{who}, 비싸다는 것만으로 위험하다고 하기는 어려워요.',
      '{who}, being expensive does not by itself make it dangerous.',
    ],
    question: ['그 가격 부담이 석 달 안에 문제가 될까요?', 'Will that valuation matter within three months?'],
    concession: [
      '{who}, 비싼 주식이 한동안 비싼 채로 갈 수 있다는 데 동의해요.',
      '{who}, I grant that an expensive stock can stay expensive for a good while.',
    ],
  },
  payout: {
    gist: ['배당', 'the dividend'],
    objection: [
      '{who}, 한 해 치 배당은 주가가 며칠만 밀려도 사라져요.',
      '{who}, a few bad days can erase a year of dividends.',
    ],
    question: ['지난 배당이 앞으로도 이어질까요?', 'Will past payouts continue?'],
    concession: [
      '{who}, 지난 배당이 앞날의 약속은 아니라는 점은 맞아요.',
      '{who}, it is true that past payouts promise nothing.',
    ],
  },
} satisfies Record<string, Exchange>;
