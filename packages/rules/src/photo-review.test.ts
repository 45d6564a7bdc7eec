import { expect, test } from 'vitest';
import { reviewRows, rowsToSave, withScreenshot } from './photo-review';

const samsung = { symbol: '005930', market: 'KRX', name: '삼성전자' };
const row = (id, read = {}, edits = {}) => ({
  id,
  read: {
    ...samsung,
    suggestions: [samsung],
    quantity: '10',
    avgCost: '70000',
    currency: 'KRW',
    costEstimated: false,
    ...read,
  },
  edits,
});
const held = (id, source, quantity = '5') => ({ ...samsung, id, source, quantity });
const ids = (rows) => rows.map(({ id }) => id);

test('an overlapping row stays once, with its edits and the fuller reading', () => {
  const cutOff = row('first', { avgCost: null }, { quantity: '11' });
  expect(reviewRows(withScreenshot([cutOff], [row('again')]), [])).toMatchObject([
    { id: 'first', quantity: '11', avgCost: '70000', problem: undefined },
  ]);
});

test('an overlap does not bring a removed row back', () => {
  expect(reviewRows(withScreenshot([row('gone', {}, { removed: true })], [row('again')]), [])).toEqual([]);
});

test('the same stock in another account, or twice on one screen, stays apart and is marked', () => {
  const rows = withScreenshot([row('a')], [row('b', { avgCost: '55000' }), row('c'), row('d')]);
  expect(ids(reviewRows(rows, []).filter(({ isRepeated }) => isRepeated))).toEqual(['a', 'b', 'd']);
});

test("a row replaces an earlier photo's holding, once, and no other source's", () => {
  const holdings = [held('typed', 'manual'), held('synced', 'broker'), held('photo', 'photo', '3')];
  const saved = (...rows) => ids(rowsToSave(reviewRows(rows, holdings)));
  expect(saved(row('a'), row('b', { quantity: '3' }))).toEqual(['a', 'photo']);
  expect(saved(row('a'), row('b'))).toEqual(['photo', 'b']);
  expect(saved(row('a', {}, { keptApart: true }))).toEqual(['a']);
});

test('a row is blocked by a missing stock, a fraction of a Korean share, or its cost in dollars', () => {
  const rows = [row('a', { symbol: null }), row('b', { quantity: '1.5' }), row('c', { currency: 'USD' })];
  expect(reviewRows(rows, []).map(({ problem }) => problem)).toEqual(['stock', 'quantity', 'avgCost']);
});
