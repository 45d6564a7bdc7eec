import { earningsExchanges as over } from '../exchanges/earnings';
import type { Figures } from '../read-figures';
import { about } from './point';

/** The change on the year, where 1 is the least worth a mention: a thin margin feels a small change more. */
const marginChange = (f: Figures) =>
  (f.operatingMargin - f.operatingMarginYearAgo) / Math.max(0.5, Math.abs(f.operatingMarginYearAgo) / 20);
const stayedProfitable = (f: Figures) => f.operatingMargin >= 0 && f.operatingMarginYearAgo >= 0;

export const earningsPoints = about('earnings', [
  {
    when: (f) => stayedProfitable(f) && marginChange(f) >= 1,
    lean: 1.5,
    says: [
      '영업이익률이 1년 전 {operatingMarginYearAgo}에서 {operatingMargin:로} 올라왔는데, [같은 만큼 팔아도 더 많이 남긴다는 뜻이에요|장사의 질이 좋아졌다는 뜻이에요].',
      'Operating margin has widened from {operatingMarginYearAgo} a year ago to {operatingMargin}, which means [it keeps more of every sale|the business itself has improved].',
    ],
    brief: [
      '최근 분기 영업이익률이 {operatingMargin:로} 좋아졌어요.',
      'Operating margin improved to {operatingMargin} in the latest quarter.',
    ],
    exchange: over.betterProfit,
  },
  {
    when: (f) => stayedProfitable(f) && marginChange(f) <= -1,
    lean: -1.5,
    says: [
      '영업이익률이 1년 전 {operatingMarginYearAgo}에서 {operatingMargin:로} 내려왔는데, [같은 만큼 팔아도 덜 남는다는 뜻이에요|장사의 실속이 줄었다는 뜻이에요].',
      'Operating margin has narrowed from {operatingMarginYearAgo} a year ago to {operatingMargin}, which means [it keeps less of every sale|the business has become less rewarding].',
    ],
    brief: [
      '최근 분기 영업이익률이 {operatingMargin:로} 나빠졌어요.',
      'Operating margin slipped to {operatingMargin} in the latest quarter.',
    ],
    exchange: over.worseProfit,
  },
  {
    when: (f) => stayedProfitable(f) && Math.abs(marginChange(f)) < 1,
    lean: 0.3,
    says: [
      '영업이익률은 {operatingMargin:로}, [남기는 힘은 예년 그대로예요|수익성에는 큰 변화가 없어요].',
      'Operating margin is {operatingMargin}, so [profitability has held steady|it keeps about as much as it used to].',
    ],
    brief: [
      '최근 분기 영업이익률이 {operatingMargin:로} 안정적이에요.',
      'Operating margin is steady at {operatingMargin}.',
    ],
    exchange: over.steady,
  },
  {
    when: (f) => f.operatingMargin >= 0 && Number.isNaN(f.operatingMarginYearAgo),
    lean: 0.2,
    says: [
      '영업이익률은 {operatingMargin:로} 흑자지만, 견줄 만한 예전 실적이 없어요.',
      'It is profitable at an operating margin of {operatingMargin}, but there is no earlier year to compare with.',
    ],
    brief: [
      '최근 분기 영업이익률은 {operatingMargin:예요}.',
      'Operating margin was {operatingMargin} in the latest quarter.',
    ],
    exchange: over.steady,
  },
  {
    when: (f) => f.operatingMargin > 0 && f.operatingMarginYearAgo < 0,
    lean: 1.7,
    says: [
      '영업이익률이 1년 전 {operatingMarginYearAgo}에서 {operatingMargin:로} 돌아서, 본업이 다시 돈을 벌기 시작했어요.',
      'Operating margin has turned from {operatingMarginYearAgo} a year ago to {operatingMargin}, so the business earns money again.',
    ],
    brief: [
      '영업이익률이 {operatingMargin:로} 흑자로 돌아섰어요.',
      'It is back in profit, with an operating margin of {operatingMargin}.',
    ],
    exchange: over.betterProfit,
  },
  {
    when: (f) => f.operatingMargin < 0 && marginChange(f) >= 1,
    lean: -1.2,
    urgent: true,
    says: [
      '영업이익률이 1년 전 {operatingMarginYearAgo}에서 {operatingMargin:로} 나아졌지만, 본업은 아직 적자예요.',
      'Operating margin has come from {operatingMarginYearAgo} a year ago to {operatingMargin}, better but still a loss.',
    ],
    brief: [
      '영업이익률이 {operatingMargin:로} 아직 적자예요.',
      'It still runs at a loss, with an operating margin of {operatingMargin}.',
    ],
    exchange: over.losses,
  },
  {
    when: (f) => f.operatingMargin < 0 && !(marginChange(f) >= 1),
    lean: -2,
    urgent: true,
    says: [
      '영업이익률이 {operatingMargin:라} [매출로 비용도 다 대지 못하고 있어요|본업에서 돈이 새고 있어요].',
      'Operating margin is {operatingMargin}, so [sales do not even cover costs|the core business is leaking money].',
    ],
    brief: [
      '영업이익률이 {operatingMargin:로} 본업이 적자예요.',
      'The business runs at a loss, with an operating margin of {operatingMargin}.',
    ],
    exchange: over.losses,
  },
  {
    when: (f) => f.revenueGrowth >= 15,
    lean: 1.4,
    says: [
      '분기 매출이 1년 전보다 {~revenueGrowth} 늘어 [사업의 덩치가 빠르게 커지고 있어요|성장이 숫자로 확인돼요].',
      'Quarterly revenue grew {~revenueGrowth} on the year, so [the business is getting bigger fast|the growth is there in the numbers].',
    ],
    brief: [
      '분기 매출이 1년 전보다 {~revenueGrowth} 늘었어요.',
      'Quarterly revenue is up {~revenueGrowth} on the year.',
    ],
    exchange: over.growth,
  },
  {
    when: (f) => f.revenueGrowth >= 3 && f.revenueGrowth < 15,
    lean: 0.8,
    says: [
      '분기 매출은 1년 전보다 {~revenueGrowth} 늘어 [꾸준히 앞으로 가고 있어요|수요가 받쳐 주고 있어요].',
      'Quarterly revenue grew {~revenueGrowth} on the year, [which is real progress|so demand is holding up].',
    ],
    brief: [
      '분기 매출이 1년 전보다 {~revenueGrowth} 늘었어요.',
      'Quarterly revenue is up {~revenueGrowth} on the year.',
    ],
    exchange: over.steady,
  },
  {
    when: (f) => Math.abs(f.revenueGrowth) < 3,
    lean: -0.3,
    says: [
      '분기 매출 증가율은 {revenueGrowth:로} [성장이 잠시 멈춰 있어요|덩치는 제자리예요].',
      'Quarterly revenue growth is {revenueGrowth}, so [growth has paused|the business is standing still].',
    ],
    brief: [
      '분기 매출 증가율이 {revenueGrowth:로} 정체돼 있어요.',
      'Quarterly revenue growth has stalled at {revenueGrowth}.',
    ],
    exchange: over.steady,
  },
  {
    when: (f) => f.revenueGrowth <= -3,
    lean: -1.2,
    says: [
      '분기 매출은 1년 전보다 {~revenueGrowth} 줄었는데, [비용은 아낄 수 있어도 수요는 만들기 어려워요|허리띠를 졸라매서 풀 문제가 아니에요].',
      "Quarterly revenue fell {~revenueGrowth} on the year, and [cost cuts cannot replace demand|thrift alone won't mend that].",
    ],
    brief: [
      '분기 매출이 1년 전보다 {~revenueGrowth} 줄었어요.',
      'Quarterly revenue is down {~revenueGrowth} on the year.',
    ],
    exchange: over.worseProfit,
  },
  {
    when: (f) => f.operatingProfitGrowth >= 8,
    lean: 0.6,
    says: [
      '분기 영업이익이 1년 전보다 {~operatingProfitGrowth} 늘었으니 [기대만 있는 회사는 아니에요|실제로 손에 쥐는 돈이 커졌어요].',
      'Quarterly operating profit rose {~operatingProfitGrowth} on the year, so [there is more here than hope|more money is really coming in].',
    ],
    brief: [
      '분기 영업이익이 1년 전보다 {~operatingProfitGrowth} 늘었어요.',
      'Quarterly operating profit is up {~operatingProfitGrowth} on the year.',
    ],
    exchange: over.betterProfit,
  },
  {
    when: (f) => f.operatingProfitGrowth <= -8,
    lean: -0.6,
    says: [
      '분기 영업이익이 1년 전보다 {~operatingProfitGrowth} 줄어 [주가를 받칠 바닥이 얇아졌어요|손에 쥐는 돈이 작아졌어요].',
      'Quarterly operating profit fell {~operatingProfitGrowth} on the year, so [there is less to hold the price up|less money is coming in].',
    ],
    brief: [
      '분기 영업이익이 1년 전보다 {~operatingProfitGrowth} 줄었어요.',
      'Quarterly operating profit is down {~operatingProfitGrowth} on the year.',
    ],
    exchange: over.worseProfit,
  },
  {
    when: (f) => f.roe >= 12,
    lean: 0.5,
    says: [
      'ROE가 {roe:로} [주주의 돈을 알차게 굴리는 회사예요|자본을 놀리지 않는 회사예요].',
      "ROE is {roe}, so [shareholders' money is working hard|this company puts its capital to good use].",
    ],
    brief: ['ROE가 {roe:로} 자본 효율이 높아요.', 'An ROE of {roe} shows capital well used.'],
    exchange: over.steady,
  },
  {
    when: (f) => f.roe >= 6 && f.roe < 12,
    lean: 0,
    says: [
      'ROE는 {roe:로} [자본을 굴리는 솜씨는 평범해요|밥값은 하는 정도예요].',
      'ROE is {roe}, [an ordinary return on capital|so it earns its keep and little more].',
    ],
    brief: ['ROE가 {roe:로} 평범한 수준이에요.', 'An ROE of {roe} is middling.'],
    exchange: over.steady,
  },
  {
    when: (f) => f.roe < 6,
    lean: -0.5,
    says: [
      'ROE가 {roe:라} [주주의 돈이 제 몫을 못 하고 있어요|자본이 제값을 못 하고 있어요].',
      "ROE is {roe}, so [shareholders' money is not earning its keep|the capital is not pulling its weight].",
    ],
    brief: ['ROE가 {roe:로} 자본 효율이 낮아요.', 'An ROE of {roe} is a poor return on capital.'],
    exchange: over.worseProfit,
  },
  {
    when: () => true,
    lean: 0,
    says: [
      '연간 매출 {revenueYear} 규모의 사업이 몇 달 만에 달라지지는 않아요.',
      'A business with full-year revenue of {revenueYear} does not change in a few months.',
    ],
    brief: ['연간 매출은 {revenueYear:예요}.', 'Full-year revenue was {revenueYear}.'],
  },
]);
