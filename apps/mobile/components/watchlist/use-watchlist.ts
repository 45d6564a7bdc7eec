import { watchlist } from '@/lib/queries/watchlist';

export const useWatchlist = watchlist.useQuery;

/** Until the list is `known`, an edit could overwrite levels that the user has not been shown. */
export function useWatchItem(symbol: string) {
  const { data } = useWatchlist();
  return { known: data !== undefined, item: data?.find((item) => item.symbol === symbol) };
}
