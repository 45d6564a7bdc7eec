import type { Listing } from '../../../integrations/kis/market-source';
import { oncePer } from '../../../lib/memoize';
import { aliasesOf } from '../../market/listings/aliases';
import { plainOf } from '../../market/listings/spelling';

export interface KnownName {
  listing: Listing;
  /** The listing's own name, which goes before its English name and its nicknames. */
  isOwn: boolean;
  plain: string;
  /** Its Hangul, in single letters. */
  hangul: string;
  /** Its Latin letters and digits. */
  latin: string;
}

export const scriptsOf = (plain: string) => ({
  hangul: plain.replace(/[^가-힣]/g, '').normalize('NFD'),
  latin: plain.replace(/[가-힣]/g, ''),
});

function namesOf(listing: Listing): KnownName[] {
  const spellings = [listing.name, listing.englishName ?? '', ...aliasesOf(listing)].map(plainOf);
  return [...new Set(spellings)]
    .filter(Boolean)
    .map((plain, index) => ({ listing, isOwn: index === 0, plain, ...scriptsOf(plain) }));
}

function buildIndex(listed: Listing[]) {
  const bySymbol = new Map(listed.map((listing) => [listing.symbol, namesOf(listing)]));
  return { bySymbol, names: [...bySymbol.values()].flat() };
}

export type NameIndex = ReturnType<typeof buildIndex>;

/** Built once for each load of the listings. */
export const nameIndexOf = oncePer(buildIndex);
