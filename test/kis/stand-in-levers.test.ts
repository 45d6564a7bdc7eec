import { expect, test } from 'vitest';
import { HUNDRED_DOLLAR_SYMBOL, sampleStockBySymbol } from '../../dev/kis/catalog';
import { kisRigForFile } from '../support/kis-rig';

const rig = await kisRigForFile();
const THIS_MONTH = { from: '2027-01-01', to: '2027-01-31' };

const source = () => rig.sources().interactive;
const priceOf = async (symbol) => (await source().prices([sampleStockBySymbol.get(symbol)]))[0].price;
const closesOf = async (symbol, options) =>
  (await source().candles(sampleStockBySymbol.get(symbol), THIS_MONTH, options)).map(({ close }) => close);

test.each(['2027-02-07T03:00Z', '2027-07-01T14:00Z', '2031-12-31T23:59Z'])(
  'started at %s, the fixed prices hold still',
  async (start) => {
    rig.restartStandIn(start);
    for (const days of [0, 9]) {
      rig.clock.advanceDays(days);
      expect([await priceOf(HUNDRED_DOLLAR_SYMBOL), await priceOf('035720')]).toEqual([100, 49_650]);
      expect((await source().exchangeRate('USD', THIS_MONTH)).level).toBe(1400);
    }
  },
);

test('a set price becomes the close of later sessions only', async () => {
  rig.clock.set('2027-01-07T16:00+09:00');
  const past = await closesOf('005930');
  rig.kis.setQuote('005930', 65_432);
  expect(await priceOf('005930')).toBe(65_432);
  expect(await closesOf('005930')).toEqual(past);
  rig.clock.advanceDays(4);
  expect(await closesOf('005930')).toEqual([...past, 65_432, 65_432]);
});

test.each([
  ['035720', 4_965],
  [HUNDRED_DOLLAR_SYMBOL, 10],
])('a split of %s rescales adjusted candles and leaves a jump in raw ones', async (symbol, after) => {
  const past = await closesOf(symbol);
  rig.clock.set('2027-01-07T16:00+09:00');
  rig.kis.split(symbol, 10);
  rig.clock.advanceDays(1);
  expect(await priceOf(symbol)).toBe(after);
  expect(await closesOf(symbol, { raw: true })).toEqual([...past, after]);
  expect(await closesOf(symbol)).toEqual([...past.map((close) => expect.closeTo(close / 10, 4)), after]);
});
