import type { WatchedCondition } from '@wontak/contracts/conditions';
import type { Quote } from '@wontak/contracts/market';
import type { Position } from '@wontak/contracts/portfolio-snapshot';
import type { PortfolioOutline } from '@wontak/contracts/reports';
import { assetImpactOf, isMet, standingOf } from '@wontak/rules/conditions';
import { seoulDay } from '@wontak/rules/seoul';
import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Core } from '../../core';
import { conclusions, conversations } from '../../db/schema/conversations';
import { readConditionRows, revealedConclusion } from '../conversations/conclusions';
import { splitsSinceDebate, toWatchedCondition } from '../conversations/since-debate';
import { readSplits } from '../splits/share-basis';
import { named } from './report-sheet';

/** The debate worked this out from the weight and price of its own day. */
function impactToday(condition: WatchedCondition, weight: number | null, price?: number) {
  if (condition.metric !== 'close' || condition.state !== 'watching') return null;
  if (!weight || !price || isMet(condition, price)) return null;
  return assetImpactOf(weight, price, condition.threshold) || null;
}

/** The latest debate on each holding, while it still has a say. Overturned ones come first, then the largest. */
export async function readStandingJudgments(
  { db, clock }: Core,
  userId: string,
  positions: Position[],
  quotes: Quote[],
): Promise<PortfolioOutline['judgments']> {
  const { id, symbol, price, createdAt } = conversations;
  const held = positions.map((position) => position.symbol);
  const debates = await db
    .selectDistinctOn([symbol], { id, symbol, price, createdAt, judgment: conclusions.judgment })
    .from(conversations)
    .innerJoin(conclusions, revealedConclusion)
    .where(and(eq(conversations.userId, userId), inArray(symbol, held)))
    .orderBy(symbol, desc(createdAt));
  if (!debates.length) return [];
  const ids = debates.map((debate) => debate.id);
  const [rows, splits] = await Promise.all([readConditionRows(db, ids), readSplits(db, debates)]);
  const today = seoulDay(clock.now());

  const standing = positions.flatMap((position) => {
    const debate = debates.find((each) => each.symbol === position.symbol);
    if (!debate) return [];
    const { ratio } = splitsSinceDebate(splits, debate);
    const priceNow = quotes.find((quote) => quote.symbol === position.symbol)?.price;
    const all = rows
      .filter((row) => row.conversationId === debate.id)
      .map((row) => toWatchedCondition(row, ratio));
    const conditions = all
      .filter(({ state, endDate }) => (state === 'met' ? endDate >= today : state === 'watching'))
      .filter(({ state }) => state === standingOf(all))
      .map((condition) => ({ ...condition, assetImpact: impactToday(condition, position.weight, priceNow) }));
    return conditions.length
      ? { stock: named(position), conversationId: debate.id, judgment: debate.judgment, conditions }
      : [];
  });
  const rank = ({ conditions }: (typeof standing)[number]) => Number(standingOf(conditions) !== 'met');
  return standing.sort((a, b) => rank(a) - rank(b));
}
