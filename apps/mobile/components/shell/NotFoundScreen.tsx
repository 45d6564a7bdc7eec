import { router } from 'expo-router';
import { useCommonText } from '@/lib/text/common-text';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { CentredPage } from './CentredPage';
import { useShellText } from './text';

export function NotFoundScreen() {
  const t = useShellText();
  const common = useCommonText();
  return (
    <CentredPage>
      <EmptyState icon="compass-outline" title={t('notFound')} message={t('notFoundHelp')}>
        <Button label={common('goHome')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </CentredPage>
  );
}
