import type { Figures } from '../read-figures';
import type { Beat } from './line';

const hasNoProfit = (f: Figures) =>
  Number.isNaN(f.per) && (f.eps < 0 || f.netIncome < 0 || f.netIncomeYear < 0);

const range: Beat = [
  [
    (f) => f.high52wGap > -1,
    '주가는 52주 최고가에 닿아 있어, 좋은 소식은 값에 많이 담겨 있어요.',
    'The price is at its 52-week high, so much good news is already in it.',
  ],
  [
    (f) => f.low52wGap < 1,
    '주가는 52주 최저가에 닿아 있어, 시장의 기대가 많이 낮아져 있어요.',
    'The price is at its 52-week low, so the market expects little.',
  ],
  [
    (f) => f.high52wGap > -10 && (f.price - f.low52w) / (f.high52w - f.low52w) >= 0.7,
    '주가는 52주 최고가보다 {~high52wGap} 낮은 데 그쳐, 지난 1년 가운데 높은 자리예요.',
    'The price is only {~high52wGap} below its 52-week high, near the top of its range.',
  ],
  [
    true,
    '주가는 52주 최고가보다 {~high52wGap} 낮고, 52주 최저가보다는 {~low52wGap} 높아요.',
    'The price is {~high52wGap} below its 52-week high and {~low52wGap} above its 52-week low.',
  ],
];

export const valuation: Beat[] = [
  [
    [
      hasNoProfit,
      '순이익이 없어 값은 자산으로만 가늠할 수 있어요.',
      'With no net profit, the price can only be set against assets.',
    ],
    [
      (f, { found }) => found('abovePeers') && f.operatingProfitGrowth >= 10,
      '이익 성장에 동종 기업보다 높은 값이 붙어 있어요.',
      'Its growth carries a premium over its peers.',
    ],
    [
      (f, { found }) => found('abovePeers') && f.operatingProfitGrowth < 0,
      '이익은 줄었는데 값은 동종 기업보다 높아요.',
      'Profit has fallen, yet it is priced above its peers.',
    ],
    ['abovePeers', '동종 기업보다 높은 값을 받고 있어요.', 'It is priced above its peers.'],
    [
      (f, { found }) => found('belowPeers') && f.operatingProfitGrowth >= 5,
      '이익은 늘었는데 값은 동종 기업보다 낮아요.',
      'Profit has grown, yet it is priced below its peers.',
    ],
    [
      (f, { found }) => found('belowPeers') && f.operatingProfitGrowth < 0,
      '동종 기업보다 값이 낮지만, 이익도 줄고 있어요.',
      'It is priced below its peers, and profit is shrinking too.',
    ],
    ['belowPeers', '동종 기업보다 낮은 값에 거래돼요.', 'It is priced below its peers.'],
    [
      (_, { shareClass }) => shareClass === 'preferred',
      '우선주는 의결권이 없어 보통주보다 값이 낮은 일이 많아요.',
      'With no vote, a preferred share is often priced below the common stock.',
    ],
    ['nearPeers', '동종 기업과 비슷한 값에 거래돼요.', 'It is priced much like its peers.'],
    [
      true,
      '기준으로 삼을 동종 기업 PER이 없어 자체 지표로만 봤어요.',
      'With no peer norm for PER, its ratios stand alone.',
    ],
  ],
  [
    [
      'abovePeers',
      'PER이 {per:로} 동종 기업 {peerPer:를} 웃돌아요.',
      "Its PER is {per} against peers' {peerPer}.",
    ],
    [
      'belowPeers',
      'PER이 {per:로} 동종 기업 {peerPer:를} 밑돌아요.',
      "Its PER is {per} against peers' {peerPer}.",
    ],
    [
      'nearPeers',
      'PER이 {per:로} 동종 기업 {peerPer}와 차이가 작아요.',
      "Its PER is {per} against peers' {peerPer}.",
    ],
    [true, 'PER은 {per}, PBR은 {pbr:예요}.', 'Its PER is {per} and its PBR is {pbr}.'],
    [true, 'PBR은 {pbr}이고, 동종 기업 PBR은 {peerPbr:예요}.', "Its PBR is {pbr} against peers' {peerPbr}."],
    [true, 'PBR은 {pbr:예요}.', 'Its PBR is {pbr}.'],
  ],
  [
    [
      hasNoProfit,
      '흑자로 돌아서는 시점이 늦어질수록 이 값의 근거는 약해져요.',
      'The price rests on hopes of profit in later years.',
    ],
    [
      (f, { found }) => found('abovePeers') && f.pbr < f.peerPbr,
      '다만 PBR은 {pbr:로} 동종 기업 {peerPbr}보다 낮아서, 어느 잣대로 재느냐에 따라 답이 갈려요.',
      "Its PBR of {pbr} is lower than peers' {peerPbr}, so the answer depends on the yardstick.",
    ],
    [
      (f, { found }) => found('belowPeers') && f.pbr > f.peerPbr,
      '다만 PBR은 {pbr:로} 동종 기업 {peerPbr}보다 높아서, 어느 잣대로 재느냐에 따라 답이 갈려요.',
      "Its PBR of {pbr} is higher than peers' {peerPbr}, so the answer depends on the yardstick.",
    ],
    [
      (f) => f.pbr < 1 && f.roe < 8,
      'ROE가 {roe:로} 낮은 점이 주가가 장부가치에 못 미치는 이유로 보여요.',
      'It trades under book value, which an ROE of only {roe} helps to explain.',
    ],
    [
      (f, { found }) => found('abovePeers') && f.roe >= 15,
      'ROE {roe:가} 웃돈의 근거지만, 성장이 둔해지면 그 웃돈부터 줄어들기 쉬워요.',
      'An ROE of {roe} supports the premium, but premiums shrink first when growth slows.',
    ],
    [
      'abovePeers',
      '그만큼 시장의 기대가 커서, 실적이 기대에 못 미칠 때 주가도 더 민감해요.',
      'The market expects more of it than of its peers.',
    ],
    [
      (f, { found }) => found('belowPeers') && f.operatingProfitGrowth < 0,
      '이익이 더 줄면 주가가 그대로여도 PER은 올라가요.',
      'If profit falls further, the PER rises even at the same price.',
    ],
    [
      'belowPeers',
      '시장이 지금의 이익이 오래갈지 의심한다는 뜻일 수 있어요.',
      "The market may doubt that today's profit will last.",
    ],
    [
      (f) => f.dividendYield >= 2,
      '배당수익률 {dividendYield}도 이 값을 받치는 요소예요.',
      'A dividend yield of {dividendYield} also supports the price.',
    ],
    [
      'nearPeers',
      '웃돈도 할인도 크지 않아서, 값보다는 실적이 주가를 움직이기 쉬워요.',
      'With little premium or discount, results matter more than the multiple.',
    ],
  ],
  range,
];

export const performance: Beat[] = [
  [
    [
      (f) => f.return1y > 3 && f.return3m < -3,
      '길게는 올랐지만 최근에는 힘이 빠졌어요.',
      'It has risen over the year but faded lately.',
    ],
    [
      (f) => f.return1y < -3 && f.return3m > 3,
      '길게는 내렸지만 최근에는 되오르고 있어요.',
      'It has fallen over the year but recovered lately.',
    ],
    ['nearHigh', '지난 1년 가운데 높은 자리에 와 있어요.', "It stands near the top of its year's range."],
    ['nearLow', '지난 1년 가운데 낮은 자리에 머물러 있어요.', "It sits near the bottom of its year's range."],
    [true, '지난 1년의 가격 범위에서 중간쯤에 있어요.', "It stands around the middle of its year's range."],
  ],
  [
    [
      true,
      '1년 수익률은 {return1y}, 3개월 수익률은 {return3m:예요}.',
      'Its 1-year return is {return1y}, and its 3-month return is {return3m}.',
    ],
    [true, '1개월 수익률은 {return1m:예요}.', 'Its 1-month return is {return1m}.'],
  ],
  range,
  [
    [
      (_, { isBasket }) => isBasket,
      '무엇을 담았는지와 보수는 이 자료에 없어서, 운용사의 설명서에서 확인할 수 있어요.',
      "What it holds and what it charges are not in this data; the issuer's documents list both.",
    ],
  ],
];
