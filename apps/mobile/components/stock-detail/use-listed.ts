import { marketOverviewQuery } from '@/lib/queries/market-overview';
import { usePortfolio } from '@/lib/queries/portfolio';
import { useWatchlist } from '../watchlist/use-watchlist';

/** What the lists that lead to a stock know of it, so that its screen opens at once, and offline. */
export function useListed(symbol: string) {
  const overview = marketOverviewQuery.useQuery(
    {},
    { refetchOnMountOrArgChange: false, refetchOnFocus: false },
  );
  const watched = useWatchlist().data ?? [];
  const held = usePortfolio().data?.quotes.filter((quote) => quote.symbol === symbol) ?? [];
  const rows = [...watched, ...(overview.data?.majors ?? [])].filter(({ stock }) => stock.symbol === symbol);
  return { stock: rows[0]?.stock, quotes: [...rows.flatMap(({ quote }) => quote ?? []), ...held] };
}
