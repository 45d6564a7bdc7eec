import { lte, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { splits } from '../../db/schema/splits';
import { isAskedFor, sharedRead } from '../../db/shared-read';

export type RecordedSplit = typeof splits.$inferSelect;
type Step = Pick<RecordedSplit, 'ratio' | 'closeBefore'>;

const midway = ({ closeBefore, ratio }: Step) => closeBefore / Math.sqrt(ratio);

export const isNearerOldPrice = (split: Step, price: number) =>
  split.ratio > 1 ? price > midway(split) : price < midway(split);

// The time of a figure says which shares it counts. Around the change itself, its size does.

/** The splits that have happened since this price was quoted. */
export const splitsSince = (recorded: RecordedSplit[], then: { symbol: string; at: Date; price: number }) =>
  recorded.filter(
    (split) =>
      split.symbol === then.symbol &&
      (then.at <= split.oldUntil || (then.at <= split.newFrom && isNearerOldPrice(split, then.price))),
  );

export const nearerOldPrice = (split: Step, price: AnyColumn | SQL) =>
  sql`(${price} > ${midway(split)}) = ${split.ratio > 1}`;

/** The same test for rows. */
export const countsOldShares = (split: RecordedSplit, at: AnyColumn, looksOld: SQL) =>
  sql`(${lte(at, split.oldUntil)} or (${lte(at, split.newFrom)} and (${looksOld})))`;

const selectSplits = sharedRead('symbol', (db) =>
  db.select().from(splits).where(isAskedFor(splits.symbol)).orderBy(splits.date).prepare('splits'),
);

/** Each stock's are oldest first. */
export async function readSplits(db: Queryable, stocks: { symbol: string | null }[]) {
  const symbols = new Set(stocks.flatMap(({ symbol }) => symbol ?? []));
  return (await Promise.all(Array.from(symbols, (symbol) => selectSplits(db, symbol)))).flat();
}
