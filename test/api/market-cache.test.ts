import { randomUUID } from 'node:crypto';
import { createFeedCache } from '@wontak/api/features/market/cache/feed-cache';
import { inGroupsOf } from '@wontak/api/lib/in-groups';
import { HOUR_MS, MINUTE_MS } from '@wontak/rules/seoul';
import { expect, test, vi } from 'vitest';
import { stackForFile } from '../support/file-stack';
import { countQueries } from '../support/database';
import { latch } from '../support/waiting';

const stack = await stackForFile();

let now = stack.clock.now().getTime();
const clock = { now: () => new Date(now) };
const newInstance = () =>
  createFeedCache({ ...stack.api.services, clock }, { interactive: 'interactive', background: 'background' });

/** Its values last an hour, and tell which call fetched them. */
function newFeed() {
  const name = randomUUID();
  const fetch = vi.fn(async (_, subjects) => subjects.map(() => fetch.mock.calls.length));
  return {
    key: (subject) => `${name}:${subject}`,
    batches: (subjects) => inGroupsOf(30, subjects),
    fetch,
    freshUntil: (_, fetchedAt) => new Date(fetchedAt.getTime() + HOUR_MS),
  };
}

/** Resolves, once the feed's next call is made, with the function that answers it. */
const holdNextCall = (feed) =>
  new Promise((called) => feed.fetch.mockImplementationOnce(() => new Promise((answer) => called(answer))));

const numbers = (length) => Array.from({ length }, (_, number) => number);

test('300 readers at once cost one call and two queries, and a second instance no call', async () => {
  const [cache, feed] = [newInstance(), newFeed()];
  expect(await countQueries(stack.db, () => Promise.all(numbers(300).map(() => cache.read(feed, 'a'))))).toBe(
    2,
  );
  expect(await newInstance().read(feed, 'a')).toMatchObject({ value: 1, stale: false });
  expect(feed.fetch).toHaveBeenCalledOnce();
});

test('1,000 subjects take two queries cold, one on another instance, and none warm', async () => {
  const [cache, feed] = [newInstance(), newFeed()];
  expect(await countQueries(stack.db, () => cache.readMany(feed, numbers(1000)))).toBe(2);
  expect(await countQueries(stack.db, () => newInstance().readMany(feed, numbers(1000)))).toBe(1);
  expect(await countQueries(stack.db, () => cache.readMany(feed, numbers(1000)))).toBe(0);
});

test("one user's long list holds up nobody else's stock, even one that is on the list", async () => {
  const [cache, feed] = [newInstance(), newFeed()];
  const listAnswer = latch();
  feed.fetch.mockImplementation(async (_, subjects) =>
    subjects.length > 1 ? listAnswer.opened.then(() => subjects) : subjects,
  );
  const list = cache.readMany(feed, numbers(1000));
  await vi.waitFor(() => expect(feed.fetch).toHaveBeenCalled(), 10_000);
  expect(feed.fetch).toHaveBeenCalledTimes(2);
  expect(await cache.read(feed, 999)).toMatchObject({ value: 999, stale: false });

  listAnswer.open();
  expect((await list).map(({ value }) => value)).toEqual(numbers(1000));
});

test("a user's many requests go to the feed three at a time, and another user's does not wait", async () => {
  const [eager, other] = [await stack.signIn(), await stack.signIn()];
  const answer = latch();
  const longCloses = vi
    .spyOn(stack.api.services.market, 'longCloses')
    .mockReturnValue(answer.opened.then(() => []));
  const requests = numbers(10).map(() => eager.get('/stocks/005930/closes?span=3y'));
  await vi.waitFor(() => expect(longCloses.mock.calls.length).toBeGreaterThanOrEqual(3), 10_000);
  expect((await other.get('/stocks/AAPL/closes')).status).toBe(200);
  const underWay = longCloses.mock.calls.length;

  answer.open();
  expect((await Promise.all(requests)).map(({ status }) => status)).toEqual(Array(10).fill(200));
  expect(underWay).toBe(3);
});

test('a failed batch costs only its own subjects', async () => {
  const feed = newFeed();
  feed.fetch.mockRejectedValueOnce(new Error('down'));
  const values = await newInstance().readMany(feed, numbers(70));
  expect(values.filter(Boolean)).toHaveLength(40);
});

test('a failing feed gives the last value with its time, and is asked less and less often', async () => {
  const [cache, feed] = [newInstance(), newFeed()];
  const { fetchedAt } = await cache.read(feed, 'a');
  now += HOUR_MS;
  feed.fetch.mockClear().mockRejectedValue(new Error('down'));
  for (let second = 0; second < 60; second++, now += 1000)
    expect(await cache.read(feed, 'a')).toEqual({ value: 1, fetchedAt, stale: true });
  expect(feed.fetch).toHaveBeenCalledTimes(5);

  now += MINUTE_MS;
  feed.fetch.mockResolvedValue(['healed']);
  expect(await cache.read(feed, 'a')).toMatchObject({ value: 'healed', stale: false });
});

test('with nothing cached a failure is a refusal, and a retry goes straight to the feed', async () => {
  const [cache, feed] = [newInstance(), newFeed()];
  feed.fetch.mockRejectedValueOnce(new Error('down'));
  await expect(cache.read(feed, 'a')).rejects.toMatchObject({ status: 503, code: 'market_unavailable' });
  expect(await cache.read(feed, 'a')).toMatchObject({ value: 2 });
});

test('a subject that the feed does not know is not asked for again at once', async () => {
  const [cache, feed] = [newInstance(), newFeed()];
  feed.fetch.mockResolvedValue([undefined]);
  expect(await cache.readMany(feed, ['a'])).toEqual([undefined]);
  await cache.readMany(feed, ['a']);
  expect(feed.fetch).toHaveBeenCalledOnce();
});

test('a slow feed gives the last value, and its late reply serves the next reader', async () => {
  const [cache, feed] = [newInstance(), newFeed()];
  await cache.read(feed, 'a');
  now += HOUR_MS;
  const held = holdNextCall(feed);
  expect(await cache.read(feed, 'a', { waitMs: 1 })).toMatchObject({ value: 1, stale: true });
  (await held)(['late']);
  expect(await cache.read(feed, 'a')).toMatchObject({ value: 'late', stale: false });
});

test("a user does not wait behind a job's call", async () => {
  const [cache, feed] = [newInstance(), newFeed()];
  const held = holdNextCall(feed);
  const sweep = cache.read(feed, 'a', { background: true });
  const answer = await held;
  expect(await cache.read(feed, 'a')).toMatchObject({ value: 2 });
  expect(feed.fetch.mock.calls.map(([source]) => source)).toEqual(['background', 'interactive']);
  answer([3]);
  await sweep;
});

test('expiring a key also expires the reply that was on its way', async () => {
  const [cache, feed] = [newInstance(), newFeed()];
  const held = holdNextCall(feed);
  const reading = cache.read(feed, 'a');
  const answer = await held;
  const expiring = cache.expire([feed.key('a')]);
  answer(['old']);
  await Promise.all([reading, expiring]);
  expect(await newInstance().read(feed, 'a')).toMatchObject({ value: 2, stale: false });
});

test('a value from the future is not fresh once the clock is set back', async () => {
  const [cache, feed] = [newInstance(), newFeed()];
  await cache.read(feed, 'a');
  now -= HOUR_MS;
  expect(await cache.read(feed, 'a')).toMatchObject({ value: 2, stale: false });
});
