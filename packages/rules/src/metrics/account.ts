import { metricIn, type Definitions } from './definition';

const user = metricIn('user');
const previous = metricIn('previous');

export const accountMetrics = {
  weight: user(
    [
      '내 자산 중 비중',
      '현금을 포함한 내 전체 자산에서 이 종목이 차지하는 비율이에요. 여러 계좌에 나눠 담았다면 모두 더했어요.',
    ],
    [
      'Weight in your assets',
      "This stock's share of all your assets, cash included. Rows from several accounts count together.",
    ],
  ),
  profitPercent: user(
    ['내 수익률', '내 평단가에 비해 지금 얼마나 벌거나 잃고 있는지예요. 수수료와 세금은 넣지 않았어요.'],
    ['Your P/L', 'Your gain or loss against your average cost, before fees and tax.'],
    { signed: true },
  ),
  drawdownImpact: user(
    [
      '최대 낙폭 재현 시 내 자산',
      '지난 1년의 최대 낙폭만큼 이 종목이 다시 내린다면 내 전체 자산이 줄어드는 폭이에요. 예측이 아닌 가정이에요.',
    ],
    [
      'Your assets if the deepest fall recurred',
      "What your total assets would lose if this stock repeated the past year's deepest fall. It is a what-if, not a forecast.",
    ],
    { signed: true },
  ),
  sectorWeight: user(
    [
      '같은 업종 비중',
      '이 종목과 업종이 같은 보유 종목을 모두 더한 비중이에요. 같은 업종은 함께 오르내리기 쉬워요.',
    ],
    [
      'Weight of the sector',
      "The share of your assets in this stock's sector. Stocks of one sector tend to move together.",
    ],
  ),
  cashWeight: user(
    ['현금 비중', '내 전체 자산에서 원화와 달러 현금이 차지하는 비율이에요.'],
    ['Cash share', 'The share of your assets held as won and dollar cash.'],
  ),
  dollarWeight: user(
    ['달러 자산 비중', '미국 주식과 달러 현금을 더한 비중이에요. 이만큼이 환율에 따라 움직여요.'],
    [
      'Dollar exposure',
      'The share of your assets in US stocks and dollar cash. This much moves with the exchange rate.',
    ],
  ),
  holdingWeight: user(
    [
      '보유 비중',
      '이 보유 종목이 현금을 포함한 전체 자산에서 차지하는 비율이에요. 여러 계좌에 나눠 담았다면 모두 더했어요.',
    ],
    [
      'Weight of a holding',
      "This holding's share of all your assets, with its rows from several accounts together.",
    ],
  ),
  previousPrice: previous(
    [
      '지난 토론 때 주가',
      '이 종목을 지난번에 토론했을 때의 주가예요. 그 뒤에 액면분할이 있었다면 반영했어요.',
    ],
    ['Price at the last debate', 'The price when you last debated this stock, adjusted for any split since.'],
  ),
  changeSincePrevious: previous(
    ['지난 토론 이후 등락률', '지난번 토론 때보다 주가가 얼마나 오르내렸는지예요.'],
    ['Move since the last debate', 'How far the price has moved since you last debated this stock.'],
    { signed: true },
  ),
} satisfies Definitions;
