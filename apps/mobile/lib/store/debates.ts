import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DebateEvent } from '@wontak/contracts/debates';
import { runReleased, runSpoke } from './runs';
import { sessionEnded } from './session';

type Delta = Extract<DebateEvent, { type: 'delta' }>;

/** What a debate has beyond its run. */
interface LiveDebate {
  prechatId: string | null;
  /** The sentences so far of the turn being spoken. */
  draft: Delta[];
}

export const debatesSlice = createSlice({
  name: 'debates',
  initialState: {} as Record<string, LiveDebate>,
  reducers: {
    debateOpened(debates, { payload }: PayloadAction<{ id: string; prechatId: string | null }>) {
      debates[payload.id] = { prechatId: payload.prechatId, draft: [] };
    },
    turnGrew(debates, { payload }: PayloadAction<{ id: string; delta: Delta }>) {
      debates[payload.id]?.draft.push(payload.delta);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(runSpoke, (debates, { payload }) => {
        const debate = debates[payload.id];
        if (debate) debate.draft = [];
      })
      .addCase(runReleased, (debates, { payload }) => {
        delete debates[payload.id];
      })
      .addCase(sessionEnded, () => ({})),
  selectors: { selectLiveDebate: (debates, id: string) => debates[id] },
});

export const { debateOpened, turnGrew } = debatesSlice.actions;
export const { selectLiveDebate } = debatesSlice.selectors;
