import { router, useLocalSearchParams } from 'expo-router';
import { isMissing } from '@/lib/backend/failure';
import { stockQuery } from '@/lib/queries/market';
import { PendingPage } from '../conversation/PendingPage';
import { useMarketText } from '../market/text';
import { usePrechatText } from '../prechat/text';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { QuoteSkeleton } from './QuoteHero';
import { StockDetail } from './StockDetail';
import { useListed } from './use-listed';

export function StockDetailScreen() {
  const prechat = usePrechatText();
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
          {isMissing(query.error) && (
            <EmptyState
              icon="search-outline"
              tone="neutral"
              title={prechat('noSuchStock')}
              message={prechat('noSuchStockHelp')}
            >
              <Button label={market('findStock')} onPress={() => router.dismissTo('/search')} />
            </EmptyState>
          )}
        </PendingPage>
      )}
    </Screen>
  );
}
