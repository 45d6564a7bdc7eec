import { metricIn, type Definitions } from './definition';

const risk = metricIn('risk');

export const riskMetrics = {
  volatility: risk(
    ['연 변동성', '최근 60거래일의 하루 등락 폭을 1년 기준으로 바꾼 값이에요. 클수록 주가가 크게 출렁여요.'],
    [
      'Annualised volatility',
      'The spread of daily moves over the last 60 sessions, scaled to a year. The higher it is, the more the price swings.',
    ],
  ),
  maxDrawdown: risk(
    [
      '1년 최대 낙폭',
      '지난 1년 동안 종가가 고점에서 저점까지 가장 깊게 내린 폭이에요. 상장한 지 1년이 안 됐다면 상장일부터 봐요.',
    ],
    [
      'Deepest fall in a year',
      'The largest fall from a peak close to a later low in the past year, or since listing if that is shorter.',
    ],
    { signed: true },
  ),
  beta: risk(
    ['베타', '지수가 움직일 때 이 종목이 얼마나 따라 움직였는지예요. 1보다 크면 시장보다 크게 흔들렸어요.'],
    ['Beta', 'How much the stock has moved when the index moved. Above 1, it swung more than the market.'],
    { decimals: 2 },
  ),
  debtRatio: risk(
    [
      '부채비율',
      '부채를 자기자본으로 나눈 값이에요. 낮을수록 빚 부담이 작지만, 은행과 보험사는 원래 높아요.',
    ],
    [
      'Debt ratio',
      "Liabilities divided by shareholders' equity. Lower means a lighter burden, though banks and insurers always run high.",
    ],
  ),
  usdKrw: risk(
    [
      '원·달러 환율',
      '1달러가 몇 원인지예요. 환율이 내리면 주가가 그대로여도 미국 주식의 원화 가치는 줄어요.',
    ],
    [
      'USD/KRW rate',
      'Won to the dollar. When it falls, a US stock is worth less in won even at the same price.',
    ],
  ),
  usdKrwChange3m: risk(
    ['3개월 환율 변동', '석 달 동안 원·달러 환율이 얼마나 움직였는지예요. 플러스면 달러가 비싸졌어요.'],
    [
      '3-month move in USD/KRW',
      'How far the exchange rate has moved in three months. Plus means a stronger dollar.',
    ],
    { signed: true },
  ),
} satisfies Definitions;
