import type { DailyClose } from '@wontak/contracts/market';
import { percentChange } from '@wontak/rules/percent';
import type { Candle } from '../../../integrations/kis/market-source';

/** A halted day repeats the last close with no volume, and would pass for perfect calm. */
export const tradedOnly = (candles: Candle[] = []) => candles.filter(({ volume }) => volume > 0);

export const closesOf = (series: DailyClose[]) => series.map(({ close }) => close);

export const since = <Day extends { date: string }>(series: Day[], day: string) =>
  series.filter(({ date }) => date >= day);

/** The close in force on a day, which is an earlier session's when the market was shut. */
export const closeOn = (series: DailyClose[], day: string) =>
  series.findLast(({ date }) => date <= day)?.close;

export const changeFrom = (base: number | null | undefined, value: number) =>
  base ? percentChange(base, value) : null;

export const total = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

/** Two series cut down to the dates that they share. */
export function onSharedDates(one: DailyClose[], other: DailyClose[]) {
  const within = (series: DailyClose[], reference: DailyClose[]) => {
    const dates = new Set(reference.map(({ date }) => date));
    return series.filter(({ date }) => dates.has(date));
  };
  return [within(one, other), within(other, one)] as const;
}
