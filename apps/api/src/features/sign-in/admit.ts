import { limits } from '@wontak/contracts/limits';
import type { Queryable } from '../../db/connect';
import { onlyRow } from '../../db/only-row';
import { users } from '../../db/schema/users';
import { openSession } from './sessions';

export interface Identity {
  authId: string;
  email: string | null;
  displayName: string;
}

export const emailIdentity = (email: string): Identity => ({
  authId: `email:${email}`,
  email,
  displayName: email.slice(0, Math.min(email.indexOf('@'), limits.displayNameCharacters)),
});

/** Gives a proven identity its session, and its account on the first visit. */
export async function admit(db: Queryable, identity: Identity, now: Date) {
  const user = await db
    .insert(users)
    .values({ ...identity, createdAt: now })
    .onConflictDoUpdate({ target: users.authId, set: { email: identity.email } })
    .returning({ id: users.id })
    .then(onlyRow);
  return { token: await openSession(db, user.id, now) };
}
