import { isLeveraged } from '../points/unusual';
import type { Beat } from './line';

export const risks: Beat[] = [
  [
    [
      (_, { flags }) => flags.includes('halted'),
      '거래가 정지돼 있고, 언제 풀릴지 알 수 없어요.',
      'Trading is halted, and nobody knows when it resumes.',
    ],
    [
      (_, { flags }) => flags.includes('delisting'),
      '상장폐지 절차가 다른 모든 위험보다 앞서요.',
      'Its delisting outweighs every other risk.',
    ],
    [
      (_, { flags }) => flags.includes('administrative'),
      '관리종목이라 상장폐지로 이어질 수 있어요.',
      'It is under supervision, which can end in delisting.',
    ],
    [
      'flagged',
      '거래소가 이상 거래를 경고한 종목이에요.',
      'The exchange has warned of unusual trading in it.',
    ],
    [
      (_, brief) => isLeveraged(brief),
      '하루 등락을 배로 따라가서, 오르내림만 반복돼도 손실이 쌓여요.',
      "It multiplies each day's move, so losses build even in a market that goes nowhere.",
    ],
    [
      (f) => f.weight >= 25,
      '가장 큰 위험은 내 계좌에서 차지하는 크기예요.',
      'The largest risk is its size in your account.',
    ],
    [
      'wideSwings',
      '가장 큰 위험은 주가의 큰 출렁임이에요.',
      'The largest risk is how widely the price swings.',
    ],
    [
      (f, { isLender }) => f.debtRatio >= 200 && !isLender,
      '주가의 출렁임보다 빚이 더 눈에 띄어요.',
      'Debt stands out more than the price swings do.',
    ],
    ['smallSwings', '최근 주가는 차분하게 움직여 왔어요.', 'The price has moved calmly of late.'],
    ['usualSwings', '주가의 출렁임은 보통 수준이에요.', 'Its price swings are of an ordinary size.'],
    [
      true,
      '거래 기록이 짧아 위험을 숫자로 재기 어려워요.',
      'There is too little history to measure the risk.',
    ],
  ],
  [
    [
      true,
      '연 변동성은 {volatility}이고, 지난 1년의 최대 낙폭은 {maxDrawdown:예요}.',
      'Annualised volatility is {volatility}, and its deepest fall in a year was {maxDrawdown}.',
    ],
  ],
  [
    [
      (f, { isLender }) => isLender && f.debtRatio > 0,
      '부채비율이 높은 건 금융업의 특성이라 다른 업종과 견주기 어려워요.',
      'A high debt ratio is normal in finance, and says little beside other sectors.',
    ],
    [
      (f) => f.debtRatio >= 150,
      '부채비율이 {debtRatio:라} 이익이 줄 때 이자가 부담이 될 수 있어요.',
      'With a debt ratio of {debtRatio}, interest could bite if profit falls.',
    ],
    [
      (f) => f.beta >= 1.3,
      '베타가 {beta:라} 시장이 밀릴 때 더 크게 밀리는 편이에요.',
      'With a beta of {beta}, it tends to fall further when the market does.',
    ],
    [
      (f) => f.debtRatio < 100,
      '부채비율은 {debtRatio:로} 빚 부담은 작아요.',
      'The debt ratio is {debtRatio}, a light burden.',
    ],
  ],
  [
    [
      (f) => f.drawdownImpact <= -1,
      '비중이 자산의 {weight:라}, 그 낙폭이 되풀이되면 전체 자산이 {~drawdownImpact} 줄어요.',
      'Its weight is {weight} of your assets, and if that fall recurred, your total assets would lose {~drawdownImpact}.',
    ],
    [
      (f) => Math.abs(f.usdKrwChange3m) >= 1,
      '환율도 석 달 동안 {~usdKrwChange3m} <usdKrwChange3m?올라|내려>, 원화로 본 성과는 주가와 다를 수 있어요.',
      'The exchange rate also <usdKrwChange3m?rose|fell> {~usdKrwChange3m} in three months, so a result in won can differ from the chart.',
    ],
    [
      (f) => f.usdKrw > 0,
      '달러로 거래되는 종목이라 원화로 본 성과는 환율에도 달려 있어요.',
      'It trades in dollars, so a result in won also depends on the exchange rate.',
    ],
    [
      (f) => f.weight < 10,
      '비중은 자산의 {weight:로} 계좌에 주는 영향은 작아요.',
      'At a weight of {weight}, it has a small effect on your account.',
    ],
  ],
];
