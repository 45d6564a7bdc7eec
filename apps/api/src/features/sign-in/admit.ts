import type { Admission } from '@wontak/contracts/sign-in';
import { eq } from 'drizzle-orm';
import type { Core } from '../../core';
import type { Queryable } from '../../db/connect';
import { users } from '../../db/schema/users';
import type { Identity } from './identity';
import { randomInviteCode, requireInviter, rewardInvite } from './invites';
import { keepProviderToken, type ProviderToken } from './provider-tokens';
import { openSession } from './sessions';
import { markSignUp } from './sign-up-marks';

interface Arrival {
  identity: Identity;
  inviteCode?: string | null;
  providerToken?: ProviderToken;
}

async function findOrCreateUser(db: Queryable, user: Omit<typeof users.$inferInsert, 'inviteCode'>) {
  // The insert loses to a parallel first sign-in, or to an invite code that is taken. Another round settles both.
  for (;;) {
    const [known] = await db
      .update(users)
      .set({ email: user.email })
      .where(eq(users.authId, user.authId))
      .returning();
    if (known) return { userId: known.id, isNew: false };
    const [created] = await db
      .insert(users)
      .values({ ...user, inviteCode: randomInviteCode() })
      .onConflictDoNothing()
      .returning();
    if (created) return { userId: created.id, isNew: true };
  }
}

/** Gives a proven identity its session and, on the first visit, its account and any invite reward. */
export async function admit(
  { clock, secrets }: Core,
  transaction: Queryable,
  { identity, inviteCode, providerToken }: Arrival,
): Promise<Admission> {
  const now = clock.now();
  const inviterId = inviteCode ? await requireInviter(transaction, inviteCode) : null;
  const { userId, isNew } = await findOrCreateUser(transaction, {
    ...identity,
    invitedBy: inviterId,
    createdAt: now,
  });
  const { joinedBefore } = await markSignUp(transaction, secrets, identity);
  if (providerToken) await keepProviderToken(transaction, secrets, userId, providerToken);
  const token = await openSession(transaction, userId, now);

  if (!inviterId) return { token };
  if (!isNew) return { token, invite: 'existingAccount' };
  if (joinedBefore) return { token, invite: 'joinedBefore' };
  await rewardInvite(transaction, { inviterId, inviteeId: userId }, now);
  return { token, invite: 'rewarded' };
}
