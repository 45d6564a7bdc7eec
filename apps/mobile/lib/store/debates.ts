import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { runReleased } from './runs';
import { sessionEnded } from './session';

/** What a debate has beyond its run. */
interface LiveDebate {
  prechatId: string | null;
}

export const debatesSlice = createSlice({
  name: 'debates',
  initialState: {} as Record<string, LiveDebate>,
  reducers: {
    debateOpened(debates, { payload }: PayloadAction<{ id: string; prechatId: string | null }>) {
      debates[payload.id] = { prechatId: payload.prechatId };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(runReleased, (debates, { payload }) => {
        delete debates[payload.id];
      })
      .addCase(sessionEnded, () => ({})),
  selectors: { selectLiveDebate: (debates, id: string) => debates[id] },
});

export const { debateOpened } = debatesSlice.actions;
export const { selectLiveDebate } = debatesSlice.selectors;
