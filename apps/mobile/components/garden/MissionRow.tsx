import type { Mission } from '@wontak/contracts/garden';
import { router } from 'expo-router';
import { useNewDebate } from '../home/use-new-debate';
import type { ButtonProps } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { showToast } from '../ui/Toasts';
import { ClaimButton } from './ClaimButton';
import { ReasonBadge } from './ReasonBadge';
import { formatPoints, useGardenText } from './text';

/** A mission with work left and nothing to claim leads to where that work is done. */
export function MissionRow({ mission, kind }: { mission: Mission } & Pick<ButtonProps, 'kind'>) {
  const t = useGardenText();
  const newDebate = useNewDebate();
  const { id, reward, count, dailyTarget, claimable } = mission;

  function writeNote() {
    router.navigate('/portfolio');
    showToast(t('noteHint'));
  }

  const ways = { checkin: undefined, debate: newDebate.start, note: writeNote };
  const goThere = count < dailyTarget && !claimable ? ways[id] : undefined;
  return (
    <ListRow
      testID={`mission-${id}`}
      ornament={<ReasonBadge reason={id} />}
      title={t(id)}
      subtitle={`${formatPoints(reward)} · ${count}/${dailyTarget}`}
      trailing={goThere ? undefined : <ClaimButton mission={mission} kind={kind} />}
      onPress={goThere}
    />
  );
}
