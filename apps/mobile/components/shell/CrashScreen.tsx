import { router, type ErrorBoundaryProps } from 'expo-router';
import { useCommonText } from '@/lib/text/common-text';
import { Button } from '../ui/Button';
import { DeadEnd } from './DeadEnd';
import { useShellText } from './text';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const t = useShellText();
  const common = useCommonText();

  function goHome() {
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
    void retry();
  }

  return (
    <DeadEnd icon="construct-outline" tone="caution" title={t('crashed')} message={t('crashedHelp')}>
      <Button label={common('retry')} onPress={retry} />
      <Button kind="outline" label={t('goHome')} onPress={goHome} />
    </DeadEnd>
  );
}
