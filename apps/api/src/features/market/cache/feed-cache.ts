import { MINUTE_MS } from '@wontak/rules/seoul';
import pLimit from 'p-limit';
import type { Core } from '../../../core';
import type { MarketSource, MarketSources } from '../../../integrations/kis/market-source';
import { waitAtMost } from '../../../lib/wait-at-most';
import { marketUnavailable } from '../refusals';
import { createBackOff } from './back-off';
import { createEntryStore, type Entry } from './entry-store';
import { createFlights } from './flights';

const USER_WAIT_MS = 1500;
/** With no last value to fall back on. The app gives up after 15 seconds. */
const USER_FIRST_WAIT_MS = 12_000;
const JOB_WAIT_MS = 10 * MINUTE_MS;
/** Sent all at once, the calls for one large portfolio would fill the users' queue for ten seconds. */
const LONG_LISTS = { over: 60, batchesAtOnce: 2 };
/** One user's long list must fill neither the users' queue (`urgent`) nor the jobs'. */
const AT_HAND = { urgent: 8, underWay: 40, waitMs: 600 };
/** An entry from further in the future was fetched before the clock was set back. */
const CLOCK_SKEW_MS = 5000;

/** One kind of data, and how it is fetched and kept. */
export interface Feed<Subject, Value> {
  key(subject: Subject): string;
  /** The values in the subjects' order: undefined for one that the provider does not know. */
  fetch(source: MarketSource, subjects: Subject[]): Promise<(Value | undefined)[]>;
  freshUntil(subject: Subject, fetchedAt: Date): Date;
  /** Groups that arrive, fail and expire together. Left out, each subject is on its own. */
  batches?(subjects: Subject[]): Subject[][];
}

export interface ReadOptions {
  /** For jobs: users' calls go first, and a slow feed is waited for. */
  background?: boolean;
  /** How long to wait for the feed before settling for the last value. */
  waitMs?: number;
  /** How long to wait when there is no last value. */
  firstWaitMs?: number;
  /** Also renews what would expire within this time. */
  aheadMs?: number;
}

interface Cached<Value> {
  value: Value;
  fetchedAt: Date;
  /** Expired, and the feed did not renew it in time. */
  stale: boolean;
}

const createLane = (source: MarketSource, batchesAtOnce = Infinity) => ({
  source,
  inTurn: pLimit(batchesAtOnce),
  fetching: createFlights(),
  unsaved: createFlights(),
});
type Lane = ReturnType<typeof createLane>;

export function createFeedCache(core: Core, sources: MarketSources) {
  const { clock, log } = core;
  const store = createEntryStore(core);
  const backOff = createBackOff(clock);
  // Kept apart, so that a debate never waits on a call that is queued behind a long list's or a job's.
  const lanes = {
    interactive: createLane(sources.interactive),
    longLists: createLane(sources.interactive, LONG_LISTS.batchesAtOnce),
    background: createLane(sources.background),
  };

  const isFresh = (entry: Entry | undefined, at: number, now: number) =>
    entry !== undefined && at < entry.freshUntil.getTime() && entry.fetchedAt.getTime() < now + CLOCK_SKEW_MS;

  async function fetchBatch<Subject>(feed: Feed<Subject, unknown>, source: MarketSource, batch: Subject[]) {
    try {
      const values = await feed.fetch(source, batch);
      const fetchedAt = clock.now();
      let freshUntil: Date | undefined;
      return batch.flatMap((subject, position) => {
        const [key, value] = [feed.key(subject), values[position]];
        if (value === undefined) {
          backOff.unknownToFeed(key);
          return [];
        }
        freshUntil ??= feed.freshUntil(subject, fetchedAt);
        const entry = { key, value, fetchedAt, freshUntil };
        backOff.clear(key);
        store.hold(entry);
        return [entry];
      });
    } catch (error) {
      const keys = batch.map(feed.key);
      log.warn({ error, key: keys[0], count: keys.length }, 'market feed failed');
      for (const key of keys) backOff.failed(key, { hasLastValue: Boolean(store.held(key)) });
      return [];
    }
  }

  /** Never rejects. However many batches there are, they are written in one query. */
  async function renew<Subject>(feed: Feed<Subject, unknown>, subjects: Subject[], lane: Lane) {
    const arrivals = (feed.batches?.(subjects) ?? subjects.map((subject) => [subject])).map((batch) => {
      const arrival = lane.inTurn(() => fetchBatch(feed, lane.source, batch));
      lane.fetching.add(batch.map(feed.key), arrival);
      return arrival;
    });
    const saved = Promise.all(arrivals)
      .then((batches) => store.share(batches.flat()))
      .catch((error: unknown) => log.warn({ error }, 'market cache not saved'));
    lane.unsaved.add(subjects.map(feed.key), saved);
    await saved;
  }

  async function catchUp<Subject>(feed: Feed<Subject, unknown>, subjects: Subject[], options: ReadOptions) {
    const { background, waitMs = background ? JOB_WAIT_MS : USER_WAIT_MS, aheadMs = 0 } = options;
    let now = clock.now().getTime();
    const isExpired = (subject: Subject) => !isFresh(store.held(feed.key(subject)), now + aheadMs, now);

    const expired = subjects.filter(isExpired);
    if (!expired.length) return;
    const usersLane = subjects.length > LONG_LISTS.over ? lanes.longLists : lanes.interactive;
    const lane = background ? lanes.background : usersLane;
    const flights = lane.fetching;
    await store.recall(expired.map(feed.key).filter((key) => !flights.has(key)));

    now = clock.now().getTime();
    const due = expired.filter((subject) => isExpired(subject) && !backOff.isResting(feed.key(subject), now));
    const keys = due.map(feed.key);
    const neverSeen = keys.filter((key) => !store.held(key));
    const renewal = renew(
      feed,
      due.filter((subject) => !flights.has(feed.key(subject))),
      lane,
    );
    await Promise.all([
      waitAtMost(waitMs, Promise.all([renewal, flights.landed(keys)])),
      waitAtMost(options.firstWaitMs ?? USER_FIRST_WAIT_MS, flights.landed(neverSeen)),
    ]);
  }

  /** In the subjects' order: undefined where no value has ever been known. Subjects must be distinct. */
  async function readMany<Subject, Value>(
    feed: Feed<Subject, Value>,
    subjects: Subject[],
    options: ReadOptions = {},
  ): Promise<(Cached<Value> | undefined)[]> {
    const askedAt = clock.now().getTime();
    await catchUp(feed, subjects, options);
    const now = clock.now().getTime();
    return subjects.map((subject) => {
      const entry = store.held(feed.key(subject)) as Entry<Value> | undefined;
      return (
        entry && { value: entry.value, fetchedAt: entry.fetchedAt, stale: !isFresh(entry, askedAt, now) }
      );
    });
  }

  /** Answers soon with what there is, and fetches the next part of the rest. Ask again while any is `pending`. */
  async function readAtHand<Subject, Value>(feed: Feed<Subject, Value>, subjects: Subject[]) {
    const now = clock.now().getTime();
    const isExpired = (subject: Subject) =>
      !isFresh(store.held(feed.key(subject)), now, clock.now().getTime());
    const hasFailed = (subject: Subject) => backOff.hasFailed(feed.key(subject));
    const isUnderWay = (subject: Subject) =>
      Object.values(lanes).some(({ fetching }) => fetching.has(feed.key(subject)));

    await store.recall(subjects.filter(isExpired).map(feed.key));
    const underWay = subjects.filter(isUnderWay).length;
    const next = subjects
      .filter((subject) => isExpired(subject) && !isUnderWay(subject))
      .sort((a, b) => Number(hasFailed(a)) - Number(hasFailed(b)))
      .slice(0, Math.max(0, AT_HAND.underWay - underWay));
    const urgent = next.splice(0, underWay ? 0 : AT_HAND.urgent);
    await Promise.all([
      catchUp(feed, urgent, { waitMs: 0, firstWaitMs: AT_HAND.waitMs }),
      catchUp(feed, next, { background: true, waitMs: 0, firstWaitMs: 0 }),
    ]);
    return subjects.map((subject) => ({
      subject,
      entry: store.held(feed.key(subject)) as Entry<Value> | undefined,
      pending: isExpired(subject) && !hasFailed(subject),
    }));
  }

  return {
    readMany,
    readAtHand,

    async read<Subject, Value>(feed: Feed<Subject, Value>, subject: Subject, options?: ReadOptions) {
      const [cached] = await readMany(feed, [subject], options);
      if (!cached) throw marketUnavailable();
      return cached;
    },

    async expire(keys: string[]) {
      // A reply already on its way would otherwise be taken for a new one.
      await Promise.all(Object.values(lanes).map(({ unsaved }) => unsaved.landed(keys)));
      await store.expire(keys);
      keys.forEach(backOff.clear);
    },
  };
}

export type FeedCache = ReturnType<typeof createFeedCache>;

/** The `fetch` of a feed whose provider takes one subject a call. */
export const oneByOne =
  <Subject, Value>(fetchOne: (source: MarketSource, subject: Subject) => Promise<Value | undefined>) =>
  (source: MarketSource, subjects: Subject[]) =>
    Promise.all(subjects.map((subject) => fetchOne(source, subject)));
