import { expect, test } from 'vitest';
import { allocationOf } from './allocation';
import { manualRowOf, mergeHoldings } from './holding-draft';
import { sortHoldings } from './holding-order';
import { matchingStocks, withHeldFirst } from './known-stocks';
import { valuePortfolio } from './weights';

const samsung = { symbol: '005930', market: 'KRX', name: '삼성전자', englishName: 'Samsung Electronics' };
const hynix = { symbol: '000660', market: 'KRX', name: 'SK하이닉스', englishName: 'SK hynix' };
const apple = { symbol: 'AAPL', market: 'US', name: '애플', englishName: 'Apple' };
const berkshire = { symbol: 'BRK.B', market: 'US', name: '버크셔 B', englishName: 'Berkshire Hathaway B' };

const holdings = [
  { ...hynix, id: 'unpriced', quantity: '1', avgCost: '1', currency: 'KRW', source: 'manual' },
  { ...samsung, id: 'gain', quantity: '10', avgCost: '50000', currency: 'KRW', source: 'broker' },
  { ...samsung, id: 'even', quantity: '6', avgCost: '100000', currency: 'KRW', source: 'manual' },
  { ...apple, id: 'loss', quantity: '10', avgCost: '125', currency: 'USD', source: 'manual' },
];
const { rows } = valuePortfolio({
  holdings,
  cash: { krw: '1000000', usd: '0' },
  prices: new Map(Object.entries({ '005930': { price: 100_000 }, AAPL: { price: 100 } })),
  usdKrw: 1400,
});

test.each([
  ['byWeight', 'en', 'loss gain even unpriced'],
  ['byGain', 'en', 'gain even loss unpriced'],
  ['byLoss', 'en', 'loss even gain unpriced'],
  ['byName', 'ko', 'gain even loss unpriced'],
])('sorts %s in %s', (order, language, ids) => {
  expect(sortHoldings(rows, order, language).map(({ holding }) => holding.id)).toEqual(ids.split(' '));
});

test('the allocation counts the rows of one stock together', () => {
  expect(allocationOf(rows, 1)).toEqual({ largest: [{ symbol: '005930', weight: 40 }], othersWeight: 35 });
});

test('a new lot can join only a manual row with its cost in the same currency', () => {
  expect(manualRowOf(holdings, '005930', 'KRW').id).toBe('even');
  expect(manualRowOf(holdings, 'AAPL', 'KRW')).toBeUndefined();
});

test('merging is exact, and keeps both notes', () => {
  expect(
    mergeHoldings(
      { quantity: '0.1', avgCost: '100', note: 'a' },
      { quantity: '0.2', avgCost: '130', note: 'b' },
    ),
  ).toEqual({ quantity: '0.3', avgCost: '120', note: 'a\nb' });
});

test.each([
  ['ㅅ', samsung],
  ['ㅅㅅㅈㅈ', samsung],
  ['삼성'.normalize('NFD'), samsung],
  ['하이닉스', hynix],
  ['sk hy', hynix],
  [' aapl ', apple],
  ['brk-b', berkshire],
])('finds %s without the server', (typed, stock) => {
  expect(matchingStocks([samsung, hynix, apple, berkshire], typed)).toEqual([stock]);
});

test('held stocks lead the results that they fit, and no others', () => {
  expect(withHeldFirst([berkshire, hynix], [apple, samsung, hynix], 's')).toEqual([
    hynix,
    samsung,
    berkshire,
  ]);
  expect(withHeldFirst([samsung, hynix], [apple, hynix], '')).toEqual([apple, hynix, samsung]);
});
