import { formatPercent } from './format-number';
import type { HeldLot, ValuedRow } from './weights';

interface Allocation {
  /** Largest first, with the rows of one stock counted together. */
  largest: { symbol: string; weight: number }[];
  othersWeight: number;
}

/** The `named` largest stocks, and what the rest weigh together. */
export function allocationOf(rows: ValuedRow<HeldLot>[], named: number): Allocation {
  const weights = new Map<string, number>();
  for (const { holding, weight } of rows)
    if (weight) weights.set(holding.symbol, (weights.get(holding.symbol) ?? 0) + weight);
  const stocks = [...weights]
    .map(([symbol, weight]) => ({ symbol, weight }))
    .sort((a, b) => b.weight - a.weight);
  return {
    largest: stocks.slice(0, named),
    othersWeight: stocks.slice(named).reduce((total, { weight }) => total + weight, 0),
  };
}

/** A small holding must not read as none. */
export const formatWeight = (weight: number) =>
  weight > 0 && weight < 0.05 ? '<0.1%' : formatPercent(weight);
