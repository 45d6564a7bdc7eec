import { z } from 'zod';
import { Instant, Market } from './common';
import { ForeignCurrency, IndexCode, Quote, Stock, TradingSession } from './market';
import { defineRoute } from './route';

const Level = z.object({
  level: z.number(),
  changePercent: z.number().nullable(),
  asOf: Instant,
  /** The feed failed, and this is the last value known. */
  stale: z.boolean(),
});

/** Whatever the feed has never supplied is null. */
export const MarketOverview = z.object({
  sessions: z.record(Market, TradingSession),
  /** `trend` is the past month's closes, ending at the level. */
  indices: z.record(IndexCode, Level.extend({ trend: z.array(z.number()) }).nullable()),
  /** Won for one unit of the currency. */
  rates: z.record(ForeignCurrency, Level.nullable()),
  majors: z.array(z.object({ stock: Stock, quote: Quote.nullable() })),
});
export type MarketOverview = z.infer<typeof MarketOverview>;

export const getMarketOverview = defineRoute({ method: 'GET', path: '/market', reply: MarketOverview });
