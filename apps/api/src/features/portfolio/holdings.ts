import { limits } from '@wontak/contracts/limits';
import type { HoldingInput, HoldingSource } from '@wontak/contracts/portfolio';
import type { Stock } from '@wontak/contracts/market';
import { costRule, quantityRule } from '@wontak/rules/amounts';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { deletedHoldings, holdings } from '../../db/schema/portfolio';
import { notFound } from '../../http/common-refusals';
import { requireAmount } from '../../http/require-amount';
import { unknownStock } from '../market/refusals';
import { advanceMission } from '../membership/missions';
import { dollarCostInKorea, holdingDeleted, tooManyHoldings, wrongMarket } from './refusals';

// Each of these runs inside `applyEdit`.

interface HoldingKey {
  userId: string;
  id: string;
}

export const ownHolding = ({ userId, id }: HoldingKey) =>
  and(eq(holdings.userId, userId), eq(holdings.id, id));

const wasDeleted = async (db: Queryable, { userId, id }: HoldingKey) =>
  (await db.$count(deletedHoldings, and(eq(deletedHoldings.userId, userId), eq(deletedHoldings.id, id)))) > 0;

function checkedLot(
  { symbol, market, currency, quantity, avgCost }: HoldingInput,
  stock: Pick<Stock, 'market' | 'name'>,
  source: HoldingSource,
) {
  if (market !== stock.market) throw wrongMarket({ symbol, market: stock.market });
  if (market === 'KRX' && currency !== 'KRW') throw dollarCostInKorea();
  return {
    symbol,
    market,
    currency,
    name: stock.name,
    quantity: requireAmount('quantity', quantity, quantityRule(market, source)),
    avgCost: requireAmount('avgCost', avgCost, costRule(currency)),
  };
}

async function enforceHoldingLimit(db: Queryable, userId: string) {
  if ((await db.$count(holdings, eq(holdings.userId, userId))) > limits.holdings) throw tooManyHoldings();
}

const isNewNote = (note?: string, previous?: string) => Boolean(note) && note !== previous;

/** `source` is for a new row. A row that exists keeps its own. */
export async function writeHolding(
  db: Queryable,
  key: HoldingKey,
  { stock, source, ...input }: HoldingInput & { stock: Stock | undefined; source: HoldingSource },
  now: Date,
) {
  const [existing] = await db.select().from(holdings).where(ownHolding(key));
  // A broker's row may hold a symbol that the listings lack.
  const known = stock ?? (existing?.symbol === input.symbol ? existing : undefined);
  if (!known) throw unknownStock({ symbol: input.symbol });
  const row = { ...checkedLot(input, known, existing?.source ?? source), note: input.note, updatedAt: now };
  if (isNewNote(input.note, existing?.note)) await advanceMission(db, key.userId, 'note', now);
  if (existing) {
    const isSameLot = (['symbol', 'quantity', 'avgCost'] as const).every(
      (field) => row[field] === existing[field],
    );
    await db
      .update(holdings)
      .set({ ...row, lotChangedAt: isSameLot ? undefined : now })
      .where(ownHolding(key));
    return;
  }
  if (await wasDeleted(db, key)) throw holdingDeleted();
  const { rowCount } = await db
    .insert(holdings)
    .values({ ...key, ...row, source, lotChangedAt: now })
    .onConflictDoNothing();
  // The id is another user's.
  if (!rowCount) throw notFound();
  await enforceHoldingLimit(db, key.userId);
}

export async function writeNote(db: Queryable, key: HoldingKey, note: string, now: Date) {
  const [existing] = await db.select({ note: holdings.note }).from(holdings).where(ownHolding(key));
  if (!existing) throw notFound();
  await db.update(holdings).set({ note, updatedAt: now }).where(ownHolding(key));
  if (isNewNote(note, existing.note)) await advanceMission(db, key.userId, 'note', now);
}

export async function removeHolding(db: Queryable, key: HoldingKey) {
  const { rowCount } = await db.delete(holdings).where(ownHolding(key));
  if (rowCount) await db.insert(deletedHoldings).values(key);
  else if (!(await wasDeleted(db, key))) throw notFound();
}
