import { krxDays, listings, marketCache } from '@wontak/api/db/schema/market';
import { createMarketData } from '@wontak/api/features/market/market-data';
import { createKisMarketSources } from '@wontak/api/integrations/kis/kis-market-source';
import { MINUTE_MS } from '@wontak/rules/seoul';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../../dev/api-client';
import { stackForFile } from '../support/file-stack';

const stack = await stackForFile();
const user = await stack.signIn();
const { kis } = stack.standIns;
const { services } = stack.api;
const source = createKisMarketSources(services).background;
const allListings = await source.listings();

/** Another instance on the same database, whose feed differs as told. */
function otherInstance(differences = {}) {
  const feed = { ...source, ...differences };
  return createMarketData(services, { interactive: feed, background: feed });
}
const loadOnly = (isKept) =>
  otherInstance({ listings: async () => allListings.filter(isKept) }).refreshListings();
const isSearchable = async (symbol) => (await user.get(`/stocks?q=${symbol}`)).body[0]?.symbol === symbol;

test('an instance that starts on stored data asks the feed for nothing', async () => {
  kis.calls.length = 0;
  const market = otherInstance({ listings: () => expect.unreachable() });
  await market.prepare();
  expect(await market.stock('005930')).toMatchObject({ name: '삼성전자' });
  expect(kis.calls).toEqual([]);
  expect(stack.logLines.join()).not.toContain('not prepared');
});

test('a partial load replaces nothing', async () => {
  await expect(loadOnly(() => false)).rejects.toThrow('empty');
  await expect(loadOnly(({ exchange, symbol }) => exchange !== 'NASDAQ' || symbol < 'N')).rejects.toThrow(
    'NASDAQ',
  );
  await stack.runJob('prepare-market');
  expect(await isSearchable('NVDA')).toBe(true);
});

test("a delisting reaches every instance's search, but the stock keeps its name and may return", async () => {
  await loadOnly(({ symbol }) => symbol !== '035720');
  stack.clock.advance(2 * MINUTE_MS);
  await expect.poll(() => isSearchable('035720'), { timeout: 30_000 }).toBe(false);
  expect((await user.get('/stocks/035720')).body.name).toBe('카카오');

  await stack.runJob('refresh-listings');
  expect(await isSearchable('035720')).toBe(true);
});

test('a closure that only the feed knows of reaches the calendar', async () => {
  const days = [
    { date: '2027-01-12', open: false },
    { date: '2027-01-13', open: true },
  ];
  await otherInstance({ krxCalendar: async () => days }).refreshCalendar();
  await stack.runJob('prepare-market');
  expect(services.market.calendar.exDate('KRX', '2027-01-13')).toBe('2027-01-11');
});

test('a first start survives KIS being down, says so, and mends itself', async () => {
  await Promise.all([listings, krxDays, marketCache].map((table) => stack.db.delete(table)));
  for (const target of ['*', 'master', 'token']) kis.fail(target);
  const api = await stack.startInstance();
  onTestFinished(() => api.stop());
  const client = apiClient(`http://127.0.0.1:${api.port}/v1`, { token: user.token });
  expect(await client.get('/stocks/005930')).toMatchObject({
    status: 503,
    body: { error: { code: 'market_unavailable' } },
  });

  kis.heal();
  await api.services.market.prepare();
  expect((await client.get('/stocks/005930')).status).toBe(200);
});
