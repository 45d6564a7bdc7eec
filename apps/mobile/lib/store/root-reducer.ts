import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { editsSlice } from '../offline/edits';
import { ownerSlice } from '../offline/owner';
import { repliesSlice } from '../offline/replies';
import { replyPersistence } from '../offline/reply-storage';
import type { Services } from '../services';
import { api } from './api';
import { closedNoticeSlice } from './closed-notice';
import { connectionSlice } from './connection';
import { paywallSlice } from './paywall';
import { prechatsSlice } from './prechats';
import { preferencesSlice } from './preferences';
import { runsSlice } from './runs';
import { sessionSlice } from './session';

// With a time-out, a slow read would be taken for an empty one and then overwritten.
const storedAs = (key: string) => ({ key, version: 1, storage: AsyncStorage, timeout: 0 });

export const rootReducer = combineSlices(
  api,
  sessionSlice,
  connectionSlice,
  paywallSlice,
  closedNoticeSlice,
  runsSlice,
  prechatsSlice,
  editsSlice,
  {
    preferences: persistReducer(storedAs('preferences'), preferencesSlice.reducer),
    owner: persistReducer(storedAs('owner'), ownerSlice.reducer),
    replies: persistReducer(replyPersistence, repliesSlice.reducer),
  },
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
