import type { Language } from '@wontak/contracts/common';
import { stockName } from './stock-name';
import type { HeldLot, ValuedRow } from './weights';

export const holdingOrders = ['byWeight', 'byGain', 'byLoss', 'byName'] as const;
export type HoldingOrder = (typeof holdingOrders)[number];

type NamedRow = ValuedRow<HeldLot & { name: string; englishName?: string | null }>;

/** The highest comes first. */
const ranks: Record<HoldingOrder, (row: NamedRow) => number | null> = {
  byWeight: ({ valueKrw }) => valueKrw,
  byGain: ({ profitPercent }) => profitPercent,
  byLoss: ({ profitPercent }) => profitPercent && -profitPercent,
  byName: () => null,
};

/** Rows that lack the figure come last, and ties go by name. */
export function sortHoldings<Row extends NamedRow>(rows: Row[], order: HoldingOrder, language: Language) {
  const names = new Intl.Collator(language);
  const rankOf = (row: Row) => ranks[order](row) ?? -Number.MAX_VALUE;
  return [...rows].sort(
    (a, b) =>
      rankOf(b) - rankOf(a) || names.compare(stockName(a.holding, language), stockName(b.holding, language)),
  );
}
