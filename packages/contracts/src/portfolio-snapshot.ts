import { z } from 'zod';
import { Instant, Market } from './common';

/** All rows of one stock together. A figure is null while a price or the exchange rate is missing. */
export const Position = z.object({
  symbol: z.string(),
  name: z.string(),
  englishName: z.string().nullish(),
  market: Market,
  sector: z.string().nullable(),
  quantity: z.string(),
  valueKrw: z.number().nullable(),
  weight: z.number().nullable(),
  profitPercent: z.number().nullable(),
  notes: z.array(z.string()),
});
export type Position = z.infer<typeof Position>;

/** What a conversation knows of the user's account: weights, cash and notes. */
export const PortfolioSnapshot = z.object({
  asOf: Instant,
  totalKrw: z.number().nullable(),
  usdKrw: z.number().nullable(),
  /** Something in it is valued at a last known price or exchange rate. */
  stale: z.boolean().optional(),
  cash: z.object({ krw: z.string(), usd: z.string(), weight: z.number().nullable() }),
  /** Largest first. */
  positions: z.array(Position),
});
export type PortfolioSnapshot = z.infer<typeof PortfolioSnapshot>;
