import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, type ThunkAction, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { Services } from '../services';
import { api } from './api';
import { connectionSlice } from './connection';
import { debatesSlice } from './debates';
import { paywallSlice } from './paywall';
import { prechatsSlice } from './prechats';
import { preferencesSlice } from './preferences';
import { runsSlice } from './runs';
import { sessionSlice } from './session';

export const rootReducer = combineSlices(
  api,
  sessionSlice,
  connectionSlice,
  paywallSlice,
  runsSlice,
  debatesSlice,
  prechatsSlice,
  {
    // With a time-out, a slow read would be taken for an empty one and then overwritten.
    preferences: persistReducer(
      { key: 'preferences', version: 1, storage: AsyncStorage, timeout: 0 },
      preferencesSlice.reducer,
    ),
  },
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
