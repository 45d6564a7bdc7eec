import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';

/** Makes one user's burst of work wait in a queue of their own, and not in one that all users share. */
export function createUserQueues({ atOnce }: { atOnce: number }) {
  const queues = new LRUCache<string, LimitFunction>({ max: 1000, memoMethod: () => pLimit(atOnce) });
  return <Result>(userId: string, work: () => Promise<Result>) => queues.memo(userId)(work);
}
