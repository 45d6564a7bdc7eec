import { hash } from 'node:crypto';
import { createUserQueues } from '../lib/user-queues';
import type { Database, Queryable } from './connect';
import { appliedEdits } from './schema/edits';
import { takeTurn } from './take-turn';

export interface Editor {
  userId: string;
  editKey?: string;
}

// An edit that waited for its turn inside the transaction would hold one of the pool's few connections.
const queuedFor = createUserQueues({ atOnce: 1 });

/**
 * Changes a user's records in one transaction. That user's edits take turns, so limits hold. An edit whose
 * key was applied before is skipped, so a replay cannot undo what came after it.
 */
export const applyEdit = (
  db: Database,
  { userId, editKey }: Editor,
  change: (transaction: Queryable) => Promise<unknown>,
) =>
  queuedFor(userId, () =>
    db.transaction(async (transaction) => {
      await takeTurn(transaction, 'edits', userId);
      if (editKey) {
        const { rowCount } = await transaction
          .insert(appliedEdits)
          .values({ userId, keyHash: hash('sha256', editKey) })
          .onConflictDoNothing();
        if (!rowCount) return;
      }
      await change(transaction);
    }),
  );
