import { getMe } from '@wontak/contracts/account';
import { getGarden } from '@wontak/contracts/garden';
import { router } from 'expo-router';
import { useRefresh } from '@/lib/store/use-refresh';
import { useShellText } from '../shell/text';
import { RowGroup } from '../ui/Card';
import { SectionHeader, TabHeader } from '../ui/Headers';
import { IconButton } from '../ui/IconButton';
import { Loadable } from '../ui/Loadable';
import { OfflineNotice } from '../ui/OfflineNotice';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { Skeleton, SkeletonRows } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { InviteCard } from './InviteCard';
import { MissionRow } from './MissionRow';
import { PlantCard } from './PlantCard';
import { useGardenText } from './text';
import { useGarden } from './use-garden';

const shownRoutes = [getGarden, getMe];

const skeleton = (
  <>
    <Skeleton height={280} />
    <Skeleton width="30%" height={20} />
    <SkeletonRows />
  </>
);

export function GardenScreen() {
  const t = useGardenText();
  const shell = useShellText();
  const query = useGarden();
  return (
    <Screen inTabs>
      <ScreenScroll onRefresh={useRefresh(shownRoutes)}>
        <TabHeader
          title={shell('garden')}
          subtitle={t('motto')}
          actions={
            <IconButton
              icon="receipt-outline"
              label={t('history')}
              onPress={() => router.navigate('/points')}
            />
          }
        />
        {query.data && <OfflineNotice asOf={query.fulfilledTimeStamp} />}
        <Loadable query={query} skeleton={skeleton}>
          {(garden) => (
            <>
              <PlantCard garden={garden} />
              <SectionHeader title={t('missions')} />
              <RowGroup>
                {garden.missions.map((mission) => (
                  <MissionRow key={mission.id} mission={mission} />
                ))}
              </RowGroup>
              <Text variant="caption" color="muted" align="center">
                {t('missionsReset')}
              </Text>
            </>
          )}
        </Loadable>
        <InviteCard />
      </ScreenScroll>
    </Screen>
  );
}
