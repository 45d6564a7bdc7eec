import { accountOf, toSnapshot } from '@wontak/rules/weights';
import { useMemo } from 'react';
import { usePortfolio } from '@/lib/queries/portfolio';

/** The account as a debate is told of it: each stock's rows together, largest first. */
export function useSnapshot() {
  const { data, fulfilledTimeStamp = 0 } = usePortfolio();
  return useMemo(
    () => data && toSnapshot(accountOf(data), new Date(fulfilledTimeStamp)),
    [data, fulfilledTimeStamp],
  );
}
