import { standingAt } from '@wontak/rules/standing';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { preparedOnce } from '../../db/prepared';
import { entitlements } from '../../db/schema/membership';
import { takeTurn } from '../../db/take-turn';

const runningEntitlements = preparedOnce((db) =>
  db
    .select({ source: entitlements.source, productId: entitlements.productId, endsAt: entitlements.endsAt })
    .from(entitlements)
    .where(
      and(
        eq(entitlements.userId, sql.placeholder('userId')),
        gt(entitlements.endsAt, sql.placeholder('now')),
      ),
    )
    .prepare('running_entitlements'),
);

export const readEntitlements = (db: Queryable, userId: string, now: Date) =>
  runningEntitlements(db).execute({ userId, now: now.toISOString() });

export const readStanding = async (db: Queryable, userId: string, now: Date) =>
  standingAt(await readEntitlements(db, userId, now), now);

/** Makes changes to one user's entitlements take turns, until the transaction ends. */
export const lockEntitlements = (transaction: Queryable, userId: string) =>
  takeTurn(transaction, 'entitlements', userId);

/** When the last of these ends, in milliseconds, or now if there is none. */
export const coveredUntil = (running: { endsAt: Date }[], now: Date) =>
  Math.max(now.getTime(), ...running.map(({ endsAt }) => endsAt.getTime()));
