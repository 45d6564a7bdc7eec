import { standingAt } from '@wontak/rules/standing';
import type { Queryable } from '../../db/connect';
import { entitlements } from '../../db/schema/membership';
import { isAskedFor, sharedRead } from '../../db/shared-read';
import { takeTurn } from '../../db/take-turn';

const selectEntitlements = sharedRead('userId', (db) => {
  const { userId, source, productId, endsAt } = entitlements;
  return db
    .select({ userId, source, productId, endsAt })
    .from(entitlements)
    .where(isAskedFor(userId))
    .prepare('entitlements');
});

/** Those that have not ended. */
export const readEntitlements = async (db: Queryable, userId: string, now: Date) =>
  (await selectEntitlements(db, userId)).filter(({ endsAt }) => endsAt > now);

export const readStanding = async (db: Queryable, userId: string, now: Date) =>
  standingAt(await readEntitlements(db, userId, now), now);

/** Makes changes to one user's entitlements take turns, until the transaction ends. */
export const lockEntitlements = (transaction: Queryable, userId: string) =>
  takeTurn(transaction, 'entitlements', userId);

/** When the last of these ends, in milliseconds, or now if there is none. */
export const coveredUntil = (running: { endsAt: Date }[], now: Date) =>
  Math.max(now.getTime(), ...running.map(({ endsAt }) => endsAt.getTime()));
