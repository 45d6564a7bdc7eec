import { distinctStocks, matchingStocks, withHeldFirst, type KnownStock } from '@wontak/rules/known-stocks';
import { useMemo } from 'react';
import { stockSearchQuery } from '@/lib/queries/market';
import { useOnline } from '@/lib/store/hooks';
import { useHistory } from '../history/use-history';
import { useSnapshot } from '../portfolio/use-snapshot';

/** The server's results or, offline, those among the stocks that this device has seen. */
export function useStockSearch(q: string, { heldFirst = false }) {
  const online = useOnline();
  const search = stockSearchQuery.useQuery({ query: { q } });
  const wellKnown = stockSearchQuery.useQuery({ query: { q: '' } }).data ?? [];
  const debated = useHistory().data?.flatMap(({ kind, stock }) => (kind === 'debate' && stock) || []) ?? [];
  const positions = useSnapshot()?.positions;
  // Kept between keystrokes, so that a row that stays in the list is not drawn again.
  const held = useMemo(
    () =>
      positions?.map<KnownStock>(({ englishName = null, ...position }) => ({ ...position, englishName })) ??
      [],
    [positions],
  );

  function onDevice() {
    const known = matchingStocks(distinctStocks([...held, ...debated, ...wellKnown]), q);
    // An empty list would say that no such stock exists.
    return search.currentData ?? (known.length ? known : undefined);
  }

  // The last results stay up while the next are fetched, but must not pass for the answer to a failed search.
  const found = !online ? onDevice() : search.error ? search.currentData : search.data;
  return {
    ...search,
    data: found && heldFirst ? withHeldFirst(found, held, q) : found,
    isOnDevice: !online && !search.currentData,
    heldWeights: new Map(positions?.map(({ symbol, weight }) => [symbol, weight])),
  };
}
