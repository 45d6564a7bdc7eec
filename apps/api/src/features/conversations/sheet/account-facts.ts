import type { Stock } from '@wontak/contracts/market';
import type { PortfolioSnapshot, Position } from '@wontak/contracts/portfolio-snapshot';
import { sectorName } from '@wontak/rules/sector-name';
import { atInstant, factsFrom, type Section } from './section';
import { total } from './series';

const OTHER_HOLDINGS = 3;

const weightOf = (positions: Position[]) => total(positions.map(({ weight }) => weight ?? 0));

/** US stocks and dollar cash together. */
export const dollarAssetsKrw = ({ positions, cash, usdKrw }: PortfolioSnapshot) =>
  total(positions.map(({ market, valueKrw }) => (market === 'US' && valueKrw) || 0)) +
  Math.round(Number(cash.usd) * (usdKrw ?? 0));

/** `deepestFall` is the stock's, as a negative percentage. */
export function accountFacts(
  stock: Stock,
  portfolio: PortfolioSnapshot,
  deepestFall: number | undefined,
): Section {
  const { positions, cash, totalKrw } = portfolio;
  const fact = factsFrom('portfolio', atInstant(portfolio.asOf));
  const held = positions.find(({ symbol }) => symbol === stock.symbol);
  const profit = fact('profitPercent', held?.profitPercent, 'percent');
  if (!totalKrw) return { facts: [profit], gaps: [totalKrw === null && 'weights'] };

  const others = positions.filter((position) => position !== held);
  const restOfSector = weightOf(others.filter(({ sector }) => sector !== null && sector === stock.sector));
  const dollars = (dollarAssetsKrw(portfolio) / totalKrw) * 100;
  return {
    facts: [
      fact('weight', held?.weight, 'percent'),
      profit,
      fact(
        'drawdownImpact',
        held?.weight && deepestFall ? (held.weight * deepestFall) / 100 : null,
        'percent',
      ),
      // With nothing else in the sector, its weight would only repeat the stock's.
      stock.sector && restOfSector
        ? fact('sectorWeight', restOfSector + (held?.weight ?? 0), 'percent', {
            subject: stock.sector,
            englishSubject: sectorName(stock.sector, 'en'),
          })
        : null,
      fact('cashWeight', cash.weight, 'percent'),
      fact('dollarWeight', dollars || null, 'percent'),
      ...others.slice(0, OTHER_HOLDINGS).map(({ name, englishName, weight }, rank) =>
        fact('holdingWeight', weight, 'percent', {
          suffix: `${rank + 1}`,
          subject: name,
          englishSubject: englishName ?? name,
        }),
      ),
    ],
    gaps: [
      positions.some(({ weight }) => weight === null) && 'weights',
      Boolean(portfolio.stale) && 'livePrices',
    ],
  };
}
