import type { Core } from '@wontak/api/core';
import { users } from '@wontak/api/db/schema/users';
import { readBalance, recordPoints } from '@wontak/api/features/membership/points';
import { desc, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { StandIns } from '../stand-ins';
import { defineLever } from './lever';

const Account = z.object({ email: z.string().trim().toLowerCase() });

export function membershipLevers({ store }: StandIns, { db, clock }: Core) {
  async function newestUserWith(email: string) {
    const [user] = await db.select().from(users).where(eq(users.email, email)).orderBy(desc(users.createdAt));
    if (!user) throw new Error(`Nobody has signed in as ${email}`);
    return user.id;
  }

  return [
    defineLever({
      name: 'points',
      title: 'Grant points',
      input: Account.extend({ add: z.coerce.number().int().min(1).max(1_000_000) }),
      examples: { email: 'name@example.com', add: '300' },
      async pull({ email, add }) {
        const userId = await newestUserWith(email);
        await recordPoints(db, userId, { reason: 'bonus', amount: add }, clock.now());
        return readBalance(db, userId);
      },
    }),
    defineLever({
      name: 'unsubscribe',
      title: 'Cancel a subscription in the store',
      hint: 'It runs to the end of its period. Otherwise it renews whenever the clock passes that.',
      input: Account,
      examples: { email: 'name@example.com' },
      pull: async ({ email }) => ({ endsAt: store.stopRenewing(await newestUserWith(email)).expiresAt }),
    }),
  ];
}
