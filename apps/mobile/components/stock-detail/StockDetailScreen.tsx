import { useLocalSearchParams } from 'expo-router';
import { NoSuchStock } from '@/components/stocks/NoSuchStock';
import { isMissing } from '@/lib/backend/failure';
import { stockQuery } from '@/lib/queries/market';
import { PendingPage } from '../conversation/PendingPage';
import { useMarketText } from '../market/text';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { QuoteSkeleton } from './QuoteHero';
import { StockDetail } from './StockDetail';
import { useListed } from './use-listed';

export function StockDetailScreen() {
  const market = useMarketText();
  const { symbol } = useLocalSearchParams<{ symbol: string }>();
  const query = stockQuery.useQuery({ params: { symbol } });
  const listed = useListed(symbol);
  const stock = query.currentData ?? listed.stock;
  return (
    <Screen>
      {stock ? (
        <StockDetail key={stock.symbol} stock={stock} />
      ) : (
        <PendingPage
          title={symbol}
          query={query}
          skeleton={
            <>
              <QuoteSkeleton />
              <Skeleton height={318} />
              <Skeleton height={127} />
            </>
          }
        >
          {isMissing(query.error) && <NoSuchStock label={market('findStock')} search="/search" />}
        </PendingPage>
      )}
    </Screen>
  );
}
