import { addDays } from '@wontak/rules/seoul';
import { expect, test } from 'vitest';
import { findSplits } from './find-splits';

const series = (closes) => closes.map((close, day) => ({ date: addDays('2027-03-01', day), close }));
const find = (market, raw, adjusted) =>
  findSplits(market, { raw: series(raw), adjusted: series(adjusted) }, (day) => addDays(day, 1));

test.for([
  ['a 10-for-1 split', 'US', [631.6, 64], [63.16, 64], 10],
  ['a split on an ex-dividend day', 'US', [200, 99], [99.4, 99], 2],
  ['a 3-for-2 split before a later dividend', 'US', [90, 61], [59.4, 60.39], 1.5],
  ['a reverse split', 'US', [0.5, 14], [15, 14], 1 / 30],
  ['a split whose base price was rounded to a tick', 'KRX', [563_000, 120_000], [113_000, 120_000], 5],
  ['a bonus issue of one in five', 'KRX', [12_000, 10_100], [10_000, 10_100], 1.2],
  ['a split whose new shares have not traded yet', 'US', [631.6], [63.16], 10],
])('finds %s', ([, market, raw, adjusted, ratio]) => {
  expect(find(market, raw, adjusted)).toEqual([
    { date: '2027-03-02', ratio, closeBefore: raw[0], plain: true },
  ]);
});

test.for([
  ['a crash to exactly half', 'US', [100, 50], [100, 50]],
  ['a dividend', 'US', [100, 99], [99, 99]],
  ['a special dividend of 23%', 'US', [100, 77], [77, 77]],
  ['a cheap stock rounded to the won', 'KRX', [30, 30], [29, 30]],
])('passes over %s', ([, market, raw, adjusted]) => {
  expect(find(market, raw, adjusted)).toEqual([]);
});

test('a rights issue moves prices, but gives no plain ratio for a quantity', () => {
  expect(find('KRX', [10_750, 10_100], [10_000, 10_100])).toMatchObject([{ ratio: 1.075, plain: false }]);
});
