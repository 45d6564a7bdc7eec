import { metricIn, type Definitions } from './definition';

/** The what-if of a portfolio's report, in percent. */
export const DOLLAR_MOVE = 10;

const user = metricIn('user');

const dollarImpact = (ko: string, en: string) =>
  user(
    [
      `환율 ${DOLLAR_MOVE}% ${ko} 시 내 자산`,
      `주가는 그대로이고 원·달러 환율만 ${DOLLAR_MOVE}% ${ko}할 때 내 전체 자산이 달라지는 폭이에요. 예측이 아닌 가정이에요.`,
    ],
    [
      `Your assets if the dollar ${en} ${DOLLAR_MOVE}%`,
      `The change in your total assets if the dollar ${en} ${DOLLAR_MOVE}% against the won and no price moved. It is a what-if, not a forecast.`,
    ],
    { signed: true },
  );

/** Only a whole portfolio's sheet has these. */
export const portfolioMetrics = {
  topThreeWeight: user(
    ['상위 세 종목 비중', '가장 많이 담은 세 종목이 현금을 포함한 전체 자산에서 차지하는 비율이에요.'],
    [
      'Weight of the three largest',
      'The share of all your assets, cash included, in your three largest holdings.',
    ],
  ),
  effectiveHoldings: user(
    [
      '실질 종목 수',
      '똑같은 금액으로 몇 종목에 나눈 것과 같은지예요. 몇 종목에 쏠릴수록 실제 종목 수보다 작아져요. 현금은 빼고, ETF는 한 종목으로 세요.',
    ],
    [
      'Effective number of holdings',
      'How many equal holdings would be spread as widely as yours. It shrinks as a few grow large. Cash is left out, and an ETF counts as one.',
    ],
  ),
  sectorShare: user(
    ['자산 중 비중', '이 업종의 보유 종목을 모두 더한 비중이에요. 같은 업종은 함께 오르내리기 쉬워요.'],
    [
      'Weight in the portfolio',
      'All your holdings in this sector together. Stocks of one sector tend to move together.',
    ],
  ),
  fundWeight: user(
    ['ETF 비중', 'ETF, ETN과 상장 펀드를 더한 비중이에요. 그 안에 담긴 종목의 업종까지 나누지는 않았어요.'],
    ['Weight of funds', 'ETFs, ETNs and listed funds together. What they hold is not broken down by sector.'],
  ),
  assumedDollarMove: user(
    ['가정한 환율 변동', '환율의 영향을 가늠하려고 정한 폭이에요. 실제 움직임이나 예측이 아니에요.'],
    [
      'Assumed move in USD/KRW',
      'A size chosen to show the effect of the exchange rate. It is neither a real move nor a forecast.',
    ],
    { signed: true, decimals: 0 },
  ),
  dollarRiseImpact: dollarImpact('상승', 'rose'),
  dollarFallImpact: dollarImpact('하락', 'fell'),
} satisfies Definitions;
