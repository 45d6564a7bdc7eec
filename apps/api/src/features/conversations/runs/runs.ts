import type { RunEvent } from '@wontak/contracts/conversations';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import pRetry from 'p-retry';
import type { Core } from '../../../core';
import { conversations } from '../../../db/schema/conversations';
import type { EventSink } from '../../../http/event-stream';
import { defineRefusal } from '../../../http/refusal';
import { failRunsNow } from './fail-runs';
import { streamRun, type LiveRun, type Work } from './live-run';
import { createMessageWriter } from './message-writer';
import { takeReceipt } from './receipt';
import { insertRun, readOutcomes, type RunRequest } from './run-rows';
import { listenForOutcomes, RECONNECT_MS, type Outcome } from './signals';

const restarting = defineRefusal(503, 'restarting', {
  ko: '서버를 다시 시작하고 있어요. 잠시 후 다시 시도해 주세요.',
  en: 'The server is restarting. Please try again shortly.',
});

/** The debates and analyses that this process is streaming. */
export async function openRuns(core: Core) {
  const live = new Map<string, LiveRun & { stored: boolean }>();
  const changes = new EventEmitter();
  const closed = new AbortController();
  const storeMessage = createMessageWriter(core.db);
  let draining = false;

  const end = (id: string, outcome: Outcome | undefined) => outcome && live.get(id)?.ending.abort(outcome);

  function forget(id: string) {
    live.delete(id);
    if (!live.size) changes.emit('idle');
  }

  /** No sweep touches a living process's runs, so one that ended while the database was away is ours to fail. */
  const failWhenPossible = (id: string) =>
    pRetry(() => failRunsNow(core, eq(conversations.id, id), 'internal'), {
      retries: Infinity,
      // Before the user's retry replaces it, which would count as abandoning it.
      minTimeout: RECONNECT_MS,
      factor: 1,
      signal: closed.signal,
    }).catch((error: unknown) => core.log.warn({ error, conversationId: id }, 'left to the sweep'));

  const listener = await listenForOutcomes(core, {
    onOutcome: end,
    async onReconnect() {
      const ids = [...live.values()].filter((run) => run.stored).map((run) => run.id);
      const outcomes = await readOutcomes(core.db, ids);
      ids.forEach((id, index) => end(id, outcomes[index]));
    },
  });

  return {
    /** Stores the run or refuses it, and returns what a `streamEndpoint` streams. */
    async begin<Event>(request: RunRequest, work: Work<Event>) {
      if (draining) throw restarting();
      const run = {
        id: randomUUID(),
        sheet: request.subject.sheet,
        ending: new AbortController(),
        stored: false,
      };
      // Listed first, since the news of its replacement can outrun the reply to its own insert.
      live.set(run.id, run);
      await insertRun(core, run.id, listener.runner, request).catch((error: unknown) => {
        forget(run.id);
        throw error;
      });
      run.stored = true;
      return async (sink: EventSink<Event | RunEvent>) => {
        const { settled } = await streamRun({ ...core, storeMessage }, run, work, sink);
        if (!settled) void failWhenPossible(run.id);
        forget(run.id);
      };
    },

    takeReceipt: (userId: string, id: string) =>
      takeReceipt(core, { userId, id, runner: listener.runner, live: live.get(id) }),

    /** Refuses new runs and waits for those under way. Any left after `graceMs` fail as `interrupted`, free. */
    async drain(graceMs: number) {
      draining = true;
      if (!live.size) return;
      const timer = setTimeout(() => live.forEach(({ id }) => end(id, 'interrupted')), graceMs);
      await once(changes, 'idle');
      clearTimeout(timer);
    },

    async close() {
      closed.abort();
      await listener.close();
    },
  };
}

export type Runs = Awaited<ReturnType<typeof openRuns>>;
