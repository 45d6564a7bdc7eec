import { useState } from 'react';
import { useAppDispatch } from '@/lib/store/hooks';
import type { AppThunk } from '@/lib/store/root-reducer';
import { useFailureMessage } from '@/lib/text/common-text';
import { defineText } from '@/lib/text/define-text';
import { showToast } from './Toasts';

export type EditThunk = AppThunk<Promise<'saved' | 'queued'>>;

const useOutcomeText = defineText('saving', {
  saved: { ko: '저장했어요', en: 'Saved' },
  queued: {
    ko: '기기에 저장했어요. 연결되면 보낼게요.',
    en: 'Saved on this device, to be sent when connected',
  },
});

/** Sends a form's edit through the queue. A toast tells how it went, and a refusal stays as `problem`. */
export function useSave(onSaved: () => void) {
  const t = useOutcomeText();
  const dispatch = useAppDispatch();
  const failureMessage = useFailureMessage();
  const [attempt, setAttempt] = useState<{ busy?: boolean; problem?: string }>({});

  async function save(edit: EditThunk) {
    if (attempt.busy) return;
    setAttempt({ busy: true });
    try {
      showToast(t(await dispatch(edit)));
      onSaved();
    } catch (error) {
      setAttempt({ problem: failureMessage(error) });
    }
  }

  return { save, ...attempt };
}
