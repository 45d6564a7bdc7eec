import { canonicalSymbol } from '@wontak/contracts/common';
import type { Listing } from '../../../integrations/kis/market-source';
import { createPeerFinder } from './peers';
import { createSearch } from './search';

/** One load of the listings. A delisted stock is found by its symbol, but neither by search nor as a peer. */
export function createDirectory(rows: { listing: Listing; delisted: boolean }[]) {
  const bySymbol = new Map(rows.map(({ listing }) => [listing.symbol, listing]));
  const listed = rows.filter((row) => !row.delisted).map((row) => row.listing);
  return {
    listed,
    find: (symbol: string) => bySymbol.get(symbol) ?? bySymbol.get(canonicalSymbol(symbol)),
    search: createSearch(listed),
    peers: createPeerFinder(listed),
  };
}
