import type { FailureCode } from '@wontak/contracts/conversations';
import { and, eq, inArray, not, sql, type SQL } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Core } from '../../../core';
import type { Queryable } from '../../../db/connect';
import { abandonedRuns, conditions, conversations } from '../../../db/schema/conversations';
import { isAbandonment } from './abandonment';
import { announceOutcome, RECONNECT_MS, runnerIsAlive } from './signals';

// A literal, so that a prepared statement can still use the index of running conversations.
export const isRunning = sql`${conversations.status} = 'running'`;

/** Conditions that were never revealed must not be watched. */
export const discardConditions = (db: Queryable, id: string) =>
  db.delete(conditions).where(eq(conditions.conversationId, id));

/** Fails those that are still running, so that of a receipt and any failure exactly one wins. Call it in a transaction. */
export async function failRuns(transaction: Queryable, which: SQL | undefined, code: FailureCode, now: Date) {
  const failed = await transaction
    .update(conversations)
    .set({
      status: 'failed',
      // Nobody abandons a run whose process had already died.
      failure: isAbandonment(code)
        ? sql`case when ${runnerIsAlive} then ${code} else 'interrupted' end`
        : code,
    })
    .where(and(which, isRunning))
    .returning({
      conversationId: conversations.id,
      userId: conversations.userId,
      failure: conversations.failure,
      announceOutcome,
    });
  for (const { conversationId, userId, failure } of failed) {
    await discardConditions(transaction, conversationId);
    if (isAbandonment(failure)) {
      await transaction.insert(abandonedRuns).values({ conversationId, userId, abandonedAt: now });
    }
  }
}

export const failRunsNow = ({ db, clock }: Core, which: SQL | undefined, code: FailureCode) =>
  db.transaction((transaction) => failRuns(transaction, which, code, clock.now()));

/** Fails what a dead process left running. False if it saw nothing of the kind. */
export async function failOrphans(core: Core, among?: SQL) {
  const suspects = await core.db
    .select({ id: conversations.id })
    .from(conversations)
    .where(and(among, isRunning, not(runnerIsAlive)));
  if (!suspects.length) return false;
  // A process that only lost its connection is back by the second look.
  await sleep(4 * RECONNECT_MS);
  const ids = suspects.map(({ id }) => id);
  await failRunsNow(core, and(inArray(conversations.id, ids), not(runnerIsAlive)), 'interrupted');
  return true;
}
