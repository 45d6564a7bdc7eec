import type { FactSheet } from '@wontak/contracts/facts';
import type { FollowUp } from '@wontak/contracts/follow-up';
import { percentChange } from '@wontak/rules/percent';
import { and, eq, sql } from 'drizzle-orm';
import { conversations } from '../../db/schema/conversations';
import { notFound } from '../../http/common-refusals';
import { readConditionRows } from '../conversations/conclusions';
import { ownConversation } from '../conversations/history';
import { priceSinceDebate, splitsSinceDebate, toWatchedCondition } from '../conversations/since-debate';
import type { MarketDeps } from '../market/market-data';
import { followSplits, readTrustedPrices } from '../splits/follow-splits';
import { readSplits } from '../splits/share-basis';

/** The live price or, while the feed fails or a split is in doubt, the last one that was trusted. */
async function readLatest(deps: MarketDeps, symbol: string) {
  const quotes = await deps.market.quotes([symbol]);
  await followSplits(deps, [...quotes.values()], { background: false });
  return (await readTrustedPrices(deps.db, [symbol])).get(symbol);
}

// An index that has stopped updating would be compared over a shorter time than the stock.
const readIndexMove = ({ market }: MarketDeps, { code, level }: NonNullable<FactSheet['index']>) =>
  market.index(code).then(
    (now) => (now.stale ? null : { code, changePercent: percentChange(level, now.level) }),
    () => null,
  );

export async function readFollowUp(deps: MarketDeps, userId: string, id: string): Promise<FollowUp> {
  const { db } = deps;
  const [debate] = await db
    .select({
      symbol: conversations.symbol,
      price: conversations.price,
      createdAt: conversations.createdAt,
      index: sql<FactSheet['index']>`${conversations.sheet} -> 'index'`,
    })
    .from(conversations)
    .where(
      and(ownConversation(userId, id), eq(conversations.kind, 'debate'), eq(conversations.status, 'done')),
    );
  if (!debate?.symbol || !debate.price) throw notFound();

  const [latest, index] = await Promise.all([
    readLatest(deps, debate.symbol),
    debate.index && readIndexMove(deps, debate.index),
  ]);
  const [recorded, rows] = await Promise.all([readSplits(db, [debate]), readConditionRows(db, [id])]);
  const { splits, ratio, priceThen } = splitsSinceDebate(recorded, debate);
  const price = priceSinceDebate(recorded, debate, latest);
  return {
    priceThen: priceThen ?? debate.price,
    latest: latest && price ? { price, asOf: latest.asOf.toISOString() } : null,
    index,
    conditions: rows.map((row) => toWatchedCondition(row, ratio)),
    splits: splits.map((split) => ({ date: split.date, ratio: split.ratio })),
  };
}
