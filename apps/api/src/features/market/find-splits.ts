import type { Market } from '@wontak/contracts/common';
import type { DailyClose } from '@wontak/contracts/market';
import type { Split } from '@wontak/contracts/splits';

export interface FoundSplit extends Split {
  /** The last close in the old shares. */
  closeBefore: number;
  /** False where the ratio is no plain fraction, as after a rights issue: prices follow it, but quantities do not. */
  plain: boolean;
}

/** Under these, a step is rounding or, in the US, a dividend. */
export const SMALLEST_SPLIT: Record<Market, number> = { KRX: 1.02, US: 1.15 };

/** How many times larger the larger of two prices is. */
export const timesApart = (a: number, b: number) => Math.max(a / b, b / a);

export const combinedRatio = (splits: Split[]) => splits.reduce((product, { ratio }) => product * ratio, 1);

/** What one share of that day has become. */
export const ratioSince = (splits: Split[], day: string) =>
  combinedRatio(splits.filter(({ date }) => date > day));

/** A price after a split, without the floating-point tail that could tip a comparison. */
export const perNewShare = (price: number, ratio: number) => Number((price / ratio).toPrecision(12));

const DENOMINATORS: Record<Market, number[]> = { KRX: [1, 2, 4, 3, 5, 10, 20], US: [1, 2, 4, 3, 5] };

/** KRX rounds the new base price to a tick, and a US split may share its day with a dividend. */
function plainRatio(market: Market, step: number) {
  const size = timesApart(step, 1);
  const isNear = (ratio: number) =>
    timesApart(ratio, size) < (Number.isInteger(ratio) ? 1.015 : market === 'KRX' ? 1.005 : 1.001);
  const plain = DENOMINATORS[market].map((parts) => Math.round(size * parts) / parts).find(isNear);
  return plain && (step > 1 ? plain : 1 / plain);
}

/**
 * A split is a step in raw over adjusted closes. A crash moves both alike and leaves none.
 * `nextSession` dates a split that the feed has applied before the new shares have traded.
 */
export function findSplits(
  market: Market,
  { raw, adjusted }: Record<'raw' | 'adjusted', DailyClose[]>,
  nextSession: (day: string) => string,
): FoundSplit[] {
  const adjustedOn = new Map(adjusted.map(({ date, close }) => [date, close]));
  const days = raw.flatMap(({ date, close }) => {
    const adjustedClose = adjustedOn.get(date);
    return adjustedClose ? { date, close, adjustedClose, factor: close / adjustedClose } : [];
  });
  return days.flatMap((eve, place) => {
    const next = days[place + 1];
    const step = eve.factor / (next?.factor ?? 1);
    const wonRounding = market === 'KRX' ? 1 / eve.adjustedClose : 0;
    if (timesApart(step, 1) < SMALLEST_SPLIT[market] + wonRounding) return [];
    const plain = plainRatio(market, step);
    const isPayout = market === 'US' && step > 1 && !plain;
    if (isPayout) return [];
    const date = next?.date ?? nextSession(eve.date);
    return { date, ratio: plain ?? step, closeBefore: eve.close, plain: Boolean(plain) };
  });
}
