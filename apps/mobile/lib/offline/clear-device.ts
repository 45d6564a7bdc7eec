import type { AppThunk } from '../store/root-reducer';
import { sessionEnded } from '../store/session';
import { removeEditsOf } from './edit-storage';
import { deviceCleared, selectUserId } from './owner';
import { removeStoredReplies } from './reply-storage';

/** Ends the session here, and removes the account's saved replies and its edits, waiting or not. */
export const clearDevice = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { session, owner } = getState();
  // After an account is deleted, a 401 may end its session before this runs.
  const userId = session.token ? selectUserId(getState()) : owner.userId;
  dispatch(sessionEnded('signedOut'));
  dispatch(deviceCleared());
  await Promise.all([removeStoredReplies(), userId && dispatch(removeEditsOf(userId))]);
};
