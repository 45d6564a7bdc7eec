import type { Listing } from '../../../integrations/kis/market-source';
import { wellKnown } from './well-known';

const KIND_DISCOUNT: Record<Listing['kind'], number> = {
  common: 0,
  reit: 0,
  etf: 0.5,
  preferred: 1,
  fund: 1,
  etn: 2,
};
const SMALL_COMPANY = 10.5;

/** The market value's power of ten, in won. US listings carry none, so it is guessed from what they do carry. */
export function sizeOf({ symbol, marketCap, indexMemberships, sector }: Listing) {
  if (marketCap) return Math.log10(marketCap);
  const byIndices = indexMemberships ? 12.5 + indexMemberships / 2 : SMALL_COMPANY + (sector ? 0.5 : 0);
  const fame = wellKnown.get(symbol)?.fame;
  return fame === undefined ? byIndices : Math.max(byIndices, 13) + fame;
}

/** How likely a stock is to be the one meant, on the scale of `sizeOf`. */
export function prominenceOf(listing: Listing) {
  const bySize = sizeOf(listing) - KIND_DISCOUNT[listing.kind];
  const fame = wellKnown.get(listing.symbol)?.fame;
  return fame === undefined ? bySize : Math.max(bySize, 13) + fame;
}
