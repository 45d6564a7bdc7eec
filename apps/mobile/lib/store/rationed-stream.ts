import { addListener, type UnsubscribeListener } from '@reduxjs/toolkit';
import type { RouteEvent, RouteInput, StreamRoute } from '@wontak/contracts/route';
import { failureOf } from '../backend/failure';
import { streamBackend } from './backend-calls';
import { paywallOpened, type PaywallCause } from './paywall';
import type { AppThunk } from './root-reducer';
import { sessionEnded } from './session';

export const isOverQuota = (error: unknown) => failureOf(error).status === 402;

/** A stream that uses an allowance and outlives its screen: a 402 raises the paywall, and signing out ends it. */
export const rationedStream =
  <R extends StreamRoute>(
    route: R,
    input: RouteInput<R>,
    paywall: PaywallCause,
    onEvent: (event: RouteEvent<R>) => void,
  ): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const session = new AbortController();
    const stopWatching = dispatch(
      addListener({ actionCreator: sessionEnded, effect: () => session.abort() }),
    ) as unknown as UnsubscribeListener;
    try {
      await dispatch(streamBackend(route, input, onEvent, { signal: session.signal }));
    } catch (error) {
      if (isOverQuota(error)) dispatch(paywallOpened(paywall));
      throw error;
    } finally {
      stopWatching();
    }
  };
