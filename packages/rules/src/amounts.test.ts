import { expect, test } from 'vitest';
import { amountRules, costRule, readAmount } from './amounts';
import { formatAmount, inMyriads } from './format-amount';

test.each([
  ['$100', amountRules.krw, 'in won'],
  ['190달러', costRule('KRW'), 'in won'],
  ['２５０，０００원', costRule('USD'), 'in dollars'],
  ['100만 원', amountRules.fractionalShares, 'number of shares'],
  ['10 shares', costRule('USD'), 'in dollars'],
])('%s is refused by a field in another unit', (typed, rule, cause) => {
  expect(readAmount(typed, rule)).toMatchObject({ problem: { en: expect.stringContaining(cause) } });
});

test.each([
  [
    '9999999999.000001',
    amountRules.fractionalShares,
    '9,999,999,999.000001주',
    '9,999,999,999.000001 shares',
  ],
  ['1', amountRules.wholeShares, '1주', '1 share'],
  ['68200.5', costRule('KRW'), '68,200.5원', '₩68,200.5'],
  ['1190.5', costRule('USD'), '$1,190.50', '$1,190.50'],
])('%s is echoed with every digit, and its echo reads back the same', (value, rule, ko, en) => {
  expect([formatAmount(value, rule.unit, 'ko'), formatAmount(value, rule.unit, 'en')]).toEqual([ko, en]);
  expect([readAmount(ko, rule), readAmount(en, rule)]).toEqual([{ value }, { value }]);
});

test('long sums are spelled in 만, 억 and 조', () => {
  expect(['68200', '1000000', '123450000', '5000000000007'].map(inMyriads)).toEqual([
    '6만 8,200',
    '100만',
    '1억 2,345만',
    '5조 7',
  ]);
});
