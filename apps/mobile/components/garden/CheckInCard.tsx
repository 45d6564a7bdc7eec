import { Badge } from '../ui/Badge';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SkeletonRows } from '../ui/Skeleton';
import { ClaimButton } from './ClaimButton';
import { MissionRow } from './MissionRow';
import { formatPoints, useGardenText } from './text';
import { useGarden } from './use-garden';

/** Points earned today stand here too, since unclaimed ones lapse at midnight. */
export function CheckInCard() {
  const t = useGardenText();
  const { data: garden, isLoading } = useGarden();
  const mission = garden?.missions.find(({ id }) => id === 'checkin');
  if (!garden || !mission) return isLoading && <SkeletonRows rows={1} />;
  const reward = formatPoints(mission.reward);
  const unclaimed = garden.missions.filter((other) => other !== mission && other.claimable > 0);
  return (
    <RowGroup testID="check-in">
      <ListRow
        ornament={<Badge icon="leaf-outline" tone="positive" />}
        title={t('checkin')}
        subtitle={
          garden.streak ? t('streakAndReward', { n: garden.streak, reward }) : t('dailyReward', { reward })
        }
        trailing={<ClaimButton mission={mission} kind="tinted" />}
      />
      {unclaimed.map((earned) => (
        <MissionRow key={earned.id} mission={earned} kind="tinted" />
      ))}
    </RowGroup>
  );
}
