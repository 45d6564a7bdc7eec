import { listConversations } from '@wontak/contracts/conversations';
import { useEffect, useState } from 'react';
import { useRefresh } from '@/lib/store/use-refresh';
import { NewDebateButton } from '../home/NewDebateButton';
import { EmptyState } from '../ui/EmptyState';
import { StackHeader } from '../ui/Headers';
import { FailureState, Loadable, LoadingState } from '../ui/Loadable';
import { OfflineNotice } from '../ui/OfflineNotice';
import { pageStyles, Screen } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenScroll';
import { SkeletonRows } from '../ui/Skeleton';
import { HistoryRow } from './HistoryRow';
import { useHistoryText } from './text';
import { useHistory } from './use-history';

const shownRoutes = [listConversations];

export function HistoryScreen() {
  const t = useHistoryText();
  const history = useHistory();
  const { hasNextPage, isFetching, error, fetchNextPage } = history;
  const refresh = useRefresh(shownRoutes);

  // The list reports its end only once, and a page asked for during a refresh would be dropped.
  const [endReachedAt, setEndReachedAt] = useState<number>();
  const needsNextPage = hasNextPage && !isFetching && !error && endReachedAt === history.data?.length;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  const nextPage =
    error && !isFetching ? (
      <FailureState error={error} onRetry={fetchNextPage} />
    ) : (
      <LoadingState>
        <SkeletonRows rows={1} />
      </LoadingState>
    );

  return (
    <Screen>
      <StackHeader title={t('title')} />
      {history.data && (
        <OfflineNotice asOf={history.fulfilledTimeStamp} style={[pageStyles.column, pageStyles.section]} />
      )}
      <ScreenList
        testID="history"
        items={history.data ?? []}
        keyExtractor={({ id }) => id}
        renderRow={(conversation) => <HistoryRow conversation={conversation} />}
        placeholder={
          <Loadable query={history} skeleton={<SkeletonRows rows={7} />}>
            {() => (
              <EmptyState icon="chatbubbles-outline" title={t('empty')} message={t('emptyHelp')}>
                <NewDebateButton />
              </EmptyState>
            )}
          </Loadable>
        }
        footer={hasNextPage && nextPage}
        onEndReached={() => setEndReachedAt(history.data?.length)}
        onRefresh={refresh}
      />
    </Screen>
  );
}
