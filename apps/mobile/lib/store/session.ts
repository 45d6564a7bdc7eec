import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  status: 'restoring' | 'signedIn' | 'signedOut' | 'expired';
  token: string | null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', token: null } as SessionState,
  reducers: {
    sessionStarted: (_, { payload }: PayloadAction<string>) => ({
      status: 'signedIn' as const,
      token: payload,
    }),
    sessionWasAbsent: () => ({ status: 'signedOut' as const, token: null }),
    sessionEnded: (_, { payload }: PayloadAction<'signedOut' | 'expired'>) => ({
      status: payload,
      token: null,
    }),
  },
  selectors: { selectSessionStatus: (session) => session.status },
});

export const { sessionStarted, sessionWasAbsent, sessionEnded } = sessionSlice.actions;
export const { selectSessionStatus } = sessionSlice.selectors;
