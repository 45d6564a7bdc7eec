import { useEffect, useState } from 'react';
import { FailureState, LoadingState } from './Loadable';
import { SkeletonRows } from './Skeleton';

interface PagedQuery {
  /** The pages loaded so far, joined. */
  data?: unknown[];
  error?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage(): unknown;
}

/** The props with which a ScreenList loads a query's next page when its end comes into view. */
export function useNextPage({ data, error, hasNextPage, isFetching, fetchNextPage }: PagedQuery) {
  // The list reports its end only once, and a page asked for during a refresh would be dropped.
  const [endReachedAt, setEndReachedAt] = useState<number>();
  const needsNextPage = hasNextPage && !isFetching && !error && endReachedAt === data?.length;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  const nextPage =
    error && !isFetching ? (
      <FailureState error={error} onRetry={fetchNextPage} />
    ) : (
      <LoadingState>
        <SkeletonRows rows={1} />
      </LoadingState>
    );
  return { footer: hasNextPage && nextPage, onEndReached: () => setEndReachedAt(data?.length) };
}
