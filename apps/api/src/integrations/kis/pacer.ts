import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Database } from '../../db/connect';
import { kisPace } from '../../db/schema/kis';
import { KisError } from './client/kis-error';

const LONGEST_QUEUE_MS = 30_000;

// Pacing measures real elapsed time between machines, not the date, so it reads the one clock they all share.
const databaseTime = sql`clock_timestamp()`;
const interval = (ms: number) => sql`make_interval(secs => ${ms / 1000})`;

/**
 * Hands out call slots `paceMs` apart to all processes. An interactive call books the first free slot,
 * however far off. A background call books only one that is about to start, so it never builds a queue
 * for a user to wait in, and yet fills every slot that users leave.
 */
export function createPacer(db: Database, keyHash: string, paceMs: number) {
  const oneBooking = pLimit(1);
  const oneBackgroundCall = pLimit(1);

  /** Books the first free slot and waits for it, unless it starts later than `withinMs` from now. */
  async function takeSlot(withinMs: number) {
    if (paceMs === 0) return true;
    const [slot] = await oneBooking(() =>
      db
        .insert(kisPace)
        .values({ keyHash, nextSlotAt: sql`${databaseTime} + ${interval(paceMs)}` })
        .onConflictDoUpdate({
          target: kisPace.keyHash,
          set: { nextSlotAt: sql`greatest(${kisPace.nextSlotAt}, ${databaseTime}) + ${interval(paceMs)}` },
          setWhere: sql`${kisPace.nextSlotAt} <= ${databaseTime} + ${interval(withinMs)}`,
        })
        .returning({
          endsInMs: sql`extract(epoch from ${kisPace.nextSlotAt} - ${databaseTime}) * 1000`.mapWith(Number),
        }),
    );
    if (!slot) return false;
    if (slot.endsInMs > paceMs) await sleep(slot.endsInMs - paceMs);
    return true;
  }

  return {
    async interactive() {
      if (!(await takeSlot(LONGEST_QUEUE_MS)))
        throw new KisError('busy', 'QUEUE_FULL', 'too many calls are waiting');
    },
    background: () =>
      oneBackgroundCall(async () => {
        while (!(await takeSlot(paceMs * 1.5))) await sleep(paceMs);
      }),
  };
}
