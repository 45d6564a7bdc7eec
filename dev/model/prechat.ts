import { Analyst } from '@wontak/contracts/conversations';
import type { Metric } from '@wontak/contracts/facts';
import { metrics } from '@wontak/rules/facts';
import type { Dossier } from './dossier';
import { intentOf } from './intent';
import { linkSentences } from './link';
import type { Topic } from './points/point';
import { answerOn, topics } from './topics';
import { inBrief, signs, type Claim, type Table } from './views';
import { holds, leadInto, write, type Wording } from './wording';

const terms: [RegExp, Metric][] = [
  [/\bper\b|p\/e/i, 'per'],
  [/\bpbr\b/i, 'pbr'],
  [/\broe\b/i, 'roe'],
  [/\beps\b/i, 'eps'],
  [/\brsi\b/i, 'rsi14'],
  [/\bmacd\b/i, 'macd'],
  [/베타|beta/i, 'beta'],
  [/변동성|volatility/i, 'volatility'],
  [/낙폭|drawdown|deepest fall/i, 'maxDrawdown'],
  [/부채비율|debt ratio/i, 'debtRatio'],
  [/이동평균|이평선|일선|moving average/i, 'sma60'],
  [/이익률|margin/i, 'operatingMargin'],
  [/배당수익률|dividend yield/i, 'dividendYield'],
  [/시가총액|시총|market cap/i, 'marketCap'],
];
const namesFactor = /살펴볼 요인|factor to consider/;
const asksMeaning = /뭐|뭔|무엇|무슨|뜻|의미|설명|란\??$|what|mean|explain/i;

const lines = {
  orders: ['양쪽에서 살펴볼 요인을 하나씩 짚어 볼게요.', 'Here is one factor to consider on each side.'],
  forecast: [
    '앞으로의 주가는 알 수 없지만, 지금 자료가 어떤지는 말씀드릴 수 있어요.',
    'Nobody knows where the price goes next, but I can tell you how things stand.',
  ],
  overview: ['지금 자료에서 가장 눈에 띄는 것부터 말씀드릴게요.', 'Here is what stands out in the evidence.'],
  offerDebate: [
    '어느 쪽이 더 무거운지는 토론에서 세 분석가와 따져 볼게요.',
    'In the debate, the three analysts will weigh these against the rest.',
  ],
  offerOthers: [
    '토론에서는 있는 자료만으로 따져 볼게요.',
    'The debate will work from the evidence that there is.',
  ],
  offerHoldings: [
    '포트폴리오에 등록해 두시면 비중까지 함께 볼게요.',
    'Once it is registered in your portfolio, I can take its weight into account.',
  ],
  cannotAnswer: [
    '저는 이 종목의 시세와 실적 자료에 있는 것만 답할 수 있어요. 위험, 실적, 가격 수준, 주가 흐름, 배당 가운데 어떤 게 궁금하세요?',
    "I can only answer from this stock's prices and results. Would you like to hear about risk, earnings, valuation, the trend or the dividend?",
  ],
  noNews: [
    '이 종목의 최근 뉴스는 받아 둔 게 없어요. 대신 실적이나 주가 흐름은 숫자로 말씀드릴 수 있어요.',
    'I have no recent news for this stock. I can go through its earnings or its trend instead.',
  ],
  news: [
    '가장 최근 기사 제목은 {headline:예요}. 저는 제목만 볼 수 있어서, 그 내용이 실적으로 이어지는지가 살펴볼 요인이에요.',
    'The latest headline reads {headline}. I see only the title, so the factor to consider is whether it shows up in earnings.',
  ],
  worst: ['가장 신경 쓰이는 것을 꼽자면 {gist:예요}.', 'The main one is {gist}.'],
  term: ['{label:는}', '{label}, in plain words:'],
  figure: ['이 종목의 {label:는} {figure:예요}.', '{label} is {figure} for this stock.'],
  noFigure: ['이 종목 자료에는 그 수치가 없어요.', 'The evidence for this stock does not include it.'],
} satisfies Record<string, Wording>;

function explainTerm(metric: Metric, dossier: Dossier) {
  const words = { label: metrics[metric].label[dossier.language], figure: dossier.printed[metric] ?? '' };
  return [
    leadInto(write(lines.term, dossier, words), metrics[metric].meaning[dossier.language]),
    write(words.figure ? lines.figure : lines.noFigure, dossier, words),
  ];
}

/** The strongest fact for the stock and the strongest against it. */
function bothSides({ dossier, views }: Table, opening: Wording) {
  const claims = inBrief(
    Analyst.options.flatMap((analyst) => views[analyst].claims),
    dossier,
  );
  const ranked = claims.sort((a, b) => b.lean - a.lean);
  const extremes = ranked.filter((_, rank) => rank === 0 || rank === ranked.length - 1);
  return [write(opening, dossier), ...linkSentences(extremes, dossier)];
}

/** Whoever asks about risk wants the worst of it, however mild that is. */
function worstRisk(evidence: Claim[], dossier: Dossier) {
  const worst = evidence.find(({ lean, exchange }) => lean < 0 && exchange);
  return (
    worst?.exchange && [
      write(lines.worst, dossier, { gist: write(worst.exchange.gist, dossier) }),
      worst.sentence,
    ]
  );
}

function answerTopic(topic: Topic, table: Table) {
  const { dossier } = table;
  const { side, claims, isKnown, verdict } = answerOn(topic, table);
  const known = inBrief(claims, dossier);
  const fresh = known.filter(({ sentence }) => !holds(dossier.chat, sentence));
  const evidence = fresh.length ? fresh : known;
  const relevance = ({ urgent, lean }: Claim) => (urgent ? 10 : lean * signs[side] || -Math.abs(lean));
  const strongest = evidence.toSorted((a, b) => relevance(b) - relevance(a)).slice(0, 2);
  const body =
    (topic === 'risk' && worstRisk(known, dossier)) || linkSentences(strongest, dossier, signs[side]);
  const wayOn = topic === 'account' ? lines.offerHoldings : lines.offerOthers;
  const closing = namesFactor.test(body.join())
    ? []
    : [write(isKnown ? topics[topic].factor : wayOn, dossier)];
  return [write(verdict, dossier), ...body, ...closing];
}

function answer(table: Table) {
  const { dossier } = table;
  const { question, headlines } = dossier;
  const term = asksMeaning.test(question) && terms.find(([name]) => name.test(question));
  if (term) return explainTerm(term[1], dossier);
  const intent = intentOf(question);
  switch (intent) {
    case 'orders':
      // The API adds, in fixed words, that the moderator gives none.
      return bothSides(table, lines.orders);
    case 'forecast':
    case 'overview':
      return [...bothSides(table, lines[intent]), write(lines.offerDebate, dossier)];
    case 'news':
      return [
        write(headlines.length ? lines.news : lines.noNews, dossier, { headline: `“${headlines[0]}”` }),
      ];
    case 'other':
      return [write(lines.cannotAnswer, dossier)];
    default:
      return answerTopic(intent, table);
  }
}

export const writePrechatAnswer = (table: Table) => answer(table).join(' ');
