import type { Route } from '@wontak/contracts/route';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { api, refetchRoutes } from './api';
import { useAppDispatch } from './hooks';

/**
 * For a screen that stays mounted, such as a tab: fetches these routes again whenever the user comes back to it,
 * and returns the same for pull-to-refresh. `routes` must be a constant.
 */
export function useRefresh(routes: Route[]) {
  const dispatch = useAppDispatch();
  const refresh = useCallback(() => {
    dispatch(refetchRoutes(...routes));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }, [dispatch, routes]);

  const wasShown = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasShown.current) void refresh();
      wasShown.current = true;
    }, [refresh]),
  );
  return refresh;
}
