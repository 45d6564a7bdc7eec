import type { Finding } from '@wontak/contracts/reports';
import type { Beat } from './line';

type Clause = [finding: Finding, lean: number, ko: string, en: string];

const results: Clause[] = [
  ['profitUp', 1, '이익은 늘고 있', 'Profit is growing'],
  ['backInProfit', 1, '본업은 흑자로 돌아섰', 'It is back in profit'],
  ['profitFlat', 0, '이익은 제자리에 있', 'Profit is flat'],
  ['profitDown', -1, '이익은 줄고 있', 'Profit is shrinking'],
  ['lossMaking', -1, '본업은 적자를 내고 있', 'The business is losing money'],
];
const prices: Clause[] = [
  ['abovePeers', -1, 'PER은 동종 기업보다 높아요', 'its PER is above the peer norm'],
  ['nearPeers', 0, 'PER은 동종 기업과 비슷해요', 'its PER is close to the peer norm'],
  ['belowPeers', 1, 'PER은 동종 기업보다 낮아요', 'its PER is below the peer norm'],
];

const resultsAndPrice: Beat = results.flatMap(([result, resultLean, ko, en]): Beat => [
  ...prices.map(([price, priceLean, koPrice, enPrice]): Beat[number] => {
    const [koLink, enLink] = resultLean * priceLean < 0 ? ['지만', 'but'] : ['고', 'and'];
    return [
      (_, { found }) => found(result) && found(price),
      `${ko}${koLink}, ${koPrice}.`,
      `${en}, ${enLink} ${enPrice}.`,
    ];
  }),
  [
    (f, { found }) => found(result) && f.high52wGap <= -25,
    `${ko}고, 주가는 고점에서 많이 내려와 있어요.`,
    `${en}, and the price is far below its high.`,
  ],
  [
    (f, { found }) => found(result) && f.high52wGap > -8,
    `${ko}고, 주가는 고점 가까이에 있어요.`,
    `${en}, and the price is close to its high.`,
  ],
  [result, `${ko}어요.`, `${en}.`],
]);

export const stockSummary: Beat[] = [
  [
    [
      (_, { flags }) => flags.includes('halted'),
      '거래가 정지돼 있고, 주가는 정지 전의 값이에요.',
      'Trading is halted, and the price dates from before the halt.',
    ],
    [
      'flagged',
      '거래소가 주의를 알린 종목이에요.',
      "The exchange's flag comes before any other figure here.",
    ],
    ...resultsAndPrice,
    ['nearHigh', '가격이 지난 1년의 고점 가까이에 있어요.', "The price is close to its year's high."],
    ['nearLow', '가격이 지난 1년의 저점 가까이에 있어요.', "The price is close to its year's low."],
    [
      'midRange',
      '가격이 지난 1년의 고점과 저점 사이에 있어요.',
      "The price is well inside its year's range.",
    ],
    [true, '자료가 적어 아직 뚜렷한 그림은 나오지 않아요.', 'The data is too thin for a clear picture.'],
  ],
  [
    [
      (f) => Math.abs(f.operatingProfitGrowth) >= 5,
      '최근 분기 영업이익이 1년 전보다 {~operatingProfitGrowth} <operatingProfitGrowth?늘었|줄었>어요.',
      'Operating profit <operatingProfitGrowth?grew|fell> {~operatingProfitGrowth} year on year in the latest quarter.',
    ],
    [
      true,
      '최근 분기 영업이익률은 {operatingMargin:예요}.',
      "The latest quarter's operating margin is {operatingMargin}.",
    ],
    [
      true,
      '지난 1년 동안 {~return1y} <return1y?올랐|내렸>어요.',
      'It <return1y?rose|fell> {~return1y} over the past year.',
    ],
    [true, '52주 최고가는 {high52w:예요}.', 'Its 52-week high is {high52w}.'],
    [true, '현재가는 {price:예요}.', 'The price is {price}.'],
  ],
  [
    [
      (f) => f.weight >= 25,
      '비중이 자산의 {weight:라} 쏠림이 먼저 살펴볼 요인이에요.',
      'Its weight of {weight} in your assets makes concentration the first factor to consider.',
    ],
    [
      'wideSwings',
      '연 변동성 {volatility}의 큰 출렁임이 살펴볼 요인이에요.',
      'Volatility of {volatility} makes its swings the factor to consider.',
    ],
    [
      'lossMaking',
      '적자가 언제 끝나는지가 살펴볼 요인이에요.',
      'When the losses end is the factor to consider.',
    ],
    [
      'abovePeers',
      'PER {per}에 담긴 기대를 다음 실적이 채우는지가 살펴볼 요인이에요.',
      'The factor to consider is whether results live up to a PER of {per}.',
    ],
    [
      'profitDown',
      '이익 감소가 다음 분기에 멈추는지가 살펴볼 요인이에요.',
      'The factor to consider is whether profit stops falling.',
    ],
    [
      true,
      '지난 1년의 최대 낙폭이 {maxDrawdown}였다는 점도 살펴볼 요인이에요.',
      'Its deepest fall in a year was {maxDrawdown}, a factor to consider.',
    ],
    [true, '위험을 잴 기록이 짧다는 점이 살펴볼 요인이에요.', 'Its short record is the factor to consider.'],
  ],
];

export const portfolioSummary: Beat[] = [
  [
    [
      (_, { found }) => found('oneStockHeavy', 'fewStocksHeavy') && found('thinCash', 'noCash'),
      '소수 종목에 쏠려 있고, 받쳐 줄 현금은 적어요.',
      'The account is concentrated, with little cash behind it.',
    ],
    [
      (_, { found }) => found('oneStockHeavy', 'fewStocksHeavy') && found('ampleCash'),
      '소수 종목에 쏠려 있지만, 현금이 받쳐 주고 있어요.',
      'The account is concentrated, but its cash softens the swings.',
    ],
    ['oneStockHeavy', '한 종목에 크게 기대고 있는 계좌예요.', 'The account leans heavily on one stock.'],
    [
      'fewStocksHeavy',
      '소수 종목에 크게 기대고 있는 계좌예요.',
      'The account leans heavily on a few stocks.',
    ],
    [
      (_, { found }) => found('oneSectorHeavy', 'twoSectorsHeavy'),
      '종목은 나뉘어 있지만, 업종은 한쪽에 몰려 있어요.',
      'The stocks are spread out, but their sectors are not.',
    ],
    ['fundLed', 'ETF를 중심으로 짜인 계좌예요.', 'The account is built around funds.'],
    [
      (f) => f.cashWeight >= 50,
      '현금이 중심이라 주가에 덜 흔들리는 계좌예요.',
      'Most of the account is in cash.',
    ],
    [true, '종목과 업종 모두 큰 쏠림이 없는 계좌예요.', 'No one stock or sector dominates the account.'],
  ],
  [
    [
      (f, { found }) => found('oneStockHeavy') && found('oneSectorHeavy') && f.sector > f.largest,
      '{largest} 비중이 {largestFigure}, {sector} 업종 비중이 {sectorFigure:예요}.',
      '{largest} makes up {largestFigure} of your assets, and the {sector} sector makes up {sectorFigure}.',
    ],
    [
      (_, { found }) => found('oneSectorHeavy') && !found('oneStockHeavy'),
      '{sector} 업종 비중이 {sectorFigure:로} 가장 커요.',
      'The {sector} sector makes up {sectorFigure} of your assets.',
    ],
    [
      'fewStocksHeavy',
      '상위 세 종목 비중이 {topThreeWeight:예요}.',
      'The three largest holdings have a weight of {topThreeWeight}.',
    ],
    [
      true,
      '{largest} 비중이 {largestFigure:로} 가장 커요.',
      '{largest} makes up {largestFigure} of your assets, more than any other holding.',
    ],
  ],
  [
    [
      'overturned',
      '틀렸다고 볼 조건에 닿은 지난 판단이 먼저 살펴볼 요인이에요.',
      'A judgment that has met its wrong-if condition is the first factor to consider.',
    ],
    [
      (f) => f.dollarWeight >= 25,
      '달러 자산 비중이 {dollarWeight:라} 환율도 살펴볼 요인이에요.',
      'Dollar exposure of {dollarWeight} makes the exchange rate a factor to consider.',
    ],
    [
      'noCash',
      '현금을 등록하지 않았다면 비중은 실제보다 크게 보여요.',
      'Any cash that is not entered makes the weights look larger.',
    ],
    [
      true,
      '현금 비중 {cashWeight:가} 계획에 맞는지가 살펴볼 요인이에요.',
      'Whether a cash share of {cashWeight} fits your plans is a factor to consider.',
    ],
  ],
];
