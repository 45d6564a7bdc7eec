import type { Beat } from './line';

export const concentration: Beat[] = [
  [
    [
      'oneStockHeavy',
      '종목 하나가 계좌의 성적을 크게 좌우해요.',
      'One stock largely decides how your account does.',
    ],
    ['fewStocksHeavy', '몇 종목이 계좌의 성적을 좌우해요.', 'A few stocks decide how your account does.'],
    [
      'fundLed',
      '자산의 중심이 ETF라 개별 기업의 영향은 작은 편이에요.',
      'Funds lead the account, so no one company matters much.',
    ],
    [true, '어느 한 기업이 계좌를 좌우하지는 않아요.', 'No single company decides how your account does.'],
  ],
  [
    [
      true,
      '{largest} 비중이 {largestFigure:로} 가장 크고, {second} 비중이 {secondFigure:로} 뒤를 이어요.',
      '{largest} makes up {largestFigure} of your assets, and {second} makes up {secondFigure}.',
    ],
    [
      true,
      '{largest} 비중이 {largestFigure}이고, 함께 계산된 다른 종목은 없어요.',
      '{largest} makes up {largestFigure} of your assets, and is the only stock counted here.',
    ],
  ],
  [
    [
      (f) => f.topThreeWeight >= 50 && f.topThreeWeight + f.cashWeight < 99.5,
      '상위 세 종목 비중이 {topThreeWeight:라} 나머지 종목의 등락은 잘 드러나지 않아요.',
      'The three largest have a weight of {topThreeWeight}, which drowns out the rest.',
    ],
    [
      (f) => f.topThreeWeight < 50,
      '상위 세 종목을 더해도 비중은 {topThreeWeight:예요}.',
      'Even the three largest together have a weight of {topThreeWeight}.',
    ],
  ],
  [
    [
      (f, { found }) =>
        f.effectiveHoldings > 1 && f.effectiveHoldings < 6 && found('oneStockHeavy', 'fewStocksHeavy'),
      '실질 종목 수는 {effectiveHoldings:로}, 한 기업의 악재를 다른 종목이 메워 주기 어려워요.',
      'The effective number of holdings is {effectiveHoldings}, too few to absorb bad news from one company.',
    ],
    [
      (f) => f.effectiveHoldings >= 6,
      '실질 종목 수는 {effectiveHoldings:로}, 한 기업의 악재는 어느 정도 묽어져요.',
      'The effective number of holdings is {effectiveHoldings}, enough to dilute bad news from one company.',
    ],
  ],
];

export const sectors: Beat[] = [
  [
    [
      'oneSectorHeavy',
      '{sector} 업황에 계좌가 크게 기대고 있어요.',
      'Your account leans heavily on the {sector} sector.',
    ],
    [
      (f) => f.fundWeight >= 50,
      '업종 구성은 ETF가 무엇을 담았는지에 달려 있어요.',
      'Your sector mix depends on what the funds hold.',
    ],
    ['twoSectorsHeavy', '자산이 두 업종에 모여 있어요.', 'Most of the money is in two sectors.'],
    [
      true,
      '어느 한 업종에 크게 기대고 있지는 않아요.',
      'Your account does not lean heavily on any one sector.',
    ],
  ],
  [
    [
      true,
      '{sector} 업종 비중이 {sectorFigure}, {nextSector} 업종 비중이 {nextSectorFigure:예요}.',
      'The {sector} sector makes up {sectorFigure} of your assets, and the {nextSector} sector makes up {nextSectorFigure}.',
    ],
    [
      true,
      '{sector} 업종 비중이 {sectorFigure:예요}.',
      'The {sector} sector makes up {sectorFigure} of your assets.',
    ],
  ],
  [
    [
      (_, { printed }) =>
        [printed.sector, printed.nextSector].every((name) =>
          /전자|반도체|하드웨어|IT|Electronics|Semicond|hardware/.test(name ?? ''),
        ),
      '이름은 달라도 둘 다 기술주라, 같은 소식에 함께 오르내리기 쉬워요.',
      'The names differ, but both are technology, and tend to move on the same news.',
    ],
    [
      (_, { found }) => found('oneSectorHeavy', 'twoSectorsHeavy'),
      '업황이 꺾이면 같은 업종의 종목은 한꺼번에 밀리기 쉬워요.',
      'When an industry turns down, its stocks tend to fall together.',
    ],
    [
      (f) => f.nextSector > 0,
      '업종이 다르면 한쪽의 부진을 다른 쪽이 덜어 줄 수 있어요.',
      'With different industries, one can soften a bad spell in another.',
    ],
  ],
  [
    [
      (f) => f.fundWeight >= 5,
      'ETF 비중 {fundWeight:는} 업종별로 나누지 않아서, 실제 업종 쏠림은 이보다 클 수 있어요.',
      'Funds have a weight of {fundWeight} and are not broken down, so the true overlap may be larger.',
    ],
  ],
];
