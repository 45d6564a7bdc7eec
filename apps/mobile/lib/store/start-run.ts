import { getMe } from '@wontak/contracts/account';
import { listConversations, sendReceipt, type RunEvent } from '@wontak/contracts/conversations';
import type { RouteEvent, RouteInput, StreamRoute } from '@wontak/contracts/route';
import { BackendError, failureOf, OFFLINE } from '../backend/failure';
import { cacheConversation } from '../queries/conversations';
import { refetchRoutes } from './api';
import { callBackend } from './backend-calls';
import { paywallOpened, type PaywallCause } from './paywall';
import { isOverQuota, rationedStream } from './rationed-stream';
import type { AppThunk } from './root-reducer';
import { runFailed, runGrew, runInDoubt, runReleased, runSpoke, runStarted, selectRun } from './runs';

const ASK_AGAIN_MS = 2000;

const refreshQuotaAndHistory = () => refetchRoutes(getMe, listConversations);

/** The receipt is safe to repeat and its reply says how the run ended, so it is sent until one comes. */
const settleRun =
  (id: string, paywall: PaywallCause): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const isOpen = () => selectRun(getState(), id)?.failure === null;
    while (isOpen()) {
      try {
        const conversation = await dispatch(callBackend(sendReceipt, { params: { id } }));
        if (!isOpen()) break;
        dispatch(cacheConversation(conversation));
        dispatch(runReleased({ id }));
      } catch (error) {
        if (isOverQuota(error)) {
          dispatch(runFailed({ id, failure: 'quota_exceeded' }));
          dispatch(paywallOpened(paywall));
        } else if (failureOf(error).status === 404) {
          dispatch(runFailed({ id, failure: 'deleted' }));
        } else {
          dispatch(runInDoubt({ id }));
          await new Promise((resume) => setTimeout(resume, ASK_AGAIN_MS));
        }
      }
    }
    dispatch(refreshQuotaAndHistory());
  };

/**
 * Starts a conversation that ends in a receipt, and follows it in the store whatever the screens do.
 * Resolves with its id once it has begun, and rejects when it is refused.
 */
export const startRun =
  <R extends StreamRoute>(
    route: R,
    input: RouteInput<R>,
    paywall: PaywallCause,
    prechatId: string | null = null,
  ): AppThunk<Promise<string>> =>
  (dispatch) =>
    new Promise((resolve, reject) => {
      let id: string | undefined;
      let receiptSent = false;
      let serverFinished = false;

      function follow(received: RouteEvent<R>) {
        const event = received as RunEvent;
        if (event.type === 'started') {
          const { type, conversationId, ...sheet } = event;
          id = conversationId;
          dispatch(runStarted({ id, sheet, prechatId }));
          dispatch(refetchRoutes(listConversations));
          resolve(id);
        }
        if (!id) return;
        if (event.type === 'delta') dispatch(runGrew({ id, delta: event }));
        if (event.type === 'message') dispatch(runSpoke({ id, message: event }));
        if (event.type === 'failed') dispatch(runFailed({ id, failure: event.code }));
        if (event.type === 'done') serverFinished = true;
        if (event.type === 'closing') {
          receiptSent = true;
          void dispatch(settleRun(id, paywall));
        }
      }

      function streamEnded(error: unknown = new BackendError(OFFLINE)) {
        if (serverFinished) return;
        if (!id) reject(error);
        else dispatch(receiptSent ? runInDoubt({ id }) : runFailed({ id, failure: 'disconnected' }));
        if (!receiptSent) dispatch(refreshQuotaAndHistory());
      }

      dispatch(rationedStream(route, input, paywall, follow)).then(streamEnded, streamEnded);
    });
