import { alerts } from '@wontak/api/db/schema/alerts';
import { watchItems } from '@wontak/api/db/schema/watchlist';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { stackForFile } from '../support/file-stack';
import { hold } from '../support/member';

const stack = await stackForFile();
const { kis } = stack.standIns;

async function investor({ held = [], watched = [] }) {
  const user = await stack.signIn();
  for (const [symbol, quantity] of held) await hold(user, symbol, { quantity });
  for (const symbol of watched)
    await stack.db.insert(watchItems).values({ userId: user.id, symbol, levelsSetAt: stack.clock.now() });
  return user;
}

const settledMonth = (user, month) =>
  vi.waitFor(
    async () => {
      const { body } = await user.get(`/dividends?month=${month}`);
      expect(body.stocks.pending).toBe(0);
      return body;
    },
    { timeout: 20_000 },
  );

const remindersOf = (user) => stack.db.select().from(alerts).where(eq(alerts.userId, user.id));

test("a Korean dividend goes ex by the trading calendar, and shows in both of its months at today's quantity", async () => {
  const { market } = stack.api.services;
  const records = await market.dividendsOfEach(await market.search('0'));
  const { symbol } = records.find(({ dividends }) =>
    dividends.some(({ recordDate }) => recordDate === '2026-12-31'),
  ).stock;
  const user = await investor({
    held: [
      [symbol, '20'],
      ['O', '0.1'],
      ['O', '0.2'],
    ],
    watched: [symbol, 'JEPI'],
  });

  const yearEnd = { symbol, exDate: '2026-12-29', payDate: '2027-02-01', quantity: '20' };
  const december = await settledMonth(user, '2026-12');
  expect(december).toMatchObject({ stocks: { total: 3, unavailable: 0 }, usdKrw: { rate: 1400 } });
  expect(december.events.filter((event) => event.symbol === symbol)).toMatchObject([yearEnd]);
  expect(december.events).toContainEqual(expect.objectContaining({ symbol: 'O', quantity: '0.3' }));
  expect(december.events).toContainEqual(expect.objectContaining({ symbol: 'JEPI', quantity: null }));
  expect((await settledMonth(user, '2027-02')).events).toContainEqual(expect.objectContaining(yearEnd));

  const undeclared = (await settledMonth(user, '2027-03')).events.find((event) => event.symbol === symbol);
  expect(undeclared).toMatchObject({ exDate: '2027-03-30', payDate: null, amount: null });
  expect((await settledMonth(await stack.signIn(), '2026-12')).events).toEqual([]);
});

test('a month out of reach has no events, and a malformed one is refused', async () => {
  const user = await investor({ watched: ['O'] });
  expect(await settledMonth(user, '2025-12')).toMatchObject({
    reach: { from: '2026-01', to: '2027-06' },
    events: [],
  });
  expect((await settledMonth(user, '2026-01')).events).not.toEqual([]);
  expect((await user.get('/dividends?month=2027-13')).status).toBe(400);
});

test('stocks that the feed fails on, or is slow about, are counted while the others show', async () => {
  const user = await investor({ watched: ['O', 'TLT'] });
  kis.fail('*', { code: 'OPSQ2001' });
  const failed = await settledMonth(user, '2027-01');
  expect(failed.stocks).toEqual({ total: 2, pending: 0, unavailable: 1 });
  expect(new Set(failed.events.map(({ symbol }) => symbol))).toEqual(new Set(['O']));
  kis.heal();

  const cold = ['AAPL', 'MSFT', 'NVDA', 'KO', 'JPM', 'LLY', 'SPY', 'QQQ', 'VOO', 'SCHD', 'AVGO', 'META'];
  const collector = await investor({ watched: [...cold, 'O'] });
  kis.stall('*');
  const { body: early } = await collector.get('/dividends');
  kis.heal();
  expect(early.stocks).toEqual({ total: 13, pending: 12, unavailable: 0 });
  expect(early.events).toEqual(failed.events);
  expect((await settledMonth(collector, '2027-01')).events.length).toBeGreaterThan(early.events.length);
});

test("a US ex-date raises one reminder a user, on Seoul's eve and not again on Los Angeles's", async () => {
  const users = [
    await investor({
      held: [
        ['O', '1'],
        ['O', '2'],
      ],
      watched: ['O'],
    }),
    await investor({ watched: ['O'] }),
  ];
  const bystander = await investor({ watched: ['TSLA'] });
  const { events } = await settledMonth(users[0], '2027-02');
  const { exDate, amount } = events.find((event) => event.exDate.startsWith('2027-02'));
  const run = () => stack.runJob('remind-of-ex-dates');

  stack.clock.set(`${exDate}T08:30+09:00`);
  stack.clock.advanceDays(-2);
  await run();
  expect(await remindersOf(users[0])).toEqual([]);

  stack.clock.advanceDays(1);
  const callsBefore = kis.calls.length;
  await Promise.all([run(), run()]);
  await run();
  expect(kis.calls.slice(callsBefore).filter(({ query }) => query.SYMB === 'O')).toHaveLength(1);

  stack.clock.set(`${exDate}T19:30-08:00`);
  stack.clock.advanceDays(-1);
  await run();
  for (const user of users)
    expect(await remindersOf(user)).toMatchObject([
      { symbol: 'O', detail: { type: 'dividend', exDate, amount } },
    ]);
  expect(await remindersOf(bystander)).toEqual([]);
});

test("an amount from before a split is restated in today's shares", async () => {
  const user = await investor({ held: [['O', '10']] });
  const amountInDecember = async () => (await settledMonth(user, '2026-12')).events[0].amount;
  expect(await amountInDecember()).toBe('0.27');
  await stack.control.post('/split', { symbol: 'O', ratio: 10 });
  stack.clock.advanceDays(4);
  await stack.runJob('follow-splits');
  expect(await amountInDecember()).toBe('0.027');

  // No job records this one, and by the time anyone holds the stock it is half a year old.
  await stack.control.post('/split', { symbol: 'JEPI', ratio: 2 });
  stack.clock.advanceDays(180);
  const latecomer = await investor({ held: [['JEPI', '10']] });
  expect((await settledMonth(latecomer, '2026-12')).events[0].amount).toBe('0.19');
});
