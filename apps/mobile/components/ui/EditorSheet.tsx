import { useState, type ReactNode } from 'react';
import { useCommonText } from '@/lib/text/common-text';
import { Banner } from './Banner';
import { Button } from './Button';
import { DiscardSheet } from './DiscardGuard';
import { Sheet } from './Sheet';

interface EditorSheetProps {
  title: string;
  accessory?: ReactNode;
  /** Closing then asks first. */
  unsaved: boolean;
  busy?: boolean;
  problem?: string;
  onShow?(): void;
  onSave(): void;
  onClose(): void;
  children: ReactNode;
}

/** A short form in a sheet. Its owner holds what was typed, and mounts it only while it is open. */
export function EditorSheet({
  title,
  accessory,
  unsaved,
  busy,
  problem,
  onShow,
  onSave,
  onClose,
  children,
}: EditorSheetProps) {
  const t = useCommonText();
  const [asking, setAsking] = useState(false);
  if (asking) return <DiscardSheet onKeep={() => setAsking(false)} onDiscard={onClose} />;
  return (
    <Sheet
      open
      title={title}
      accessory={accessory}
      onShow={onShow}
      onClose={unsaved ? () => setAsking(true) : onClose}
    >
      {children}
      {!!problem && <Banner tone="danger" message={problem} />}
      <Button label={t('save')} busy={busy} onPress={unsaved ? onSave : onClose} />
    </Sheet>
  );
}
