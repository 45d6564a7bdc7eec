import { Market } from '@wontak/contracts/common';
import type { Quote, Stock } from '@wontak/contracts/market';
import { getMarketOverview } from '@wontak/contracts/market-overview';
import { getWatchlist } from '@wontak/contracts/watchlist';
import { router } from 'expo-router';
import { useState } from 'react';
import { useIsCramped } from '@/components/ui/use-is-cramped';
import { marketOverviewQuery } from '@/lib/queries/market-overview';
import { useOnline } from '@/lib/store/hooks';
import { QUOTES_EVERY_MS, usePolling } from '@/lib/store/use-polling';
import { useRefresh } from '@/lib/store/use-refresh';
import { useTimeLabel } from '@/lib/text/time-labels';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Loadable } from '../ui/Loadable';
import { OfflineNotice } from '../ui/OfflineNotice';
import { Screen } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenScroll';
import { Segmented } from '../ui/Segmented';
import { SkeletonRows } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { useAlertSummary } from '../watchlist/use-alert-summary';
import { useWatchlist } from '../watchlist/use-watchlist';
import { headlineStatus, needsOwnTime } from './headline-status';
import { Levels, LevelsSkeleton } from './Levels';
import { MarketHeader } from './MarketHeader';
import { QuoteRow } from './QuoteRow';
import { useMarketText } from './text';

const routes = [getMarketOverview, getWatchlist];

type StockList = Market | 'watched';
interface ListedStock {
  stock: Stock;
  quote?: Quote | null;
  detail?: string | null;
}

function NothingWatched() {
  const t = useMarketText();
  return (
    <EmptyState icon="star-outline" title={t('nothingWatched')} message={t('nothingWatchedHelp')}>
      <Button label={t('findStock')} onPress={() => router.navigate('/search')} />
    </EmptyState>
  );
}

export function MarketScreen() {
  const t = useMarketText();
  const { asOf } = useTimeLabel();
  const alertSummary = useAlertSummary();
  const online = useOnline();
  const polling = usePolling(QUOTES_EVERY_MS);
  const overview = marketOverviewQuery.useQuery({}, polling);
  const watchlist = useWatchlist(polling);
  const [chosen, setChosen] = useState<StockList>();
  // A newcomer starts on a list with stocks in it. It is settled once, so that a first star does not switch lists.
  if (!chosen && watchlist.data) setChosen(watchlist.data.length ? 'watched' : 'KRX');
  const list = chosen ?? 'watched';

  const { indices, rates, majors = [] } = overview.data ?? {};
  const status = overview.data && headlineStatus(overview.data, list === 'watched' ? undefined : list);
  const rows: ListedStock[] =
    list === 'watched'
      ? (watchlist.data ?? []).map((item) => ({
          stock: item.stock,
          quote: item.quote,
          detail: alertSummary(item),
        }))
      : majors.filter(({ stock }) => stock.market === list);
  const figures = [...Object.values({ ...indices, ...rates }), ...rows.map(({ quote }) => quote)];
  const isStale = figures.some((figure) => figure?.stale || overview.error);

  return (
    <Screen inTabs>
      <ScreenList
        items={rows}
        keyExtractor={({ stock }) => stock.symbol}
        renderRow={(row) => (
          <QuoteRow
            {...row}
            time={
              row.quote && needsOwnTime(row.quote, status?.asOf)
                ? asOf(row.quote.asOf, { brief: !row.quote.stale })
                : undefined
            }
          />
        )}
        onRefresh={useRefresh(routes)}
        header={
          <>
            <MarketHeader status={status} current={online && !overview.error} />
            <OfflineNotice />
            {online && isStale && <Banner icon="time-outline" message={t('stale')} />}
            {/* Offline, the notice above has already said why there are no levels. */}
            {(online || overview.data) && (
              <Loadable query={overview} skeleton={<LevelsSkeleton />}>
                {(data) => <Levels {...data} />}
              </Loadable>
            )}
            <Segmented<StockList>
              spread={useIsCramped()}
              label={t('lists')}
              options={[
                { value: 'watched', label: t('watched') },
                ...Market.options.map((market) => ({ value: market, label: t(`major${market}`) })),
              ]}
              value={list}
              onChange={setChosen}
            />
          </>
        }
        placeholder={
          list === 'watched' ? (
            <Loadable query={watchlist}>{() => <NothingWatched />}</Loadable>
          ) : overview.isFetching ? (
            <SkeletonRows />
          ) : undefined
        }
        footer={
          <Text variant="caption" color="muted" align="center">
            {t('note')}
          </Text>
        }
      />
    </Screen>
  );
}
