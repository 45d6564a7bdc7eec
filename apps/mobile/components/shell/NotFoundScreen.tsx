import { router } from 'expo-router';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { CentredPage } from './CentredPage';
import { useShellText } from './text';

export function NotFoundScreen() {
  const t = useShellText();
  return (
    <CentredPage>
      <EmptyState icon="compass-outline" title={t('notFound')} message={t('notFoundHelp')}>
        <Button label={t('goHome')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </CentredPage>
  );
}
