import { wellKnownKrx } from './well-known-krx';
import { wellKnownUs } from './well-known-us';

const SUGGESTED_PER_MARKET = 10;

/** `fame` falls from 1, for the first stock of a market's list, towards 0. */
export const wellKnown = new Map(
  [wellKnownKrx, wellKnownUs].flatMap((stocks) =>
    stocks.map(
      ([symbol, englishName, ...aliases], position) =>
        [symbol, { englishName, aliases, fame: 1 - position / stocks.length }] as const,
    ),
  ),
);

/** What an empty search offers: the head of both lists, in turn. */
export const suggestedSymbols = Array.from({ length: SUGGESTED_PER_MARKET }, (_, position) =>
  [wellKnownKrx, wellKnownUs].flatMap((stocks) => stocks[position]?.[0] ?? []),
).flat();
