import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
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

/** While `unsaved`, asks before its screen is left by the back button, the back key or a swipe. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  const close = () => setLeaving(undefined);
  return (
    <DiscardSheet
      onKeep={close}
      onDiscard={() => {
        close();
        navigation.dispatch(leaving);
      }}
    />
  );
}
