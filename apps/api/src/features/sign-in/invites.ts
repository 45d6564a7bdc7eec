import { INVITE_REWARD_DAYS } from '@wontak/contracts/invites';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH, readInviteCode } from '@wontak/rules/invite-code';
import { count, desc, eq } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Queryable } from '../../db/connect';
import { onlyRow } from '../../db/only-row';
import { users } from '../../db/schema/users';
import { grantProDays } from '../membership/grants';
import { unknownInviteCode } from './refusals';

const FRIENDS_LISTED = 100;

export const randomInviteCode = () =>
  Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');

/** The id of the code's owner. Inside a transaction, the lock makes that person's invitees take turns. */
export async function requireInviter(db: Queryable, typedCode: string) {
  const [inviter] = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.inviteCode, readInviteCode(typedCode)))
    .for('no key update');
  if (!inviter) throw unknownInviteCode();
  return inviter.id;
}

export async function rewardInvite(
  db: Queryable,
  { inviterId, inviteeId }: { inviterId: string; inviteeId: string },
  now: Date,
) {
  await db.update(users).set({ inviteRewardedAt: now }).where(eq(users.id, inviteeId));
  for (const userId of [inviterId, inviteeId])
    await grantProDays(db, userId, { days: INVITE_REWARD_DAYS, source: 'invite' }, now);
}

function masked(name: string) {
  const letters = [...name];
  return `${letters.slice(0, letters.length > 3 ? 2 : 1).join('')}•••`;
}

export async function readInvites(db: Queryable, userId: string) {
  const invited = eq(users.invitedBy, userId);
  const [{ joined, rewarded }, friends] = await Promise.all([
    db
      .select({ joined: count(), rewarded: count(users.inviteRewardedAt) })
      .from(users)
      .where(invited)
      .then(onlyRow),
    db.select().from(users).where(invited).orderBy(desc(users.createdAt)).limit(FRIENDS_LISTED),
  ]);
  return {
    joined,
    daysEarned: rewarded * INVITE_REWARD_DAYS,
    friends: friends.map(({ displayName, createdAt, inviteRewardedAt }) => ({
      name: masked(displayName),
      joinedAt: createdAt.toISOString(),
      rewarded: inviteRewardedAt !== null,
    })),
  };
}
