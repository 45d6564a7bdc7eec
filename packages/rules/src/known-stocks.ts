import { canonicalSymbol } from '@wontak/contracts/common';
import type { Stock } from '@wontak/contracts/market';
import { getChoseong } from 'es-hangul';

/** A listing, or as much of one as a holding tells. */
export type KnownStock = Pick<Stock, 'symbol' | 'market' | 'name' | 'englishName' | 'sector'> &
  Partial<Pick<Stock, 'exchange' | 'kind' | 'flags'>>;

/** One of each, where it first stands, as its last mention describes it. */
export const distinctStocks = (stocks: KnownStock[]) => [
  ...new Map(stocks.map((stock) => [stock.symbol, stock])).values(),
];

const plain = (text: string) => text.normalize('NFC').toLowerCase().replace(/\s/g, '');

/** A search that needs no server: by the start of a ticker or a name, or any part of a Korean name or its initials. */
export function matchingStocks(stocks: KnownStock[], typed: string) {
  const text = plain(typed);
  const ticker = canonicalSymbol(typed);
  // One letter is inside nearly every name.
  const fits = (name: string) =>
    text.length > 1 ? plain(name).includes(text) : plain(name).startsWith(text);
  if (/^[ㄱ-ㅎ]+$/.test(text)) return stocks.filter(({ name }) => fits(getChoseong(name)));
  if (/[가-힣]/.test(text)) return stocks.filter(({ name }) => fits(name));
  return stocks.filter(
    ({ symbol, name, englishName }) =>
      symbol.startsWith(ticker) || plain(name).startsWith(text) || plain(englishName ?? '').startsWith(text),
  );
}

/** Puts the held stocks that fit the search first, also those that its results had no room for. */
export function withHeldFirst(found: KnownStock[], held: KnownStock[], typed: string) {
  const symbols = new Set(held.map(({ symbol }) => symbol));
  const heldResults = typed ? found.filter(({ symbol }) => symbols.has(symbol)) : [];
  return distinctStocks([...heldResults, ...matchingStocks(held, typed), ...found]);
}
