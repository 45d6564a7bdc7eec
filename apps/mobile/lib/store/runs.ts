import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FailureCode, Message } from '@wontak/contracts/conversations';
import type { FactSheet } from '@wontak/contracts/facts';
import { sessionEnded } from './session';

/**
 * A conversation that this device is streaming. A failed one stays, because the server may not yet know
 * that the reader is gone. A finished one leaves, and is read like any saved conversation.
 */
export interface Run {
  /** `checking`: the receipt has left, so only the server knows whether it counted. */
  status: 'running' | 'checking' | 'failed';
  failure: FailureCode | null;
  sheet: FactSheet;
  messages: Message[];
}

type OfRun<Payload = object> = PayloadAction<{ id: string } & Payload>;

export const runsSlice = createSlice({
  name: 'runs',
  initialState: {} as Record<string, Run>,
  reducers: {
    runStarted(runs, { payload: { id, sheet } }: OfRun<{ sheet: FactSheet }>) {
      runs[id] = { status: 'running', failure: null, sheet, messages: [] };
    },
    runSpoke(runs, { payload: { id, message } }: OfRun<{ message: Message }>) {
      runs[id]?.messages.push(message);
    },
    runInDoubt(runs, { payload: { id } }: OfRun) {
      const run = runs[id];
      if (run?.status === 'running') run.status = 'checking';
    },
    runFailed(runs, { payload: { id, failure } }: OfRun<{ failure: FailureCode }>) {
      const run = runs[id];
      if (!run) return;
      run.status = 'failed';
      run.failure ??= failure;
    },
    runReleased(runs, { payload: { id } }: OfRun) {
      delete runs[id];
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => ({})),
  selectors: { selectRun: (runs, id: string) => runs[id] },
});

export const { runStarted, runSpoke, runInDoubt, runFailed, runReleased } = runsSlice.actions;
export const { selectRun } = runsSlice.selectors;
