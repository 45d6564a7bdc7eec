import { createAction, nanoid } from '@reduxjs/toolkit';
import type { Route, RouteInput } from '@wontak/contracts/route';
import { BackendError, failureOf, OFFLINE, type Failure } from '../backend/failure';
import { meQuery } from '../queries/account';
import { callBackend } from '../store/backend-calls';
import { selectOnline } from '../store/connection';
import type { AppThunk, StartListening } from '../store/root-reducer';
import { currentLanguage } from '../text/i18n';
import { appendEdit, readStoredEdits, settleEdit, withdrawEdit } from './edit-storage';
import { selectWaitingEdits, type Edit } from './edits';
import { selectUserId } from './owner';

/** How long a form waits for the server's answer before its edit counts as queued. */
export const FORM_WAIT_MS = 2000;
const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 60_000;

const noRoom = {
  ko: '기기에 저장 공간이 부족해요. 공간을 비운 뒤 다시 저장해 주세요.',
  en: 'This device is out of storage. Free some space and save again.',
};

export type EditOutcome = 'saved' | 'queued';

/** Cuts short the pause after a failed attempt. */
export const sendingUrged = createAction('edits/sendingUrged');

/** By edit id. An edit is fresh for as long as its form is here. */
const openForms = new Map<string, (answer: EditOutcome | Failure) => void>();

function takeForm(id: string) {
  const answer = openForms.get(id);
  openForms.delete(id);
  return answer;
}

const requireUserId = (): AppThunk<Promise<string>> => async (dispatch, getState) => {
  if (!selectUserId(getState()))
    await dispatch(meQuery.initiate({}, { subscribe: false, forceRefetch: true }));
  const userId = selectUserId(getState());
  if (!userId) throw new BackendError(OFFLINE);
  return userId;
};

export const submitEdit =
  (
    edit: Pick<Edit, 'method' | 'path' | 'input' | 'shownIn' | 'change' | 'subject'>,
  ): AppThunk<Promise<EditOutcome>> =>
  async (dispatch, getState) => {
    const userId = await dispatch(requireUserId());
    const id = nanoid();
    const answered = new Promise<EditOutcome | Failure>((answer) => openForms.set(id, answer));
    const stopWaiting = () => takeForm(id)?.('queued');

    await dispatch(
      appendEdit({ ...edit, version: 1, id, userId, madeAt: new Date().toISOString(), status: 'waiting' }),
    ).catch(() => {
      openForms.delete(id);
      throw new BackendError({ status: 0, code: 'no_room', message: noRoom[currentLanguage()] });
    });
    dispatch(sendingUrged());
    if (!selectOnline(getState())) stopWaiting();

    const patience = setTimeout(stopWaiting, FORM_WAIT_MS);
    const answer = await answered;
    clearTimeout(patience);
    if (typeof answer === 'object') throw new BackendError(answer);
    return answer;
  };

const isRefusal = ({ status }: Failure) => status >= 400 && status < 500;
const willPass = ({ status }: Failure) => status === 401 || status === 429;

/** Resolves with whether the queue has moved on. */
const sendOldestEdit = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  await dispatch(readStoredEdits());
  const [edit] = selectWaitingEdits(getState());
  if (!edit) return true;

  const { id, method, path, input } = edit;
  const failure = await dispatch(
    callBackend<Route>({ method, path }, input as RouteInput<Route>, { editKey: id }),
  ).then(() => undefined, failureOf);

  if (!failure) {
    await dispatch(settleEdit({ ...edit, status: 'sent' }));
    takeForm(id)?.('saved');
    return true;
  }
  const answerForm = isRefusal(failure) && takeForm(id);
  if (answerForm) {
    await dispatch(withdrawEdit(edit)).finally(() => answerForm(failure));
    return true;
  }
  if (!isRefusal(failure) || willPass(failure)) return false;
  await dispatch(settleEdit({ ...edit, status: 'refused', reason: failure.message }));
  return true;
};

/** Two tabs may both send an edit. Its key makes the second a no-op, and neither goes on before the answer. */
export function sendWaitingEdits(startListening: StartListening) {
  startListening({
    predicate: (_, state) => selectWaitingEdits(state).length > 0,
    async effect(_, { dispatch, getState, condition, subscribe, unsubscribe }) {
      unsubscribe();
      try {
        let pauseMs = FIRST_PAUSE_MS;
        while (selectWaitingEdits(getState()).length) {
          if (await dispatch(sendOldestEdit())) {
            pauseMs = FIRST_PAUSE_MS;
            continue;
          }
          for (const id of [...openForms.keys()]) takeForm(id)?.('queued');
          await condition(
            (action, now, before) =>
              sendingUrged.match(action) ||
              (selectOnline(now) && !selectOnline(before)) ||
              selectUserId(now) !== selectUserId(before),
            pauseMs,
          );
          pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS);
        }
      } finally {
        subscribe();
      }
    },
  });
}
