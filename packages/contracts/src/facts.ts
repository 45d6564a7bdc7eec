import { z } from 'zod';
import { Id, Instant, PlainDate } from './common';
import { DailyClose, EarningsPeriod, IndexCode, Quote, Stock } from './market';

export const Judgment = z.enum(['positive', 'neutral', 'negative']);
export type Judgment = z.infer<typeof Judgment>;

/** What a fact measures. Its words are in `@wontak/rules/facts`. */
export const Metric = z.enum([
  // Trend
  'price',
  'dayChange',
  'return1w',
  'return1m',
  'return3m',
  'return6m',
  'return1y',
  'excessReturn3m',
  'excessReturn1y',
  'sma20',
  'sma60',
  'sma120',
  'sma20Gap',
  'sma60Gap',
  'sma120Gap',
  'rsi14',
  'macd',
  'macdSignal',
  'volumeRatio',
  'high52w',
  'low52w',
  'high52wGap',
  'low52wGap',
  'foreignFlow',
  'institutionalFlow',
  // Risk
  'volatility',
  'maxDrawdown',
  'beta',
  'debtRatio',
  'usdKrw',
  'usdKrwChange3m',
  // Earnings
  'revenue',
  'revenueGrowth',
  'operatingProfit',
  'operatingProfitGrowth',
  'operatingMargin',
  'netIncome',
  'eps',
  'roe',
  // Valuation
  'marketCap',
  'per',
  'pbr',
  'peerPer',
  'peerPbr',
  'dividendYield',
  // The user's account
  'weight',
  'profitPercent',
  'drawdownImpact',
  'sectorWeight',
  'cashWeight',
  'dollarWeight',
  'holdingWeight',
  // A whole portfolio
  'topThreeWeight',
  'effectiveHoldings',
  'sectorShare',
  'fundWeight',
  'assumedDollarMove',
  'dollarRiseImpact',
  'dollarFallImpact',
  // The last debate
  'previousPrice',
  'changeSincePrevious',
]);
export type Metric = z.infer<typeof Metric>;

export const Unit = z.enum(['KRW', 'USD', 'percent', 'percentPoint', 'multiple', 'number']);
export type Unit = z.infer<typeof Unit>;

export const Period = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('instant'), at: Instant }),
  z.object({ kind: z.enum(['close', 'quarter', 'year']), end: PlainDate }),
]);
export type Period = z.infer<typeof Period>;

export const Fact = z.object({
  /**
   * The metric's name, with a suffix where the sheet holds the metric more than once: `operatingMargin` is
   * the newest quarter's, beside `.previous`, `.yearAgo` and `.year`; holdings are `holdingWeight.1` and on.
   */
  id: z.string(),
  metric: Metric,
  /** Rounded as it is printed, except for large sums. A percentage is 14.1, not 0.141. */
  value: z.number(),
  unit: Unit,
  period: Period,
  source: z.enum([
    'quote',
    'dailyPrices',
    'flows',
    'statements',
    'filings',
    'peers',
    'dividends',
    'exchangeRate',
    'portfolio',
    'lastDebate',
  ]),
  /** Whose figure it is, when not the debated stock's: another holding, a sector, the index compared with. */
  subject: z.string().optional(),
  englishSubject: z.string().optional(),
});
export type Fact = z.infer<typeof Fact>;

/** Data that a sheet should have and lacks. */
export const Gap = z.enum([
  'priceHistory',
  'shortHistory',
  'index',
  'flows',
  'statements',
  'valuation',
  'peers',
  'dividends',
  'news',
  'exchangeRate',
  'weights',
  'livePrices',
]);
export type Gap = z.infer<typeof Gap>;

export const Headline = z.object({ title: z.string(), outlet: z.string(), publishedAt: Instant });
export type Headline = z.infer<typeof Headline>;

/** All the evidence of one conversation. Code computes it once, and it is stored as it was. */
export const FactSheet = z.object({
  asOf: Instant,
  /** Null, like `quote`, when the subject is a whole portfolio. */
  stock: Stock.nullable(),
  quote: Quote.nullable(),
  index: z.object({ code: IndexCode, level: z.number() }).nullable(),
  facts: z.array(Fact),
  gaps: z.array(Gap),
  headlines: z.array(Headline),
  /** Series for the charts, oldest first. */
  closes: z.array(DailyClose),
  quarters: z.array(EarningsPeriod),
  years: z.array(EarningsPeriod),
  previous: z.object({ conversationId: Id, judgment: Judgment, at: Instant }).nullable(),
});
export type FactSheet = z.infer<typeof FactSheet>;
export type StockSheet = FactSheet & { stock: Stock; quote: Quote };
