import { listConversations } from '@wontak/contracts/conversations';
import { getQuotes, type Stock } from '@wontak/contracts/market';
import { getPortfolio } from '@wontak/contracts/portfolio';
import { getCloses, getKeyFigures } from '@wontak/contracts/stock-detail';
import { stockName } from '@wontak/rules/stock-name';
import { Flags } from '@/components/stocks/Flags';
import { useListingLine } from '@/components/stocks/use-listing-line';
import { useNextPage } from '@/components/ui/use-next-page';
import { historyQuery } from '@/lib/queries/conversations';
import { quotesQuery } from '@/lib/queries/market';
import { keyFiguresQuery } from '@/lib/queries/stock-detail';
import { useOnline } from '@/lib/store/hooks';
import { useJoinedPages } from '@/lib/store/use-joined-pages';
import { QUOTES_EVERY_MS, usePolling } from '@/lib/store/use-polling';
import { useRefresh } from '@/lib/store/use-refresh';
import { useLanguage } from '@/lib/text/i18n';
import { FigureSource } from '../conversation/FigureSheet';
import { HistoryRow } from '../history/HistoryRow';
import { useMarketText } from '../market/text';
import { Banner } from '../ui/Banner';
import { SectionHeader, StackHeader } from '../ui/Headers';
import { OfflineNotice } from '../ui/OfflineNotice';
import { ScreenList } from '../ui/ScreenScroll';
import { Skeleton } from '../ui/Skeleton';
import { WatchToggle } from '../watchlist/WatchToggle';
import { ChartCard } from './ChartCard';
import { KeyFiguresCard } from './KeyFiguresCard';
import { OwnRows } from './OwnRows';
import { QuoteHero, QuoteSkeleton } from './QuoteHero';
import { StockActions } from './StockActions';
import { useDetailText } from './text';
import { useListed } from './use-listed';

const routes = [getQuotes, getCloses, getKeyFigures, getPortfolio, listConversations];

function Header({ stock }: { stock: Stock }) {
  return (
    <StackHeader
      title={stockName(stock, useLanguage())}
      subtitle={useListingLine(stock)}
      actions={<WatchToggle stock={stock} />}
      backTo="/market"
    />
  );
}

export function StockDetail({ stock }: { stock: Stock }) {
  const t = useDetailText();
  const market = useMarketText();
  const online = useOnline();
  const { symbol } = stock;
  const polling = usePolling(QUOTES_EVERY_MS);
  const quotes = quotesQuery.useQuery({ query: { symbols: symbol } }, polling);
  const figures = keyFiguresQuery.useQuery({ params: { symbol } }, polling);
  const history = useJoinedPages(historyQuery.useInfiniteQuery({ query: { symbol, kind: 'debate' } }));
  const debates = history.data ?? [];
  const [quote] = [...(quotes.data ?? []), ...useListed(symbol).quotes].sort(
    (a, b) => Date.parse(b.asOf) - Date.parse(a.asOf),
  );
  const isStale = !!quote && (quote.stale || !!quotes.error);
  const { facts = [], flags = [] } = figures.data ?? {};

  return (
    <FigureSource sheet={{ facts, headlines: [] }}>
      <Header stock={stock} />
      <ScreenList
        items={debates}
        keyExtractor={({ id }) => id}
        renderRow={(conversation) => <HistoryRow conversation={conversation} />}
        {...useNextPage(history)}
        onRefresh={useRefresh(routes)}
        header={
          <>
            <OfflineNotice />
            {quote && <QuoteHero quote={quote} current={online && !isStale} />}
            {!quote && (quotes.isLoading ? <QuoteSkeleton /> : <Banner message={t('noPrice')} />)}
            <Flags flags={[...stock.flags, ...flags]} />
            {online && isStale && <Banner icon="time-outline" message={market('stale')} />}
            <ChartCard stock={stock} quote={quote} debates={debates} />
            {figures.isLoading && !figures.error ? (
              <Skeleton height={127} />
            ) : (
              <KeyFiguresCard facts={facts} price={quote?.price} />
            )}
            <OwnRows stock={stock} quote={quote} />
            {debates.length > 0 && <SectionHeader title={t('earlierDebates')} />}
          </>
        }
      />
      <StockActions symbol={symbol} />
    </FigureSource>
  );
}
