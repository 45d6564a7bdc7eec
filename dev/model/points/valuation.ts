import { earningsExchanges as over } from '../exchanges/earnings';
import type { Figures } from '../read-figures';
import { about } from './point';

const againstPeers = (f: Figures) => f.per / f.peerPer;
const hasNoPeers = (f: Figures) => Number.isNaN(f.peerPer);

export const valuationPoints = about('valuation', [
  {
    when: (f) => againstPeers(f) <= 0.85,
    lean: 0.75,
    says: [
      'PER이 {per:로} 동종 기업 {peerPer}보다 낮아서, [업종 안에서는 값이 가벼운 편이에요|같은 이익에 더 낮은 값이 매겨져 있어요].',
      "Its PER is {per} against peers' {peerPer}, so [it is one of the cheaper names in its field|the same profit carries a lower price here].",
    ],
    brief: [
      'PER이 {per:로} 동종 기업 {peerPer}보다 낮아요.',
      "Its PER of {per} is lower than peers' {peerPer}.",
    ],
    exchange: over.cheap,
  },
  {
    when: (f) => againstPeers(f) >= 1.2,
    lean: -0.75,
    says: [
      'PER이 {per:로} 동종 기업 {peerPer}보다 높아서, [업종 안에서는 값이 무거운 편이에요|남들보다 더 잘해야 설명되는 값이에요].',
      "Its PER is {per} against peers' {peerPer}, so [it is one of the dearer names in its field|it has to outdo them to justify the price].",
    ],
    brief: [
      'PER이 {per:로} 동종 기업 {peerPer}보다 높아요.',
      "Its PER of {per} is higher than peers' {peerPer}.",
    ],
    exchange: over.dear,
  },
  {
    when: (f) => againstPeers(f) > 0.85 && againstPeers(f) < 1.2,
    lean: 0,
    says: [
      'PER은 {per:로} 동종 기업 {peerPer}와 비슷해서, [싸지도 비싸지도 않은 값이에요|값은 제자리를 찾은 셈이에요].',
      "Its PER is {per} against peers' {peerPer}, [neither cheap nor dear|which is about the going rate].",
    ],
    brief: [
      'PER이 {per:로} 동종 기업 {peerPer}와 비슷해요.',
      "Its PER of {per} is close to peers' {peerPer}.",
    ],
    exchange: over.steady,
  },
  {
    when: (f) => hasNoPeers(f) && f.per >= 30,
    lean: -0.7,
    says: [
      'PER {per:는} 이익이 앞으로도 빠르게 늘어야 설명되는 값이에요.',
      'A PER of {per} makes sense only if profit keeps growing fast.',
    ],
    brief: ['PER {per}에는 높은 성장 기대가 담겨 있어요.', 'A PER of {per} assumes a lot of growth.'],
    exchange: over.dear,
  },
  {
    when: (f) => hasNoPeers(f) && f.per > 10 && f.per < 30,
    lean: 0,
    says: [
      'PER {per:는} 이익이 꾸준하다면 무리가 없는 값이에요.',
      'A PER of {per} is no stretch so long as profit is steady.',
    ],
    brief: ['PER은 {per:로} 무난한 수준이에요.', 'A PER of {per} is unremarkable.'],
    exchange: over.steady,
  },
  {
    when: (f) => hasNoPeers(f) && f.per > 0 && f.per <= 10,
    lean: 0.7,
    says: ['PER {per:는} 성장을 거의 기대하지 않는 값이에요.', 'A PER of {per} assumes almost no growth.'],
    brief: ['PER이 {per:로} 낮은 편이에요.', 'A PER of {per} is on the low side.'],
    exchange: over.cheap,
  },
  {
    when: (f) => Number.isNaN(f.per) && (f.eps < 0 || f.netIncomeYear < 0),
    lean: -0.35,
    says: [
      '적자라 PER을 계산할 수 없어서, 지금 주가를 받치는 건 앞날에 대한 기대예요.',
      'With no profit there is no PER, so the price rests on hopes for later years.',
    ],
    brief: ['적자라 PER로는 값을 잴 수 없어요.', 'With no profit, there is no PER to measure it by.'],
  },
  {
    when: (f) => f.pbr > 0 && f.pbr < 1,
    lean: 0.4,
    says: [
      'PBR이 {pbr:라} [장부에 적힌 순자산보다도 싸게 거래돼요|주가가 장부가치에도 못 미쳐요].',
      'At a PBR of {pbr}, it trades for less than [the net assets on its books|its book value].',
    ],
    brief: ['PBR이 {pbr:로} 장부가치보다 낮아요.', 'A PBR of {pbr} puts it under book value.'],
    exchange: over.cheap,
  },
  {
    when: (f) => f.pbr >= 1 && f.pbr < 3,
    lean: 0,
    says: [
      'PBR은 {pbr:로}, 가진 자산에 견주면 무리한 값은 아니에요.',
      'Its PBR is {pbr}, no great stretch against what it owns.',
    ],
    brief: ['PBR은 {pbr:예요}.', 'Its PBR stands at {pbr}.'],
  },
  {
    when: (f) => f.pbr >= 3,
    lean: -0.3,
    says: [
      'PBR이 {pbr:라} [이익이 흔들리면 자산 가치가 받쳐 주기 어려워요|주가의 대부분은 자산이 아니라 기대예요].',
      'At a PBR of {pbr}, [assets offer little support if profit falters|most of the price is expectation rather than assets].',
    ],
    brief: ['PBR이 {pbr:로} 자산에 비해 값이 높아요.', 'A PBR of {pbr} is high against its assets.'],
    exchange: over.dear,
  },
]);

export const dividendPoints = about('dividend', [
  {
    when: (f) => f.dividendYield >= 3,
    lean: 0.5,
    says: [
      '배당수익률이 {dividendYield:라} [주가가 쉬는 동안에도 들어오는 돈이 있어요|배당이 어느 정도 완충 역할을 해요].',
      'The dividend yield is {dividendYield}, so [money comes in even while the price rests|payouts give it some padding].',
    ],
    brief: [
      '배당수익률이 {dividendYield:로} 높은 편이에요.',
      'A dividend yield of {dividendYield} is on the generous side.',
    ],
    exchange: over.payout,
  },
  {
    when: (f) => f.dividendYield > 0 && f.dividendYield < 3,
    lean: 0,
    says: [
      '배당수익률은 {dividendYield:로} 덤에 가까워요.',
      'The dividend yield is {dividendYield}, more of an extra than a reason.',
    ],
    brief: ['배당수익률은 {dividendYield:로} 크지 않아요.', 'A dividend yield of {dividendYield} is modest.'],
    exchange: over.payout,
  },
]);
