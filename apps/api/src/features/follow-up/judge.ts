import type { Condition, WatchedCondition } from '@wontak/contracts/conditions';
import type { EarningsPeriod } from '@wontak/contracts/market';
import { isMet, quarterValue } from '@wontak/rules/conditions';
import { periodBefore } from '@wontak/rules/earnings';
import { factDecimals } from '@wontak/rules/facts';
import type { ShareHistory } from '../market/share-history';

export type Outcome = Required<Pick<WatchedCondition, 'reading'>> & { state: 'met' | 'held' };

// Each gives undefined when the data settles nothing.

/** `sessions` are the days of the period whose closes are final, and `isOver` says that no more will come. */
export function judgeByCloses(
  condition: Condition,
  closes: Map<string, ShareHistory['closes'][number]>,
  { sessions, isOver }: { sessions: string[]; isOver: boolean },
): Outcome | undefined {
  const known = sessions.flatMap((date) => closes.get(date) ?? []);
  const beyond = known.find(({ close }) => isMet(condition, close));
  if (beyond) return { state: 'met', reading: { date: beyond.date, value: beyond.close } };
  const last = known.at(-1);
  // A stock that ends the period halted only repeats an old close.
  if (!isOver || known.length < sessions.length || !last?.volume) return undefined;
  return { state: 'held', reading: { date: last.date, value: last.close } };
}

/** Only the quarter that follows the debate's newest counts, and at the precision that the reader sees. */
export function judgeByResults(
  condition: Condition,
  quarters: EarningsPeriod[],
  quarterThen: string,
): Outcome | undefined {
  const { metric, unit } = condition;
  const next = periodBefore(quarters, { end: quarterThen }, -3);
  if (!next || metric === 'close') return undefined;
  const exact = quarterValue(metric, quarters, next);
  if (exact === null) return undefined;
  const value = Number(exact.toFixed(factDecimals({ metric, unit, value: exact })));
  return { state: isMet(condition, value) ? 'met' : 'held', reading: { date: next.end, value } };
}
