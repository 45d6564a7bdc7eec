import { createAction, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Route, RouteInput } from '@wontak/contracts/route';
import { failureOf } from '../backend/failure';
import { waitUntil } from '../store/wait-until';
import { selectSentEdits, type Edit, type EditsState } from './edits';
import { selectUserId } from './owner';
import { replyForgotten, replyKey, replySaved, selectSavedReply, type RepliesState } from './replies';

export type SavingThunk<Result = void> = ThunkAction<
  Result,
  RepliesState & EditsState,
  unknown,
  UnknownAction
>;

/** A saved reply now contains these edits. */
export const editsAbsorbed = createAction<Edit[]>('edits/editsAbsorbed');

/** For each reply that a deletion has changed, the number of that deletion. An answer asked for earlier is stale. */
const outdatedBy = new Map<string, number>();
let deletions = 0;

/** Resolves with null if the session ends first. */
const whenUserIsKnown =
  (token: string | null): SavingThunk<Promise<string | null>> =>
  async (dispatch, getState) => {
    const hasEnded = () => !token || getState().session.token !== token;
    await dispatch(waitUntil(() => hasEnded() || selectUserId(getState()) !== null));
    return hasEnded() ? null : selectUserId(getState());
  };

/** Dispatch it as the call leaves. `toSave` also gets the copy saved so far; when it gives nothing, that one stays. */
export const saveWhenAnswered =
  <Answer>(
    route: Route,
    input: object,
    answer: Promise<Answer>,
    toSave: (answer: Answer, saved: () => unknown) => unknown = (value) => value,
  ): SavingThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { token } = getState().session;
    const deletionsBefore = deletions;
    const sentBefore = selectSentEdits(getState()).filter(({ shownIn }) => shownIn === route.path);

    const [result] = await Promise.allSettled([answer]);
    if (result.status === 'rejected' && failureOf(result.reason).status !== 404) return;
    const userId = await dispatch(whenUserIsKnown(token));
    if (!userId) return;
    const key = replyKey(userId, route, input);
    if (result.status === 'rejected') return void dispatch(replyForgotten(key));
    if ((outdatedBy.get(key) ?? 0) > deletionsBefore) return;

    const saved = () => selectSavedReply(getState(), route, input as RouteInput<Route>)?.value;
    const value = toSave(result.value, saved);
    if (value === undefined) return;
    dispatch(replySaved(userId, route, input, value));
    if (sentBefore.length) dispatch(editsAbsorbed(sentBefore));
  };

/** Replaces a saved reply with what a deletion has left of it, or forgets it when nothing is left. */
export const saveDeletion =
  <R extends Route>(route: R, input: RouteInput<R>, remainder?: unknown): SavingThunk =>
  (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId) return;
    const key = replyKey(userId, route, input);
    outdatedBy.set(key, ++deletions);
    const savedAt = getState().replies[key]?.savedAt;
    dispatch(remainder ? replySaved(userId, route, input, remainder, savedAt) : replyForgotten(key));
  };
