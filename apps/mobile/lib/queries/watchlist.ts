import { Stock, type Quote } from '@wontak/contracts/market';
import { getWatchlist, unwatchStock, WatchItem, watchStock } from '@wontak/contracts/watchlist';
import { stockName } from '@wontak/rules/stock-name';
import { defineEditable } from '../offline/define-editable';

export type ShownWatchItem = WatchItem & { quote?: Quote; waiting: boolean };

export const watchlist = defineEditable(getWatchlist, ({ items, quotes }): ShownWatchItem[] => {
  const bySymbol = new Map(quotes.map((quote) => [quote.symbol, quote]));
  return items.map((item) => ({ ...item, quote: bySymbol.get(item.symbol), waiting: false }));
});

export const editWatchItem = watchlist.defineEdit(watchStock, {
  change: WatchItem.pick({ stock: true, alertAbove: true, alertBelow: true }),
  request: ({ stock: { symbol }, ...levels }) => ({ params: { symbol }, body: levels }),
  apply(items, change, { waiting }) {
    const { symbol, market } = change.stock;
    const edited = { symbol, market, ...change, waiting };
    if (!items.some((item) => item.symbol === symbol)) return [...items, edited];
    return items.map((item) => (item.symbol === symbol ? { ...item, ...edited } : item));
  },
  subject: (language, { stock }) => stockName(stock, language),
});

export const removeWatchItem = watchlist.defineEdit(unwatchStock, {
  change: Stock,
  request: ({ symbol }) => ({ params: { symbol } }),
  apply: (items, { symbol }) => items.filter((item) => item.symbol !== symbol),
  subject: (language, stock) => stockName(stock, language),
});
