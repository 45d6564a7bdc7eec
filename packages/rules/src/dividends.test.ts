import { expect, test } from 'vitest';
import { entriesIn, expectedAmount, expectedIn, weeksOf } from './dividends';

const naver = { currency: 'KRW', exDate: '2027-02-25', payDate: '2027-03-25', amount: '840', quantity: '20' };
const apple = {
  currency: 'USD',
  exDate: '2027-03-01',
  payDate: '2027-03-15',
  amount: '0.335',
  quantity: '3',
};

test('amounts are exact, where binary fractions would round a half down', () => {
  expect(expectedAmount(apple)).toBe(1.01);
  expect(expectedAmount({ ...apple, amount: '1.005', quantity: '1' })).toBe(1.01);
});

test('a month adds up what held stocks pay in it, dollars at the rate', () => {
  const events = [naver, apple, { ...naver, quantity: null }, { ...apple, payDate: '2027-04-01' }];
  expect(expectedIn('2027-03', events, 1400)).toMatchObject({ won: 16_800, dollars: 1.01, totalKrw: 18_214 });
  expect(expectedIn('2027-03', events, null)).toMatchObject({ won: 16_800, dollars: 1.01, totalKrw: null });
  expect(expectedIn('2027-03', [naver], null).totalKrw).toBe(16_800);
});

test('an undeclared amount is counted apart, and never as zero', () => {
  const undeclared = { ...naver, amount: null };
  expect(expectedAmount(undeclared)).toBeNull();
  expect(expectedIn('2027-03', [undeclared], 1400)).toMatchObject({ totalKrw: null, undeclared: 1 });
  expect(expectedIn('2027-03', [undeclared, naver], 1400)).toMatchObject({ totalKrw: 16_800, undeclared: 1 });
});

test('with no pay date there is only the ex-date', () => {
  const events = [naver, { ...apple, payDate: null }];
  expect(entriesIn('2027-03', events)).toMatchObject([
    { kind: 'ex', date: '2027-03-01' },
    { kind: 'pay', date: '2027-03-25' },
  ]);
  expect(expectedIn('2027-03', events, 1400)).toMatchObject({ totalKrw: 16_800, undated: 1 });
});

test('a month takes four to six weeks from Sunday', () => {
  expect(['2026-02', '2027-03', '2027-01'].map((month) => weeksOf(month).length)).toEqual([4, 5, 6]);
  expect(weeksOf('2027-03')[0].slice(0, 2)).toEqual([null, '2027-03-01']);
  expect(weeksOf('2028-02').flat().filter(Boolean)).toHaveLength(29);
});
