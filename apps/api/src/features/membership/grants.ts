import { DAY_MS } from '@wontak/rules/seoul';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { entitlements } from '../../db/schema/membership';
import { coveredUntil, lockEntitlements, readEntitlements } from './tier';

/** The days begin when all that the user already has is over, so none of them is lost. */
export const grantProDays = (
  db: Queryable,
  userId: string,
  { days, source }: { days: number; source: 'trial' | 'invite' },
  now: Date,
) =>
  db.transaction(async (transaction) => {
    await lockEntitlements(transaction, userId);
    const start = coveredUntil(await readEntitlements(transaction, userId, now), now);
    await transaction
      .insert(entitlements)
      .values({ userId, source, grantedAt: now, endsAt: new Date(start + days * DAY_MS) });
  });

/** Moves the unused days of Pro along with the end of the subscription that they wait behind. */
export async function postponeProDays(db: Queryable, userId: string, byMs: number, now: Date) {
  await db
    .update(entitlements)
    .set({ endsAt: sql`${entitlements.endsAt} + make_interval(secs => ${byMs / 1000})` })
    .where(
      and(
        eq(entitlements.userId, userId),
        ne(entitlements.source, 'subscription'),
        gt(entitlements.endsAt, now),
      ),
    );
}
