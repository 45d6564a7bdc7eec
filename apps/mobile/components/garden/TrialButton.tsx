import { trial } from '@wontak/rules/garden';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { startTrial } from '@/lib/queries/garden';
import { useAppDispatch } from '@/lib/store/hooks';
import type { ButtonProps } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { OnlineButton } from '../ui/OnlineButton';
import { showToast } from '../ui/Toasts';
import { formatPoints, useGardenText } from './text';

/** Asks, and then spends points on days of Pro. */
export function TrialButton({
  points,
  ...look
}: { points: number } & Pick<ButtonProps, 'label' | 'kind' | 'icon'>) {
  const t = useGardenText();
  const dispatch = useAppDispatch();
  const [editKey, setEditKey] = useState<string>();
  return (
    <>
      <OnlineButton tone="positive" onPress={() => setEditKey(randomUUID())} {...look} />
      {!!editKey && (
        <ConfirmSheet
          open
          title={t('trialQuestion')}
          message={t('trialDetail', { points: formatPoints(points - trial.cost) })}
          confirmLabel={t('spend')}
          onConfirm={() => dispatch(startTrial(editKey)).then(() => showToast(t('trialStarted')))}
          onClose={() => setEditKey(undefined)}
        />
      )}
    </>
  );
}
