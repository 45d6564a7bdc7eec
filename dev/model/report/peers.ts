import type { Beat } from './line';

export const peers: Beat[] = [
  [
    [
      (f, { found }) => found('marginLeads') && f.per < f.peerPer * 0.85,
      '동종 기업보다 많이 남기는데 값은 더 낮아요.',
      'It keeps more than most peers and is priced lower.',
    ],
    [
      (f, { found }) => found('marginTrails') && f.per > f.peerPer * 1.2,
      '동종 기업보다 적게 남기는데 값은 더 높아요.',
      'It keeps less than most peers and is priced higher.',
    ],
    [
      'marginLeads',
      '비교한 기업 가운데 수익성이 좋은 편이에요.',
      'It is among the most profitable of the group.',
    ],
    [
      'marginTrails',
      '비교한 기업 가운데 수익성이 낮은 편이에요.',
      'It is among the least profitable of the group.',
    ],
    [
      'marginMiddling',
      '수익성은 비교한 기업 가운데 중간쯤이에요.',
      'Its profitability is in the middle of the group.',
    ],
    [true, '실적 자료가 부족해 값만 견줘 봤어요.', 'With few results to hand, only prices can be compared.'],
  ],
  [
    [
      (f) => f.operatingMargin > f.richest,
      '이 종목의 영업이익률은 {operatingMargin:로} 가장 높고, 그다음인 {richest}의 영업이익률은 {richestFigure:예요}.',
      'Its operating margin is {operatingMargin}, the best here, while {richest} has a margin of {richestFigure}.',
    ],
    [
      true,
      '이 종목의 영업이익률은 {operatingMargin}이고, 가장 많이 남기는 {richest}의 영업이익률은 {richestFigure:예요}.',
      'Its operating margin is {operatingMargin}, while {richest} has a margin of {richestFigure}, the best here.',
    ],
  ],
  [
    [
      (f) => f.revenueGrowth > 0 && f.revenueGrowth > f.fastest,
      '매출은 비교한 어느 곳보다 빠르게 늘었어요.',
      'Its own sales grew faster than those of any peer.',
    ],
    [
      (f) => f.fastest < 0 && f.revenueGrowth < 0,
      '모두 매출이 줄어서, 부진은 업종 전체의 일로 보여요.',
      'Sales fell at all of them, so the weakness looks sector-wide.',
    ],
    [
      (f) => f.fastest > 0,
      '성장에서는 {fastest}의 매출 증가율이 {fastestFigure:로} 가장 높아요.',
      '{fastest} has revenue growth of {fastestFigure}, the fastest here.',
    ],
  ],
  [
    [
      (f) => f.dearest > 2 * f.cheapest,
      '{cheapest}의 PER은 {cheapestFigure}, {dearest}의 PER은 {dearestFigure:로} 차이가 커서 한 잣대로 재기는 어려워요.',
      '{cheapest} has a PER of {cheapestFigure} and {dearest} has a PER of {dearestFigure}, so no one yardstick fits them all.',
    ],
    [
      (f) => f.dearest > f.cheapest,
      '{cheapest}의 PER은 {cheapestFigure}, {dearest}의 PER은 {dearestFigure:로} 나머지는 그 사이에 있어요.',
      '{cheapest} has a PER of {cheapestFigure} and {dearest} has a PER of {dearestFigure}, with the other peers in between.',
    ],
  ],
];
