import { limits } from '@wontak/contracts/limits';
import type { Stock } from '@wontak/contracts/market';
import type { AlertLevels, WatchItem } from '@wontak/contracts/watchlist';
import { levelRule, levelsOverlap, overlapWords, type LevelName } from '@wontak/rules/price-alerts';
import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { eqIfGiven, preparedOnce } from '../../db/prepared';
import { watchItems } from '../../db/schema/watchlist';
import { defineRefusal } from '../../http/refusal';
import { requireAmount } from '../../http/require-amount';
import type { MarketData } from '../market/market-data';
import { toStock } from '../market/to-stock';

const tooManyWatched = defineRefusal(400, 'too_many_watched', {
  ko: `관심 종목은 ${limits.watchedStocks}개까지 담을 수 있어요.`,
  en: `A watchlist holds at most ${limits.watchedStocks} stocks.`,
});
const overlappingLevels = defineRefusal(400, 'invalid', overlapWords);

const ownItems = (userId: string, symbol?: string) =>
  and(eq(watchItems.userId, userId), symbol ? eq(watchItems.symbol, symbol) : undefined);

const selectItems = preparedOnce((db) =>
  db
    .select({
      symbol: watchItems.symbol,
      alertAbove: watchItems.alertAbove,
      alertBelow: watchItems.alertBelow,
    })
    .from(watchItems)
    .where(and(eq(watchItems.userId, sql.placeholder('userId')), eqIfGiven(watchItems.symbol, 'symbol')))
    .orderBy(watchItems.position)
    .prepare('watch_items'),
);

/** All of a user's items, or the one for `symbol`. */
export async function readItems(
  { db, market }: { db: Queryable; market: MarketData },
  userId: string,
  symbol?: string,
): Promise<WatchItem[]> {
  const rows = await selectItems(db).execute({ userId, symbol });
  const listings = await market.stocks(rows.map((row) => row.symbol));
  return rows.flatMap(({ alertAbove, alertBelow, ...row }) => {
    const listing = listings.get(row.symbol);
    if (!listing) return [];
    return { symbol: row.symbol, market: listing.market, stock: toStock(listing), alertAbove, alertBelow };
  });
}

function checkedLevels(typed: AlertLevels, { currency }: Stock) {
  const read = (name: LevelName) => {
    const text = typed[name]?.trim();
    return text ? requireAmount(name, text, levelRule(name, currency)) : null;
  };
  const levels = { alertAbove: read('alertAbove'), alertBelow: read('alertBelow') };
  if (levelsOverlap(levels)) throw overlappingLevels();
  return levels;
}

/** Runs inside `applyEdit`. Only a level that has changed is armed again. */
export async function writeItem(
  db: Queryable,
  { userId, stock }: { userId: string; stock: Stock },
  typed: AlertLevels,
  now: Date,
) {
  const levels = checkedLevels(typed, stock);
  const [existing] = await db.select().from(watchItems).where(ownItems(userId, stock.symbol)).for('update');
  if (!existing) {
    if ((await db.$count(watchItems, ownItems(userId))) >= limits.watchedStocks) throw tooManyWatched();
    await db.insert(watchItems).values({ userId, symbol: stock.symbol, ...levels, levelsSetAt: now });
    return;
  }
  const isKept = (name: LevelName) => Number(existing[name]) === Number(levels[name]);
  if (isKept('alertAbove') && isKept('alertBelow')) return;
  await db
    .update(watchItems)
    .set({
      ...levels,
      aboveReached: existing.aboveReached && isKept('alertAbove'),
      belowReached: existing.belowReached && isKept('alertBelow'),
      levelsSetAt: now,
    })
    .where(ownItems(userId, stock.symbol));
}

export const removeItem = (db: Queryable, userId: string, symbol: string) =>
  db.delete(watchItems).where(ownItems(userId, symbol));
