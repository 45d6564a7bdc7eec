import { expect, test } from 'vitest';
import { addDays, nextSeoulDayStart, nextSeoulMonthStart, seoulDay, seoulMonth } from './seoul';

test('00:30 in Seoul on the 1st belongs to the new day and month', () => {
  const instant = new Date('2027-01-31T15:30:00Z');
  expect(seoulDay(instant)).toBe('2027-02-01');
  expect(seoulMonth(instant)).toBe('2027-02');
});

test('days and months renew at midnight in Seoul, across a year end', () => {
  const instant = new Date('2027-12-31T14:59:59Z');
  expect(nextSeoulDayStart(instant).toISOString()).toBe('2027-12-31T15:00:00.000Z');
  expect(nextSeoulMonthStart(instant).toISOString()).toBe('2027-12-31T15:00:00.000Z');
});

test('day arithmetic knows leap years', () => {
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});

test('an impossible day is refused, and not stepped from', () => {
  expect(() => addDays('2026-12-00', 1)).toThrow(RangeError);
});
