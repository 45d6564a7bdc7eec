import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { historyQuery } from '@/lib/queries/conversations';
import { useCommonText } from '@/lib/text/common-text';
import { HistoryRow } from '../history/HistoryRow';
import { useHistoryText } from '../history/text';
import { useHistory } from '../history/use-history';
import { Card, RowGroup } from '../ui/Card';
import { SectionHeader } from '../ui/Headers';
import { Loadable } from '../ui/Loadable';
import { Text } from '../ui/Text';
import { CastIntroduction } from './CastIntroduction';
import { useHomeText } from './text';

const SHOWN = 4;

/** They are nearly always on History's first page, which the device has saved. */
function useRecentDebates() {
  const history = useHistory();
  const listed = history.data?.filter(({ kind }) => kind === 'debate');
  const crowdedOut = listed && listed.length < SHOWN && history.hasNextPage;
  const asked = historyQuery.useInfiniteQuery(crowdedOut ? { query: { kind: 'debate' } } : skipToken);
  return {
    ...history,
    data: (crowdedOut && asked.data?.pages[0]?.items) || listed,
    isEmpty: history.data?.length === 0,
  };
}

/** The latest debates or, before the first, who will hold them. */
export function RecentDebates() {
  const t = useHomeText();
  const common = useCommonText();
  const historyText = useHistoryText();
  const history = useRecentDebates();
  if (history.isEmpty) return <CastIntroduction />;
  return (
    <>
      <SectionHeader
        title={t('recent')}
        link={history.data && { label: common('seeAll'), onPress: () => router.navigate('/history') }}
      />
      <Loadable query={history}>
        {(conversations) =>
          conversations.length === 0 ? (
            <Card>
              <Text color="muted">{historyText('onlyAnalyses')}</Text>
            </Card>
          ) : (
            <RowGroup>
              {conversations.slice(0, SHOWN).map((conversation) => (
                <HistoryRow key={conversation.id} conversation={conversation} />
              ))}
            </RowGroup>
          )
        }
      </Loadable>
    </>
  );
}
