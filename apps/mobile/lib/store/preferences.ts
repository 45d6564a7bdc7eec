import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@wontak/contracts/common';
import type { HoldingOrder } from '@wontak/rules/holding-order';

/** These belong to the device, and outlast signing out. */
export interface Preferences {
  language: Language | 'auto';
  theme: 'light' | 'dark' | 'auto';
  holdingOrder: HoldingOrder;
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { language: 'auto', theme: 'auto', holdingOrder: 'byWeight' } as Preferences,
  reducers: {
    preferencesChanged: (preferences, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...preferences,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
