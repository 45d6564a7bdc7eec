import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { Instant, Language } from '@wontak/contracts/common';
import { z } from 'zod';
import { selectUserId, type OwnerState } from './owner';

export const Edit = z.object({
  version: z.literal(1),
  /** Also its `Idempotency-Key`. */
  id: z.string(),
  userId: z.string(),
  /** Its place in the queue. It rises even when the clock is set back. */
  order: z.number(),
  madeAt: Instant,
  /** A `sent` edit is still laid over its query's reply, until a reply comes that was asked for after it. */
  status: z.enum(['waiting', 'sent', 'refused']),
  /** The server's words for a refusal. */
  reason: z.string().optional(),
  /** The whole call, so that it can be sent without the code of its feature. */
  method: z.enum(['POST', 'PUT', 'PATCH', 'DELETE']),
  path: z.string(),
  input: z.record(z.string(), z.unknown()),
  /** The path of the query that shows it, and what its `apply` is given. */
  shownIn: z.string(),
  change: z.unknown(),
  subject: z.record(Language, z.string()),
});
export type Edit = z.infer<typeof Edit>;

export type EditsState = OwnerState & { edits: Edit[] };

const inQueueOrder = (a: Edit, b: Edit) => a.order - b.order || (a.id < b.id ? -1 : 1);

const without = (edits: Edit[], { payload: gone }: PayloadAction<Edit[]>) =>
  edits.filter((edit) => !gone.some(({ id }) => id === edit.id));

/** A mirror of the stored queue, for the screens. */
export const editsSlice = createSlice({
  name: 'edits',
  initialState: [] as Edit[],
  reducers: {
    editsUpdated: (edits, action: PayloadAction<Edit[]>) =>
      [...without(edits, action), ...action.payload].sort(inQueueOrder),
    editsRemoved: without,
  },
});

export const { editsUpdated, editsRemoved } = editsSlice.actions;

const selectWithStatus = (...statuses: Edit['status'][]) =>
  createSelector([(state: EditsState) => state.edits, selectUserId], (edits, userId) =>
    edits.filter((edit) => edit.userId === userId && statuses.includes(edit.status)),
  );

export const selectWaitingEdits = selectWithStatus('waiting');
export const selectSentEdits = selectWithStatus('sent');
export const selectShownEdits = selectWithStatus('waiting', 'sent');
export const selectRefusedEdits = selectWithStatus('refused');
