import { getMe } from '@wontak/contracts/account';
import Constants from 'expo-constants';
import { meQuery } from '@/lib/queries/account';
import { useRefresh } from '@/lib/store/use-refresh';
import { Plans } from '../membership/Plans';
import { RestoreRow } from '../membership/RestoreRow';
import { TierCard } from '../membership/TierCard';
import { useShellText } from '../shell/text';
import { RowGroup } from '../ui/Card';
import { SectionHeader, TabHeader } from '../ui/Headers';
import { Loadable } from '../ui/Loadable';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { PreferenceRows } from './PreferenceRows';
import { SignOutRow } from './SignOutRow';
import { useAccountText } from './text';

const shownRoutes = [getMe];

export function AccountScreen() {
  const t = useAccountText();
  const shell = useShellText();
  const me = meQuery.useQuery({});
  const refresh = useRefresh(shownRoutes);
  return (
    <Screen inTabs>
      <ScreenScroll onRefresh={refresh}>
        <TabHeader title={shell('account')} subtitle={me.data?.email ?? me.data?.displayName} />
        <Loadable query={me} skeleton={<Skeleton height={106} />}>
          {(user) => <TierCard user={user} />}
        </Loadable>
        <Plans />
        <RowGroup>
          <RestoreRow />
        </RowGroup>
        <SectionHeader title={t('settings')} />
        <PreferenceRows />
        <RowGroup>
          <SignOutRow />
        </RowGroup>
        <Text variant="caption" color="muted" align="center">
          {t('version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
