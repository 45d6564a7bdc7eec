import { router } from 'expo-router';
import { useCommonText } from '@/lib/text/common-text';
import { HistoryRow } from '../history/HistoryRow';
import { useHistory } from '../history/use-history';
import { RowGroup } from '../ui/Card';
import { SectionHeader } from '../ui/Headers';
import { Loadable } from '../ui/Loadable';
import { CastIntroduction } from './CastIntroduction';
import { useHomeText } from './text';

const SHOWN = 4;

/** The latest debates or, before the first, who will hold them. */
export function RecentDebates() {
  const t = useHomeText();
  const common = useCommonText();
  const history = useHistory();
  if (history.data?.length === 0) return <CastIntroduction />;
  return (
    <>
      <SectionHeader
        title={t('recent')}
        link={history.data && { label: common('seeAll'), onPress: () => router.navigate('/history') }}
      />
      <Loadable query={history}>
        {(conversations) => (
          <RowGroup>
            {conversations.slice(0, SHOWN).map((conversation) => (
              <HistoryRow key={conversation.id} conversation={conversation} />
            ))}
          </RowGroup>
        )}
      </Loadable>
    </>
  );
}
