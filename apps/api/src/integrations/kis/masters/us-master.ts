import { canonicalSymbol } from '@wontak/contracts/common';
import type { Exchange } from '@wontak/contracts/market';
import type { Listing } from '../market-source';
import { fixedWidthRows, linesOf } from './master-file';
import { usSectorNames } from './us-sectors';

const STOCK = '2';
const TRADED_PRODUCT = '3';
const kindByProduct: Partial<Record<string, Listing['kind']>> = { '002': 'etn', '004': 'fund', '006': 'etn' };

// Warrants, rights, listed bonds and preferred shares are all filed as plain stocks. Only their names tell.
const WARRANT_OR_RIGHT =
  /워런트|권리주|\bC\/WTS?\b|\bUNIT\b.*\b(WT|RT|RIGHT|WARRANT)S?\b|\b(WARRANTS?|RIGHTS)$/;
const LISTED_BOND = /채권/;
const PREFERRED = /우선주|\bPFD\b/;

/** How many of the Dow, the Nasdaq 100 and the S&P 500 hold each stock. This file writes BRK.B as BRKb. */
export const parseIndexMemberships = (file: Buffer) =>
  new Map(
    fixedWidthRows(file)
      .filter((field) => field(0, 1) === 'Q')
      .map((field) => [
        canonicalSymbol(field(1, 10).replace(/[a-z]$/, '.$&')),
        [...field(94, 3)].filter((flag) => flag === '1').length,
      ]),
  );

export const parseUsMaster = (file: Buffer, exchange: Exchange, memberships: Map<string, number>) =>
  linesOf(file).flatMap((line): Listing | [] => {
    const columns = line.split('\t');
    const column = (index: number) => columns[index]?.trim() ?? '';
    const kind = kindOf(column(8), column(22), `${column(6)} ${column(7)}`);
    if (!kind) return [];
    const symbol = canonicalSymbol(column(4));
    return {
      symbol,
      market: 'US',
      exchange,
      currency: 'USD',
      name: column(6) || column(7),
      englishName: column(7) || null,
      kind,
      sector: usSectorNames[column(19)] ?? null,
      flags: [],
      marketCap: null,
      listedOn: null,
      fiscalYearEndMonth: null,
      indexMemberships: memberships.get(symbol) ?? 0,
    };
  });

function kindOf(type: string, product: string, names: string): Listing['kind'] | undefined {
  if (type === TRADED_PRODUCT) return kindByProduct[product] ?? 'etf';
  if (type !== STOCK || WARRANT_OR_RIGHT.test(names)) return undefined;
  // A listed bond is nearest to an ETN: a note with a price and no earnings of its own.
  if (LISTED_BOND.test(names)) return 'etn';
  return PREFERRED.test(names) ? 'preferred' : 'common';
}
