import {
  addListener,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
  type UnsubscribeListener,
} from '@reduxjs/toolkit';
import type { Route, RouteEvent, RouteInput, RouteReply, StreamRoute } from '@wontak/contracts/route';
import type { Backend, Caller } from '../backend/backend';
import { BackendError, OFFLINE } from '../backend/failure';
import type { Services } from '../services';
import { currentLanguage } from '../text/i18n';
import { networkChanged, serverAnswered, type connectionSlice } from './connection';
import { sessionEnded, type sessionSlice } from './session';

const SILENCE_LIMIT_MS = 15_000;

interface CallState {
  session: ReturnType<typeof sessionSlice.reducer>;
  connection: ReturnType<typeof connectionSlice.reducer>;
}
type CallThunk<Result> = ThunkAction<Promise<Result>, CallState, Services, UnknownAction>;

export type CallDispatch = ThunkDispatch<CallState, Services, UnknownAction>;

export interface CallOptions extends Pick<Caller, 'editKey'> {
  signal?: AbortSignal;
  /** For the few calls that take long when all is well. */
  silenceLimitMs?: number;
}

const rejectOnAbort = (signal: AbortSignal) =>
  new Promise<never>((_, reject) => signal.addEventListener('abort', reject));

/** What every exchange shares: the token, giving up on silence or a lost network, and signing out on a 401. */
const exchange =
  <Result>(
    perform: (backend: Backend, caller: Caller, onActivity: () => void) => Promise<Result>,
    { signal, editKey, silenceLimitMs = SILENCE_LIMIT_MS }: CallOptions = {},
  ): CallThunk<Result> =>
  async (dispatch, getState, { backend }) => {
    const { token } = getState().session;
    const controller = new AbortController();
    const abort = () => controller.abort();
    const noteAnswer = (answered: boolean) => {
      if (getState().connection.serverAnswers !== answered) dispatch(serverAnswered(answered));
    };

    let silence = setTimeout(abort, silenceLimitMs);
    function onActivity() {
      clearTimeout(silence);
      silence = setTimeout(abort, silenceLimitMs);
    }
    signal?.addEventListener('abort', abort);
    // Airplane mode closes no socket, so the app has to.
    const stopWatchingNetwork = dispatch(
      addListener({ predicate: (action) => networkChanged.match(action) && !action.payload, effect: abort }),
    ) as unknown as UnsubscribeListener;

    try {
      const caller = { token, language: currentLanguage(), signal: controller.signal, editKey };
      // On Android, a reply that breaks off midway never settles, not even when it is aborted.
      const result = await Promise.race([perform(backend, caller, onActivity), rejectOnAbort(caller.signal)]);
      noteAnswer(true);
      return result;
    } catch (error) {
      const refused = error instanceof BackendError;
      if (!signal?.aborted) noteAnswer(refused);
      if (!refused) throw new BackendError(OFFLINE);
      // A late 401 for an earlier session must not end the present one.
      if (error.failure.status === 401 && token && token === getState().session.token)
        dispatch(sessionEnded('expired'));
      throw error;
    } finally {
      clearTimeout(silence);
      signal?.removeEventListener('abort', abort);
      stopWatchingNetwork();
    }
  };

/** Rejects with a `BackendError`. Its input enters no action, so it also suits secrets. */
export const callBackend = <R extends Route>(route: R, input: RouteInput<R>, options?: CallOptions) =>
  exchange<RouteReply<R>>((backend, caller) => backend.call(route, input, caller), options);

/** Resolves when the server ends the stream, and rejects with a `BackendError` when it is refused or drops. */
export const streamBackend = <R extends StreamRoute>(
  route: R,
  input: RouteInput<R>,
  onEvent: (event: RouteEvent<R>) => void,
  options?: CallOptions,
) =>
  exchange(
    (backend, caller, onActivity) => backend.stream(route, input, { ...caller, onEvent, onActivity }),
    options,
  );
