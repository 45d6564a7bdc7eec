import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Owner {
  userId: string | null;
  sessionMark: string | null;
}

export interface OwnerState {
  owner: Owner;
  session: { token: string | null };
}

// Enough of the token to tell sessions apart, and far too little to use as one.
const markOf = (token: string) => token.slice(-8);

export const deviceCleared = createAction('offline/deviceCleared');

/** Whose session this is, as the server last said, so that it is also known after a start without the server. */
export const ownerSlice = createSlice({
  name: 'owner',
  initialState: { userId: null, sessionMark: null } as Owner,
  reducers: {
    ownerConfirmed: (_, { payload }: PayloadAction<{ userId: string; token: string }>) => ({
      userId: payload.userId,
      sessionMark: markOf(payload.token),
    }),
  },
  extraReducers: (builder) => builder.addCase(deviceCleared, () => ({ userId: null, sessionMark: null })),
});

export const { ownerConfirmed } = ownerSlice.actions;

/** Everything saved is read through this. It is null from a sign-in until the server has said who signed in. */
export const selectUserId = ({ owner, session: { token } }: OwnerState) =>
  token && owner.sessionMark === markOf(token) ? owner.userId : null;
