import { performance } from 'node:perf_hooks';
import { afterEach, expect, test, vi } from 'vitest';
import { breather } from './breather';

afterEach(() => vi.restoreAllMocks());

/** Each wait takes a pretended 100 ms, and finds the thread as busy as the next of these. */
async function waitsAt(utilizations) {
  let waits = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => waits * 100);
  vi.spyOn(performance, 'eventLoopUtilization').mockImplementation((since) => ({
    utilization: since && utilizations[waits++],
  }));
  await breather({ leastMs: 1, mostMs: 400 });
  return waits;
}

test.for([
  ['once on an idle thread', [0.2], 1],
  ['until the thread has time to spare', [1, 0.9, 0.5], 3],
  ['no longer than its limit', [1, 1, 1, 1, 1, 1], 4],
])('a breather waits %s', async ([, utilizations, waits]) => {
  expect(await waitsAt(utilizations)).toBe(waits);
});
