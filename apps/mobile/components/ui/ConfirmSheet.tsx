import { useState, type ReactNode } from 'react';
import { useCommonText, useFailureMessage } from '@/lib/text/common-text';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Pick<SheetProps, 'open' | 'onClose' | 'title'> {
  message: string;
  confirmLabel: string;
  /** The sheet closes when this succeeds, and shows why when it fails. */
  onConfirm(): unknown;
  destructive?: boolean;
  children?: ReactNode;
}

export function ConfirmSheet({ open, title, ...question }: ConfirmSheetProps) {
  return (
    <Sheet open={open} title={title} onClose={question.onClose}>
      <Question {...question} />
    </Sheet>
  );
}

function Question({
  message,
  confirmLabel,
  onConfirm,
  onClose,
  destructive,
  children,
}: Omit<ConfirmSheetProps, 'open' | 'title'>) {
  const t = useCommonText();
  const failureMessage = useFailureMessage();
  const [attempt, setAttempt] = useState<{ busy?: boolean; error?: unknown }>({});

  async function confirm() {
    setAttempt({ busy: true });
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setAttempt({ error });
    }
  }

  return (
    <>
      <Text>{message}</Text>
      {children}
      {!!attempt.error && <Banner tone="danger" message={failureMessage(attempt.error)} />}
      <Button
        label={confirmLabel}
        tone={destructive ? 'danger' : 'primary'}
        busy={attempt.busy}
        onPress={confirm}
      />
      <Button label={t('cancel')} kind="outline" onPress={onClose} />
    </>
  );
}
