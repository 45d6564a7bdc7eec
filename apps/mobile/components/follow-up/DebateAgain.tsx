import { router } from 'expo-router';
import { OnlineButton } from '../ui/OnlineButton';
import { useFollowUpText } from './text';

export function DebateAgain({ symbol }: { symbol: string }) {
  const t = useFollowUpText();
  return (
    <OnlineButton
      kind="tinted"
      icon="refresh"
      label={t('debateAgain')}
      onPress={() => router.navigate(`/prechat/${symbol}`)}
    />
  );
}
