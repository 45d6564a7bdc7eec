import { trial } from '@wontak/rules/garden';
import { router } from 'expo-router';
import { Button } from '../ui/Button';
import { trialProgress, useGardenText } from './text';
import { TrialButton } from './TrialButton';

const look = { kind: 'tinted', icon: 'leaf-outline' } as const;

/** The paywall's second way on: the trial or, with too few points, the way to earn them. */
export function TrialOffer({ points, onLeave }: { points: number; onLeave(): void }) {
  const t = useGardenText();
  if (points >= trial.cost) return <TrialButton points={points} label={t('trialForPoints')} {...look} />;

  function openGarden() {
    onLeave();
    if (router.canDismiss()) router.dismissTo('/garden');
    else router.navigate('/garden');
  }

  return (
    <Button
      tone="positive"
      label={t('earnTrial', { progress: trialProgress(points) })}
      onPress={openGarden}
      {...look}
    />
  );
}
