import { setTimeout as sleep } from 'node:timers/promises';
import { refusal } from './refusals';

/** Trouble on demand. A target is a tr_id, '*' for every data call, 'token' or 'master'. */
export function createFaults(refuse: (code: string) => Error = refusal) {
  let failures: { target: string; code: string; times: number; after: number }[] = [];
  const delays = new Map<string, number>();

  return {
    levers: {
      /** Lets `after` calls through, then refuses `times` calls with the error `code`. */
      fail(target: string, { code = 'EGW00001', times = Infinity, after = 0 } = {}) {
        failures.push({ target, code, times, after });
      },
      delay(target: string, ms: number) {
        delays.set(target, ms);
      },
      heal() {
        failures = [];
        delays.clear();
      },
    },

    async strike(...targets: string[]) {
      const delayMs = Math.max(...targets.map((target) => delays.get(target) ?? 0));
      if (delayMs > 0) await sleep(delayMs, undefined, { ref: false });
      const failure = failures.findLast(({ target, times }) => targets.includes(target) && times > 0);
      if (!failure || failure.after-- > 0) return;
      failure.times -= 1;
      throw refuse(failure.code);
    },
  };
}
