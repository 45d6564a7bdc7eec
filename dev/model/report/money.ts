import type { Beat } from './line';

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
