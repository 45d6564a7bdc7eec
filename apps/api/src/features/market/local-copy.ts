import { MINUTE_MS } from '@wontak/rules/seoul';
import pLimit from 'p-limit';
import type { Core } from '../../core';

/** This instance's copy of a table that a job on any instance may rewrite. In use, it catches up each minute. */
export function createLocalCopy<Copy>(
  { clock, log }: Core,
  empty: Copy,
  read: (held: Copy) => Promise<Copy>,
) {
  const inTurn = pLimit(1);
  let held = empty;
  let readAt = 0;

  function reload() {
    readAt = clock.now().getTime();
    return inTurn(async () => (held = await read(held)));
  }

  return {
    reload,
    current() {
      if (Math.abs(clock.now().getTime() - readAt) > MINUTE_MS)
        reload().catch((error: unknown) => log.warn({ error }, 'market reference data not reloaded'));
      return held;
    },
  };
}
