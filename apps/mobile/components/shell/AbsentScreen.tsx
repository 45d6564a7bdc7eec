import { OFFLINE } from '@/lib/backend/failure';
import { useCommonText } from '@/lib/text/common-text';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { StackHeader } from '../ui/Headers';
import { FailureState, LoadingState } from '../ui/Loadable';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { useShellText } from './text';

export type Absence = 'loading' | 'offline' | 'outdated';

/** Stands in a browser for a screen whose code has not arrived. */
export function AbsentScreen({ absence, onRetry }: { absence: Absence; onRetry(): void }) {
  const t = useShellText();
  const common = useCommonText();
  return (
    <Screen>
      <StackHeader title={common('appName')} />
      <ScreenScroll>
        {absence === 'loading' && <LoadingState />}
        {absence === 'offline' && <FailureState error={OFFLINE} onRetry={onRetry} />}
        {absence === 'outdated' && (
          <EmptyState icon="refresh-outline" title={t('outdated')} message={t('outdatedHelp')}>
            <Button label={t('reload')} onPress={() => location.reload()} />
          </EmptyState>
        )}
      </ScreenScroll>
    </Screen>
  );
}
