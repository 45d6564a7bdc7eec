import { metricIn, type Definitions } from './definition';

const trend = metricIn('trend');

const periodReturn = (ko: string, en: string, ago: string) =>
  trend(
    [`${ko} 수익률`, `${ko} 전 종가에 비해 지금 주가가 얼마나 오르내렸는지예요. 배당은 넣지 않았어요.`],
    [`${en} return`, `How far the price has moved from its close ${ago} ago. Dividends are not counted.`],
    { signed: true },
  );

const excessReturn = (ko: string, en: string) =>
  trend(
    [
      `지수 대비 ${ko} 수익률`,
      `${ko} 동안의 종가 수익률에서 같은 기간 지수 수익률을 뺀 값이에요. 플러스면 시장보다 강했다는 뜻이에요.`,
    ],
    [
      `${en} return against the index`,
      `The stock's ${en} return, close to close, less the index's. Above zero, it did better than the market.`,
    ],
    { signed: true },
  );

const movingAverage = (days: number, ko: string, en: string) =>
  trend(
    [
      `${days}일 이동평균`,
      `최근 ${days}거래일 종가의 평균이에요. 주가가 이 선 위에 있으면 ${ko} 흐름이 오름세라고 봐요.`,
    ],
    [
      `${days}-day moving average`,
      `The average close of the last ${days} sessions. A price above it is read as a rising ${en} trend.`,
    ],
  );

const averageGap = (days: number) =>
  trend(
    [
      `${days}일선 대비`,
      `지금 주가가 ${days}일 이동평균에서 얼마나 떨어져 있는지예요. 플러스면 선 위, 마이너스면 선 아래예요.`,
    ],
    [
      `Gap to the ${days}-day average`,
      `How far the price is from its ${days}-day moving average. Plus is above the line, minus below.`,
    ],
    { signed: true },
  );

const netBuying = (ko: string, en: string) =>
  trend(
    [
      `${ko} 20일 순매수`,
      `최근 20거래일 동안 ${ko}이 산 금액에서 판 금액을 뺀 값이에요. 마이너스면 판 금액이 더 많았어요.`,
    ],
    [
      `20-day net buying by ${en}`,
      `What ${en} bought less what they sold over the last 20 sessions. Minus means that they sold more.`,
    ],
    { signed: true, large: true },
  );

export const trendMetrics = {
  price: trend(
    ['현재가', '자료를 모은 시점의 주가예요. 실제 거래 가격보다 늦을 수 있어요.'],
    ['Price', 'The share price when the evidence was gathered. It may lag the market.'],
  ),
  dayChange: trend(
    ['전일 대비 등락률', '직전 거래일 종가에 비해 주가가 얼마나 오르내렸는지예요.'],
    ["Day's change", "How far the price has moved from the previous session's close."],
    { signed: true, decimals: 2 },
  ),
  return1w: periodReturn('1주', '1-week', 'a week'),
  return1m: periodReturn('1개월', '1-month', 'a month'),
  return3m: periodReturn('3개월', '3-month', 'three months'),
  return6m: periodReturn('6개월', '6-month', 'six months'),
  return1y: periodReturn('1년', '1-year', 'a year'),
  excessReturn3m: excessReturn('3개월', '3-month'),
  excessReturn1y: excessReturn('1년', '1-year'),
  sma20: movingAverage(20, '단기', 'short-term'),
  sma60: movingAverage(60, '중기', 'medium-term'),
  sma120: movingAverage(120, '장기', 'long-term'),
  sma20Gap: averageGap(20),
  sma60Gap: averageGap(60),
  sma120Gap: averageGap(120),
  rsi14: trend(
    [
      'RSI',
      '최근 14거래일의 오른 힘과 내린 힘을 0부터 100까지로 나타내요. 흔히 70을 넘으면 과열, 30을 밑돌면 침체로 봐요.',
    ],
    [
      'RSI',
      'Weighs gains against losses over 14 sessions, from 0 to 100. Above 70 is usually read as overheated, and below 30 as oversold.',
    ],
  ),
  macd: trend(
    [
      'MACD',
      '12일 지수이동평균에서 26일 지수이동평균을 뺀 값이에요. 시그널보다 높으면 오르는 힘이 붙고 있다고 봐요.',
    ],
    [
      'MACD',
      'The 12-day exponential average less the 26-day one. Above its signal line, upward momentum is read as building.',
    ],
    { decimals: 2 },
  ),
  macdSignal: trend(
    ['MACD 시그널', 'MACD의 9일 평균이에요. MACD가 이 선을 넘나들 때 흐름이 바뀐다고 봐요.'],
    ['MACD signal line', 'The 9-day average of MACD. When MACD crosses it, momentum is read as turning.'],
    { decimals: 2 },
  ),
  volumeRatio: trend(
    [
      '평소 대비 거래량',
      '장이 끝난 마지막 거래일의 거래량을 그 앞 20거래일 평균으로 나눈 값이에요. 클수록 거래가 몰렸어요.',
    ],
    [
      'Volume against its average',
      "The last full session's volume divided by the average of the 20 before it. The higher it is, the busier the day was.",
    ],
  ),
  high52w: trend(
    ['52주 최고가', '지난 1년 동안 장중에 거래된 가장 높은 가격이에요.'],
    ['52-week high', 'The highest price traded in the past year.'],
  ),
  low52w: trend(
    ['52주 최저가', '지난 1년 동안 장중에 거래된 가장 낮은 가격이에요.'],
    ['52-week low', 'The lowest price traded in the past year.'],
  ),
  high52wGap: trend(
    ['52주 최고가 대비', '지금 주가가 지난 1년의 최고가에서 얼마나 내려와 있는지예요.'],
    ['Gap to the 52-week high', 'How far the price is below its highest of the past year.'],
    { signed: true },
  ),
  low52wGap: trend(
    ['52주 최저가 대비', '지금 주가가 지난 1년의 최저가에서 얼마나 올라와 있는지예요.'],
    ['Gap to the 52-week low', 'How far the price is above its lowest of the past year.'],
    { signed: true },
  ),
  foreignFlow: netBuying('외국인', 'foreign investors'),
  institutionalFlow: netBuying('기관', 'institutions'),
} satisfies Definitions;
