import { trial } from '@wontak/rules/garden';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { startTrial } from '@/lib/queries/garden';
import { useAppDispatch } from '@/lib/store/hooks';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { showToast } from '../ui/Toasts';
import { formatPoints, useGardenText } from './text';

/** Asks, and then spends points on days of Pro. It is open for as long as it is mounted. */
export function TrialQuestion({ points, onClose }: { points: number; onClose(): void }) {
  const t = useGardenText();
  const dispatch = useAppDispatch();
  const [editKey] = useState(() => randomUUID());
  const [pointsLeft] = useState(points - trial.cost);

  return (
    <ConfirmSheet
      open
      title={t('trialQuestion')}
      message={t('trialDetail', { points: formatPoints(pointsLeft) })}
      confirmLabel={t('spend')}
      onConfirm={() => dispatch(startTrial(editKey)).then(() => showToast(t('trialStarted')))}
      onClose={onClose}
    />
  );
}
