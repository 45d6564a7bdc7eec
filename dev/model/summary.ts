import { Analyst } from '@wontak/contracts/conversations';
import { intentOf } from './intent';
import { answerOn } from './topics';
import { signs, type Table } from './views';
import { leadInto, write, type Wording } from './wording';

type Side = 'positive' | 'negative';

const deciders: Record<Side, Record<Analyst | 'both', Wording>> = {
  positive: {
    both: [
      '[실적이 오름세를 뒷받침하고 있어요|실적과 주가 흐름이 함께 위를 가리켜요].',
      '[Earnings are backing up the rising trend|Earnings and the trend both point up].',
    ],
    technical: ['주가 흐름에 힘이 실려 있어요.', 'The trend has real strength behind it.'],
    fundamental: ['실적이 주가를 든든하게 받치고 있어요.', 'Earnings give the price solid support.'],
    risk: ['크게 잘못될 구석이 적어요.', 'There is little that looks likely to go wrong.'],
  },
  negative: {
    both: [
      '[실적과 주가 흐름이 함께 약해요|실적도 주가 흐름도 아래를 가리켜요].',
      '[Earnings and the trend are both weak|Earnings and the trend both point down].',
    ],
    technical: ['내림세가 멈췄다는 신호가 아직 없어요.', 'Nothing yet shows that the slide has ended.'],
    fundamental: ['실적이 지금 주가를 받쳐 주지 못해요.', 'Earnings do not support the price.'],
    risk: ['감수할 위험이 기대보다 커요.', 'The risks outweigh the promise.'],
  },
};

/** Grants the point of an analyst who was outweighed. */
const dissents: Record<Side, Record<Analyst, Wording>> = {
  positive: {
    risk: ['흔들릴 위험은 있지만,', 'The ride may be rough, but'],
    technical: ['주가 흐름은 아직 약하지만,', 'The chart is still weak, but'],
    fundamental: ['실적은 아쉽지만,', 'Results leave room for doubt, but'],
  },
  negative: {
    risk: ['큰 위험은 보이지 않지만,', 'No great danger shows, but'],
    technical: ['주가는 오르고 있지만,', 'The price is climbing, but'],
    fundamental: ['실적은 괜찮지만,', 'The business is sound, but'],
  },
};

const lines = {
  flagged: [
    '거래소 조치가 풀리기 전에는 다른 장점이 힘을 쓰기 어려워요.',
    'Until the exchange lifts its action, little else counts.',
  ],
  priceAhead: [
    '주가는 앞서가는데 이를 받칠 근거가 아직 모자라요.',
    'The price has run ahead of the evidence for it.',
  ],
  priceBehind: [
    '사업은 탄탄한데 주가가 아직 따라오지 않았어요.',
    'The business is sound, but the price has yet to respond.',
  ],
  softPrice: [
    '주가 흐름은 약하지만 더 나빠진다고 볼 근거도 모자라요.',
    'The trend is soft, but little else points to worse.',
  ],
  softEarnings: ['실적은 아쉽지만 주가는 버티고 있어요.', 'Results are soft, but the price is holding up.'],
  thin: ['한쪽으로 기울기에는 확인된 근거가 적어요.', 'Too little is known to lean either way.'],
  balanced: [
    '실적도 주가 흐름도 아직 방향을 정하지 못했어요.',
    'Neither earnings nor the trend has picked a direction.',
  ],
  changed: ['지난번과 달리', 'Unlike last time,'],
  asked: ['물어보신', 'As to your question,'],
  news: [
    '물어보신 뉴스는 제목뿐이라 판단에 넣지 않았어요.',
    'The news you asked about is only headlines, so it did not count.',
  ],
  other: ['물어보신 내용은 오늘 자료로는 답하기 어려워요.', "Today's evidence cannot answer your question."],
  orders: [
    '물어보신 매매 여부는 정해 드릴 수 없고, 아래 조건이 살펴볼 요인이에요.',
    'Whether to trade is your decision, and the conditions below are the factors to consider.',
  ],
} satisfies Record<string, Wording>;

function whyNeutral({ views: { technical, fundamental } }: Table) {
  if (technical.lacksEvidence) return lines.thin;
  if (technical.stance === 'positive') return lines.priceAhead;
  if (fundamental.stance === 'positive') return lines.priceBehind;
  if (technical.stance === 'negative') return lines.softPrice;
  if (fundamental.stance === 'negative') return lines.softEarnings;
  return fundamental.lacksEvidence ? lines.thin : lines.balanced;
}

function headline(table: Table) {
  const { dossier, views, judgment } = table;
  if (judgment === 'neutral') return write(whyNeutral(table), dossier);
  if (judgment === 'negative' && dossier.flags.length) return write(lines.flagged, dossier);

  const [first = 'risk', second] = (['fundamental', 'technical'] as const).filter(
    (analyst) => views[analyst].stance === judgment,
  );
  const decider = write(deciders[judgment][second ? 'both' : first], dossier);
  const dissenter = Analyst.options.find((analyst) => signs[views[analyst].stance] === -signs[judgment]);
  if (dissenter) return leadInto(write(dissents[judgment][dissenter], dossier), decider);
  const hasChanged = dossier.lastJudgment && dossier.lastJudgment !== judgment;
  return hasChanged ? leadInto(write(lines.changed, dossier), decider) : decider;
}

function answerQuestion(table: Table) {
  const { dossier } = table;
  const intent = intentOf(dossier.question);
  // The headline is itself the answer to a general question.
  if (!dossier.question || intent === 'overview' || intent === 'forecast') return [];
  if (intent === 'orders' || intent === 'news' || intent === 'other') return [write(lines[intent], dossier)];
  return [leadInto(write(lines.asked, dossier), write(answerOn(intent, table).verdict, dossier))];
}

export const writeSummary = (table: Table) => [headline(table), ...answerQuestion(table)].join(' ');
