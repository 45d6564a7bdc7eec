import { getBrokerSetup, listBrokerLinks, removeRepeats, unlinkBroker } from '@wontak/contracts/brokers';
import { getPortfolio } from '@wontak/contracts/portfolio';
import type { Route, RouteInput, RouteReply } from '@wontak/contracts/route';
import { api, defineMutation, defineQuery, refetchRoutes } from '../store/api';
import { callBackend } from '../store/backend-calls';
import type { AppThunk } from '../store/root-reducer';

/** Longer than the server waits for a broker. */
const BROKER_WAIT_MS = 50_000;

export const linkedRoutes = [listBrokerLinks, getPortfolio];

export const brokerLinksQuery = defineQuery(listBrokerLinks, { saved: true });
export const brokerSetupQuery = defineQuery(getBrokerSetup, { saved: true });
export const removeRepeatsMutation = defineMutation(removeRepeats, { refetches: [getPortfolio] });
export const unlinkMutation = defineMutation(unlinkBroker, { refetches: linkedRoutes });

/**
 * Makes a call that reads a broker's account, and settles once the links and the portfolio show how it went.
 * It is no mutation, because a mutation's input, here a key, would enter the store.
 */
export const readFromBroker =
  <R extends Route>(route: R, input: RouteInput<R>): AppThunk<Promise<RouteReply<R>>> =>
  async (dispatch) => {
    const runningQueries = () => Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    try {
      return await dispatch(callBackend(route, input, { silenceLimitMs: BROKER_WAIT_MS }));
    } finally {
      // RTK Query puts a refetch off while any query is running.
      await runningQueries();
      dispatch(refetchRoutes(...linkedRoutes));
      await runningQueries();
    }
  };
