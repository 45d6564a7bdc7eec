import type { Stock } from '@wontak/contracts/market';
import type { Listing } from '../../integrations/kis/market-source';

export function toStock(listing: Listing): Stock {
  const { symbol, market, exchange, currency, name, englishName, kind, sector, flags } = listing;
  return { symbol, market, exchange, currency, name, englishName, kind, sector, flags };
}
