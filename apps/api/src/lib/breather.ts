import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

const FLAT_OUT = 0.8;

/** Waits `leastMs`, and goes on waiting, up to `mostMs`, while this thread has no time to spare. */
export async function breather({ leastMs, mostMs }: { leastMs: number; mostMs: number }) {
  const deadline = performance.now() + mostMs;
  let before;
  do {
    before = performance.eventLoopUtilization();
    await sleep(leastMs);
  } while (performance.eventLoopUtilization(before).utilization > FLAT_OUT && performance.now() < deadline);
}
