import { createSlice, weakMapMemoize, type PayloadAction } from '@reduxjs/toolkit';
import type { Route, RouteInput, RouteReply } from '@wontak/contracts/route';
import { z } from 'zod';
import { addressOf, type CallInput } from '../backend/address';
import { deviceCleared, ownerConfirmed, selectUserId, type OwnerState } from './owner';

// Safari gives a site room for 2.6 million characters.
export const replyLimits = { characters: 2_200_000, count: 400 };

export const SavedReply = z.object({
  version: z.literal(1),
  savedAt: z.number(),
  characters: z.number(),
  /** The only reply of its route, such as the portfolio. These are the last to make room. */
  essential: z.boolean(),
  value: z.unknown(),
});
export type SavedReply = z.infer<typeof SavedReply>;

/** By user id and address, so that one account's key never finds another's reply. */
export type Replies = Record<string, SavedReply>;

export type RepliesState = OwnerState & { replies: Replies };

export const replyKey = (userId: string, route: Route, input: object) =>
  userId + addressOf(route, input as CallInput);

export const mostNeededFirst = (replies: Replies) =>
  Object.entries(replies).sort(
    ([, a], [, b]) => Number(b.essential) - Number(a.essential) || b.savedAt - a.savedAt,
  );

function keepWithinLimits(replies: Replies) {
  const room = { ...replyLimits };
  for (const [key, { characters }] of mostNeededFirst(replies)) {
    if (room.count > 0 && characters <= room.characters) {
      room.characters -= characters;
      room.count -= 1;
    } else delete replies[key];
  }
}

export const repliesSlice = createSlice({
  name: 'replies',
  initialState: {} as Replies,
  reducers: {
    replySaved: {
      prepare(userId: string, route: Route, input: object, value: unknown, savedAt: number = Date.now()) {
        const key = replyKey(userId, route, input);
        const characters = JSON.stringify(value).length;
        const reply: SavedReply = {
          version: 1,
          savedAt,
          characters,
          essential: key === userId + route.path,
          value,
        };
        return { payload: { key, reply } };
      },
      reducer(replies, { payload }: PayloadAction<{ key: string; reply: SavedReply }>) {
        replies[payload.key] = payload.reply;
        keepWithinLimits(replies);
      },
    },
    replyForgotten(replies, { payload: key }: PayloadAction<string>) {
      delete replies[key];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(deviceCleared, () => ({}))
      .addCase(ownerConfirmed, (replies, { payload: { userId } }) => {
        for (const key of Object.keys(replies)) if (!key.startsWith(userId)) delete replies[key];
      }),
});

export const { replySaved, replyForgotten } = repliesSlice.actions;

// Checked when it is first read, because on the web a route's schema arrives with its screen.
const checked = weakMapMemoize((route: Route, reply: SavedReply) => {
  const parsed = route.reply?.safeParse(reply.value);
  return parsed?.success ? { ...reply, value: parsed.data } : undefined;
});

export function selectSavedReply<R extends Route>(state: RepliesState, route: R, input: RouteInput<R>) {
  const userId = selectUserId(state);
  const reply = userId ? state.replies[replyKey(userId, route, input)] : undefined;
  return (reply && checked(route, reply)) as (SavedReply & { value: RouteReply<R> }) | undefined;
}
