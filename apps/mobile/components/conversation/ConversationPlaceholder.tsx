import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { StackHeader } from '../ui/Headers';
import { FailureState, LoadingState } from '../ui/Loadable';
import { ScreenScroll } from '../ui/ScreenScroll';
import { useConversationText } from './text';
import type { ConversationState } from './use-conversation';

interface PlaceholderProps {
  title: string;
  state: ConversationState;
  skeleton: ReactNode;
}

/** The page while there is no conversation to show: loading, out of reach or gone. */
export function ConversationPlaceholder({
  title,
  state: { gone, shown, query },
  skeleton,
}: PlaceholderProps) {
  const t = useConversationText();
  // One that has loaded and still cannot be shown is of another kind than its link said.
  const missing = gone || shown;
  return (
    <>
      <StackHeader title={title} />
      <ScreenScroll>
        {missing ? (
          <EmptyState
            icon="file-tray-outline"
            tone="neutral"
            title={t('goneTitle')}
            message={t('goneMessage')}
          >
            <Button label={t('goHome')} onPress={() => router.dismissTo('/')} />
          </EmptyState>
        ) : query.error && !query.isFetching ? (
          <FailureState error={query.error} onRetry={query.refetch} />
        ) : (
          <LoadingState>{skeleton}</LoadingState>
        )}
      </ScreenScroll>
    </>
  );
}
