import { getMe } from '@wontak/contracts/account';
import { getInvites, type Friend } from '@wontak/contracts/invites';
import { formatDayOf } from '@wontak/rules/format-date';
import { invitesQuery } from '@/lib/queries/invites';
import { useRefresh } from '@/lib/store/use-refresh';
import { useLanguage } from '@/lib/text/i18n';
import { Badge } from '../ui/Badge';
import { RowGroup } from '../ui/Card';
import { Column } from '../ui/Flex';
import { SectionHeader, StackHeader } from '../ui/Headers';
import { ListRow } from '../ui/ListRow';
import { Loadable } from '../ui/Loadable';
import { OfflineNotice } from '../ui/OfflineNotice';
import { Pill } from '../ui/Pill';
import { Screen } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenScroll';
import { SkeletonRows } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { InviteOffer } from './InviteOffer';
import { useInviteText } from './text';

const shownRoutes = [getMe, getInvites];

function FriendRow({ name, joinedAt, rewarded }: Friend) {
  const t = useInviteText();
  const day = formatDayOf(joinedAt, useLanguage(), { withYear: true });
  return (
    <ListRow
      title={name}
      subtitle={day}
      ornament={<Badge initialOf={name} />}
      trailing={rewarded ? <Pill tone="positive" label={t('daysAdded')} /> : <Pill label={t('noReward')} />}
    />
  );
}

export function InviteScreen() {
  const t = useInviteText();
  const invites = invitesQuery.useQuery({});
  const { friends = [], joined = 0, daysEarned = 0 } = invites.data ?? {};
  return (
    <Screen>
      <StackHeader title={t('title')} backTo="/garden" />
      <ScreenList
        items={friends}
        renderRow={(friend) => <FriendRow {...friend} />}
        header={
          <>
            {invites.data && <OfflineNotice asOf={invites.fulfilledTimeStamp} />}
            <InviteOffer />
            <Column gap={2}>
              <SectionHeader title={t('friends')} />
              {joined > 0 && (
                <Text variant="small" color="muted">
                  {t('tally', { joined, days: daysEarned })}
                </Text>
              )}
            </Column>
          </>
        }
        placeholder={
          <Loadable query={invites} skeleton={<SkeletonRows rows={2} />}>
            {() => (
              <RowGroup>
                <ListRow
                  title={t('noFriends')}
                  subtitle={t('noFriendsHelp')}
                  ornament={<Badge icon="people-outline" />}
                />
              </RowGroup>
            )}
          </Loadable>
        }
        footer={
          <Text variant="caption" color="muted">
            {t('terms')}
          </Text>
        }
        onRefresh={useRefresh(shownRoutes)}
      />
    </Screen>
  );
}
