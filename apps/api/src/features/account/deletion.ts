import { eq } from 'drizzle-orm';
import pRetry from 'p-retry';
import pg from 'pg';
import type { Core } from '../../core';
import type { Queryable } from '../../db/connect';
import { conversations } from '../../db/schema/conversations';
import { users } from '../../db/schema/users';
import { failRuns } from '../conversations/runs/fail-runs';

const isDeadlock = ({ cause }: Error) => cause instanceof pg.DatabaseError && cause.code === '40P01';

const selectUser = (db: Queryable, userId: string) =>
  db.select({ id: users.id }).from(users).where(eq(users.id, userId));

/** Every record, credential and session goes with the user's row, by cascade. */
export function deleteUser({ db, clock }: Core, userId: string) {
  const attempt = () =>
    db.transaction(async (transaction) => {
      // Locked first, so that no run can start after the running ones were told to stop.
      await selectUser(transaction, userId).for('update');
      await failRuns(transaction, eq(conversations.userId, userId), 'deleted', clock.now());
      await transaction.delete(users).where(eq(users.id, userId));
    });
  // An edit under way may hold one of the user's records while it waits for the user's row.
  return pRetry(attempt, { retries: 3, minTimeout: 50, shouldRetry: ({ error }) => isDeadlock(error) });
}

/** Its lock waits for a deletion that is still under way. */
export const wasDeleted = async (db: Queryable, userId: string) =>
  (await selectUser(db, userId).for('key share')).length === 0;
