import { getMe } from '@wontak/contracts/account';
import { router } from 'expo-router';
import { useState } from 'react';
import { meQuery } from '@/lib/queries/account';
import { useRefresh } from '@/lib/store/use-refresh';
import { InviteRows } from '../invite/InviteRows';
import { useLegalText } from '../legal/text';
import { Plans } from '../membership/Plans';
import { RestoreRow } from '../membership/RestoreRow';
import { TierCard } from '../membership/TierCard';
import { useShellText } from '../shell/text';
import { RowGroup } from '../ui/Card';
import { TabHeader } from '../ui/Headers';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Loadable } from '../ui/Loadable';
import { OfflineNotice } from '../ui/OfflineNotice';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { Skeleton } from '../ui/Skeleton';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { NameRow } from './NameRow';
import { ReviewRow } from './ReviewRow';
import { SignOutRow } from './SignOutRow';
import { useAccountText } from './text';

const shownRoutes = [getMe];

export function AccountScreen() {
  const t = useAccountText();
  const shell = useShellText();
  const legal = useLegalText();
  const me = meQuery.useQuery({});
  const refresh = useRefresh(shownRoutes);
  const [deleting, setDeleting] = useState(false);
  return (
    <Screen inTabs>
      <ScreenScroll onRefresh={refresh}>
        <TabHeader
          title={shell('account')}
          subtitle={me.data?.email ?? me.data?.displayName}
          actions={
            <IconButton
              icon="settings-outline"
              label={t('settings')}
              onPress={() => router.navigate('/settings')}
            />
          }
        />
        <OfflineNotice asOf={me.fulfilledTimeStamp} />
        <Loadable query={me} skeleton={<Skeleton height={106} />}>
          {(user) => <TierCard user={user} />}
        </Loadable>
        <Plans />
        <RowGroup>
          <InviteRows />
          <RestoreRow />
          <ReviewRow />
          <ListRow
            leading={<Icon name="document-text-outline" />}
            title={legal('overview')}
            onPress={() => router.navigate('/legal')}
          />
        </RowGroup>
        <RowGroup>
          {me.data && <NameRow name={me.data.displayName} />}
          <SignOutRow />
          <ListRow
            leading={<Icon name="trash-outline" />}
            title={t('deleteAccount')}
            onPress={() => setDeleting(true)}
          />
        </RowGroup>
      </ScreenScroll>
      <DeleteAccountSheet open={deleting} onClose={() => setDeleting(false)} />
    </Screen>
  );
}
