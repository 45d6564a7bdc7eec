import { z } from 'zod';
import { Currency, Id, IdParams, Instant, Market, StockSymbol, TypedAmount, typedText } from './common';
import { limits } from './limits';
import { Quote } from './market';
import { defineRoute } from './route';

export const HoldingSource = z.enum(['manual', 'photo', 'broker']);
export type HoldingSource = z.infer<typeof HoldingSource>;

export const Holding = z.object({
  id: Id,
  symbol: z.string(),
  market: Market,
  name: z.string(),
  englishName: z.string().nullable(),
  sector: z.string().nullable(),
  quantity: z.string(),
  avgCost: z.string(),
  /** Of the cost. A US holding may have its cost in won. */
  currency: Currency,
  source: HoldingSource,
  brokerLinkId: Id.nullable(),
  note: z.string(),
  updatedAt: Instant,
});
export type Holding = z.infer<typeof Holding>;

export const Cash = z.object({ krw: z.string(), usd: z.string(), updatedAt: Instant.nullable() });
export type Cash = z.infer<typeof Cash>;

/** It carries its own prices, so that the app can value it, waiting edits included, without the server. */
export const Portfolio = z.object({
  holdings: z.array(Holding),
  cash: Cash,
  quotes: z.array(Quote),
  usdKrw: z.object({ rate: z.number(), asOf: Instant, stale: z.boolean() }).nullable(),
});
export type Portfolio = z.infer<typeof Portfolio>;

const Note = typedText(limits.noteCharacters);

export const HoldingInput = z.object({
  symbol: StockSymbol,
  market: Market,
  quantity: TypedAmount,
  avgCost: TypedAmount,
  currency: Currency,
  /** Left out, the row keeps the note that it has. */
  note: Note.optional(),
});
export type HoldingInput = z.infer<typeof HoldingInput>;

export const getPortfolio = defineRoute({ method: 'GET', path: '/portfolio', reply: Portfolio });

/** Adds or changes the row. The app makes the id. A replay that finds the row gone answers null. */
export const saveHolding = defineRoute({
  method: 'PUT',
  path: '/holdings/:id',
  params: IdParams,
  body: HoldingInput,
  reply: Holding.nullable(),
});

export const saveNote = defineRoute({
  method: 'PUT',
  path: '/holdings/:id/note',
  params: IdParams,
  body: z.object({ note: Note }),
});

export const deleteHolding = defineRoute({ method: 'DELETE', path: '/holdings/:id', params: IdParams });

export const saveCash = defineRoute({
  method: 'PUT',
  path: '/cash',
  body: z.object({ krw: TypedAmount, usd: TypedAmount }),
  reply: Cash,
});
