import { router } from 'expo-router';
import { isMissing } from '@/lib/backend/failure';
import { useCommonText } from '@/lib/text/common-text';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PendingPage, type PendingPageProps } from './PendingPage';
import { useConversationText } from './text';
import type { ConversationState } from './use-conversation';

/** The page while there is no conversation to show: loading, out of reach or gone. */
export function ConversationPlaceholder({
  state: { shown, query },
  ...page
}: Pick<PendingPageProps, 'title' | 'skeleton'> & { state: ConversationState }) {
  const t = useConversationText();
  const common = useCommonText();
  // One that has loaded and still cannot be shown is of another kind than its link said.
  const gone = isMissing(query.error) || !!shown;
  return (
    <PendingPage query={query} {...page}>
      {gone && (
        <EmptyState icon="file-tray-outline" tone="neutral" title={t('goneTitle')} message={t('goneMessage')}>
          <Button label={common('goHome')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      )}
    </PendingPage>
  );
}
