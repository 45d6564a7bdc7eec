import { getQuotes, getStock, searchStocks } from '@wontak/contracts/market';
import { handle, notFound } from '../handle';
import type { Records } from '../records';

export function sheetOf({ sheets }: Records, symbol: string) {
  const sheet = sheets.get(symbol);
  if (!sheet) throw notFound();
  return sheet;
}

export const marketHandlers = [
  handle(searchStocks, ({ sheets }, { query }) =>
    [...sheets.values()]
      .map(({ stock }) => stock)
      .filter(({ symbol, name, englishName }) =>
        `${symbol} ${name} ${englishName}`.toLowerCase().includes(query.q.toLowerCase()),
      ),
  ),
  handle(getStock, (records, { params }) => sheetOf(records, params.symbol).stock),
  handle(getQuotes, ({ sheets }, { query }) =>
    query.symbols.flatMap((symbol) => sheets.get(symbol)?.quote ?? []),
  ),
];
