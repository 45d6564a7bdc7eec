import type { Listing } from '../market-source';
import { flagsOf, isMarketWarning } from '../stock-flags';
import { dateOf, EOK_WON, inUnits, nonZero } from '../values';
import { fixedWidthRows } from './master-file';

/** Rights (SR) and warrants (SW) are absent on purpose. */
const kindByGroup: Partial<Record<string, Listing['kind']>> = {
  ST: 'common',
  FS: 'common',
  DR: 'common',
  EF: 'etf',
  EN: 'etn',
  RT: 'reit',
  IF: 'fund',
  MF: 'fund',
  PF: 'fund',
  BC: 'fund',
};

const offsets = {
  KOSPI: { status: 121, listedOn: 166, yearEnd: 210, shareClass: 219, marketCap: 273 },
  KOSDAQ: { status: 116, listedOn: 161, yearEnd: 205, shareClass: 214, marketCap: 267 },
};

export const parseSectorNames = (file: Buffer) =>
  new Map(fixedWidthRows(file).map((field) => [field(1, 4), field(5, 40)]));

export function parseKrxMaster(
  file: Buffer,
  exchange: keyof typeof offsets,
  sectorNames: Map<string, string>,
) {
  const at = offsets[exchange];
  return fixedWidthRows(file).flatMap((field): Listing | [] => {
    const kind = kindByGroup[field(61, 2)];
    if (!kind) return [];
    return {
      symbol: field(0, 9),
      market: 'KRX',
      exchange,
      currency: 'KRW',
      name: field(21, 40),
      englishName: null,
      kind: kind === 'common' && nonZero(field(at.shareClass, 1)) ? 'preferred' : kind,
      sector: sectorNames.get(field(68, 4)) ?? sectorNames.get(field(64, 4)) ?? null,
      flags: flagsOf({
        halted: field(at.status, 1) === 'Y',
        delisting: field(at.status + 1, 1) === 'Y',
        administrative: field(at.status + 2, 1) === 'Y',
        warning: isMarketWarning(field(at.status + 3, 2)),
      }),
      marketCap: inUnits(nonZero(field(at.marketCap, 9)), EOK_WON),
      listedOn: dateOf(field(at.listedOn, 8)),
      fiscalYearEndMonth: nonZero(field(at.yearEnd, 2)),
      indexMemberships: 0,
    };
  });
}
