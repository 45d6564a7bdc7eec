import type { WatchedCondition } from '@wontak/contracts/conditions';
import type { conditions, conversations } from '../../db/schema/conversations';
import { combinedRatio, perNewShare } from '../market/find-splits';
import type { TrustedPrice } from '../splits/record-split';
import { splitsSince, type RecordedSplit } from '../splits/share-basis';

export type Debate = Pick<typeof conversations.$inferSelect, 'symbol' | 'price' | 'createdAt'>;

/** A debate's prices are stored as they were quoted, and turned into today's shares when read. */
export function splitsSinceDebate(recorded: RecordedSplit[], { symbol, price, createdAt }: Debate) {
  const splits = symbol && price ? splitsSince(recorded, { symbol, price, at: createdAt }) : [];
  const ratio = combinedRatio(splits);
  return { splits, ratio, priceThen: price && perNewShare(price, ratio) };
}

export function toWatchedCondition(
  row: typeof conditions.$inferSelect,
  splitRatio: number,
): WatchedCondition {
  const { conversationId, position, symbol, checkedThrough, settledAt, reading, ...condition } = row;
  const today = (value: number) => (condition.metric === 'close' ? perNewShare(value, splitRatio) : value);
  return {
    ...condition,
    threshold: today(condition.threshold),
    startValue: today(condition.startValue),
    settledAt: settledAt?.toISOString() ?? null,
    ...(reading && { reading: { date: reading.date, value: today(reading.value) } }),
  };
}

/** The last trusted price in today's shares, unless it is older than the debate. */
export function priceSinceDebate(
  recorded: RecordedSplit[],
  debate: Debate,
  latest: TrustedPrice | null | undefined,
) {
  if (!latest || latest.seenAt < debate.createdAt) return null;
  return perNewShare(latest.price, combinedRatio(splitsSince(recorded, { ...latest, at: latest.seenAt })));
}
