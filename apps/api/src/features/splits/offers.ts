import type { Currency } from '@wontak/contracts/common';
import type { SplitOffer } from '@wontak/contracts/splits';
import { lotAfterSplit } from '@wontak/rules/splits';
import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { holdings } from '../../db/schema/portfolio';
import { splitOffers } from '../../db/schema/splits';
import { notFound } from '../../http/common-refusals';
import type { MarketData } from '../market/market-data';
import { ownHolding } from '../portfolio/holdings';
import { countsOldShares, nearerOldPrice, type RecordedSplit } from './share-basis';

const standingOffer = and(
  eq(splitOffers.holdingId, holdings.id),
  eq(splitOffers.symbol, holdings.symbol),
  eq(splitOffers.quantity, holdings.quantity),
  eq(splitOffers.avgCost, holdings.avgCost),
);

/** A broker's rows are put right by the next sync. An offer that still stands takes this split in too. */
export function offerAdjustment(db: Queryable, split: RecordedSplit, currency: Currency) {
  const comparableCost = sql`case when ${holdings.currency} = ${currency} then ${holdings.avgCost} end`;
  return db.execute(sql`
    insert into ${splitOffers} (holding_id, symbol, quantity, avg_cost, date, ratio)
    select ${holdings.id}, ${holdings.symbol}, ${holdings.quantity}, ${holdings.avgCost}, ${split.date},
      coalesce(${splitOffers.ratio}, 1) * ${split.ratio}
    from ${holdings} left join ${splitOffers} on ${standingOffer}
    where ${holdings.symbol} = ${split.symbol} and ${holdings.source} <> 'broker'
      and ${countsOldShares(split, holdings.lotChangedAt, nearerOldPrice(split, comparableCost))}
    on conflict (holding_id) do update set (symbol, quantity, avg_cost, date, ratio) =
      (excluded.symbol, excluded.quantity, excluded.avg_cost, excluded.date, excluded.ratio)`);
}

async function standingOffers(db: Queryable, userId: string, id?: string) {
  const rows = await db
    .select({ holding: holdings, date: splitOffers.date, ratio: splitOffers.ratio })
    .from(holdings)
    .innerJoin(splitOffers, standingOffer)
    .where(and(eq(holdings.userId, userId), id ? eq(holdings.id, id) : undefined))
    .orderBy(holdings.symbol, holdings.id);
  return rows.flatMap((row) => {
    const after = lotAfterSplit(row.holding, row.ratio);
    const leavesNothing = after.quantity === '0' || after.avgCost === '0';
    return leavesNothing || after.avgCost === row.holding.avgCost ? [] : { ...row, after };
  });
}

export async function readOffers(db: Queryable, market: MarketData, userId: string): Promise<SplitOffer[]> {
  const offers = await standingOffers(db, userId);
  const stocks = await market.stocks(offers.map(({ holding }) => holding.symbol));
  return offers.map(({ holding, ...offer }) => {
    const { id, symbol, currency, quantity, avgCost } = holding;
    const { name = holding.name, englishName = null } = stocks.get(symbol) ?? {};
    return { ...offer, holdingId: id, symbol, name, englishName, currency, before: { quantity, avgCost } };
  });
}

/** Runs inside `applyEdit`. */
export async function answerOffer(db: Queryable, userId: string, id: string, accept: boolean, now: Date) {
  const own = ownHolding({ userId, id });
  if (!(await db.$count(holdings, own))) throw notFound();
  const [offer] = await standingOffers(db, userId, id);
  if (offer && accept)
    await db
      .update(holdings)
      .set({ ...offer.after, updatedAt: now, lotChangedAt: now })
      .where(own);
  await db.delete(splitOffers).where(eq(splitOffers.holdingId, id));
}
