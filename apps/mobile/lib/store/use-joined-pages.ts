import { useMemo } from 'react';

/** A paged query's result, with the pages loaded so far joined into one list. */
export function useJoinedPages<Query extends { data?: { pages: { items: unknown[] }[] } }>({
  data,
  ...query
}: Query) {
  type Items = NonNullable<Query['data']>['pages'][number]['items'];
  const items = useMemo((): Items | undefined => data?.pages.flatMap((page) => page.items), [data]);
  return { ...query, data: items };
}
