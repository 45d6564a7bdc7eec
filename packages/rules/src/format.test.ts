import { expect, test } from 'vitest';
import { formatDay, formatMoment } from './format-date';
import { formatLargeMoney, formatMoney, formatPercent } from './format-number';

test.each([
  [74300, 'KRW', 'ko', '74,300원'],
  [74300, 'KRW', 'en', '₩74,300'],
  [-254.626, 'USD', 'ko', '−$254.63'],
  [0.0421, 'USD', 'en', '$0.0421'],
])('%s %s reads in %s as %s', (value, currency, language, text) => {
  expect(formatMoney(value, currency, language)).toBe(text);
});

test.each([
  [79.1e12, 'KRW', 'ko', '79.1조 원'],
  [3250.4e8, 'KRW', 'ko', '3,250억 원'],
  [9999.9e8, 'KRW', 'ko', '1조 원'],
  [94.93e9, 'USD', 'ko', '949.3억 달러'],
  [-94.93e9, 'USD', 'en', '−$94.9B'],
])('the large sum %s %s reads in %s as %s', (value, currency, language, text) => {
  expect(formatLargeMoney(value, currency, language)).toBe(text);
});

test('a change carries its sign unless it rounds to zero', () => {
  expect(formatPercent(1.234, { decimals: 2, signed: true })).toBe('+1.23%');
  expect(formatPercent(-0.04, { signed: true })).toBe('0.0%');
});

test('moments are in Seoul time and plain dates never move', () => {
  expect(formatMoment('2027-01-07T21:00:00Z', 'ko')).toBe('1월 8일 06:00');
  expect(formatDay('2027-03-01', 'en', { withYear: true })).toBe('Mar 1, 2027');
});
