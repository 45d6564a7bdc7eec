import { Quote, Stock } from '@wontak/contracts/market';
import { MINUTE_MS } from '@wontak/rules/seoul';
import { beforeEach, expect, test } from 'vitest';
import { HUNDRED_DOLLAR_SYMBOL } from '../../dev/kis/catalog';
import { stackForFile } from '../support/file-stack';

const stack = await stackForFile({ startAt: new Date('2027-01-07T09:30+09:00') });
const user = await stack.signIn();
const { market } = stack.api.services;
const { kis } = stack.standIns;

const setSeoulTime = (time) => stack.clock.set(`${time}+09:00`);
const quoteOf = async (symbol, client = user) => (await client.get(`/quotes?symbols=${symbol}`)).body[0];
const search = async (query) => (await user.get(`/stocks?q=${encodeURIComponent(query)}`)).body;
const statementsOf = async (symbol) => market.statements(await market.requireStock(symbol));

beforeEach(() => {
  setSeoulTime('2027-01-07T10:00');
  kis.heal();
  kis.calls.length = 0;
});

test.each(['/stocks?q=a', '/stocks/005930', '/quotes?symbols=005930'])(
  '%s needs sign-in and consent',
  async (path) => {
    const newcomer = await stack.signIn({ consent: false });
    expect((await stack.guest.get(path)).status).toBe(401);
    expect(await newcomer.get(path)).toMatchObject({
      status: 403,
      body: { error: { code: 'consent_required' } },
    });
  },
);

test.each([
  ['BRK/B', 'BRK.B', 'Berkshire Hathaway B'],
  [' aapl ', 'AAPL', 'Apple'],
  ['ㅅㅅㅈㅈ', '005930', 'Samsung Electronics'],
  ['네이버'.normalize('NFD'), '035420', 'NAVER'],
])('a search for %s finds %s', async (query, symbol, englishName) => {
  expect(Stock.strict().parse((await search(query))[0])).toMatchObject({ symbol, englishName });
});

test('an empty search offers well-known stocks of both markets, and an endless one is refused', async () => {
  expect((await search('')).slice(0, 2)).toMatchObject([{ symbol: '005930' }, { symbol: 'NVDA' }]);
  expect((await search('가'.repeat(61))).error.code).toBe('invalid');
});

test('a stock is read by any spelling of its symbol, and an unknown one is named in the refusal', async () => {
  expect((await user.get('/stocks/brk-b')).body.symbol).toBe('BRK.B');
  const { status, body } = await user.get('/stocks/NOSUCH');
  expect([status, body.error.message]).toEqual([404, expect.stringContaining('NOSUCH')]);
});

test('quotes come once each in the order asked, without the unknown ones, and up to a limit', async () => {
  const { body } = await user.get('/quotes?symbols=aapl,NOSUCH,005930,AAPL,');
  expect(Quote.array().parse(body)).toMatchObject([
    { symbol: 'AAPL', currency: 'USD', session: 'closed', asOf: '2027-01-06T21:00:00.000Z', stale: false },
    { symbol: '005930', currency: 'KRW', session: 'regular', stale: false },
  ]);
  expect((await user.get(`/quotes?symbols=${'A,'.repeat(101)}`)).status).toBe(400);
});

test('ten users make one call, and a rate-limited feed leaves them the cached value with its time', async () => {
  const users = await Promise.all(Array.from({ length: 10 }, () => stack.signIn()));
  const openTogether = () => Promise.all(users.map((each) => quoteOf('000660', each)));
  const [quote] = await openTogether();
  expect(kis.calls).toHaveLength(1);

  stack.clock.advance(MINUTE_MS);
  kis.fail('*', { code: 'EGW00201' });
  expect(await openTogether()).toEqual(users.map(() => ({ ...quote, stale: true })));
  const oneCallAndItsRetries = 4;
  expect(kis.calls).toHaveLength(1 + oneCallAndItsRetries);
});

test('with the feed down and nothing cached, a quote is absent and history is refused', async () => {
  kis.fail('*');
  const history = market.candles(await market.requireStock('005380'));
  await Promise.all([
    expect(user.get('/quotes?symbols=005380')).resolves.toEqual({ status: 200, body: [] }),
    expect(history).rejects.toMatchObject({ code: 'market_unavailable' }),
  ]);
});

test('nothing from 10:00 is served at 16:00, and a session in progress has no candle', async () => {
  const naver = await market.requireStock('035420');
  await quoteOf('035420');
  expect((await market.candles(naver)).at(-1).date).toBe('2027-01-06');
  kis.setQuote('035420', 251_500);

  setSeoulTime('2027-01-07T16:00');
  expect(await quoteOf('035420')).toMatchObject({ price: 251_500, session: 'after', stale: false });
  const candles = await market.candles(naver);
  expect(candles.at(-1)).toMatchObject({ date: '2027-01-07', close: 251_500 });
  expect(candles[0].date < '2026-01-07').toBe(true);
});

test("over a weekend a stock is fetched once, as of Friday's close", async () => {
  setSeoulTime('2027-01-09T09:00');
  const saturday = await quoteOf('005930');
  setSeoulTime('2027-01-11T08:00');
  expect(await quoteOf('005930')).toEqual(saturday);
  expect(saturday).toMatchObject({ asOf: '2027-01-08T06:30:00.000Z', session: 'closed', stale: false });
  expect(kis.calls).toHaveLength(1);
});

test('indices and rates are fetched ahead, KOSPI as 0001 and KOSDAQ as 1001', async () => {
  await market.index('KOSPI');
  await market.index('KOSDAQ');
  expect(kis.calls.map(({ query }) => query.FID_INPUT_ISCD)).toEqual(['0001', '1001']);

  await stack.runJob('refresh-indices-and-rates');
  kis.calls.length = 0;
  expect(await market.exchangeRate('USD')).toMatchObject({ level: 1400, stale: false });
  expect((await market.exchangeRate('USD')).closes.length).toBeGreaterThan(240);
  expect((await market.latestRate('JPY')).stale).toBe(false);
  expect((await market.index('SP500')).asOf).toBe('2027-01-06T21:00:00.000Z');
  const dates = (await market.index('KOSPI')).closes.map(({ date }) => date);
  expect(dates).toEqual([...new Set(dates)].sort());
  expect(dates.at(-1)).toBe('2027-01-06');
  expect(kis.calls).toEqual([]);
});

test("a preferred share has its company's statements, a US company its filings, and a fund none", async () => {
  expect(await statementsOf('005935')).toEqual(await statementsOf('005930'));
  expect((await statementsOf('005935')).quarters.at(-1).end).toBe('2026-09-30');
  expect((await statementsOf('BRK.B')).quarters.at(-1).end).toBe('2026-09-30');
  expect(await statementsOf('SPY')).toBeNull();
});

test("a Korean dividend's ex-date follows from its record date", async () => {
  expect(await market.dividends(await market.requireStock('005930'))).toContainEqual(
    expect.objectContaining({ recordDate: '2026-12-31', exDate: '2026-12-29' }),
  );
});

test('the dev controls move a cached quote at once, and bring out new filings with the clock', async () => {
  expect((await quoteOf(HUNDRED_DOLLAR_SYMBOL)).price).toBe(100);
  await stack.control.post('/quote', { symbol: HUNDRED_DOLLAR_SYMBOL, price: 112.5 });
  expect(await quoteOf(HUNDRED_DOLLAR_SYMBOL)).toMatchObject({ price: 112.5, stale: false });
  expect((await stack.control.post('/quote', { symbol: 'NOSUCH', price: 1 })).status).toBe(400);

  await stack.control.post('/clock', { advanceDays: 60 });
  expect((await statementsOf('BRK.B')).quarters.at(-1).end).toBe('2026-12-31');
});
