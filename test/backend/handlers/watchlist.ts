import { getWatchlist, unwatchStock, watchStock } from '@wontak/contracts/watchlist';
import { handle } from '../handle';
import { sheetOf } from './market';

export const watchlistHandlers = [
  handle(getWatchlist, (records) => ({
    items: [...records.watched.values()],
    quotes: [...records.watched.keys()].flatMap((symbol) => sheetOf(records, symbol).quote ?? []),
  })),
  handle(watchStock, (records, { params: { symbol }, body: { alertAbove = null, alertBelow = null } }) => {
    const { stock } = sheetOf(records, symbol);
    const item = { symbol, market: stock.market, stock, alertAbove, alertBelow };
    records.watched.set(symbol, item);
    return item;
  }),
  handle(unwatchStock, ({ watched }, { params }) => void watched.delete(params.symbol)),
];
