import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { goBack } from '@/lib/go-back';
import { guardBrowserExits } from '@/lib/platform/browser-exits';
import { defineText } from '@/lib/text/define-text';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

const useDiscardText = defineText('discard', {
  title: { ko: '저장하지 않고 나갈까요?', en: 'Leave without saving?' },
  message: { ko: '지금 나가면 입력한 내용이 사라져요.', en: 'What you typed will be lost.' },
  keep: { ko: '계속 입력하기', en: 'Keep editing' },
  discard: { ko: '나가기', en: 'Discard' },
});

export function DiscardSheet({ onKeep, onDiscard }: { onKeep(): void; onDiscard(): void }) {
  const t = useDiscardText();
  return (
    <Sheet open title={t('title')} onClose={onKeep}>
      <Text>{t('message')}</Text>
      <Button label={t('keep')} onPress={onKeep} />
      <Button kind="outline" tone="danger" label={t('discard')} onPress={onDiscard} />
    </Sheet>
  );
}

/** While `unsaved`, asks before its screen is left by any kind of Back, or by a reload. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }) {
  const navigation = useNavigation();
  const [exit, setExit] = useState<{ take(): void; agreed?: boolean }>();
  const guarding = unsaved && !exit?.agreed;
  usePreventRemove(guarding, ({ data }) => setExit({ take: () => navigation.dispatch(data.action) }));
  useEffect(() => (guarding ? guardBrowserExits(() => setExit({ take: goBack })) : undefined), [guarding]);
  // In an effect, so that the guards are down by then.
  useEffect(() => {
    if (exit?.agreed) exit.take();
  }, [exit]);

  if (!exit || exit.agreed) return null;
  return (
    <DiscardSheet onKeep={() => setExit(undefined)} onDiscard={() => setExit({ ...exit, agreed: true })} />
  );
}
