import { listConversations } from '@wontak/contracts/conversations';
import { useRefresh } from '@/lib/store/use-refresh';
import { NewDebateButton } from '../home/NewDebateButton';
import { EmptyState } from '../ui/EmptyState';
import { StackHeader } from '../ui/Headers';
import { Loadable } from '../ui/Loadable';
import { OfflineNotice } from '../ui/OfflineNotice';
import { pageStyles, Screen } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenScroll';
import { SkeletonRows } from '../ui/Skeleton';
import { useNextPage } from '../ui/use-next-page';
import { HistoryRow } from './HistoryRow';
import { useHistoryText } from './text';
import { useHistory } from './use-history';

const shownRoutes = [listConversations];

export function HistoryScreen() {
  const t = useHistoryText();
  const history = useHistory();
  const refresh = useRefresh(shownRoutes);
  const nextPage = useNextPage(history);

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
        {...nextPage}
        onRefresh={refresh}
      />
    </Screen>
  );
}
