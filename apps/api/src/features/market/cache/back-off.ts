import { MINUTE_MS } from '@wontak/rules/seoul';
import type { Clock } from '../../../clock';

const STEP_MS = 5000;
const LONGEST_MS = MINUTE_MS;
/** With nothing to show in the meantime, a user's first retries go straight to the feed. */
const FREE_RETRIES = 2;

/** Leaves the feed alone about a key that it has just failed on, for longer each time. */
export function createBackOff(clock: Clock) {
  const setbacks = new Map<string, { count: number; at: number; restMs: number }>();
  return {
    isResting(key: string, now: number) {
      const setback = setbacks.get(key);
      return setback !== undefined && Math.abs(now - setback.at) < setback.restMs;
    },
    hasFailed: (key: string) => setbacks.has(key),
    failed(key: string, { hasLastValue }: { hasLastValue: boolean }) {
      const count = (setbacks.get(key)?.count ?? 0) + 1;
      const restMs = Math.min(STEP_MS * (hasLastValue ? count : count - FREE_RETRIES), LONGEST_MS);
      setbacks.set(key, { count, at: clock.now().getTime(), restMs });
    },
    unknownToFeed: (key: string) =>
      void setbacks.set(key, { count: 0, at: clock.now().getTime(), restMs: LONGEST_MS }),
    clear: (key: string) => void setbacks.delete(key),
  };
}
