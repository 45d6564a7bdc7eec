import type { Currency } from '@wontak/contracts/common';
import type { PhotoRow } from '@wontak/contracts/photo';
import type { Holding } from '@wontak/contracts/portfolio';
import { costRule, quantityRule, readAmount } from './amounts';
import type { KnownStock } from './known-stocks';
import type { Lot } from './money';

/** What the user has made of a row. */
export interface RowEdits extends Partial<Lot> {
  stock?: KnownStock;
  currency?: Currency;
  /** Adds a holding where it would have updated one. */
  keptApart?: boolean;
  removed?: boolean;
}

export interface FoundRow {
  id: string;
  read: PhotoRow;
  edits: RowEdits;
}

/** An estimated cost misses the stated one by the broker's fees. */
const SAME_COST = 0.01;

function isSameHolding(a: PhotoRow, b: PhotoRow) {
  const isSameLot = !!a.quantity && !!a.avgCost && a.quantity === b.quantity && a.avgCost === b.avgCost;
  // A name that matched nothing may be misread in another way each time.
  if (!a.symbol || !b.symbol) return isSameLot;
  const quantityFits = !a.quantity || !b.quantity || a.quantity === b.quantity;
  const costFits =
    !a.avgCost ||
    !b.avgCost ||
    a.currency !== b.currency ||
    Math.abs(Number(a.avgCost) / Number(b.avgCost) - 1) <= SAME_COST;
  return a.symbol === b.symbol && quantityFits && costFits;
}

const completeness = ({ symbol, quantity, avgCost, costEstimated }: PhotoRow) =>
  [symbol, quantity, avgCost, avgCost && !costEstimated].filter(Boolean).length;

/** Adds one screenshot's rows. One that an earlier screenshot showed stays once, as the better reading has it. */
export function withScreenshot(earlier: FoundRow[], found: FoundRow[]) {
  const unmet = new Set(found);
  const merged = earlier.map((row) => {
    const twin = [...unmet].find(({ read }) => isSameHolding(row.read, read));
    if (!twin) return row;
    unmet.delete(twin);
    return completeness(twin.read) > completeness(row.read) ? { ...row, read: twin.read } : row;
  });
  return [...merged, ...unmet];
}

function withEdits({ id, read, edits }: FoundRow) {
  const stock: KnownStock | undefined =
    edits.stock ?? read.suggestions.find(({ symbol }) => symbol === read.symbol);
  const { quantity = read.quantity ?? '', avgCost = read.avgCost ?? '', currency = read.currency } = edits;
  const market = stock?.market ?? read.market;
  const lacks = {
    stock: !stock,
    quantity: 'problem' in readAmount(quantity, quantityRule(market, 'photo')),
    avgCost: 'problem' in readAmount(avgCost, costRule(currency)) || (market === 'KRX' && currency !== 'KRW'),
  };
  return {
    id,
    read,
    stock,
    quantity,
    avgCost,
    currency,
    keptApart: !!edits.keptApart,
    costEstimated: read.costEstimated && avgCost === read.avgCost,
    /** What keeps the row from being saved. */
    problem: (['stock', 'quantity', 'avgCost'] as const).find((field) => lacks[field]),
  };
}

/** The rows to review. Each updates at most one holding of an earlier photo, and never one of another source. */
export function reviewRows(found: FoundRow[], holdings: Holding[]) {
  const rows = found.filter(({ edits }) => !edits.removed).map(withEdits);
  const free = new Set(holdings.filter(({ source }) => source === 'photo'));
  const earlier = new Map<string, Holding>();
  // With one stock in two accounts, the unchanged quantity tells which is which.
  for (const isStrict of [true, false])
    for (const row of rows.filter(({ id }) => !earlier.has(id))) {
      const held = [...free].find(
        ({ symbol, quantity }) => symbol === row.stock?.symbol && (!isStrict || quantity === row.quantity),
      );
      if (held) earlier.set(row.id, held);
      if (held && !row.keptApart) free.delete(held);
    }
  return rows.map((row) => ({
    ...row,
    earlier: earlier.get(row.id),
    isRepeated: rows.some(
      (other) => other !== row && !!row.stock && other.stock?.symbol === row.stock.symbol,
    ),
  }));
}

export type ReviewRow = ReturnType<typeof reviewRows>[number];

export const rowsToSave = (rows: ReviewRow[]) =>
  rows.flatMap(({ id, stock, earlier, keptApart, quantity, avgCost, currency }) =>
    stock
      ? {
          id: earlier && !keptApart ? earlier.id : id,
          symbol: stock.symbol,
          market: stock.market,
          quantity,
          avgCost,
          currency,
        }
      : [],
  );
