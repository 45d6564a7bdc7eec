import { addDays, weekdayOf } from '@wontak/rules/seoul';

export const [SUNDAY, MONDAY, THURSDAY, SATURDAY] = [0, 1, 4, 6];

export const isWeekend = (date: string) => [SATURDAY, SUNDAY].includes(weekdayOf(date));

export const weekdayOnOrAfter = (weekday: number, date: string) =>
  addDays(date, (weekday - weekdayOf(date) + 7) % 7);

/** Walks from `date`, itself included, to the first day that fits. */
export function seekDay(date: string, step: 1 | -1, fits: (date: string) => boolean) {
  let day = date;
  while (!fits(day)) day = addDays(day, step);
  return day;
}
