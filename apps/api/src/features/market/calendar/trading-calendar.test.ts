import { addDays } from '@wontak/rules/seoul';
import { expect, test } from 'vitest';
import { isWeekend } from './day-rules';
import { createTradingCalendar } from './trading-calendar';

const calendar = createTradingCalendar();

const closedWeekdays = (market, year) =>
  Array.from({ length: 366 }, (_, day) => addDays(`${year}-01-01`, day))
    .filter((date) => date.startsWith(year) && !isWeekend(date) && !calendar.isTradingDay(market, date))
    .map((date) => date.slice(5))
    .join(' ');

// prettier-ignore
test.each([
  ['KRX', 2025, '01-01 01-27 01-28 01-29 01-30 03-03 05-01 05-05 05-06 06-03 06-06 08-15 10-03 10-06 10-07 10-08 10-09 12-25 12-31'],
  ['KRX', 2027, '01-01 02-08 02-09 03-01 05-03 05-05 05-13 07-19 08-16 09-14 09-15 09-16 10-04 10-11 12-27 12-31'],
  ['US', 2027, '01-01 01-18 02-15 03-26 05-31 06-18 07-05 09-06 11-25 12-24'],
  ['US', 2028, '01-17 02-21 04-14 05-29 06-19 07-04 09-04 11-23 12-25'],
])('%s holidays of %i', (market, year, holidays) => {
  expect(closedWeekdays(market, year)).toBe(holidays);
});

test('Chuseok 2028 falls on another holiday, and earns a day back', () => {
  expect(closedWeekdays('KRX', 2028)).toContain('10-02 10-03 10-04 10-05 10-09');
});

test("the feed's word on a day overrides the rules, for KRX only", () => {
  const told = createTradingCalendar((date) => ({ '2027-01-08': false, '2027-07-19': true })[date]);
  expect(told.isTradingDay('KRX', '2027-01-08')).toBe(false);
  expect(told.isTradingDay('KRX', '2027-07-19')).toBe(true);
  expect(told.isTradingDay('US', '2027-01-08')).toBe(true);
});

test.each([
  ['KRX', '2027-01-07T08:59+09:00', 'pre', '2027-01-06'],
  ['KRX', '2027-01-07T09:00+09:00', 'regular', '2027-01-06'],
  ['KRX', '2027-01-07T15:30+09:00', 'after', '2027-01-07'],
  ['KRX', '2027-01-07T20:00+09:00', 'closed', '2027-01-07'],
  ['KRX', '2027-01-04T09:45+09:00', 'pre', '2026-12-30'], // The year's first day opens late.
  ['KRX', '2026-11-19T16:00+09:00', 'regular', '2026-11-18'], // The college exam day closes late.
  ['KRX', '2027-02-09T11:00+09:00', 'closed', '2027-02-05'],
  ['US', '2027-01-07T23:00+09:00', 'pre', '2027-01-06'],
  ['US', '2027-03-15T23:00+09:00', 'regular', '2027-03-12'], // Summer time.
  ['US', '2027-01-09T05:59+09:00', 'regular', '2027-01-07'], // Saturday in Seoul.
  ['US', '2027-11-26T13:00-05:00', 'after', '2027-11-26'], // An early close.
])('%s at %s is %s, and last completed %s', (market, at, session, date) => {
  expect(calendar.session(market, new Date(at))).toBe(session);
  expect(calendar.lastCompletedSession(market, new Date(at)).date).toBe(date);
});

test.each([
  ['KRX', '2024-12-31', '2024-12-27'],
  ['KRX', '2021-12-31', '2021-12-29'],
  ['KRX', '2026-09-30', '2026-09-29'],
  ['US', '2027-03-01', '2027-03-01'],
  ['US', '2027-02-15', '2027-02-12'],
  ['US', '2024-02-12', '2024-02-09'], // Still T+2.
])('a %s record date of %s goes ex on %s', (market, recordDate, exDate) => {
  expect(calendar.exDate(market, recordDate)).toBe(exDate);
});
