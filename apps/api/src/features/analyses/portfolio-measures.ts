import type { PortfolioSnapshot, Position } from '@wontak/contracts/portfolio-snapshot';
import { total } from '../conversations/sheet/series';

export type ValuedSnapshot = PortfolioSnapshot & { totalKrw: number };

const valueOf = (positions: Position[]) => total(positions.map(({ valueKrw }) => valueKrw ?? 0));

/** Weights are in percent of total assets, and every list has its largest first. */
export function measure({ positions, totalKrw, cash, usdKrw }: ValuedSnapshot, funds: Set<string>) {
  const priced = positions.filter(({ valueKrw }) => valueKrw !== null);
  const companies = priced.filter(({ symbol }) => !funds.has(symbol));
  const weightOf = (members: Position[]) => (valueOf(members) / totalKrw) * 100;
  const sectors = [...new Set(companies.flatMap(({ sector }) => sector ?? []))]
    .map((name) => {
      const members = companies.filter(({ sector }) => sector === name);
      return { name, members, weight: weightOf(members) };
    })
    .sort((a, b) => b.weight - a.weight);
  const dollarsKrw =
    valueOf(priced.filter(({ market }) => market === 'US')) + Math.round(Number(cash.usd) * (usdKrw ?? 0));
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
