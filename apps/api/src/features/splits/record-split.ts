import type { Quote } from '@wontak/contracts/market';
import { levelRule } from '@wontak/rules/price-alerts';
import { DAY_MS } from '@wontak/rules/seoul';
import { and, eq, lte, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { splits, type trustedPrices } from '../../db/schema/splits';
import { watchItems } from '../../db/schema/watchlist';
import type { FoundSplit } from '../market/find-splits';
import type { MarketDeps } from '../market/market-data';
import { offerAdjustment } from './offers';
import { countsOldShares, nearerOldPrice, isNearerOldPrice, type RecordedSplit } from './share-basis';

export type TrustedPrice = typeof trustedPrices.$inferSelect;

function rescaleLevels(db: Queryable, split: RecordedSplit, { price, currency, asOf }: Quote) {
  const { decimals } = levelRule('alertAbove', currency);
  // Nobody sets a level that the price has already passed.
  const rescaled = (level: AnyColumn, isPassed: SQL) => sql`case
    when ${level} is not null and ${countsOldShares(split, watchItems.levelsSetAt, sql`${nearerOldPrice(split, level)} or ${isPassed}`)}
    then trim_scale(greatest(round(${level} / ${split.ratio}, ${decimals}), ${`1e-${decimals}`}))
    else ${level} end`;
  return db
    .update(watchItems)
    .set({
      alertAbove: rescaled(watchItems.alertAbove, sql`${watchItems.alertAbove} <= ${price}`),
      alertBelow: rescaled(watchItems.alertBelow, sql`${watchItems.alertBelow} >= ${price}`),
      // Another instance may be about to compare a quote from before the split.
      judgedAt: new Date(asOf),
    })
    .where(and(eq(watchItems.symbol, split.symbol), lte(watchItems.levelsSetAt, split.newFrom)));
}

/** Whoever stores the split also applies it, in the same transaction, so that happens once. */
export async function recordSplit(
  { db, clock, market }: MarketDeps,
  { plain, ...found }: FoundSplit,
  quote: Quote,
  seen: TrustedPrice | undefined,
) {
  // Both markets close on the same date in UTC as at the exchange.
  const lastCloseBy = (time: number) =>
    market.calendar.lastCompletedSession(quote.market, new Date(time)).closedAt.getTime();
  const dayStart = Date.parse(found.date);
  const newFrom = new Date(Math.min(lastCloseBy(dayStart + DAY_MS), clock.now().getTime()));
  const seenOld = seen && seen.seenAt <= newFrom && isNearerOldPrice(found, seen.price);
  const oldUntil = new Date(Math.max(lastCloseBy(dayStart), seenOld ? seen.seenAt.getTime() : 0));
  const split = { ...found, symbol: quote.symbol, oldUntil, newFrom };

  await db.transaction(async (transaction) => {
    const { rowCount } = await transaction.insert(splits).values(split).onConflictDoNothing();
    if (!rowCount) return;
    await rescaleLevels(transaction, split, quote);
    if (plain) await offerAdjustment(transaction, split, quote.currency);
  });
}
