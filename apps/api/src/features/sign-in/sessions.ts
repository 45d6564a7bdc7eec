import { DAY_MS } from '@wontak/rules/seoul';
import { eq, lte } from 'drizzle-orm';
import type { Core } from '../../core';
import type { Queryable } from '../../db/connect';
import { sessions, users } from '../../db/schema/users';
import { isAskedFor, sharedRead } from '../../db/shared-read';
import type { Session } from '../../http/endpoint';
import { hashToken, randomToken } from './tokens';

const SESSION_MS = 90 * DAY_MS;

const expiryFrom = (now: Date) => new Date(now.getTime() + SESSION_MS);

export async function openSession(db: Queryable, userId: string, now: Date) {
  const token = randomToken();
  await db.insert(sessions).values({ tokenHash: hashToken(token), userId, expiresAt: expiryFrom(now) });
  return token;
}

const selectSession = sharedRead('tokenHash', (db) =>
  db
    .select({
      tokenHash: sessions.tokenHash,
      userId: users.id,
      consentedAt: users.consentedAt,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(isAskedFor(sessions.tokenHash))
    .prepare('session'),
);

export async function findSession({ db, clock }: Core, token: string): Promise<Session | undefined> {
  const now = clock.now();
  const tokenHash = hashToken(token);
  const [found] = await selectSession(db, tokenHash);
  if (!found || found.expiresAt <= now) return undefined;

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
