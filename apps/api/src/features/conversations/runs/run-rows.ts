import type { ConversationKind } from '@wontak/contracts/conversations';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Core } from '../../../core';
import type { Queryable } from '../../../db/connect';
import { conversations } from '../../../db/schema/conversations';
import type { Tally } from '../speech';
import { subjectColumns, type Subject } from '../subject';
import { enforceAbandonmentLimits } from './abandonment';
import { failRuns, isRunning } from './fail-runs';
import type { Outcome } from './signals';

export interface RunRequest {
  userId: string;
  kind: Exclude<ConversationKind, 'prechat'>;
  subject: Subject;
  prechatId?: string | null;
}

/** Stores a new run in place of the user's running one. A refusal rolls back, and leaves that one going. */
export const insertRun = (
  { db, clock }: Core,
  id: string,
  runner: string,
  { subject, ...request }: RunRequest,
) =>
  db.transaction(async (transaction) => {
    const { userId, kind } = request;
    // One user's starts take turns, so that each sees the one before it.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('runs'), hashtext(${userId}))`);
    const now = clock.now();
    await failRuns(
      transaction,
      and(eq(conversations.userId, userId), eq(conversations.kind, kind)),
      'replaced',
      now,
    );
    await enforceAbandonmentLimits(transaction, userId, now);
    await transaction
      .insert(conversations)
      .values({ ...request, ...subjectColumns(subject), id, runner, status: 'running', createdAt: now });
  });

/** Stores the result, hidden, and starts the time for its receipt. False when the run has already ended. */
export const openForReceipt = (
  { db, clock, settings }: Core,
  id: string,
  tally: Tally,
  storeResult: (transaction: Queryable) => Promise<void>,
) =>
  db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(conversations)
      .set({ ...tally, receiptDueAt: new Date(clock.now().getTime() + settings.RECEIPT_WAIT_MS) })
      .where(and(eq(conversations.id, id), isRunning));
    if (rowCount) await storeResult(transaction);
    return Boolean(rowCount);
  });

/** How each of these ended, or undefined for one that is still running. */
export async function readOutcomes(db: Queryable, ids: string[]): Promise<(Outcome | undefined)[]> {
  const rows = await db
    .select({ id: conversations.id, status: conversations.status, failure: conversations.failure })
    .from(conversations)
    .where(inArray(conversations.id, ids));
  return ids.map((id) => {
    const row = rows.find((candidate) => candidate.id === id);
    if (!row) return 'deleted';
    return row.status === 'running' ? undefined : (row.failure ?? 'done');
  });
}

/** Fails a run unless something else ended it first, and gives the outcome that stands. */
export const settleAsFailed = (
  { db, clock }: Core,
  id: string,
  code: Exclude<Outcome, 'done'>,
  tally: Tally,
) =>
  db.transaction(async (transaction) => {
    await transaction.update(conversations).set(tally).where(eq(conversations.id, id));
    await failRuns(transaction, eq(conversations.id, id), code, clock.now());
    const [outcome = code] = await readOutcomes(transaction, [id]);
    return outcome;
  });
