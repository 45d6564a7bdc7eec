import { trial } from '@wontak/rules/garden';
import { router } from 'expo-router';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Button } from '../ui/Button';
import { trialProgress, useGardenText } from './text';

const look = { kind: 'tinted', tone: 'positive', icon: 'leaf-outline' } as const;

/** The paywall's second way on: the trial or, with too few points, the way to earn them. */
export function TrialOffer({ points, onTry, onLeave }: { points: number; onTry(): void; onLeave(): void }) {
  const t = useGardenText();
  if (points >= trial.cost) return <OnlineButton label={t('trialForPoints')} onPress={onTry} {...look} />;

  function openGarden() {
    onLeave();
    if (router.canDismiss()) router.dismissTo('/garden');
    else router.navigate('/garden');
  }

  return (
    <Button label={t('earnTrial', { progress: trialProgress(points) })} onPress={openGarden} {...look} />
  );
}
