import type { Cash } from '@wontak/contracts/portfolio';
import { amountRules } from '@wontak/rules/amounts';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { preparedOnce } from '../../db/prepared';
import { cashBalances } from '../../db/schema/portfolio';
import { requireAmount } from '../../http/require-amount';

const selectCash = preparedOnce((db) =>
  db
    .select()
    .from(cashBalances)
    .where(eq(cashBalances.userId, sql.placeholder('userId')))
    .prepare('cash'),
);

export async function readCash(db: Queryable, userId: string): Promise<Cash> {
  const [row] = await selectCash(db).execute({ userId });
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
