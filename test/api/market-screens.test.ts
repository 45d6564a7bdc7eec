import { expect, test } from 'vitest';
import { stackForFile } from '../support/file-stack';

const stack = await stackForFile();
const { kis } = stack.standIns;
const user = await stack.signIn();

const overview = async () => (await user.get('/market')).body;
const valuesOf = (facts) => Object.fromEntries(facts.map(({ id, value }) => [id, value]));

test('a rate that was never fetched is null, and spoils nothing else', async () => {
  kis.fail('FHKST03030100', { code: 'OPSQ2001' });
  const { indices, rates, majors } = await overview();
  kis.heal();
  expect(rates).toMatchObject({ USD: { level: 1400 }, JPY: null, EUR: null, CNY: null });
  expect(Object.values(indices).every(({ level }) => level > 0)).toBe(true);
  expect(majors.filter(({ quote }) => quote.price > 0)).toHaveLength(20);
});

test('each index has its own level and trend, and a closed market is as of its close', async () => {
  kis.setQuote('KOSPI', 3412.58);
  kis.setQuote('KOSDAQ', 871.2);
  stack.clock.advanceDays(2 / 1440);
  const { sessions, indices, rates } = await overview();
  expect(sessions).toEqual({ KRX: 'regular', US: 'closed' });
  expect(indices).toMatchObject({
    KOSPI: { level: 3412.58, stale: false },
    KOSDAQ: { level: 871.2 },
    SP500: { asOf: '2027-01-06T21:00:00.000Z' },
  });
  expect(indices.KOSPI.trend.length).toBeGreaterThan(18);
  expect(indices.KOSPI.trend.at(-1)).toBe(3412.58);
  expect(rates.JPY.level).toBeGreaterThan(5);
  expect(rates.JPY.level).toBeLessThan(15);
});

test.each(['005930', 'AAPL'])("%s's key figures are those of its debate", async (symbol) => {
  await stack.control.post('/quote', { symbol, price: symbol === 'AAPL' ? 250 : 74_300 });
  const { facts } = (await user.get(`/stocks/${symbol}/figures`)).body;
  const { events } = await user.stream('/debates', { symbol });
  expect(facts.map(({ id }) => id)).toEqual(
    expect.arrayContaining(['marketCap', 'per', 'pbr', 'dividendYield', 'high52w', 'low52w']),
  );
  expect(valuesOf(events[0].facts)).toMatchObject(valuesOf(facts));
});

test('three years of closes end with the same completed sessions as one year', async () => {
  const year = (await user.get('/stocks/brk-b/closes')).body;
  const years = (await user.get('/stocks/BRK.B/closes?span=3y')).body;
  expect(year.at(-1).date).toBe('2027-01-06');
  expect(years[0].date < '2024-01-06').toBe(true);
  expect(years.slice(-year.length)).toEqual(year);
  expect((await user.get('/stocks/NOPE/closes')).status).toBe(404);
  expect((await user.get('/stocks/AAPL/closes?span=9y')).status).toBe(400);
});

test('while the feed fails, ten users cost one call a figure and get the last values with their times', async () => {
  const before = await overview();
  const { facts } = (await user.get('/stocks/005930/figures')).body;
  stack.clock.advanceDays(10 / 1440);
  kis.fail('*', { code: 'OPSQ2001' });
  const callsBefore = kis.calls.length;
  const replies = await Promise.all(Array.from({ length: 10 }, () => user.get('/stocks/005930/figures')));
  expect(kis.calls.length - callsBefore).toBe(2);
  for (const { body } of replies) expect(body.facts).toEqual(facts);

  const after = await overview();
  expect(after.indices.KOSPI).toEqual({ ...before.indices.KOSPI, stale: true });
  expect(after.rates.USD).toEqual({ ...before.rates.USD, stale: true });
  expect((await user.get('/stocks/KO/closes')).body.error.code).toBe('market_unavailable');
});
