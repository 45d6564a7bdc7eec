import { useMemo } from 'react';
import { historyQuery } from '@/lib/queries/conversations';

/** The history query, with the pages loaded so far joined into one list. */
export function useHistory() {
  const query = historyQuery.useInfiniteQuery({ query: {} });
  const data = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return { ...query, data };
}
