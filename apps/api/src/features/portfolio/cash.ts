import type { Cash } from '@wontak/contracts/portfolio';
import { amountRules } from '@wontak/rules/amounts';
import type { Queryable } from '../../db/connect';
import { cashBalances } from '../../db/schema/portfolio';
import { isAskedFor, sharedRead } from '../../db/shared-read';
import { requireAmount } from '../../http/require-amount';

const selectCash = sharedRead('userId', (db) =>
  db.select().from(cashBalances).where(isAskedFor(cashBalances.userId)).prepare('cash'),
);

export async function readCash(db: Queryable, userId: string): Promise<Cash> {
  const [row] = await selectCash(db, userId);
  return { krw: row?.krw ?? '0', usd: row?.usd ?? '0', updatedAt: row?.updatedAt.toISOString() ?? null };
}

export async function writeCash(db: Queryable, userId: string, typed: Pick<Cash, 'krw' | 'usd'>, now: Date) {
  const balance = {
    krw: requireAmount('krw', typed.krw, amountRules.krw),
    usd: requireAmount('usd', typed.usd, amountRules.usd),
    updatedAt: now,
  };
  await db
    .insert(cashBalances)
    .values({ userId, ...balance })
    .onConflictDoUpdate({ target: cashBalances.userId, set: balance });
}
