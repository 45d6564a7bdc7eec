import { z } from 'zod';
import { Market, SymbolParams, TypedAmount } from './common';
import { Quote, Stock } from './market';
import { defineRoute } from './route';

export const WatchItem = z.object({
  symbol: z.string(),
  market: Market,
  stock: Stock,
  alertAbove: z.string().nullable(),
  alertBelow: z.string().nullable(),
});
export type WatchItem = z.infer<typeof WatchItem>;

const Watchlist = z.object({ items: z.array(WatchItem), quotes: z.array(Quote) });

/** A level that is left out, null or empty is off. */
export const AlertLevels = z.object({ alertAbove: TypedAmount.nullish(), alertBelow: TypedAmount.nullish() });
export type AlertLevels = z.infer<typeof AlertLevels>;

/** In the order in which the stocks were added. */
export const getWatchlist = defineRoute({ method: 'GET', path: '/watchlist', reply: Watchlist });

/** Adds the stock or replaces its levels. A replay that finds it removed answers null. */
export const watchStock = defineRoute({
  method: 'PUT',
  path: '/watchlist/:symbol',
  params: SymbolParams,
  body: AlertLevels,
  reply: WatchItem.nullable(),
});

export const unwatchStock = defineRoute({
  method: 'DELETE',
  path: '/watchlist/:symbol',
  params: SymbolParams,
});
