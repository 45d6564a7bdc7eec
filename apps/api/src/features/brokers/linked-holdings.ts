import { randomUUID } from 'node:crypto';
import { limits } from '@wontak/contracts/limits';
import { repeatsOf } from '@wontak/rules/brokers';
import { joinNotes, noteFits } from '@wontak/rules/holding-draft';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { deletedHoldings, holdings } from '../../db/schema/portfolio';
import { BrokerError, type BrokerPosition, type AccountStatement } from '../../integrations/broker/broker';
import type { LinkKey } from './credentials';
import { notesTooLong } from './refusals';

// Each of these runs inside `applyEdit`.

type HoldingRow = typeof holdings.$inferSelect;

const holdingsOf = (db: Queryable, link: LinkKey) =>
  db.select().from(holdings).where(eq(holdings.brokerLinkId, link.id));

async function removeRows(db: Queryable, rows: HoldingRow[]) {
  if (!rows.length) return;
  const ids = rows.map(({ id }) => id);
  await db.delete(holdings).where(inArray(holdings.id, ids));
  await db.insert(deletedHoldings).values(rows.map(({ userId, id }) => ({ userId, id })));
}

export const removeLinkedHoldings = async (db: Queryable, link: LinkKey) =>
  removeRows(db, await holdingsOf(db, link));

const differs = (position: BrokerPosition, row?: HoldingRow) =>
  (['name', 'quantity', 'avgCost', 'currency'] as const).some((field) => position[field] !== row?.[field]);

/** A stock that is still held keeps its row, and so its id and note. */
export async function replaceLinkedHoldings(
  db: Queryable,
  link: LinkKey,
  statement: AccountStatement,
  now: Date,
) {
  const { positions, domesticOnly } = statement;
  const before = await holdingsOf(db, link);
  // Silence about US stocks does not mean that they were sold.
  if (domesticOnly && before.some(({ market }) => market === 'US'))
    throw new BrokerError('broker_unavailable', 'US_BALANCE_REFUSED');

  const rowOf = new Map(before.map((row) => [row.symbol, row]));
  const kept = new Set(positions.map(({ symbol }) => rowOf.get(symbol)));
  const otherRows = (await db.$count(holdings, eq(holdings.userId, link.userId))) - before.length;
  if (otherRows + positions.length > limits.holdings) throw new BrokerError('too_many_holdings', 'LIMIT');
  const sold = before.filter((row) => !kept.has(row));
  await removeRows(db, sold);

  const changed = positions.filter((position) => differs(position, rowOf.get(position.symbol)));
  if (!changed.length) return;
  const shared = { userId: link.userId, brokerLinkId: link.id, source: 'broker', updatedAt: now } as const;
  await db
    .insert(holdings)
    .values(
      changed.map((position) => ({
        ...position,
        ...shared,
        id: rowOf.get(position.symbol)?.id ?? randomUUID(),
      })),
    )
    .onConflictDoUpdate({
      target: holdings.id,
      set: {
        name: sql`excluded.name`,
        quantity: sql`excluded.quantity`,
        avgCost: sql`excluded.avg_cost`,
        currency: sql`excluded.currency`,
        updatedAt: now,
      },
    });
}

export async function removeRepeatedHoldings(db: Queryable, link: LinkKey, ids: string[], now: Date) {
  const rows = await db.select().from(holdings).where(eq(holdings.userId, link.userId));
  const chosen = repeatsOf(rows, link.id).filter(({ own }) => ids.includes(own.id));
  const repeated = chosen.map(({ own }) => own);
  for (const synced of new Set(chosen.map((repeat) => repeat.synced))) {
    const note = joinNotes(synced, ...repeated.filter(({ symbol }) => symbol === synced.symbol));
    if (!noteFits(note)) throw notesTooLong({ name: synced.name });
    if (note !== synced.note)
      await db.update(holdings).set({ note, updatedAt: now }).where(eq(holdings.id, synced.id));
  }
  await removeRows(db, repeated);
}
