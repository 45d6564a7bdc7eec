import type { WatchedCondition } from '@wontak/contracts/conditions';
import { DAY_MS } from '@wontak/rules/seoul';
import { and, eq, gt, isNull, lt, or, sql } from 'drizzle-orm';
import type { Database, Queryable } from '../../db/connect';
import { conditions, conversations } from '../../db/schema/conversations';
import { takeTurn } from '../../db/take-turn';
import { raiseAlerts, type NewAlert } from '../alerts/raise';

/** Late data can still settle a condition that could not be checked. */
const SECOND_CHANCE_MS = 30 * DAY_MS;

const ofFinishedDebate = and(
  eq(conversations.id, conditions.conversationId),
  eq(conversations.status, 'done'),
);

const isOpen = (now: Date) =>
  or(
    eq(conditions.state, 'watching'),
    and(
      eq(conditions.state, 'unchecked'),
      gt(conditions.settledAt, new Date(now.getTime() - SECOND_CHANCE_MS)),
    ),
  );

/** Each stock with an open condition, and the session through which all of them have been checked. */
export const readOpenStocks = (db: Queryable, now: Date) =>
  db
    .select({
      symbol: conditions.symbol,
      checkedThrough: sql<string>`min(coalesce(${conditions.checkedThrough}::text, ''))`,
    })
    .from(conditions)
    .innerJoin(conversations, ofFinishedDebate)
    .where(isOpen(now))
    .groupBy(conditions.symbol);

export const readDueConditions = (db: Queryable, symbol: string, session: string, now: Date) =>
  db
    .select({
      row: conditions,
      debate: {
        userId: conversations.userId,
        symbol: conversations.symbol,
        price: conversations.price,
        quarterEnd: conversations.quarterEnd,
        createdAt: conversations.createdAt,
      },
    })
    .from(conditions)
    .innerJoin(conversations, ofFinishedDebate)
    .where(
      and(
        eq(conditions.symbol, symbol),
        isOpen(now),
        or(isNull(conditions.checkedThrough), lt(conditions.checkedThrough, session)),
      ),
    )
    .orderBy(conditions.conversationId, conditions.position);

export type DueCondition = Awaited<ReturnType<typeof readDueConditions>>[number];

export interface Finding extends Pick<WatchedCondition, 'id' | 'state' | 'reading'> {
  conversationId: string;
  checkedThrough: string | null;
  alert?: NewAlert;
}

/** Only the instance whose update finds a condition still open raises its alert. */
export const saveFindings = (db: Database, symbol: string, findings: Finding[], now: Date) =>
  db.transaction(async (transaction) => {
    await takeTurn(transaction, 'conditions', symbol);
    const { rows } = await transaction.execute<{ alert: NewAlert | null }>(sql`
      update ${conditions} open set
        state = found.state,
        reading = found.reading,
        checked_through = found."checkedThrough",
        settled_at = case when found.state = open.state then open.settled_at else ${now.toISOString()} end
      from jsonb_to_recordset(${JSON.stringify(findings)}) as found(
        "conversationId" uuid, id text, state text, reading jsonb, "checkedThrough" date, alert jsonb)
      where (open.conversation_id, open.id) = (found."conversationId", found.id)
        and open.state in ('watching', 'unchecked')
      returning found.alert`);
    await raiseAlerts(
      transaction,
      rows.flatMap(({ alert }) => alert ?? []),
      now,
    );
  });
