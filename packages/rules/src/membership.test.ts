import { expect, test } from 'vitest';
import { plantOf, streakOf } from './garden';
import { yearlySavingPercent } from './products';
import { standingAt } from './standing';

const on = (day) => new Date(Date.UTC(2027, 0, day));
const days = (source, end) => ({ source, productId: null, endsAt: on(end) });
const plan = (productId, end) => ({ source: 'subscription', productId, endsAt: on(end) });

test.for([
  [1, 'premium', 'subscription', on(5)],
  [5, 'pro', 'subscription', on(10)],
  [10, 'pro', 'trial', on(20)],
  [13, 'pro', 'invite', on(20)],
  [20, 'free', 'none', null],
])('on day %i the tier is %s by %s', ([day, tier, tierSource, end]) => {
  const all = [days('invite', 20), plan('pro_yearly', 10), days('trial', 13), plan('premium_monthly', 5)];
  expect(standingAt(all, on(day))).toMatchObject({
    tier,
    tierSource,
    tierExpiresAt: end && end.toISOString(),
  });
});

test('a streak crosses the year, waits for today, and ends with a missed day', () => {
  const checkIns = ['2026-12-28', '2026-12-30', '2026-12-31', '2027-01-01'];
  expect(['2027-01-01', '2027-01-02', '2027-01-03'].map((today) => streakOf(checkIns, today))).toEqual([
    3, 3, 0,
  ]);
});

test('the first check-in makes the seed sprout, and the last stage has no next', () => {
  expect(plantOf(9)).toEqual({ stage: 'seed', next: { name: 'sprout', from: 10 } });
  expect(plantOf(10).stage).toBe('sprout');
  expect(plantOf(1e6)).toEqual({ stage: 'fruit', next: undefined });
});

test('a yearly saving is never overstated', () => {
  expect([yearlySavingPercent(9_900, 99_000), yearlySavingPercent(10, 96)]).toEqual([16, 20]);
});
