import { refetchRoutes } from '../store/api';
import type { AppThunk } from '../store/root-reducer';
import { Edit, editsRemoved, editsUpdated } from './edits';
import { storedRecords } from './records';
import { writeMakingRoom } from './reply-storage';
import { takingTurns } from './taking-turns';

// Browser tabs share the stored queue, so it is the truth and the store follows it.
const records = storedRecords('wontak.edit:', Edit);
const inTurn = takingTurns();

const nameOf = ({ userId, id }: Edit) => `${userId}/${id}`;

/** Fetches the replies that these edits have changed, once no more edits are on their way to them. */
const refetchAfter =
  (settled: Edit[]): AppThunk =>
  (dispatch, getState) => {
    const waiting = getState().edits.filter(({ status }) => status === 'waiting');
    const paths = settled
      .filter(
        (edit) => !waiting.some(({ shownIn, userId }) => shownIn === edit.shownIn && userId === edit.userId),
      )
      .map(({ shownIn }) => shownIn);
    for (const path of new Set(paths)) dispatch(refetchRoutes({ method: 'GET', path }));
  };

const catchUp = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const stored = new Map(
    (await records.readAll()).flatMap(({ value }) => (value ? [[value.id, value]] : [])),
  );
  const known = new Map(getState().edits.map((edit) => [edit.id, edit]));
  const added = [...stored.values()].filter(({ id }) => !known.has(id));
  const settledElsewhere = [...known.values()]
    .filter(({ id, status }) => status === 'waiting' && stored.get(id)?.status !== 'waiting')
    .map((edit): Edit => stored.get(edit.id) ?? { ...edit, status: 'sent' });
  const news = [...added, ...settledElsewhere];
  if (!news.length) return;
  dispatch(editsUpdated(news));
  dispatch(refetchAfter(news));
};

/** If the storage cannot be read, the edits that are already known carry on. */
export const readStoredEdits = (): AppThunk<Promise<void>> => (dispatch) =>
  inTurn(() => dispatch(catchUp())).catch(() => undefined);

export const appendEdit =
  (made: Omit<Edit, 'order'>): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    inTurn(async () => {
      await dispatch(catchUp());
      const edit = { ...made, order: Math.max(Date.now(), (getState().edits.at(-1)?.order ?? 0) + 1) };
      await writeMakingRoom(() => records.write(nameOf(edit), edit));
      dispatch(editsUpdated([edit]));
    });

/** Records the server's answer, which `edit` carries. */
export const settleEdit =
  (edit: Edit): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    inTurn(async () => {
      if (!getState().edits.some(({ id }) => id === edit.id)) return;
      try {
        if (await records.has(nameOf(edit))) await writeMakingRoom(() => records.write(nameOf(edit), edit));
      } catch {
        // It stays stored as waiting, and sending it again does no harm.
      }
      dispatch(editsUpdated([edit]));
      dispatch(refetchAfter([edit]));
    });

export const removeEdits =
  (edits: Edit[]): AppThunk<Promise<void>> =>
  (dispatch) =>
    inTurn(async () => {
      // Oldest first: if the app stops midway, no edit is left to cover a later one.
      for (const edit of edits) await records.remove(nameOf(edit));
      dispatch(editsRemoved(edits));
    });

/** For an edit that was refused while its form was open. */
export const withdrawEdit =
  (edit: Edit): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(removeEdits([edit]));
    dispatch(refetchAfter([edit]));
  };

export const removeEditsOf =
  (userId: string): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    inTurn(async () => {
      await records.removeAll(userId);
      dispatch(editsRemoved(getState().edits.filter((edit) => edit.userId === userId)));
    });
