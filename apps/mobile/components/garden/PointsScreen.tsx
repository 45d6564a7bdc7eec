import { getGarden, listPoints, type PointEntry } from '@wontak/contracts/garden';
import { formatMoment, formatMonth } from '@wontak/rules/format-date';
import { seoulMonth } from '@wontak/rules/seoul';
import { goBack } from '@/lib/go-back';
import { gardenQuery, pointsQuery } from '@/lib/queries/garden';
import { useJoinedPages } from '@/lib/store/use-joined-pages';
import { useRefresh } from '@/lib/store/use-refresh';
import { useLanguage } from '@/lib/text/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader, StackHeader } from '../ui/Headers';
import { ListRow } from '../ui/ListRow';
import { Loadable } from '../ui/Loadable';
import { OfflineNotice } from '../ui/OfflineNotice';
import { Screen } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenScroll';
import { SkeletonRows } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { useNextPage } from '../ui/use-next-page';
import { ReasonBadge } from './ReasonBadge';
import { formatPoints, useGardenText } from './text';

const shownRoutes = [listPoints, getGarden];

export function PointsScreen() {
  const t = useGardenText();
  const language = useLanguage();
  const { data: garden } = gardenQuery.useQuery({});
  const entries = useJoinedPages(pointsQuery.useInfiniteQuery({ query: {} }));
  return (
    <Screen>
      <StackHeader
        title={t('history')}
        subtitle={
          garden && t('totals', { points: formatPoints(garden.points), earned: formatPoints(garden.earned) })
        }
        backTo="/garden"
      />
      <ScreenList
        testID="point-entries"
        items={entries.data ?? []}
        keyExtractor={({ id }) => id}
        renderRow={(entry) => <EntryRow entry={entry} />}
        groups={{
          of: ({ createdAt }) => seoulMonth(new Date(createdAt)),
          renderHeading: (month) => (
            <SectionHeader title={formatMonth(month, language, { withYear: true })} />
          ),
        }}
        header={entries.data && <OfflineNotice asOf={entries.fulfilledTimeStamp} />}
        placeholder={
          <Loadable query={entries} skeleton={<SkeletonRows rows={6} />}>
            {() => (
              <EmptyState
                icon="leaf-outline"
                tone="positive"
                title={t('noHistory')}
                message={t('noHistoryHelp')}
              >
                <Button label={t('seeMissions')} onPress={() => goBack('/garden')} />
              </EmptyState>
            )}
          </Loadable>
        }
        onRefresh={useRefresh(shownRoutes)}
        {...useNextPage(entries)}
      />
    </Screen>
  );
}

function EntryRow({ entry: { reason, amount, createdAt } }: { entry: PointEntry }) {
  const t = useGardenText();
  return (
    <ListRow
      leading={<ReasonBadge reason={reason} />}
      title={t(reason)}
      subtitle={formatMoment(createdAt, useLanguage())}
      trailing={
        <Text weight="bold" color={amount > 0 ? 'positive' : 'heading'} tabular>
          {formatPoints(amount, { signed: true })}
        </Text>
      }
    />
  );
}
