import { expect, test } from 'vitest';
import { pointsIn } from './chart-range';

const closes = ['2026-12-29', '2026-12-30', '2027-01-04', '2027-01-06'].map((date) => ({ date, close: 600 }));
const quote = {
  price: 612,
  previousClose: 600,
  asOf: '2027-01-07T05:00:00Z',
  market: 'KRX',
  session: 'regular',
  stale: false,
};

test('a range starts at the close in force on its first day, and runs on to a live quote', () => {
  expect(pointsIn('1w', closes, quote)).toEqual([...closes.slice(1), { date: '2027-01-07', close: 612 }]);
  expect(pointsIn('3y', closes, { ...quote, session: 'pre' })).toEqual(closes);
  expect(pointsIn('1y', [], quote)).toEqual([]);
});

test('a quote after a split is not drawn as a crash from older closes', () => {
  expect(pointsIn('1y', closes, { ...quote, price: 61, previousClose: 60 })).toEqual(closes);
});
