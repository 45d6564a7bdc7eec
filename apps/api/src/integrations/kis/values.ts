import { PlainDate } from '@wontak/contracts/common';
import { addDays, daysBetween } from '@wontak/rules/seoul';
import type { DateRange } from './market-source';

/** KIS sends every value as a string, padded in several ways. */
export type Row = Partial<Record<string, string>>;

/** An output is a list, one object or absent, depending on the call and on whether it found anything. */
export const rowsOf = (output: unknown) => [output ?? []].flat() as Row[];
export const rowOf = (output: unknown): Row => rowsOf(output)[0] ?? {};

export const textOf = (value: string | undefined) => value?.trim() || null;

export function numberOf(value: string | undefined) {
  const number = Number(textOf(value) ?? NaN);
  return Number.isFinite(number) ? number : null;
}

/** For prices, sizes and ratios, where KIS writes zero for "none". */
export const nonZero = (value: string | undefined) => numberOf(value) || null;

export const EOK_WON = 100_000_000;
export const inUnits = (amount: number | null, unit: number) =>
  amount === null ? null : Math.round(amount * unit);

/** Reads 20240419 and 2024/04/19. */
export function dateOf(value: string | undefined) {
  const parts = value?.trim().match(/^([12]\d{3})\/?(\d\d)\/?(\d\d)$/);
  return PlainDate.safeParse(parts?.slice(1).join('-')).data ?? null;
}

export const toKisDate = (date: string) => date.replaceAll('-', '');

export const isWithin = ({ from, to }: DateRange, date: string) => from <= date && date <= to;

export const oldestFirst = <Item extends { date: string }>(items: Item[]) =>
  items.toSorted((a, b) => a.date.localeCompare(b.date));

/** Cuts a range into consecutive ranges of at most `days` days. */
export function windowsOf({ from, to }: DateRange, days: number): DateRange[] {
  const length = Math.ceil((daysBetween(from, to) + 1) / days);
  return Array.from({ length }, (_, index) => ({
    from: addDays(from, index * days),
    to: index === length - 1 ? to : addDays(from, (index + 1) * days - 1),
  }));
}
