import { DAY_MS } from '@wontak/rules/seoul';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Core } from '../../core';
import type { Queryable } from '../../db/connect';
import { preparedOnce } from '../../db/prepared';
import { sessions, users } from '../../db/schema/users';
import type { Session } from '../../http/endpoint';
import { hashToken, randomToken } from './tokens';

const SESSION_MS = 90 * DAY_MS;

const expiryFrom = (now: Date) => new Date(now.getTime() + SESSION_MS);

export async function openSession(db: Queryable, userId: string, now: Date) {
  const token = randomToken();
  await db.insert(sessions).values({ tokenHash: hashToken(token), userId, expiresAt: expiryFrom(now) });
  return token;
}

const selectSession = preparedOnce((db) =>
  db
    .select({ userId: users.id, consentedAt: users.consentedAt, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('session'),
);

export async function findSession({ db, clock }: Core, token: string): Promise<Session | undefined> {
  const now = clock.now();
  const tokenHash = hashToken(token);
  const [found] = await selectSession(db).execute({ tokenHash, now });
  if (!found) return undefined;

  // A session in use stays alive, at the cost of one write a day.
  const expiresAt = expiryFrom(now);
  if (expiresAt.getTime() - found.expiresAt.getTime() > DAY_MS) {
    await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
  }
  return { userId: found.userId, tokenHash, consented: found.consentedAt !== null };
}

export async function endSession({ db }: Core, tokenHash: string) {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function forgetExpiredSessions({ db, clock }: Core) {
  await db.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
}
