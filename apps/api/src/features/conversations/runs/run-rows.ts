import type { ConversationKind } from '@wontak/contracts/conversations';
import { and, eq, inArray } from 'drizzle-orm';
import type { Core } from '../../../core';
import type { Queryable } from '../../../db/connect';
import { given, placeholders, preparedOnce } from '../../../db/prepared';
import { conversations } from '../../../db/schema/conversations';
import { sheetJson } from '../sheet/sheet-json';
import type { Tally } from '../speech';
import { subjectColumns, type Subject } from '../subject';
import { enforceAbandonmentLimits } from './abandonment';
import { discardConditions, failRuns, isRunning } from './fail-runs';
import type { Outcome } from './signals';

export interface RunRequest {
  userId: string;
  kind: Exclude<ConversationKind, 'prechat'>;
  subject: Subject;
  prechatId?: string | null;
}

const insertRow = preparedOnce((db) =>
  db
    .insert(conversations)
    .values({
      ...placeholders('id', 'userId', 'kind', 'prechatId', 'runner', 'createdAt'),
      ...placeholders('symbol', 'stock', 'price', 'quarterEnd', 'contextSnapshot', 'language'),
      sheet: given('sheet'),
      status: 'running',
    })
    .onConflictDoNothing()
    .prepare('insert_run'),
);

/** Stores a new run in place of the user's running one. A refusal rolls back, and leaves that one going. */
export async function insertRun(
  { db, clock }: Core,
  id: string,
  runner: string,
  { userId, kind, subject, prechatId }: RunRequest,
) {
  const now = clock.now();
  const row = { id, userId, kind, prechatId, runner, createdAt: now, ...subjectColumns(subject) };

  async function insertUnlessRunning(on: Queryable) {
    await enforceAbandonmentLimits(on, userId, now);
    const { rowCount } = await insertRow(on).execute({ ...row, sheet: sheetJson(row.sheet) });
    return Boolean(rowCount);
  }

  if (await insertUnlessRunning(db)) return;
  const rivals = and(eq(conversations.userId, userId), eq(conversations.kind, kind));
  await db.transaction(async (transaction) => {
    // A parallel start may take the freed place first, and is then replaced in its turn.
    do await failRuns(transaction, rivals, 'replaced', now);
    while (!(await insertUnlessRunning(transaction)));
  });
}

const updateReceiptDue = preparedOnce((db) =>
  db
    .update(conversations)
    .set({
      inputTokens: given('inputTokens'),
      outputTokens: given('outputTokens'),
      withheldSentences: given('withheldSentences'),
      receiptDueAt: given('dueAt'),
    })
    .where(and(eq(conversations.id, given('id')), isRunning))
    .prepare('open_for_receipt'),
);

/** Starts the time for the receipt. False when the run has already ended. */
export async function openForReceipt({ db, clock, settings }: Core, id: string, tally: Tally) {
  const dueAt = new Date(clock.now().getTime() + settings.RECEIPT_WAIT_MS);
  const { rowCount } = await updateReceiptDue(db).execute({ id, dueAt, ...tally });
  return Boolean(rowCount);
}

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
    // They may have been stored just after something else failed the run.
    if (outcome !== 'done') await discardConditions(transaction, id);
    return outcome;
  });
