import type { Figures } from '../read-figures';
import type { Beat } from './line';

const overYear = (f: Figures) => f.operatingMargin - f.operatingMarginYearAgo;
const overQuarter = (f: Figures) => f.operatingMargin - f.operatingMarginBefore;

export const earnings: Beat[] = [
  [
    [
      (f, { found }) => found('lossMaking') && f.operatingMarginYearAgo > 0,
      '1년 사이에 본업이 적자로 돌아섰어요.',
      'The business has slipped into a loss within a year.',
    ],
    [
      (f, { found }) => found('lossMaking') && overYear(f) > 1,
      '아직 적자지만 수익성은 나아지고 있어요.',
      'It still loses money, though less on each sale than before.',
    ],
    ['lossMaking', '본업에서 적자를 벗어나지 못하고 있어요.', 'The business is still losing money.'],
    [
      'backInProfit',
      '적자를 벗어나 본업에서 다시 돈을 벌고 있어요.',
      'The business is making money again after a loss.',
    ],
    [
      (f, { found }) => found('profitUp') && f.revenueGrowth < 0,
      '매출은 줄었는데 남긴 돈은 늘었어요.',
      'It took in less and still kept more.',
    ],
    [
      (f, { found }) => found('profitUp') && f.operatingProfitGrowth > f.revenueGrowth + 5,
      '매출보다 이익이 더 빠르게 늘고 있어요.',
      'Profit is growing faster than sales.',
    ],
    ['profitUp', '매출과 이익이 함께 늘고 있어요.', 'Sales and profit are growing together.'],
    [
      (f, { found }) => found('profitDown') && f.revenueGrowth > 0,
      '매출은 늘었는데 남는 돈은 줄었어요.',
      'Sales grew, yet less was left over.',
    ],
    ['profitDown', '매출과 이익이 함께 줄고 있어요.', 'Sales and profit are shrinking together.'],
    [
      'profitFlat',
      '이익은 1년 전과 비슷한 자리에 머물러 있어요.',
      'Profit stands about where it did a year ago.',
    ],
    [
      true,
      '견줄 지난 실적이 부족해 방향을 말하기는 일러요.',
      'There are too few past results to show a direction.',
    ],
  ],
  [
    [
      true,
      '최근 분기 매출은 1년 전보다 {~revenueGrowth} <revenueGrowth?늘었|줄었>고, 영업이익은 {~operatingProfitGrowth} <operatingProfitGrowth?늘었|줄었>어요.',
      'In the latest quarter revenue <revenueGrowth?grew|fell> {~revenueGrowth} year on year, and operating profit <operatingProfitGrowth?rose|dropped> {~operatingProfitGrowth}.',
    ],
    [
      'lossMaking',
      '최근 분기 매출은 {revenue}, 영업손실은 {~operatingProfit:예요}.',
      'The latest quarter brought revenue of {revenue} and an operating loss of {~operatingProfit}.',
    ],
    [
      true,
      '최근 분기 매출은 {revenue}, 영업이익은 {operatingProfit:예요}.',
      'The latest quarter brought revenue of {revenue} and an operating profit of {operatingProfit}.',
    ],
    [true, '최근 분기 매출은 {revenue:예요}.', 'The latest quarter brought revenue of {revenue}.'],
    [true, '연간 매출은 {revenueYear:예요}.', 'Revenue for the full year was {revenueYear}.'],
  ],
  [
    [
      (f) => f.operatingMargin < 0,
      '영업이익률이 {operatingMargin:라} 매출이 아직 비용을 감당하지 못해요.',
      'With an operating margin of {operatingMargin}, sales do not cover costs.',
    ],
    [
      (f) => overYear(f) >= 1,
      '영업이익률은 1년 전 {operatingMarginYearAgo}에서 {operatingMargin:로} 올라, 같은 매출에서 남기는 몫이 커졌어요.',
      'The operating margin widened to {operatingMargin} from {operatingMarginYearAgo} a year ago, so each sale leaves more behind.',
    ],
    [
      (f) => overYear(f) <= -1,
      '영업이익률은 1년 전 {operatingMarginYearAgo}에서 {operatingMargin:로} 낮아져, 같은 매출에서 남기는 몫이 작아졌어요.',
      'The operating margin narrowed to {operatingMargin} from {operatingMarginYearAgo} a year ago, so each sale leaves less behind.',
    ],
    [
      (f) => Math.abs(overYear(f)) < 1,
      '영업이익률은 {operatingMargin:로}, 남기는 몫은 거의 그대로예요.',
      'The operating margin is {operatingMargin}, and has barely moved.',
    ],
  ],
  [
    [
      'lossMaking',
      '적자가 길어질수록 버틸 자금이 있는지가 중요해져요.',
      'The longer losses run, the more its funding matters.',
    ],
    [
      (f) => overYear(f) >= 1 && overQuarter(f) <= -0.5,
      '다만 직전 분기 영업이익률 {operatingMarginBefore}에는 못 미쳐서, 개선이 이어지는지는 다음 실적에서 드러나요.',
      "The previous quarter's margin was higher at {operatingMarginBefore}, so the next results will show whether the improvement lasts.",
    ],
    [
      (f) => overYear(f) <= -1 && overQuarter(f) >= 0.5,
      '그래도 직전 분기 영업이익률 {operatingMarginBefore}보다는 나아져서, 회복의 시작인지는 다음 실적에서 드러나요.',
      "The previous quarter's margin was lower still at {operatingMarginBefore}, so the next results will show whether this is a turn.",
    ],
    [
      (f) => f.operatingMargin - f.operatingMarginYear >= 1,
      '연간 영업이익률 {operatingMarginYear}보다 높은 수준이라, 이 수익성이 자리를 잡는지가 관건이에요.',
      'The full-year margin was {operatingMarginYear}, so the question is whether this higher level sticks.',
    ],
    [
      (f) => f.operatingMargin - f.operatingMarginYear <= -1,
      '연간 영업이익률 {operatingMarginYear}보다 낮은 수준이라, 일시적인 부진인지가 관건이에요.',
      'The full-year margin was {operatingMarginYear}, so the question is whether this weak patch passes.',
    ],
    [
      (f) => Math.abs(f.operatingMargin - f.operatingMarginYear) < 1,
      '연간 영업이익률도 {operatingMarginYear:로} 비슷해서, 앞으로의 이익은 매출에 달려 있어요.',
      'The full-year margin was much the same at {operatingMarginYear}, so future profit depends on sales.',
    ],
  ],
];
