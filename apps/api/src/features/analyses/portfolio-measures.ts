import type { PortfolioSnapshot, Position } from '@wontak/contracts/portfolio-snapshot';
import { dollarAssetsKrw } from '../conversations/sheet/account-facts';
import { total } from '../conversations/sheet/series';

export type ValuedSnapshot = PortfolioSnapshot & { totalKrw: number };

const valueOf = (positions: Position[]) => total(positions.map(({ valueKrw }) => valueKrw ?? 0));

/** Weights are in percent of total assets, and every list has its largest first. */
export function measure(snapshot: ValuedSnapshot, funds: Set<string>) {
  const { positions, totalKrw, cash } = snapshot;
  const priced = positions.filter(({ valueKrw }) => valueKrw !== null);
  const companies = priced.filter(({ symbol }) => !funds.has(symbol));
  const weightOf = (members: Position[]) => (valueOf(members) / totalKrw) * 100;
  const sectors = [...new Set(companies.flatMap(({ sector }) => sector ?? []))]
    .map((name) => {
      const members = companies.filter(({ sector }) => sector === name);
      return { name, members, weight: weightOf(members) };
    })
    .sort((a, b) => b.weight - a.weight);
  const dollarsKrw = dollarAssetsKrw(snapshot);
  return {
    priced,
    companies,
    baskets: priced.filter(({ symbol }) => funds.has(symbol)),
    sectors,
    weightOf,
    // The inverse of the Herfindahl index.
    effectiveHoldings: valueOf(priced) ** 2 / total(priced.map(({ valueKrw }) => (valueKrw ?? 0) ** 2)),
    dollarsKrw,
    dollarWeight: (dollarsKrw / totalKrw) * 100,
    cashWeight: cash.weight ?? 0,
  };
}

export type Measures = ReturnType<typeof measure>;
