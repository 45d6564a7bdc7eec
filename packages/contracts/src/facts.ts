import { z } from 'zod';
import { Id, Instant, PlainDate } from './common';
import { DailyClose, EarningsPeriod, IndexCode, Quote, Stock } from './market';

export const Judgment = z.enum(['positive', 'neutral', 'negative']);
export type Judgment = z.infer<typeof Judgment>;

/** What a fact measures. Its words are in `@wontak/rules/facts`. */
export const Metric = z.enum(['price', 'sma20', 'sma60', 'sma120', 'rsi14', 'weight']);
export type Metric = z.infer<typeof Metric>;

export const Unit = z.enum(['KRW', 'USD', 'percent', 'percentPoint', 'multiple', 'number']);
export type Unit = z.infer<typeof Unit>;

export const Period = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('instant'), at: Instant }),
  z.object({ kind: z.enum(['close', 'quarter', 'year']), end: PlainDate }),
]);
export type Period = z.infer<typeof Period>;

export const Fact = z.object({
  /** The metric's name, with a suffix where the sheet holds the metric more than once. */
  id: z.string(),
  metric: Metric,
  /** A percentage is 14.1, not 0.141. */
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
    'portfolio',
    'lastDebate',
  ]),
  /** Whose figure it is, when not the debated stock's: another holding, a peer, a sector. */
  subject: z.string().optional(),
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
  'news',
  'exchangeRate',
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
