import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { isOffline } from '@/lib/backend/failure';
import { useCommonText, useFailureMessage } from '@/lib/text/common-text';
import { useTheme } from '@/lib/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Column } from './Flex';
import { SkeletonRows } from './Skeleton';

export function LoadingState({ children = <SkeletonRows /> }: { children?: ReactNode }) {
  const t = useCommonText();
  return (
    <Column gap={space.betweenCards}>
      {children}
      <ActivityIndicator
        aria-label={t('loading')}
        color={useTheme().colors.muted}
        style={StyleSheet.absoluteFill}
      />
    </Column>
  );
}

export function FailureState({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  const t = useCommonText();
  const failureMessage = useFailureMessage();
  const words = isOffline(error)
    ? ({ icon: 'cloud-offline-outline', title: t('offline'), message: t('offlineHelp') } as const)
    : ({ icon: 'alert-circle-outline', title: t('couldNotLoad'), message: failureMessage(error) } as const);
  return (
    <EmptyState tone="caution" {...words}>
      <Button kind="outline" label={t('retry')} onPress={() => onRetry()} />
    </EmptyState>
  );
}

interface LoadableProps<Data> {
  query: { data?: Data; error?: unknown; isFetching: boolean; refetch(): unknown };
  /** In the shape of the content. */
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows what is known, even when the latest fetch failed; otherwise the wait, or the failure with a retry. */
export function Loadable<Data>({ query, skeleton, children }: LoadableProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching) return <FailureState error={query.error} onRetry={query.refetch} />;
  return <LoadingState>{skeleton}</LoadingState>;
}
