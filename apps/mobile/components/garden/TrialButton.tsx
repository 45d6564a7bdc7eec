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
  const [question, setQuestion] = useState<{ editKey: string; pointsLeft: number }>();
  const ask = () => setQuestion({ editKey: randomUUID(), pointsLeft: points - trial.cost });
  return (
    <>
      <OnlineButton tone="positive" onPress={ask} {...look} />
      {question && (
        <ConfirmSheet
          open
          title={t('trialQuestion')}
          message={t('trialDetail', { points: formatPoints(question.pointsLeft) })}
          confirmLabel={t('spend')}
          onConfirm={() => dispatch(startTrial(question.editKey)).then(() => showToast(t('trialStarted')))}
          onClose={() => setQuestion(undefined)}
        />
      )}
    </>
  );
}
