import { createListenerMiddleware } from '@reduxjs/toolkit';
import { getMe } from '@wontak/contracts/account';
import { followStore } from '../billing/purchases';
import { startOfflineEffects } from '../offline/effects';
import { deleteCachedFiles } from '../platform/cached-files';
import { sessionToken } from '../platform/session-token';
import type { Services } from '../services';
import { api } from './api';
import { callBackend } from './backend-calls';
import { serverAnswered } from './connection';
import type { AppDispatch, RootState } from './root-reducer';
import { sessionEnded, sessionStarted } from './session';

const PROBE_EVERY_MS = 5000;

export function createEffects({ billing }: Services, flush: () => Promise<unknown>) {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();

  startListening({ actionCreator: sessionStarted, effect: ({ payload }) => sessionToken.write(payload) });

  startListening({
    actionCreator: sessionEnded,
    async effect(_, { dispatch }) {
      dispatch(api.util.resetApiState());
      await sessionToken.clear();
      deleteCachedFiles();
    },
  });

  // No event tells us that the server is back, so ask until it answers.
  startListening({
    actionCreator: serverAnswered,
    async effect(_, { dispatch, getState, delay, cancelActiveListeners }) {
      cancelActiveListeners();
      while (getState().connection.hasNetwork && !getState().connection.serverAnswers) {
        await delay(PROBE_EVERY_MS);
        await dispatch(callBackend(getMe, {})).catch(() => undefined);
      }
    },
  });

  startOfflineEffects(startListening, flush);
  if (billing) followStore(startListening, billing);

  return middleware;
}
