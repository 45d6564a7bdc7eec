import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';

/** What Stock Detail asks for when it opens. */
const REQUESTS_AT_ONCE = 3;

/** All users share one paced feed, so one user's burst of requests waits here and not in the feed's queue. */
export function createUserQueues() {
  const queues = new LRUCache<string, LimitFunction>({
    max: 1000,
    memoMethod: () => pLimit(REQUESTS_AT_ONCE),
  });
  return <Result>(userId: string, read: () => Promise<Result>) => queues.memo(userId)(read);
}
