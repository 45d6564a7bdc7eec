import type { ReactNode } from 'react';
import { StackHeader } from '../ui/Headers';
import { FailureState, LoadingState } from '../ui/Loadable';
import { ScreenScroll } from '../ui/ScreenScroll';

export interface PendingPageProps {
  title: string;
  query: { error?: unknown; isFetching: boolean; refetch(): unknown };
  skeleton: ReactNode;
  /** Takes the place of the wait and the failure, for when trying again cannot help. */
  children?: ReactNode;
}

/** Stands in for a page whose header, too, depends on what is being loaded. */
export function PendingPage({ title, query, skeleton, children }: PendingPageProps) {
  const failed = !!query.error && !query.isFetching;
  return (
    <>
      <StackHeader title={title} />
      <ScreenScroll>
        {children ||
          (failed ? (
            <FailureState error={query.error} onRetry={query.refetch} />
          ) : (
            <LoadingState>{skeleton}</LoadingState>
          ))}
      </ScreenScroll>
    </>
  );
}
