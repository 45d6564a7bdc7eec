import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useAppDispatch } from '@/lib/store/hooks';
import { isOverQuota } from '@/lib/store/rationed-stream';
import type { AppThunk } from '@/lib/store/root-reducer';
import { useFailureMessage } from '@/lib/text/common-text';
import { Banner } from '../ui/Banner';
import type { ButtonProps } from '../ui/Button';
import { OnlineButton } from '../ui/OnlineButton';

interface StartRunButtonProps extends ButtonProps {
  start: AppThunk<Promise<string>>;
  onStarted(conversationId: string): void;
}

/** Only a press starts a run, so no reload or link can. A refusal shows above the button. */
export function StartRunButton({ start, onStarted, ...button }: StartRunButtonProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const failureMessage = useFailureMessage();
  const [attempt, setAttempt] = useState<{ busy?: boolean; error?: unknown }>({});

  async function press() {
    setAttempt({ busy: true });
    try {
      const id = await dispatch(start);
      setAttempt({});
      if (navigation.isFocused()) onStarted(id);
    } catch (error) {
      // The paywall has already said why.
      setAttempt(isOverQuota(error) ? {} : { error });
    }
  }

  return (
    <>
      {!!attempt.error && <Banner tone="danger" message={failureMessage(attempt.error)} />}
      <OnlineButton {...button} busy={attempt.busy} onPress={press} />
    </>
  );
}
