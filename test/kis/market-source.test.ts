import { Stock } from '@wontak/contracts/market';
import { beforeEach, describe, expect, test } from 'vitest';
import { HALTED_SYMBOL, NEW_LISTING_SYMBOL, sampleStockBySymbol, sampleStocks } from '../../dev/kis/catalog';
import { kisRigForFile } from '../support/kis-rig';

const rig = await kisRigForFile();
const stock = (symbol) => sampleStockBySymbol.get(symbol);
const YEAR = { from: '2026-01-08', to: '2027-01-07' };
const THIS_MONTH = { from: '2027-01-01', to: '2027-01-31' };

let source;
beforeEach(() => {
  source = rig.sources().interactive;
});

describe('listings', () => {
  test('the master files give back the catalog', async () => {
    const listings = await source.listings();
    const identities = Stock.omit({ currency: true, flags: true }).array().parse(sampleStocks);
    expect(Stock.array().parse(listings)).toMatchObject(identities);
    const memberships = Object.fromEntries(listings.map((each) => [each.symbol, each.indexMemberships]));
    expect(memberships).toMatchObject({ AAPL: 3, 'BRK.B': 1, 'BRK.A': 0 });
    expect(listings[0]).toMatchObject({ symbol: '005930', marketCap: 440e12, fiscalYearEndMonth: 12 });
  });

  test('one file that cannot be had fails the whole list', async () => {
    rig.kis.fail('master', { after: 6 });
    await expect(source.listings()).rejects.toThrow('answered 500');
  });
});

describe('quotes', () => {
  test('go 30 a call for KRX and 10 for the US', async () => {
    const inMarket = (market, count) => sampleStocks.filter((each) => each.market === market).slice(0, count);
    const asked = [...inMarket('KRX', 61), ...inMarket('US', 20)];
    expect(await source.prices(asked)).toMatchObject(asked.map(({ symbol, price }) => ({ symbol, price })));
    expect(rig.kis.calls).toHaveLength(5);
  });

  test('leave out what KIS does not know', async () => {
    const unknown = [
      { ...stock('005930'), symbol: '12' },
      { ...stock('AAPL'), exchange: 'NYSE' },
    ];
    expect(await source.prices([...unknown, stock('BRK.B')])).toMatchObject([
      { symbol: 'BRK.B', price: 502.6 },
    ]);
    for (const each of unknown) {
      expect(await source.keyFigures(each)).toBeNull();
      expect(await source.candles(each, YEAR)).toEqual([]);
    }
  });

  test.each(['005930', 'NVDA'])('the key figures of %s agree with its candles', async (symbol) => {
    const figures = await source.keyFigures(stock(symbol));
    const candles = await source.candles(stock(symbol), {
      ...YEAR,
      from: symbol === 'NVDA' ? '2026-01-07' : YEAR.from,
    });
    expect(figures).toMatchObject({
      price: candles.at(-1).close,
      previousClose: candles.at(-2).close,
      high52w: Math.max(...candles.map(({ high }) => high)),
      low52w: Math.min(...candles.map(({ low }) => low)),
      per: expect.closeTo(figures.price / figures.eps, 2),
      sector: stock(symbol).sector,
    });
  });

  test('a fund and a loss-maker have no PER, and a halt is flagged', async () => {
    expect(await source.keyFigures(stock('SPY'))).toMatchObject({ per: null, pbr: null, eps: null });
    const lossMaker = await source.keyFigures(stock('006400'));
    expect([lossMaker.per, Math.sign(lossMaker.eps)]).toEqual([null, -1]);
    expect((await source.keyFigures(stock(HALTED_SYMBOL))).flags).toEqual(['halted']);
  });
});

describe('series', () => {
  test('three years of candles and index closes miss no open day', async () => {
    const range = { from: '2024-01-01', to: '2027-01-07' };
    const dates = (items) => items.map(({ date }) => date);
    const openDays = dates((await source.krxCalendar(range)).filter(({ open }) => open));
    expect(openDays.length).toBeGreaterThan(720);
    expect(dates(await source.candles(stock('005930'), range))).toEqual(openDays);
    expect(dates((await source.index('KOSPI', range)).closes)).toEqual(openDays);
  });

  test.each([
    ['AAPL', 250],
    [NEW_LISTING_SYMBOL, 12],
  ])('a year of %s takes three calls', async (symbol, sessions) => {
    expect(await source.candles(stock(symbol), YEAR)).toHaveLength(sessions);
    expect(rig.kis.calls).toHaveLength(3);
  });

  test.each([
    ['KOSPI', 3412.58],
    ['KOSDAQ', 871.2],
    ['SP500', 6688.46],
    ['NASDAQ', 22660.01],
  ])('%s stands at %d', async (code, level) => {
    const series = await source.index(code, THIS_MONTH);
    expect(series).toMatchObject({ level, previousClose: series.closes.at(-2).close });
  });

  test.each([
    ['USD', 1400],
    ['JPY', 9.42],
    ['EUR', 1638.56],
    ['CNY', 196.42],
  ])('one %s is %d won', async (currency, won) => {
    const { level, closes } = await source.exchangeRate(currency, THIS_MONTH);
    expect(level).toBeCloseTo(won, 2);
    expect(closes.at(-1).close).toBe(level);
  });

  test("today's flows appear only after the close", async () => {
    expect((await source.investorFlows(stock('005930'))).at(-1).date).toBe('2027-01-06');
    rig.clock.set('2027-01-07T16:00+09:00');
    expect((await source.investorFlows(stock('005930'))).at(-1).date).toBe('2027-01-07');
  });
});

describe('company data', () => {
  const statementsOf = async (symbol) =>
    source.statements((await source.listings()).find((each) => each.symbol === symbol));

  test('four single quarters add up to their year', async () => {
    const { quarters, years } = await statementsOf('005930');
    const revenue = quarters
      .filter(({ end }) => end.startsWith('2025'))
      .reduce((sum, each) => sum + each.revenue, 0);
    expect(years.at(-1)).toMatchObject({ end: '2025-12-31', revenue });
    expect(quarters.at(-1).end).toBe('2026-09-30');
  });

  test.each(['069500', '395400', 'AAPL'])('%s has no statements', async (symbol) => {
    expect(await statementsOf(symbol)).toBeNull();
  });

  test.each(['005930', 'BRK.B'])('headlines on %s are past, newest first', async (symbol) => {
    const times = (await source.headlines(stock(symbol))).map(({ publishedAt }) => publishedAt);
    const fromNow = [rig.clock.now().toISOString(), ...times];
    expect(times).toHaveLength(6);
    expect(fromNow).toEqual(fromNow.toSorted().reverse());
  });

  test('a KRX dividend has no amount until it is declared', async () => {
    expect(await source.dividends(stock('005930'), { from: '2026-12-01', to: '2027-04-30' })).toEqual([
      { recordDate: '2026-12-31', exDate: null, payDate: '2027-02-01', amount: '353' },
      { recordDate: '2027-03-31', exDate: null, payDate: null, amount: null },
    ]);
  });

  test('US dividends join dates to amounts across pages', async () => {
    const dividends = await source.dividends(stock('O'), { from: '2025-01-01', to: '2026-12-31' });
    expect(dividends).toHaveLength(24);
    for (const each of dividends) expect(each).toMatchObject({ exDate: each.recordDate, amount: '0.27' });
  });
});
