import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Conversation, FailureCode, Message, RunEvent } from '@wontak/contracts/conversations';
import { sessionEnded } from './session';

type Delta = Extract<RunEvent, { type: 'delta' }>;

/**
 * A conversation that this device is streaming. A failed one stays, because the server may not yet know
 * that the reader is gone. A finished one leaves, and is read like any saved conversation.
 */
export interface Run {
  /** `checking`: the receipt has left, so only the server knows whether it counted. */
  status: 'running' | 'checking' | 'failed';
  failure: FailureCode | null;
  sheet: Conversation['sheet'];
  prechatId: string | null;
  messages: Message[];
  /** The sentences so far of the messages being written. */
  draft: Delta[];
}

type OfRun<Payload = object> = PayloadAction<{ id: string } & Payload>;

export const runsSlice = createSlice({
  name: 'runs',
  initialState: {} as Record<string, Run>,
  reducers: {
    runStarted(runs, { payload: { id, sheet, prechatId } }: OfRun<Pick<Run, 'sheet' | 'prechatId'>>) {
      runs[id] = { status: 'running', failure: null, sheet, prechatId, messages: [], draft: [] };
    },
    runGrew(runs, { payload: { id, delta } }: OfRun<{ delta: Delta }>) {
      runs[id]?.draft.push(delta);
    },
    runSpoke(runs, { payload: { id, message } }: OfRun<{ message: Message }>) {
      const run = runs[id];
      if (!run) return;
      run.messages.push(message);
      run.draft = run.draft.filter(({ round }) => round !== message.round);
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
  selectors: {
    selectRun: (runs, id: string) => runs[id],
    selectAnyRunning: (runs) => Object.values(runs).some(({ status }) => status === 'running'),
  },
});

export const { runStarted, runGrew, runSpoke, runInDoubt, runFailed, runReleased } = runsSlice.actions;
export const { selectRun, selectAnyRunning } = runsSlice.selectors;

/** A failed run keeps only its finished messages. */
export const draftOf = (shown: Run | Conversation) => ('draft' in shown && !shown.failure ? shown.draft : []);
