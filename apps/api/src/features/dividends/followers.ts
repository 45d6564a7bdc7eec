import { eq, sql, sum } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/connect';
import { holdings } from '../../db/schema/portfolio';
import { watchItems } from '../../db/schema/watchlist';

/** A user's stocks with the quantity held, held ones first. It is null for one that is only watched. */
export async function followedBy(db: Database, userId: string) {
  const [held, watched] = await Promise.all([
    db
      .select({ symbol: holdings.symbol, quantity: sql<string>`trim_scale(${sum(holdings.quantity)})` })
      .from(holdings)
      .where(eq(holdings.userId, userId))
      .groupBy(holdings.symbol)
      .orderBy(holdings.symbol),
    db
      .select({ symbol: watchItems.symbol })
      .from(watchItems)
      .where(eq(watchItems.userId, userId))
      .orderBy(watchItems.position),
  ]);
  const quantities = new Map<string, string | null>(held.map(({ symbol, quantity }) => [symbol, quantity]));
  for (const { symbol } of watched) if (!quantities.has(symbol)) quantities.set(symbol, null);
  return quantities;
}

/** Every stock that anyone holds or watches. */
export async function followedSymbols(db: Database) {
  const rows = await union(
    db.select({ symbol: holdings.symbol }).from(holdings),
    db.select({ symbol: watchItems.symbol }).from(watchItems),
  );
  return rows.map(({ symbol }) => symbol);
}

export async function followersOf(db: Database, symbol: string) {
  const rows = await union(
    db.select({ userId: holdings.userId }).from(holdings).where(eq(holdings.symbol, symbol)),
    db.select({ userId: watchItems.userId }).from(watchItems).where(eq(watchItems.symbol, symbol)),
  );
  return rows.map(({ userId }) => userId);
}
