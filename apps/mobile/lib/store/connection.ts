import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, serverAnswers: true },
  reducers: {
    networkChanged: (_, { payload }: PayloadAction<boolean>) => ({
      hasNetwork: payload,
      serverAnswers: payload,
    }),
    serverAnswered(connection, { payload }: PayloadAction<boolean>) {
      connection.serverAnswers = payload;
    },
  },
  selectors: { selectOnline: ({ hasNetwork, serverAnswers }) => hasNetwork && serverAnswers },
});

export const { networkChanged, serverAnswered } = connectionSlice.actions;
export const { selectOnline } = connectionSlice.selectors;
