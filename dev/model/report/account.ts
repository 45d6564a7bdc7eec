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

export const currency: Beat[] = [
  [
    [
      (f) => f.dollarWeight === 0,
      '달러 자산이 없어 환율이 계좌를 직접 흔들지는 않아요.',
      'With no dollar assets, the exchange rate has no direct effect.',
    ],
    [
      'mostlyDollars',
      '환율이 큰 종목 하나만큼 계좌를 움직여요.',
      'The exchange rate is a major force in your account.',
    ],
    [
      'bothCurrencies',
      '주가가 그대로여도 환율이 계좌를 움직여요.',
      'The exchange rate moves your account even when prices stand still.',
    ],
    [true, '환율이 계좌에 주는 영향은 작아요.', 'The exchange rate has little effect on your account.'],
  ],
  [
    [
      (f) => f.dollarWeight > 0,
      '달러 자산 비중은 {dollarWeight:예요}.',
      'Your dollar exposure is {dollarWeight}.',
    ],
  ],
  [
    [
      (f) => f.dollarFallImpact < 0,
      '환율이 {~assumedDollarMove} 내리면 전체 자산이 {~dollarFallImpact} 줄고, 반대로 오르면 그만큼 늘어요.',
      'If the exchange rate fell {~assumedDollarMove}, your total assets would lose {~dollarFallImpact}, and a rise would add as much.',
    ],
  ],
  [
    [
      'mostlyWon',
      '다만 수출 기업이나 해외 자산을 담은 국내 ETF는 원화로 거래돼도 환율의 영향을 받아요.',
      'Exporters and Korean funds of foreign assets still feel the rate, though they trade in won.',
    ],
    [
      'mostlyDollars',
      '원화로 쓸 돈이라면 그때의 환율도 성과의 일부가 돼요.',
      'If the money is meant to be spent in won, the rate on that day is part of the result.',
    ],
    [
      true,
      '국내 증시가 불안할 때는 달러가 강해지는 일이 많아, 완충 역할을 하기도 해요.',
      'The dollar often firms when Korean markets are uneasy, so it can also act as a cushion.',
    ],
  ],
];

export const cash: Beat[] = [
  [
    [
      'noCash',
      '등록된 현금이 없어 자산이 모두 주가를 따라 움직여요.',
      'With no cash entered, all your assets move with prices.',
    ],
    [
      (f) => f.cashWeight >= 50,
      '주식보다 현금이 더 많은 계좌예요.',
      'This account holds more cash than stocks.',
    ],
    ['ampleCash', '하락을 받아 줄 현금이 넉넉해요.', 'There is ample cash to cushion a fall.'],
    ['someCash', '현금이 어느 정도 완충 역할을 해요.', 'Cash gives the account some cushion.'],
    [true, '하락을 받아 줄 현금이 적어요.', 'There is little cash to cushion a fall.'],
  ],
  [
    [
      'noCash',
      '계좌에 예수금이 따로 있다면 이 리포트의 비중은 실제보다 크게 나온 거예요.',
      'Cash that was never entered would mean that the true weights are smaller.',
    ],
    [
      'ampleCash',
      '현금 비중이 {cashWeight:라} 시장이 밀려도 계좌는 덜 흔들려요.',
      'Your cash share is {cashWeight}, so the account moves less than your stocks do.',
    ],
    [
      'someCash',
      '현금 비중은 {cashWeight:로}, 큰 하락을 막기보다는 조금 덜어 주는 크기예요.',
      'Your cash share is {cashWeight}, which softens a large fall only a little.',
    ],
    [
      true,
      '현금 비중이 {cashWeight:라} 주가의 등락이 거의 그대로 계좌에 전해져요.',
      'Your cash share is {cashWeight}, so price moves reach the account almost in full.',
    ],
  ],
  [
    [
      'ampleCash',
      '그 대신 시장이 오를 때는 계좌의 오름폭도 그만큼 작아요.',
      'In return, it trails when the market rises.',
    ],
    [
      (f) => f.cashWeight > 0,
      '머지않아 쓸 돈을 이 현금으로 감당할 수 있는지가 살펴볼 요인이에요.',
      'Whether it covers what you will soon need is a factor to consider.',
    ],
  ],
];
