import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Allowance } from '@wontak/contracts/membership';
import { sessionEnded } from './session';

export interface PaywallCause {
  allowance: Allowance;
  /** The stock in hand, if there is one. */
  symbol?: string;
}

/** Any screen can raise the paywall; the signed-in layout draws it. */
export const paywallSlice = createSlice({
  name: 'paywall',
  initialState: null as PaywallCause | null,
  reducers: {
    paywallOpened: (_, { payload }: PayloadAction<PaywallCause>) => payload,
    paywallClosed: () => null,
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => null),
});

export const { paywallOpened, paywallClosed } = paywallSlice.actions;
