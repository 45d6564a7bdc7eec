import { getMe } from '@wontak/contracts/account';
import { askModerator, startDebate } from '@wontak/contracts/debates';
import { failureOf, OFFLINE } from '../backend/failure';
import { refetchRoutes } from './api';
import { prechatEventCame, prechatForgotten, questionDropped, questionSent, selectPrechat } from './prechats';
import { rationedStream } from './rationed-stream';
import type { AppThunk } from './root-reducer';
import { selectSessionStatus } from './session';
import { startRun } from './start-run';
import { waitUntil } from './wait-until';

// Deleting a debate, perhaps on another device, takes its pre-chat along.
const prechatIsGone = (error: unknown) => failureOf(error).code === 'prechat_not_found';

/** Resolves with the debate's id once it has begun. */
export const beginDebate =
  (symbol: string, prechatId: string | null): AppThunk<Promise<string>> =>
  (dispatch) =>
    dispatch(
      startRun(startDebate, { body: { symbol, prechatId } }, { allowance: 'debates', symbol }, prechatId),
    ).catch((error) => {
      if (prechatIsGone(error)) dispatch(prechatForgotten({ symbol, id: prechatId }));
      throw error;
    });

/** A question sent a moment ago belongs in the debate, so this waits until the server has it. */
export const beginDebateAfterPrechat =
  (symbol: string): AppThunk<Promise<string>> =>
  async (dispatch, getState) => {
    const chat = () => selectPrechat(getState(), symbol);
    await dispatch(waitUntil(() => !chat().sending));
    return dispatch(beginDebate(symbol, chat().id));
  };

export const askQuestion =
  (symbol: string, text: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { id: prechatId, answer } = selectPrechat(getState(), symbol);
    if (answer) return;
    dispatch(questionSent({ symbol, text }));

    let settled = false;
    const refusal = await dispatch(
      rationedStream(
        askModerator,
        { body: { symbol, prechatId, text } },
        { allowance: 'prechat', symbol },
        (event) => {
          settled ||= event.type === 'failed' || (event.type === 'message' && event.speaker === 'moderator');
          dispatch(prechatEventCame({ symbol, event }));
        },
      ),
    ).then(() => OFFLINE, failureOf);

    if (selectSessionStatus(getState()) !== 'signedIn') return;
    if (!settled) dispatch(questionDropped({ symbol, refusal }));
    if (prechatIsGone(refusal)) dispatch(prechatForgotten({ symbol, id: prechatId }));
    dispatch(refetchRoutes(getMe));
  };
