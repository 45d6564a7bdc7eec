import type { Quote } from '@wontak/contracts/market';
import { isNotNull, or, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../db/connect';
import { watchItems } from '../../db/schema/watchlist';
import { takeTurn } from '../../db/take-turn';
import { raiseAlerts, type NewAlert } from '../alerts/raise';
import type { MarketDeps } from '../market/market-data';
import { followSplits } from '../splits/follow-splits';

const sides = [
  { direction: 'above', level: sql`alert_above`, reached: sql`above_reached`, reaches: sql`>=` },
  { direction: 'below', level: sql`alert_below`, reached: sql`below_reached`, reaches: sql`<=` },
] as const;

/** Notes each level that the price has crossed, either way, and returns an alert for those that it has reached. */
async function noteCrossings(db: Queryable, side: (typeof sides)[number], quotes: Quote[]) {
  const { direction, level, reached, reaches } = side;
  const { rows } = await db.execute<{ userId: string; symbol: string; level: number; price: number }>(sql`
    with crossed as (
      update ${watchItems} item set ${reached} = not ${reached}, judged_at = quote."asOf"
      from jsonb_to_recordset(${JSON.stringify(quotes)}) as quote(symbol text, price numeric, "asOf" timestamptz)
      where item.symbol = quote.symbol
        and (quote.price ${reaches} ${level}) <> ${reached}
        and (judged_at is null or judged_at <= quote."asOf")
      returning user_id, item.symbol, ${level}, ${reached}, price
    )
    select user_id as "userId", symbol, ${level}::float8 as level, price::float8 from crossed where ${reached}`);

  const sweepId = randomUUID();
  return rows.map(({ userId, symbol, ...figures }): NewAlert => ({
    userId,
    symbol,
    key: `price:${symbol}:${sweepId}`,
    detail: { type: 'price', direction, ...figures },
  }));
}

export async function sweepPrices(deps: MarketDeps) {
  const { db, clock, market } = deps;
  const watched = await db
    .selectDistinct({ symbol: watchItems.symbol })
    .from(watchItems)
    .where(or(isNotNull(watchItems.alertAbove), isNotNull(watchItems.alertBelow)));
  const symbols = watched.map(({ symbol }) => symbol);
  const fetched = await market.quotes(symbols, { background: true });
  const quotes = await followSplits(deps, [...fetched.values()]);
  if (!quotes.length) return;

  await db.transaction(async (transaction) => {
    // A second sweep waits here, and then finds the crossings already noted.
    await takeTurn(transaction, 'price sweep');
    for (const side of sides)
      await raiseAlerts(transaction, await noteCrossings(transaction, side, quotes), clock.now());
  });
}
