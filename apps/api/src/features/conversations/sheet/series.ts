import type { DailyClose } from '@wontak/contracts/market';
import { percentChange } from '@wontak/rules/percent';
import type { Candle } from '../../../integrations/kis/market-source';

/** A halted day repeats the last close with no volume, and would pass for perfect calm. */
export const tradedOnly = (candles: Candle[] = []) => candles.filter(({ volume }) => volume > 0);

export const closesOf = (series: DailyClose[]) => series.map(({ close }) => close);

/** How many days come before the first that is late enough. Every series here is oldest first. */
function countUntil(series: { date: string }[], isLateEnough: (date: string) => boolean) {
  let [low, high] = [0, series.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isLateEnough(series[middle]!.date)) high = middle;
    else low = middle + 1;
  }
  return low;
}

export const since = <Day extends { date: string }>(series: Day[], day: string) =>
  series.slice(countUntil(series, (date) => date >= day));

/** The close in force on a day, which is an earlier session's when the market was shut. */
export const closeOn = (series: DailyClose[], day: string) =>
  series[countUntil(series, (date) => date > day) - 1]?.close;

export const changeFrom = (base: number | null | undefined, value: number) =>
  base ? percentChange(base, value) : null;

export const total = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

/** Two series cut down to the dates that they share. */
export function onSharedDates(one: DailyClose[], other: DailyClose[]) {
  const shared: [DailyClose[], DailyClose[]] = [[], []];
  let next = 0;
  for (const day of one) {
    while (next < other.length && other[next]!.date < day.date) next++;
    if (other[next]?.date !== day.date) continue;
    shared[0].push(day);
    shared[1].push(other[next++]!);
  }
  return shared;
}
