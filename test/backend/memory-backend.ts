import type { Route, StreamRoute } from '@wontak/contracts/route';
import type { Backend, Caller } from '@/lib/backend/backend';
import type { BackendError } from '@/lib/backend/failure';
import type { SampleName } from '../support/sample-sheets';
import { refusal } from './handle';
import { handlers } from './handler-list';
import { createRecords } from './records';

/** `timeout` never answers. `lost-reply` does the work, and then the connection breaks. */
type Fault = 'timeout' | 'lost-reply' | 401 | 429 | BackendError;

const refusals = {
  401: refusal(401, 'signed_out', 'Please sign in again.'),
  429: refusal(429, 'rate_limited', 'Too many requests. Try again in a minute.'),
};

const hangUp = (signal: AbortSignal) =>
  new Promise<never>((_, reject) => {
    const onAbort = () => reject(new Error('Aborted'));
    if (signal.aborted) onAbort();
    signal.addEventListener('abort', onAbort);
  });

/** The app would take a mistake in a handler for being offline, so it is printed first. */
function reported(error: Error): never {
  if (!('failure' in error)) console.error(error);
  throw error;
}

/** A queued edit names its route only by method and path. */
const contractOf = (called: Route): Route =>
  handlers.find(({ route }) => route.method === called.method && route.path === called.path)?.route ?? called;

/** A `Backend` whose inputs, replies and events all pass through the contracts. */
export function createMemoryBackend(sample: SampleName = 'heldHeavily') {
  const faults = new Map<Route, Fault>();
  const pauses = new Set<{ before(event): boolean; ended: Promise<void> }>();

  async function answer(called: Route, input, { token, signal }: Caller) {
    const route = contractOf(called);
    if (!backend.reachable) throw new Error('No network');
    backend.calls.push({ route, input, signal });
    const fault = faults.get(route);
    if (fault === 'timeout') await hangUp(signal);
    if (typeof fault === 'number') throw refusals[fault];
    if (typeof fault === 'object') throw fault;
    if (route.access !== 'public' && token !== backend.records.token) throw refusals[401];
    const reply = await perform(route, input).catch(reported);
    if (fault === 'lost-reply') throw new Error('The connection broke');
    return reply;
  }

  async function perform(route: Route, input) {
    const handler = handlers.find((candidate) => candidate.route === route);
    if (!handler) throw new Error(`No handler for ${route.method} ${route.path} in test/backend/handlers`);
    const parsed = Object.fromEntries(
      ['params', 'query', 'body'].map((part) => [part, route[part]?.parse(input[part])]),
    );
    const reply = handler.answer(backend.records, parsed);
    return route.reply ? route.reply.parse(reply) : reply;
  }

  const backend = {
    records: createRecords(sample),
    reachable: true,
    calls: [] as { route: Route; input: object; signal: AbortSignal }[],
    callsTo: (route: Route) => backend.calls.filter((call) => call.route === route),
    fail: (route: Route, fault: Fault) => void faults.set(route, fault),
    heal: () => faults.clear(),

    /** Makes a stream fall silent before the first event that matches. */
    pauseStream(before: (event) => boolean) {
      const controls = {} as { resume(): void; drop(): void };
      const ended = new Promise<void>((resolve, reject) =>
        Object.assign(controls, { resume: resolve, drop: () => reject(new Error('The connection broke')) }),
      );
      pauses.add({ before, ended });
      return controls;
    },

    call: answer as Backend['call'],

    async stream(route: StreamRoute, input, caller) {
      for await (const event of await answer(route, input, caller)) {
        const pause = [...pauses].find(({ before }) => before(event));
        if (pause) {
          pauses.delete(pause);
          await Promise.race([pause.ended, hangUp(caller.signal)]);
        }
        if (caller.signal.aborted) await hangUp(caller.signal);
        caller.onActivity();
        caller.onEvent(await route.events.parseAsync(event).catch(reported));
      }
    },
  };
  return backend;
}
