import type { Language } from '@wontak/contracts/common';
import type { WatchedCondition } from '@wontak/contracts/conditions';
import type { Conclusion } from '@wontak/contracts/conversations';
import { conditionInWords } from '@wontak/rules/conditions';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { placeholders, preparedOnce, rowsFromJson } from '../../db/prepared';
import { conclusions, conditions, conversations } from '../../db/schema/conversations';
import { isAskedFor, sharedRead } from '../../db/shared-read';
import { readSplits } from '../splits/share-basis';
import { splitsSinceDebate, toWatchedCondition, type Debate } from './since-debate';

/** A conclusion as it is stored: its conditions are put into words when it is read. */
export type Verdict = Omit<typeof conclusions.$inferSelect, 'conversationId'> & {
  conditions: WatchedCondition[];
};

/** Joins a conversation to its conclusion only once a receipt has revealed it. */
export const revealedConclusion = and(
  eq(conclusions.conversationId, conversations.id),
  eq(conversations.status, 'done'),
);

export const toConclusion = (verdict: Verdict, language: Language): Conclusion => ({
  judgment: verdict.judgment,
  summary: verdict.summary.text,
  reasons: verdict.reasons.map((reason) => reason.text),
  citations: {
    summary: verdict.summary.citations,
    reasons: verdict.reasons.map((reason) => reason.citations),
  },
  stances: verdict.stances,
  wrongIf: verdict.conditions
    .map((condition) => conditionInWords(condition, language))
    .concat(verdict.wordedCondition ?? []),
  conditions: verdict.conditions,
});

const insertVerdict = preparedOnce((db) => {
  const conclusion = db
    .insert(conclusions)
    .values(placeholders('conversationId', 'judgment', 'summary', 'reasons', 'stances', 'wordedCondition'));
  return db
    .with(db.$with('conclusion').as(conclusion))
    .insert(conditions)
    .select(rowsFromJson(conditions))
    .prepare('insert_verdict');
});

export async function storeVerdict(db: Queryable, conversationId: string, symbol: string, verdict: Verdict) {
  const placed = verdict.conditions.map((condition, position) => ({
    ...condition,
    conversationId,
    position,
    symbol,
  }));
  await insertVerdict(db).execute({ ...verdict, conversationId, rows: JSON.stringify(placed) });
}

const selectConditions = preparedOnce((db) =>
  db
    .select()
    .from(conditions)
    .where(sql`${conditions.conversationId} = any(${sql.placeholder('ids')})`)
    .orderBy(conditions.position)
    .prepare('conditions'),
);

/** Only for conversations that are `done`. */
export const readConditionRows = (db: Queryable, ids: string[]) => selectConditions(db).execute({ ids });

const selectVerdict = sharedRead('id', (db) =>
  db
    .select({ id: conclusions.conversationId, conclusion: conclusions, condition: conditions })
    .from(conclusions)
    .innerJoin(conditions, eq(conditions.conversationId, conclusions.conversationId))
    .where(isAskedFor(conclusions.conversationId))
    .orderBy(conditions.position)
    .prepare('verdict'),
);

export async function readVerdict(db: Queryable, id: string, debate: Debate): Promise<Verdict | undefined> {
  const [rows, recorded] = await Promise.all([selectVerdict(db, id), readSplits(db, [debate])]);
  const { ratio } = splitsSinceDebate(recorded, debate);
  return (
    rows[0] && {
      ...rows[0].conclusion,
      conditions: rows.map(({ condition }) => toWatchedCondition(condition, ratio)),
    }
  );
}

const selectLastDebate = sharedRead('userId', (db) =>
  db
    .selectDistinctOn([conversations.userId], {
      userId: conversations.userId,
      conversationId: conversations.id,
      judgment: conclusions.judgment,
      at: conversations.createdAt,
      sheet: conversations.sheet,
    })
    .from(conversations)
    .innerJoin(conclusions, revealedConclusion)
    .where(and(isAskedFor(conversations.userId), eq(conversations.symbol, sql.placeholder('symbol'))))
    .orderBy(conversations.userId, desc(conversations.createdAt))
    .prepare('last_debate'),
);

/** The user's latest finished debate on a stock. */
export async function readLastDebate(db: Queryable, userId: string, symbol: string) {
  const [last] = await selectLastDebate(db, userId, { symbol });
  return last && { ...last, at: last.at.toISOString() };
}
