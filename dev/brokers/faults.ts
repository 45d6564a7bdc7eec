import { EventEmitter, once } from 'node:events';

/** Trouble on demand. A target is a call's name, '*' for every data call, 'token' or 'master'. */
export function createFaults(refuse: (code: string) => Error, usualCode: string) {
  let failures: { target: string; code: string; times: number; after: number }[] = [];
  const stalled = new Set<string>();
  const events = new EventEmitter().setMaxListeners(0);

  return {
    levers: {
      /** Lets `after` calls through, then refuses `times` calls with the error `code`. */
      fail(target: string, { code = usualCode, times = Infinity, after = 0 } = {}) {
        failures.push({ target, code, times, after });
      },
      /** Leaves calls unanswered until `heal`. */
      stall(target: string) {
        stalled.add(target);
      },
      heal() {
        failures = [];
        stalled.clear();
        events.emit('healed');
      },
    },

    async strike(...targets: string[]) {
      if (targets.some((target) => stalled.has(target))) await once(events, 'healed');
      const failure = failures.findLast(({ target, times }) => targets.includes(target) && times > 0);
      if (!failure || failure.after-- > 0) return;
      failure.times -= 1;
      throw refuse(failure.code);
    },
  };
}
