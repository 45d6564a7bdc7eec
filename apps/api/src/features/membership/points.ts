import type { PointEntry } from '@wontak/contracts/garden';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { onlyRow } from '../../db/only-row';
import { afterPageStart, PAGE_ROWS, pageStart, toPage } from '../../db/paging';
import { preparedOnce } from '../../db/prepared';
import { pointEntries } from '../../db/schema/membership';

const { id, reason, amount, createdAt } = pointEntries;

export async function recordPoints(
  db: Queryable,
  userId: string,
  entry: Pick<PointEntry, 'reason' | 'amount'>,
  now: Date,
) {
  await db.insert(pointEntries).values({ userId, ...entry, createdAt: now });
}

const selectBalance = preparedOnce((db) =>
  db
    .select({
      points: sql`coalesce(sum(${amount}), 0)`.mapWith(Number),
      earned: sql`coalesce(sum(greatest(${amount}, 0)), 0)`.mapWith(Number),
    })
    .from(pointEntries)
    .where(eq(pointEntries.userId, sql.placeholder('userId')))
    .prepare('point_balance'),
);

export const readBalance = (db: Queryable, userId: string) =>
  selectBalance(db).execute({ userId }).then(onlyRow);

const selectPage = preparedOnce((db) =>
  db
    .select({ id, reason, amount, createdAt })
    .from(pointEntries)
    .where(and(eq(pointEntries.userId, sql.placeholder('userId')), afterPageStart(pointEntries)))
    .orderBy(desc(createdAt), desc(id))
    .limit(PAGE_ROWS)
    .prepare('points_page'),
);

export const readPointHistory = (db: Queryable, userId: string, cursor?: string) =>
  selectPage(db)
    .execute({ userId, ...pageStart(cursor) })
    .then(toPage);
