import type { User } from '@wontak/contracts/account';
import { quotaRenewsAt } from '@wontak/rules/quotas';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Core } from '../../core';
import { preparedOnce } from '../../db/prepared';
import { users } from '../../db/schema/users';
import { signedOut } from '../../http/common-refusals';
import { readBalance } from '../membership/points';
import { readStanding } from '../membership/tier';
import { readUsage } from '../membership/usage';
import { readNotice } from '../notices/notices';

const selectUser = preparedOnce((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('user'),
);

export async function readProfile({ db, clock }: Core, userId: string): Promise<User> {
  const now = clock.now();
  const [[user], standing, { points }, { prechat, ...usage }, notice] = await Promise.all([
    selectUser(db).execute({ userId }),
    readStanding(db, userId, now),
    readBalance(db, userId),
    readUsage(db, userId, now),
    readNotice(db, userId),
  ]);
  if (!user) throw signedOut();
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    createdAt: user.createdAt.toISOString(),
    consentedAt: user.consentedAt?.toISOString() ?? null,
    inviteCode: user.inviteCode,
    invitedBy: user.invitedBy,
    noticeSnoozeUntil: notice?.snoozedUntil ?? null,
    ...standing,
    points,
    usage,
    usageRenewsAt: quotaRenewsAt('debates', now).toISOString(),
    prechatToday: prechat,
  };
}

export async function recordConsent({ db, clock }: Core, userId: string) {
  await db
    .update(users)
    .set({ consentedAt: clock.now() })
    .where(and(eq(users.id, userId), isNull(users.consentedAt)));
}

export async function rename({ db }: Core, userId: string, displayName: string) {
  await db.update(users).set({ displayName }).where(eq(users.id, userId));
}
