import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './session';

/** The version of the notice that was closed. It is not stored, so the notice is back at the next start. */
export const closedNoticeSlice = createSlice({
  name: 'closedNotice',
  initialState: null as number | null,
  reducers: { noticeClosed: (_, { payload }: PayloadAction<number>) => payload },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => null),
});

export const { noticeClosed } = closedNoticeSlice.actions;
