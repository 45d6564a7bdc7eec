import { addDays, weekdayOf } from '@wontak/rules/seoul';
import { MONDAY, SATURDAY, SUNDAY, THURSDAY, weekdayOnOrAfter } from './day-rules';

/** Days of mourning, and a hurricane. */
const ONE_OFF_CLOSURES = ['2007-01-02', '2012-10-29', '2012-10-30', '2018-12-05', '2025-01-09'];

/** Easter is the Sunday after the church's spring full moon. The constants hold from 1900 to 2199. */
function easter(year: number) {
  const daysToFullMoon = (19 * (year % 19) + 24) % 30;
  const fullMoon = addDays(`${year}-03-21`, daysToFullMoon - (daysToFullMoon >= 28 ? 1 : 0));
  return weekdayOnOrAfter(SUNDAY, addDays(fullMoon, 1));
}

const observed = (date: string) => addDays(date, { [SATURDAY]: -1, [SUNDAY]: 1 }[weekdayOf(date)] ?? 0);

const thanksgiving = (year: number) => weekdayOnOrAfter(THURSDAY, `${year}-11-22`);

export const usHolidays = (year: number) =>
  [
    observed(`${year}-01-01`),
    weekdayOnOrAfter(MONDAY, `${year}-01-15`), // Martin Luther King Jr. Day
    weekdayOnOrAfter(MONDAY, `${year}-02-15`), // Washington's Birthday
    addDays(easter(year), -2),
    weekdayOnOrAfter(MONDAY, `${year}-05-25`), // Memorial Day
    ...(year >= 2022 ? [observed(`${year}-06-19`)] : []),
    observed(`${year}-07-04`),
    weekdayOnOrAfter(MONDAY, `${year}-09-01`), // Labor Day
    thanksgiving(year),
    observed(`${year}-12-25`),
    ...ONE_OFF_CLOSURES,
    // A New Year's Day on Saturday does not close the last day of the year before.
  ].filter((date) => date.startsWith(`${year}`));

export const usEarlyCloses = (year: number) => [
  `${year}-07-03`,
  addDays(thanksgiving(year), 1),
  `${year}-12-24`,
];
