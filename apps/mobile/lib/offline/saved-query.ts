import { weakMapMemoize } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import type { Route, RouteInput } from '@wontak/contracts/route';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectSavedReply, type RepliesState } from './replies';
import { saveWhenAnswered } from './save-reply';

/** How a query's data becomes a reply of its route, and back. */
export interface SavedForm<Data> {
  toSave(data: Data, saved: () => unknown): unknown;
  toData(saved: unknown): Data;
}

export const wholeReply = <Data>(isWorthSaving: true | ((data: Data) => boolean)): SavedForm<Data> => ({
  toSave: (data) => (isWorthSaving === true || isWorthSaving(data) ? data : undefined),
  toData: (saved) => saved as Data,
});

interface Page {
  items: { id: string }[];
  next: string | null;
}

const MOST_SAVED_ITEMS = 500;

/** Pages are saved as one. After a restart only the first is fetched, so the older items saved before stay on. */
export const joinedPages: SavedForm<{ pages: Page[] }> = {
  toSave({ pages }, saved): Page {
    const fresh = pages.flatMap(({ items }) => items);
    const earlier = pages.at(-1)?.next ? ((saved() as Page | undefined)?.items ?? []) : [];
    const seam = earlier.findIndex(({ id }) => id === fresh.at(-1)?.id);
    const older = seam < 0 ? [] : earlier.slice(seam + 1);
    return { items: [...fresh, ...older].slice(0, MOST_SAVED_ITEMS), next: null };
  },
  toData: weakMapMemoize((saved: unknown) => ({ pages: [saved as Page], pageParams: [null] })),
};

interface QueryLifecycle {
  dispatch(action: never): unknown;
  queryFulfilled: Promise<{ data: unknown }>;
}

/** An endpoint's `onQueryStarted`. */
export const savingReplies =
  <Data>(route: Route, { toSave }: SavedForm<Data>) =>
  (input: object, { dispatch, queryFulfilled }: QueryLifecycle) => {
    const answer = queryFulfilled.then(
      ({ data }) => data as Data,
      ({ error }) => Promise.reject(error),
    );
    dispatch(saveWhenAnswered(route, input, answer, toSave) as never);
  };

type QueryHook = (
  input: RouteInput<Route> | typeof skipToken,
  options?: { skip?: boolean },
) => { currentData?: unknown };

/** Makes a query's hook give the saved reply, and the time of it, until the server's comes. */
export function openingFromDevice<Hook, Data>(route: Route, { toData }: SavedForm<Data>, hook: Hook) {
  const useLiveQuery = hook as QueryHook;
  const useQuery: QueryHook = (input, options) => {
    const live = useLiveQuery(input, options);
    const saved = useSelector((state: RepliesState) =>
      input === skipToken || options?.skip || live.currentData !== undefined
        ? undefined
        : selectSavedReply(state, route, input),
    );
    return useMemo(() => {
      if (!saved) return live;
      const data = toData(saved.value);
      return { ...live, data, currentData: data, isLoading: false, fulfilledTimeStamp: saved.savedAt };
    }, [live, saved]);
  };
  return useQuery as Hook;
}
