import { getConversation, listConversations } from '@wontak/contracts/conversations';
import { failureOf } from '../backend/failure';
import { deleteConversationMutation, dropFromCachedHistory, wholeHistory } from '../queries/conversations';
import { callBackend } from '../store/backend-calls';
import type { AppThunk, RootState, StartListening } from '../store/root-reducer';
import { replyLimits, replySaved, selectSavedReply, type RepliesState } from './replies';
import { saveDeletion, saveWhenAnswered } from './save-reply';

const MOST_FETCHED_AHEAD = 50;

/** Half of what the essential replies leave, so that beside a huge portfolio the debates do not push each other out. */
function selectRoomAhead({ replies }: RepliesState) {
  const essential = Object.values(replies).filter((reply) => reply.essential);
  return essential.reduce((room, { characters }) => room - characters, replyLimits.characters) / 2;
}

const selectHistory = (state: RootState) => selectSavedReply(state, listConversations, wholeHistory)?.value;
const selectConversation = (state: RootState, id: string) =>
  selectSavedReply(state, getConversation, { params: { id } });

const forgetConversation =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const prechatId = selectConversation(getState(), id)?.value.prechatId;
    if (prechatId) dispatch(forgetConversation(prechatId));
    dispatch(saveDeletion(getConversation, { params: { id } }));
  };

/** One at a time and newest first, so that it never crowds out what the user is waiting for. */
const fetchMissing =
  (signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const listed = selectHistory(getState());
    const ended = listed?.items.filter(({ status }) => status !== 'running') ?? [];
    let room = selectRoomAhead(getState());
    for (const { id } of ended.slice(0, MOST_FETCHED_AHEAD)) {
      if (signal.aborted || room < 0 || selectHistory(getState()) !== listed) return;
      if (!selectConversation(getState(), id)) {
        const input = { params: { id } };
        const answer = dispatch(callBackend(getConversation, input));
        await dispatch(saveWhenAnswered(getConversation, input, answer));
        const failure = await answer.then(() => undefined, failureOf);
        if (failure && failure.status !== 404) return;
      }
      room -= selectConversation(getState(), id)?.characters ?? 0;
    }
  };

/** Keeps the saved conversations in step with the saved history. */
export function followHistory(startListening: StartListening) {
  startListening({
    predicate: (action, now, before) =>
      replySaved.match(action) && selectHistory(now) !== selectHistory(before),
    async effect(_, { dispatch, getState, getOriginalState, cancelActiveListeners, signal }) {
      cancelActiveListeners();
      const listed = new Set(selectHistory(getState())?.items.map(({ id }) => id));
      for (const { id } of selectHistory(getOriginalState())?.items ?? [])
        if (!listed.has(id)) dispatch(forgetConversation(id));
      await dispatch(fetchMissing(signal));
    },
  });

  startListening({
    matcher: deleteConversationMutation.matchFulfilled,
    effect({ meta }, { dispatch, getState }) {
      const { id } = meta.arg.originalArgs.params;
      const history = selectHistory(getState());
      const remainder = history && { ...history, items: history.items.filter((item) => item.id !== id) };
      dispatch(forgetConversation(id));
      dispatch(saveDeletion(listConversations, wholeHistory, remainder));
      dispatch(dropFromCachedHistory(id));
    },
  });
}
