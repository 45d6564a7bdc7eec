import { randomUUID } from 'node:crypto';
import { conditions } from '@wontak/api/db/schema/conversations';
import { addDays, addMonths, seoulDay } from '@wontak/rules/seoul';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { closing, debate, debateUntil, idOf } from '../support/debates';
import { stackForFile } from '../support/file-stack';
import { countQueries } from '../support/database';

const stack = await stackForFile();
const { clock, control, db, standIns } = stack;
const { kis } = standIns;
const { market } = stack.api.services;
const second = await stack.startInstance();
afterAll(() => second.stop());

const CANDLES = { KRX: 'FHKST03010100', US: 'HHDFS76240000' };
const today = () => seoulDay(clock.now());
const moveQuote = (symbol, price) => control.post('/quote', { symbol, price });
const advanceDays = (days) => control.post('/clock', { advanceDays: days });
const atSeoulTime = (time, day = today()) => clock.set(`${day}T${time}+09:00`);

/** Unlike the dev page's lever, it gives the API no last look at the old price. */
async function split(symbol, ratio) {
  kis.split(symbol, ratio);
  await market.expire(symbol);
}

async function runJobs(...names) {
  for (const name of names.length ? names : ['sweep-prices', 'check-conditions', 'follow-splits'])
    await Promise.all([stack.api, second].map(({ jobs }) => jobs.find((job) => job.name === name).run()));
}

let user;
const read = async (path) => (await user.get(path)).body;
const alerts = async () => (await read('/alerts')).items;
const followUp = (id) => read(`/conversations/${id}/follow-up`);
const states = async (id) => (await followUp(id)).conditions.map(({ state }) => state);

/** Each test starts at 14:00 in Seoul, with both markets trading that day and the next two. */
beforeEach(async () => {
  const allTrade = (day) =>
    [0, 1, 2].every((ahead) =>
      ['KRX', 'US'].every((name) => market.calendar.isTradingDay(name, addDays(day, ahead))),
    );
  do atSeoulTime('14:00', addDays(today(), 1));
  while (!allTrade(today()));
  user = await stack.signIn();
});

afterEach(async () => {
  kis.heal();
  vi.restoreAllMocks();
  await db.execute('delete from users');
  expect(stack.logLines.filter((line) => line.includes(' not checked'))).toEqual([]);
});

/** A finished debate with these conditions in place of the moderator's. `share` is of the price at the debate. */
async function debateWith(symbol, wanted, start = () => debate(user, { symbol })) {
  const stream = await start();
  const [id, { price, currency }] = [idOf(stream), stream.events[0].quote];
  await db.delete(conditions).where(eq(conditions.conversationId, id));
  await db.insert(conditions).values(
    wanted.map(({ share, ...fields }, position) => ({
      conversationId: id,
      id: `condition${position}`,
      position,
      symbol,
      metric: 'close',
      direction: share > 1 ? 'above' : 'below',
      threshold: Math.round(price * share),
      unit: currency,
      startValue: price,
      endDate: addDays(today(), 14),
      ...fields,
    })),
  );
  await moveQuote(symbol, price);
  return { id, price };
}

describe('a price condition', () => {
  test('is met by a final close and nothing else, with one alert from two instances and repeated runs', async () => {
    const { id, price } = await debateWith('005930', [{ share: 0.9 }, { share: 0.85 }, { share: 1.2 }]);
    await moveQuote('005930', price * 0.8);
    await runJobs();
    await moveQuote('005930', price);
    await advanceDays(1);
    await moveQuote('005930', price * 0.8);
    atSeoulTime('15:35');
    await runJobs();
    expect(await alerts()).toEqual([]);

    atSeoulTime('15:51');
    await runJobs();
    await runJobs();
    const reading = { date: today(), value: price * 0.8 };
    const met = [{ state: 'met', reading }, { state: 'met', reading }, { state: 'watching' }];
    expect(await alerts()).toMatchObject([{ type: 'condition', conversationId: id, read: false }]);
    expect((await read(`/conversations/${id}`)).conclusion.conditions).toMatchObject(met);
    expect((await read('/conversations')).items).toMatchObject([
      { conditions: met, changeSince: expect.closeTo(-20) },
    ]);
    expect(await followUp(id)).toMatchObject({
      priceThen: price,
      latest: { price: price * 0.8 },
      index: { code: 'KOSPI' },
    });
  });

  test('is met by a close that the price has since come back from, and is on Home until it is seen', async () => {
    const { id, price } = await debateWith('AAPL', [{ share: 1.05 }]);
    const day = today();
    await moveQuote('AAPL', Math.round(price * 1.1));
    await advanceDays(1);
    await moveQuote('AAPL', price);
    await advanceDays(20);
    await runJobs();
    expect((await followUp(id)).conditions).toMatchObject([{ state: 'met', reading: { date: day } }]);

    const stranger = await stack.signIn();
    expect((await stranger.get(`/conversations/${id}/follow-up`)).status).toBe(404);
    expect((await stranger.post(`/conversations/${id}/seen`)).status).toBe(404);
    expect((await stranger.get('/revisits')).body).toEqual([]);
    expect(await read('/revisits')).toMatchObject([{ conversationId: id, stock: { symbol: 'AAPL' } }]);
    await user.post(`/conversations/${id}/seen`);
    expect(await read('/revisits')).toEqual([]);
    expect(await alerts()).toMatchObject([{ read: true }]);
  });

  test('is held only once data covers its period, whatever the price did afterwards', async () => {
    const { id, price } = await debateWith('000660', [{ share: 0.9 }]);
    await advanceDays(18);
    await moveQuote('000660', price * 0.8);
    await advanceDays(7);
    kis.fail(CANDLES.KRX, { code: 'OPSQ2001' });
    await runJobs('check-conditions');
    expect(await states(id)).toEqual(['unchecked']);

    kis.heal();
    await advanceDays(1);
    await runJobs();
    expect((await followUp(id)).conditions).toMatchObject([{ state: 'held', reading: { value: price } }]);
    expect(await alerts()).toEqual([]);
  });

  test('of a debate that got no receipt is neither checked nor shown', async () => {
    const { id, price } = await debateWith('MSFT', [{ share: 0.9 }], () =>
      debateUntil(user, closing, { symbol: 'MSFT' }),
    );
    await debateWith('DIS', [{ share: 0.5 }]);
    await moveQuote('MSFT', price / 2);
    await advanceDays(1);
    await runJobs();
    expect(await alerts()).toEqual([]);
    expect((await user.get(`/conversations/${id}/follow-up`)).status).toBe(404);
    expect((await read('/conversations?symbol=MSFT')).items).toMatchObject([
      { conditions: [], changeSince: null },
    ]);
  });

  test('costs two calls a stock a session, and History costs none', async () => {
    const queries = () => countQueries(db, () => read('/conversations'));
    await debateWith('035420', [{ share: 0.5 }]);
    const forOne = await queries();
    await debateWith('035420', [{ share: 0.5 }]);
    await debateWith('035420', [{ share: 0.5 }]);
    expect(await queries()).toBe(forOne);

    await advanceDays(1);
    kis.calls.length = 0;
    await read('/conversations');
    expect(kis.calls).toEqual([]);
    await stack.runJob('check-conditions');
    atSeoulTime('15:00');
    await stack.runJob('check-conditions');
    expect(kis.calls.filter(({ trId }) => trId === CANDLES.KRX)).toHaveLength(2);
  });
});

test('a condition on results is settled by the next quarter alone, and unchecked if that lacks the figure', async () => {
  const onResults = { unit: 'percent', startValue: 30, endDate: addDays(today(), 5) };
  const { id } = await debateWith('GOOGL', [
    { ...onResults, metric: 'operatingMargin', threshold: 25 },
    { ...onResults, metric: 'operatingMargin', threshold: 20 },
    { ...onResults, metric: 'revenueGrowth', threshold: 0 },
  ]);
  await runJobs();
  expect(await states(id)).toEqual(['watching', 'watching', 'watching']);

  const statements = await market.statements(await market.stock('GOOGL'));
  const quarter = (months, operatingProfit) => ({
    end: addMonths(statements.quarters.at(-1).end, months),
    revenue: 10_000,
    operatingProfit,
    netIncome: null,
  });
  vi.spyOn(market, 'statements').mockResolvedValue({
    ...statements,
    quarters: [quarter(3, 1996), quarter(6, 0)],
  });
  await advanceDays(9);
  await stack.runJob('check-conditions');
  expect(await states(id)).toEqual(['met', 'held', 'unchecked']);
  expect(await alerts()).toMatchObject([{ detail: { value: 20, condition: { threshold: 25 } } }]);
});

describe('a split', () => {
  const hold = async (symbol, quantity, avgCost, id = randomUUID(), note = '') => {
    const { market: name, currency } = await market.stock(symbol);
    await user.put(`/holdings/${id}`, { symbol, market: name, currency, quantity, avgCost, note });
    return id;
  };
  const levels = async () =>
    (await read('/watchlist')).items.map((item) => [item.alertBelow, item.alertAbove]);

  test.for([
    ['overnight', 'META', 600, 10],
    ['in reverse', 'INTC', 30, 0.2],
    ['during the session', '035720', 50_000, 5],
    ['as a bonus issue', '005380', 240_000, 1.2],
  ])('%s raises no alert, and levels and thresholds follow it once', async ([, symbol, price, ratio]) => {
    await moveQuote(symbol, price);
    await advanceDays(1);
    const { id } = await debateWith(symbol, [{ share: 0.9 }, { share: 1.1 }]);
    const [below, above] = [Math.round(price * 0.9), Math.round(price * 1.1)];
    await user.put(`/watchlist/${symbol}`, { alertBelow: below, alertAbove: above });

    await split(symbol, ratio);
    await runJobs();
    await advanceDays(1);
    await runJobs();
    expect(await alerts()).toEqual([]);
    expect(await levels()).toEqual([[`${below / ratio}`, `${above / ratio}`]]);
    const moved = [below, above].map((level) => ({ state: 'watching', threshold: level / ratio }));
    expect(await followUp(id)).toMatchObject({
      priceThen: price / ratio,
      conditions: moved,
      splits: [{ ratio }],
    });
    expect((await read('/conversations')).items).toMatchObject([{ conditions: moved, changeSince: 0 }]);

    await moveQuote(symbol, (price * 0.88) / ratio);
    await advanceDays(1);
    await runJobs();
    expect((await alerts()).map(({ type }) => type).sort()).toEqual(['condition', 'price']);
    expect((await followUp(id)).conditions[0].reading.value).toBeCloseTo((price * 0.88) / ratio);
  });

  test('holds the alert while it cannot be told from a crash, and a crash then gets its alert', async () => {
    for (const symbol of ['AMD', 'TSLA']) {
      await moveQuote(symbol, 200);
      await user.put(`/watchlist/${symbol}`, { alertBelow: 150 });
    }
    await advanceDays(1);
    await runJobs();
    await split('AMD', 2);
    await moveQuote('TSLA', 100);
    kis.fail(CANDLES.US, { code: 'OPSQ2001' });
    await stack.runJob('sweep-prices');
    expect(await alerts()).toEqual([]);

    kis.heal();
    await advanceDays(1);
    await runJobs();
    expect(await alerts()).toMatchObject([{ type: 'price', symbol: 'TSLA' }]);
    expect(await levels()).toEqual([
      ['75', null],
      ['150', null],
    ]);
  });

  test('leaves alone what was entered in the new shares before anyone had noticed it', async () => {
    await moveQuote('AMZN', 200);
    await advanceDays(1);
    await split('AMZN', 4);
    await user.put('/watchlist/AMZN', { alertAbove: 60 });
    await hold('AMZN', 4, 49);
    const { id } = await debateWith('AMZN', [{ share: 1.1 }]);
    await runJobs();
    expect(await levels()).toEqual([[null, '60']]);
    expect(await followUp(id)).toMatchObject({ priceThen: 50, splits: [] });
    expect(await read('/split-offers')).toEqual([]);
  });

  test('is offered to each older row until it is accepted, dismissed or put right by hand', async () => {
    const [accepted, dismissed, edited] = [
      await hold('NFLX', 1, '631.60'),
      await hold('NFLX', 2, 500),
      await hold('NFLX', 3, 500),
    ];
    await split('NFLX', 10);
    await advanceDays(2);
    await user.put(`/holdings/${accepted}/note`, { note: 'before it was noticed' });
    await runJobs();
    await hold('NFLX', '1', '631.6', accepted, 'and after');
    await hold('NFLX', 30, 50, edited);
    await user.post(`/holdings/${dismissed}/split`, { accept: false });
    expect(await read('/split-offers')).toMatchObject([
      { holdingId: accepted, ratio: 10, after: { quantity: '10', avgCost: '63.16' } },
    ]);

    const stranger = await stack.signIn();
    expect((await stranger.get('/split-offers')).body).toEqual([]);
    expect((await stranger.post(`/holdings/${accepted}/split`, { accept: true })).status).toBe(404);
    await Promise.all([1, 2].map(() => user.post(`/holdings/${accepted}/split`, { accept: true })));
    await advanceDays(1);
    await runJobs();
    const { holdings } = await read('/portfolio');
    const row = (id) => holdings.find((holding) => holding.id === id);
    expect(row(accepted)).toMatchObject({ quantity: '10', avgCost: '63.16', note: 'and after' });
    expect(row(dismissed)).toMatchObject({ quantity: '2', avgCost: '500' });
    expect(await read('/split-offers')).toEqual([]);
  });

  test('adds to an unanswered offer, which keeps Korean shares whole', async () => {
    await hold('000270', 10, 90_000);
    for (const ratio of [2, 1 / 3]) {
      await advanceDays(1);
      await split('000270', ratio);
      await stack.runJob('follow-splits');
    }
    expect(await read('/split-offers')).toMatchObject([{ after: { quantity: '6', avgCost: '135000' } }]);
  });

  test.for(['KO', '105560'])('does not inflate the dividend yield of %s', async (symbol) => {
    const dividendYield = async () =>
      (await debate(user, { symbol })).events[0].facts.find(({ id }) => id === 'dividendYield').value;
    const before = await dividendYield();
    await split(symbol, 2);
    expect(await dividendYield()).toBeCloseTo(before, 1);
  });
});
