import { raiseAlerts } from '@wontak/api/features/alerts/raise';
import { listAlerts } from '@wontak/contracts/alerts';
import { getWatchlist } from '@wontak/contracts/watchlist';
import { DAY_MS } from '@wontak/rules/seoul';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { stackForFile } from '../support/file-stack';

const stack = await stackForFile();
const KAKAO = '035720';
const path = `/watchlist/${KAKAO}`;

const moveTo = (price) => stack.control.post('/quote', { symbol: KAKAO, price });
const sweep = (api = stack.api) => api.jobs.find(({ name }) => name === 'sweep-prices').run();
const inboxOf = async (user, query = '') => listAlerts.reply.parse((await user.get(`/alerts${query}`)).body);
const alertedPrices = async (user) => (await inboxOf(user)).items.map(({ detail }) => detail.price).reverse();

async function passThrough(...prices) {
  for (const price of prices) {
    await moveTo(price);
    await sweep();
  }
}

async function watcher(levels, language = 'ko') {
  const user = await stack.signIn({ language });
  expect((await user.put(path, levels)).status).toBe(200);
  return user;
}

beforeEach(() => moveTo(49_650));

describe('the watchlist', () => {
  test('keeps stocks in the order added, with their quotes and levels as typed, for their owner alone', async () => {
    const user = await stack.signIn();
    await user.put('/watchlist/brk-b', {});
    await user.put(path, { alertAbove: '5만', alertBelow: ' 45,000원' });
    await user.put('/watchlist/BRK.B', { alertAbove: '', alertBelow: 190.5 });

    const other = await watcher({ alertAbove: 1 });
    await other.delete(path);
    expect((await other.delete(path)).status).toBe(204);
    expect((await other.get('/watchlist')).body).toEqual({ items: [], quotes: [] });

    expect(getWatchlist.reply.parse((await user.get('/watchlist')).body)).toMatchObject({
      items: [
        { symbol: 'BRK.B', market: 'US', alertAbove: null, alertBelow: '190.5' },
        { stock: { name: '카카오' }, alertAbove: '50000', alertBelow: '45000' },
      ],
      quotes: [{ symbol: 'BRK.B' }, { price: 49_650 }],
    });
  });

  test('refuses a bad level by its cause, and keeps the old one', async () => {
    const user = await watcher({ alertAbove: 60_000 }, 'en');
    for (const [levels, cause] of [
      [{ alertAbove: '1e3' }, /Exponents/],
      [{ alertAbove: 0 }, /more than 0/],
      [{ alertBelow: -5 }, /negative/],
      [{ alertBelow: '45000.5' }, /whole number/],
      [{ alertAbove: 45_000, alertBelow: 45_000 }, /higher than/],
    ]) {
      const { status, body } = await user.put(path, levels);
      expect([status, body.error.message]).toEqual([400, expect.stringMatching(cause)]);
    }
    expect((await user.put('/watchlist/NOPE', {})).status).toBe(404);
    expect((await user.get('/watchlist')).body.items).toMatchObject([{ alertAbove: '60000' }]);
  });

  test('stops at 300 stocks, even when two are added at once, and can still be edited', async () => {
    const user = await watcher({});
    await stack.db.execute(sql`
      insert into watch_items (user_id, symbol, levels_set_at)
      select ${user.id}, 'X' || n, 'epoch' from generate_series(1, 298) n`);
    const replies = await Promise.all(['AAPL', 'NVDA'].map((symbol) => user.put(`/watchlist/${symbol}`, {})));
    expect(replies.flatMap(({ body }) => body.error?.message ?? [])).toEqual([
      expect.stringContaining('300'),
    ]);
    expect((await user.put(path, { alertAbove: 90_000 })).status).toBe(200);
  });
});

describe('a price alert', () => {
  test('comes once a crossing, and again after the price has returned', async () => {
    const user = await watcher({ alertAbove: 50_000, alertBelow: 48_000 });
    const other = await watcher({ alertAbove: 51_000 });
    await passThrough(49_999, 50_100, 50_100, 50_500, 49_900, 50_000, 48_000, 47_500, 50_200, 47_900);
    expect(await alertedPrices(user)).toEqual([50_100, 50_000, 48_000, 50_200, 47_900]);
    expect(await alertedPrices(other)).toEqual([]);
    expect((await inboxOf(user)).items.at(-1)).toMatchObject({
      type: 'price',
      symbol: KAKAO,
      read: false,
      message: '카카오 50,000원 위로 올랐어요',
    });
  });

  test('is armed again by a new level, but not by the same level, the other level or a replay', async () => {
    const user = await stack.signIn();
    const firstEdit = () =>
      fetch(stack.apiUrl + path, {
        method: 'PUT',
        headers: { Authorization: `Bearer ${user.token}`, 'Idempotency-Key': 'first' },
        body: JSON.stringify({ alertAbove: 50_000 }),
      });
    await firstEdit();
    await passThrough(50_100);
    await user.put(path, { alertAbove: '50,000.0' });
    await user.put(path, { alertAbove: '5만', alertBelow: 40_000 });
    await passThrough(50_200);
    await user.put(path, { alertAbove: 50_050 });
    await passThrough(50_300);
    await firstEdit();
    await passThrough(50_400);
    expect(await alertedPrices(user)).toEqual([50_100, 50_300]);
  });

  test('comes once from two instances, though one of them still holds the earlier price', async () => {
    const second = await stack.startInstance();
    onTestFinished(() => second.stop());
    const user = await watcher({ alertAbove: 50_000 });
    await sweep(second);
    stack.clock.advanceDays(1000 / DAY_MS);
    await moveTo(50_100);
    for (const api of [stack.api, second, stack.api]) await sweep(api);
    expect(await alertedPrices(user)).toEqual([50_100]);

    const racer = await watcher({ alertAbove: 50_000 });
    await second.services.market.expire(KAKAO);
    await Promise.all([stack.api, second, stack.api, second].map((api) => sweep(api)));
    expect(await alertedPrices(racer)).toEqual([50_100]);
  });

  test('waits for a fresh quote while the feed is down', async () => {
    await passThrough(50_100);
    const user = await watcher({ alertAbove: 50_000 });
    stack.standIns.kis.fail('*', { code: 'OPSQ0002' });
    await passThrough(50_200);
    stack.standIns.kis.heal();
    await passThrough(50_300);
    expect(await alertedPrices(user)).toEqual([50_300]);
  });
});

describe('the inbox', () => {
  const syncFailed = { type: 'sync', broker: 'toss', linkId: randomUUID() };
  const raise = (user, alerts, at = stack.clock.now()) =>
    raiseAlerts(
      stack.db,
      alerts.map((alert, index) => ({ userId: user.id, key: `${index}`, ...alert })),
      at,
    );

  test('words each kind for its reader, and takes a key once', async () => {
    const user = await stack.signIn({ language: 'en' });
    const condition = {
      id: 'closeBelowSma60',
      metric: 'close',
      direction: 'below',
      threshold: 186.4,
      unit: 'USD',
      basis: null,
      startValue: 200,
      endDate: '2027-04-07',
      assetImpact: null,
    };
    const alerts = [
      { type: 'price', direction: 'below', level: 190, price: 189.5 },
      { type: 'dividend', exDate: '2027-01-08', amount: '0.26' },
      { type: 'dividend', exDate: '2027-01-05', amount: null },
      { type: 'condition', condition, value: 185 },
      syncFailed,
    ].map((detail) => ({ symbol: 'AAPL', detail }));
    await Promise.all([raise(user, alerts), raise(user, alerts), raise({ id: randomUUID() }, alerts)]);

    const { items } = await inboxOf(user);
    expect(items.map(({ message, explanation }) => `${message} | ${explanation}`).sort()).toEqual([
      'Apple fell below $190.00 | The price was $189.50',
      'Apple goes ex-dividend tomorrow, Jan 8 | $0.26 a share, before tax',
      'Apple has its ex-dividend date on Jan 5 | The amount is not declared yet',
      'Apple: a “wrong if” condition was met | “The price closes below $186.40” (it was $185.00)',
      'Sync with Toss Securities failed | Your holdings are unchanged. Please check the link.',
    ]);
  });

  test('pages, and marks as read only what its owner has seen', async () => {
    const [user, other] = [await stack.signIn(), await stack.signIn()];
    const earlier = new Date(stack.clock.now().getTime() - DAY_MS);
    await raise(user, Array(45).fill({ detail: syncFailed }), earlier);
    const first = await inboxOf(user);
    const second = await inboxOf(user, `?cursor=${first.next}`);
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(45);
    expect([first.unread, second.next]).toEqual([45, null]);

    const [{ id, createdAt }] = first.items;
    expect((await other.post(`/alerts/${id}/read`)).status).toBe(404);
    await other.post('/alerts/read');
    await user.post(`/alerts/${id}/read`);
    expect((await user.get('/alerts/unread')).body).toEqual({ unread: 44 });

    await raise(user, [{ key: 'later', detail: syncFailed }]);
    await user.post(`/alerts/read?upTo=${createdAt}`);
    expect((await inboxOf(user)).items.map(({ read }) => read)).toEqual([false, ...Array(29).fill(true)]);
  });
});
