import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/lib/services';
import { api } from '@/lib/store/api';
import { useAppDispatch } from '@/lib/store/hooks';
import { useCommonText } from '@/lib/text/common-text';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { CentredPage } from './CentredPage';
import { useShellText } from './text';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const t = useShellText();
  const common = useCommonText();
  const dispatch = useAppDispatch();
  const { reportCrash } = useServices();
  useEffect(() => reportCrash?.(error), [reportCrash, error]);

  function startOver() {
    // A cached reply may be what the screen choked on.
    dispatch(api.util.resetApiState());
    void retry();
  }

  function goHome() {
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
    startOver();
  }

  return (
    <CentredPage>
      <EmptyState icon="construct-outline" tone="caution" title={t('crashed')} message={t('crashedHelp')}>
        <Button label={common('retry')} onPress={startOver} />
        <Button kind="outline" label={common('goHome')} onPress={goHome} />
      </EmptyState>
    </CentredPage>
  );
}
