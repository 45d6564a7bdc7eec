import type { Market } from '@wontak/contracts/common';
import { ForeignCurrency, IndexCode } from '@wontak/contracts/market';
import { HOUR_MS, MINUTE_MS, nextSeoulDayStart, seoulDay } from '@wontak/rules/seoul';
import type { Clock } from '../../clock';
import type { LevelSeries } from '../../integrations/kis/market-source';
import { oncePer } from '../../lib/memoize';
import { oneByOne, type Feed, type FeedCache, type ReadOptions } from './cache/feed-cache';
import { sessionExpiry, type Lifetimes } from './cache/freshness';
import type { TradingCalendar } from './calendar/trading-calendar';
import { completedOnly, daysAround, HISTORY_DAYS } from './daily-series';

/** Long enough to hold a session across any run of holidays. */
const RECENT_DAYS = 14;

const indexMarket: Record<IndexCode, Market> = { KOSPI: 'KRX', KOSDAQ: 'KRX', SP500: 'US', NASDAQ: 'US' };

export type DatedLevels = LevelSeries & { asOf: string; stale: boolean };

const joinedTo = oncePer((year: LevelSeries) =>
  oncePer(({ closes: recent }: LevelSeries) => [
    ...year.closes.filter(({ date }) => !recent[0] || date < recent[0].date),
    ...recent,
  ]),
);

/** Indices and exchange rates. A year of closes takes several calls, so the level is renewed apart from it. */
export function createLevels(cache: FeedCache, calendar: TradingCalendar, clock: Clock) {
  const indexFeed = (days: number, lifetimes?: Lifetimes): Feed<IndexCode, LevelSeries> => ({
    key: (code) => `index:${code}:${days}`,
    fetch: oneByOne(async (source, code) => {
      const now = clock.now();
      const series = await source.index(code, daysAround(now, days));
      return { ...series, closes: completedOnly(calendar, indexMarket[code], now, series.closes) };
    }),
    freshUntil: (code, fetchedAt) => sessionExpiry(calendar, indexMarket[code], fetchedAt, lifetimes),
  });

  // Currencies trade around the clock, so their day ends with Seoul's.
  const rateFeed = (days: number, lifetimeMs: number): Feed<ForeignCurrency, LevelSeries> => ({
    key: (currency) => `rate:${currency}:${days}`,
    fetch: oneByOne(async (source, currency) => {
      const now = clock.now();
      const series = await source.exchangeRate(currency, daysAround(now, days));
      const today = seoulDay(now);
      return { ...series, closes: series.closes.filter(({ date }) => date < today) };
    }),
    freshUntil: (_, fetchedAt) =>
      new Date(Math.min(fetchedAt.getTime() + lifetimeMs, nextSeoulDayStart(fetchedAt).getTime())),
  });

  const reader =
    <Code>(
      recent: Feed<Code, LevelSeries>,
      history: Feed<Code, LevelSeries>,
      asOf: (code: Code, fetchedAt: Date) => Date,
    ) =>
    async (code: Code, options?: ReadOptions): Promise<DatedLevels> => {
      const [{ value, fetchedAt, stale }, [year]] = await Promise.all([
        cache.read(recent, code, options),
        cache.readMany(history, [code], options),
      ]);
      const closes = year ? joinedTo(year.value)(value) : value.closes;
      return { ...value, closes, asOf: asOf(code, fetchedAt).toISOString(), stale };
    };

  const index = reader(
    indexFeed(RECENT_DAYS, { regular: 1.5 * MINUTE_MS }),
    indexFeed(HISTORY_DAYS),
    (code, fetchedAt) =>
      calendar.session(indexMarket[code], fetchedAt) === 'regular'
        ? fetchedAt
        : calendar.lastCompletedSession(indexMarket[code], fetchedAt).closedAt,
  );
  const recentRates = rateFeed(RECENT_DAYS, 5.5 * MINUTE_MS);
  const exchangeRate = reader(recentRates, rateFeed(HISTORY_DAYS, 8 * HOUR_MS), (_, fetchedAt) => fetchedAt);

  /** Without the year of closes, so it costs one call at most. */
  async function latestRate(currency: ForeignCurrency, options?: ReadOptions): Promise<DatedLevels> {
    const { value, fetchedAt, stale } = await cache.read(recentRates, currency, options);
    return { ...value, asOf: fetchedAt.toISOString(), stale };
  }

  /** The cache has logged whatever fails here. */
  async function fetchAll(currencies: ForeignCurrency[], options: ReadOptions) {
    await Promise.allSettled([
      ...IndexCode.options.map((code) => index(code, options)),
      // Only the dollar's past is ever read.
      ...currencies.map((currency) => (currency === 'USD' ? exchangeRate : latestRate)(currency, options)),
    ]);
  }

  return {
    index,
    exchangeRate,
    latestRate,
    /** Waits only for what a debate needs and has never been fetched. */
    prepare: () => fetchAll(['USD'], { background: true, waitMs: 0 }),
    /** Run each minute, it renews every level before a user finds it expired. */
    refresh: () => fetchAll(ForeignCurrency.options, { background: true, aheadMs: MINUTE_MS }),
  };
}
