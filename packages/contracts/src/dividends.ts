import { z } from 'zod';
import { Instant, PlainDate } from './common';
import { Stock } from './market';
import { Portfolio } from './portfolio';
import { defineRoute } from './route';

/** YYYY-MM */
export const Month = z.string().regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/);

export const DividendEvent = Stock.pick({
  symbol: true,
  name: true,
  englishName: true,
  currency: true,
}).extend({
  exDate: PlainDate,
  payDate: PlainDate.nullable(),
  /** For one of today's shares. Null until declared. */
  amount: z.string().nullable(),
  /** Held today, over all of the user's rows. Null for a stock that is only watched. */
  quantity: z.string().nullable(),
});
export type DividendEvent = z.infer<typeof DividendEvent>;

export const DividendMonth = z.object({
  /** The first and last month for which there are records. Any other has no events. */
  reach: z.object({ from: Month, to: Month }),
  /** Those that go ex or are paid in the month. */
  events: z.array(DividendEvent),
  /** Held and watched stocks. Ask again while any is `pending`; the feed has failed on the `unavailable`. */
  stocks: z.object({ total: z.number(), pending: z.number(), unavailable: z.number() }),
  /** When the oldest of the records was fetched. */
  asOf: Instant.nullable(),
  usdKrw: Portfolio.shape.usdKrw,
});
export type DividendMonth = z.infer<typeof DividendMonth>;

/** Without a month, it is the current one in Seoul. */
export const getDividends = defineRoute({
  method: 'GET',
  path: '/dividends',
  query: z.object({ month: Month.optional() }),
  reply: DividendMonth,
});
