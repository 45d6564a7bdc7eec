import type { Currency } from '@wontak/contracts/common';
import { HoldingInput, type Holding } from '@wontak/contracts/portfolio';
import { mergeLots, type Lot } from './money';

export type NotedLot = Lot & { note: string };

export const noteFits = (note: string) => HoldingInput.shape.note.safeParse(note).success;

/** The row that a new lot can join. Costs in two currencies have no average, so with `currency` it must match. */
export const manualRowOf = (holdings: Holding[], symbol: string, currency?: Currency) =>
  holdings.find(
    (holding) =>
      holding.source === 'manual' &&
      holding.symbol === symbol &&
      (!currency || holding.currency === currency),
  );

export const joinNotes = (...rows: { note: string }[]) =>
  [...new Set(rows.map(({ note }) => note))].filter(Boolean).join('\n');

/** Both lots at their weighted average cost, with both notes. */
export const mergeHoldings = (held: NotedLot, added: NotedLot): NotedLot => ({
  ...mergeLots(held, added),
  note: joinNotes(held, added),
});
