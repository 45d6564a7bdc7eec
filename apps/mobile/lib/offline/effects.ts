import { isAnyOf } from '@reduxjs/toolkit';
import { meQuery } from '../queries/account';
import { historyQuery, wholeHistory } from '../queries/conversations';
import { portfolio } from '../queries/portfolio';
import { watchlist } from '../queries/watchlist';
import type { AppThunk, StartListening } from '../store/root-reducer';
import { sendWaitingEdits } from './edit-queue';
import { removeEdits } from './edit-storage';
import { deviceCleared, ownerConfirmed, selectUserId } from './owner';
import { replyForgotten, replySaved } from './replies';
import { editsAbsorbed } from './save-reply';
import { followHistory } from './saved-history';

/** What opens offline even though its screen was never visited. */
const fetchAhead = (): AppThunk => (dispatch) => {
  void dispatch(portfolio.fetchAhead());
  void dispatch(watchlist.fetchAhead());
  void dispatch(historyQuery.initiate(wholeHistory, { subscribe: false }));
};

/** `flush` resolves once the persisted state is on the device. */
export function startOfflineEffects(startListening: StartListening, flush: () => Promise<unknown>) {
  let fetchedAheadFor: string | undefined;
  startListening({
    matcher: meQuery.matchFulfilled,
    effect(_, { dispatch, getState }) {
      // Read from the cache, which takes no late answer to an earlier session.
      const user = meQuery.select({})(getState()).data;
      const { token } = getState().session;
      if (!user || !token) return;
      if (selectUserId(getState()) !== user.id) dispatch(ownerConfirmed({ userId: user.id, token }));
      if (!user.consentedAt || fetchedAheadFor === token) return;
      fetchedAheadFor = token;
      dispatch(fetchAhead());
    },
  });

  // Left alone, redux-persist takes a timer tick for each reply, and the app may be closed by then.
  startListening({
    matcher: isAnyOf(replySaved, replyForgotten, ownerConfirmed, deviceCleared),
    effect: async () => void (await flush()),
  });

  startListening({
    actionCreator: editsAbsorbed,
    async effect({ payload }, { dispatch }) {
      await flush();
      await dispatch(removeEdits(payload));
    },
  });

  sendWaitingEdits(startListening);
  followHistory(startListening);
}
