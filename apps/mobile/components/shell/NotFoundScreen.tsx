import { router } from 'expo-router';
import { Button } from '../ui/Button';
import { DeadEnd } from './DeadEnd';
import { useShellText } from './text';

export function NotFoundScreen() {
  const t = useShellText();
  return (
    <DeadEnd icon="compass-outline" title={t('notFound')} message={t('notFoundHelp')}>
      <Button label={t('goHome')} onPress={() => router.dismissTo('/')} />
    </DeadEnd>
  );
}
