import { metricIn, type Definitions } from './definition';

const earnings = metricIn('earnings');
const valuation = metricIn('valuation');

const peerMedian = (ratio: string) =>
  [
    [
      `동종 기업 ${ratio}`,
      `같은 업종에서 규모가 비슷한 몇 곳의 ${ratio} 중간값이에요. 업종 전체의 평균은 아니에요.`,
    ],
    [
      `Peers' ${ratio}`,
      `The median ${ratio} of a few companies of like sector and size. It is not the whole sector's average.`,
    ],
  ] satisfies Parameters<typeof valuation>;

export const companyMetrics = {
  revenue: earnings(
    ['매출', '그 기간에 제품과 서비스를 팔아 벌어들인 돈이에요.'],
    ['Revenue', 'What the company took in from its products and services in the period.'],
    { large: true },
  ),
  revenueGrowth: earnings(
    ['매출 증가율', '매출이 1년 전 같은 기간보다 얼마나 늘거나 줄었는지예요.'],
    ['Revenue growth', 'The change in revenue from the same period a year earlier.'],
    { signed: true },
  ),
  operatingProfit: earnings(
    ['영업이익', '매출에서 원가와 판매·관리 비용을 뺀, 본업으로 번 돈이에요. 마이너스면 영업손실이에요.'],
    [
      'Operating profit',
      'What the business itself earned after its costs, before interest and tax. Minus is an operating loss.',
    ],
    { large: true },
  ),
  operatingProfitGrowth: earnings(
    [
      '영업이익 증가율',
      '영업이익이 1년 전 같은 기간보다 얼마나 늘거나 줄었는지예요. 두 기간 모두 흑자일 때만 계산해요.',
    ],
    [
      'Operating profit growth',
      'The change in operating profit from the same period a year earlier. It is given only when both were profitable.',
    ],
    { signed: true },
  ),
  operatingMargin: earnings(
    ['영업이익률', '매출 가운데 영업이익으로 남은 비율이에요. 높을수록 본업에서 많이 남겨요.'],
    [
      'Operating margin',
      'The share of revenue left as operating profit. The higher it is, the more the business keeps.',
    ],
  ),
  netIncome: earnings(
    ['순이익', '이자와 세금까지 모두 빼고 남은 이익이에요. 일회성 손익도 들어 있어요.'],
    ['Net income', 'The profit left after interest and tax. It includes one-off gains and losses.'],
    { large: true },
  ),
  eps: earnings(
    ['EPS', '1년 순이익을 주식 수로 나눈 주당순이익이에요. 국내 주식은 직전 결산 연도가 기준이에요.'],
    [
      'EPS',
      "Earnings per share: a year's net income divided by the number of shares. Korean stocks use the last full year.",
    ],
  ),
  roe: earnings(
    ['ROE', '자기자본으로 순이익을 얼마나 냈는지예요. 높을수록 주주의 돈을 효율적으로 굴렸어요.'],
    [
      'ROE',
      "Return on equity: net income against shareholders' money. The higher it is, the harder that money worked.",
    ],
  ),
  marketCap: valuation(
    ['시가총액', '주가에 상장 주식 수를 곱한 값으로, 시장이 매긴 몸값이에요.'],
    ['Market cap', 'The price times the number of listed shares: what the market says they are all worth.'],
    { large: true },
  ),
  per: valuation(
    [
      'PER',
      '주가가 주당순이익의 몇 배인지로, 높을수록 성장 기대가 많이 들어 있어요. 국내 주식은 직전 결산 연도의 이익이 기준이에요.',
    ],
    [
      'PER',
      "The price as a multiple of earnings per share: the higher, the more growth it assumes. Korean stocks use the last full year's earnings.",
    ],
  ),
  pbr: valuation(
    ['PBR', '주가가 주당순자산의 몇 배인지예요. 1배보다 낮으면 주가가 장부상 가치를 밑돌아요.'],
    ['PBR', 'The price as a multiple of net assets per share. Under 1, the price is below book value.'],
    { decimals: 2 },
  ),
  peerPer: valuation(...peerMedian('PER')),
  peerPbr: valuation(...peerMedian('PBR'), { decimals: 2 }),
  dividendYield: valuation(
    [
      '배당수익률',
      '지난 1년의 주당 배당금(분배금)을 지금 주가로 나눈 값이에요. 세전이고, 앞으로도 같다는 뜻은 아니에요.',
    ],
    [
      'Dividend yield',
      "The past year's payouts per share divided by the price, before tax. Future payouts may differ.",
    ],
    { decimals: 2 },
  ),
} satisfies Definitions;
