import { quotesQuery } from '@/lib/queries/market';
import { QUOTES_EVERY_MS, usePolling } from '@/lib/store/use-polling';

/** Refreshes while its screen is in view. */
export function useLiveQuote(symbol: string) {
  const { currentData } = quotesQuery.useQuery({ query: { symbols: symbol } }, usePolling(QUOTES_EVERY_MS));
  return currentData?.[0];
}
