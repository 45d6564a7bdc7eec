import type { Alert } from '@wontak/contracts/alerts';
import { formatDayWithWeekday } from '@wontak/rules/format-date';
import { seoulDay } from '@wontak/rules/seoul';
import { router } from 'expo-router';
import { alertRoutes, alertsQuery, markAllReadMutation } from '@/lib/queries/alerts';
import { useJoinedPages } from '@/lib/store/use-joined-pages';
import { useRefresh } from '@/lib/store/use-refresh';
import { useFailureMessage } from '@/lib/text/common-text';
import { useDayName } from '@/lib/text/time-labels';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader, StackHeader } from '../ui/Headers';
import { Loadable } from '../ui/Loadable';
import { OfflineNotice } from '../ui/OfflineNotice';
import { Screen } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenScroll';
import { SkeletonRows } from '../ui/Skeleton';
import { showToast } from '../ui/Toasts';
import { useNextPage } from '../ui/use-next-page';
import { AlertRow } from './AlertRow';
import { useAlertsText } from './text';
import { useUnreadCount } from './use-unread-count';

const dayOf = ({ createdAt }: Alert) => seoulDay(new Date(createdAt));

function useMarkAllLink(newest?: Alert) {
  const t = useAlertsText();
  const failureMessage = useFailureMessage();
  const [markAllRead] = markAllReadMutation.useMutation();
  return {
    label: t('markAllRead'),
    async onPress() {
      const { error } = await markAllRead({ query: { upTo: newest?.createdAt } });
      if (error) showToast(failureMessage(error));
    },
  };
}

export function AlertsScreen() {
  const t = useAlertsText();
  const alerts = useJoinedPages(alertsQuery.useInfiniteQuery({ query: {} }));
  const unread = useUnreadCount();
  const dayName = useDayName(formatDayWithWeekday);
  const markAllLink = useMarkAllLink(alerts.data?.[0]);
  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={unread > 0 && t('unreadCount', { n: unread })} />
      <ScreenList
        testID="alerts"
        items={alerts.data ?? []}
        keyExtractor={({ id }) => id}
        renderRow={(alert) => <AlertRow alert={alert} />}
        groups={{
          of: dayOf,
          renderHeading: (day, first) => (
            <SectionHeader title={dayName(day)} link={first && unread ? markAllLink : undefined} />
          ),
        }}
        header={alerts.data && <OfflineNotice asOf={alerts.fulfilledTimeStamp} />}
        placeholder={
          <Loadable query={alerts} skeleton={<SkeletonRows rows={6} />}>
            {() => (
              <EmptyState icon="notifications-outline" title={t('empty')} message={t('emptyHelp')}>
                <Button label={t('openMarket')} onPress={() => router.dismissTo('/market')} />
              </EmptyState>
            )}
          </Loadable>
        }
        onRefresh={useRefresh(alertRoutes)}
        {...useNextPage(alerts)}
      />
    </Screen>
  );
}
