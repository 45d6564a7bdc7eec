import { MINUTE_MS } from '@wontak/rules/seoul';
import type { Clock } from '../../clock';
import type { Listing, MarketSource } from '../../integrations/kis/market-source';
import { oneByOne, type Feed, type FeedCache, type ReadOptions } from './cache/feed-cache';
import { pricedAt, sessionExpiry, type Lifetimes } from './cache/freshness';
import type { TradingCalendar } from './calendar/trading-calendar';
import { completedOnly, daysAround, HISTORY_DAYS, toCloses } from './daily-series';
import { createDividendRecords } from './dividend-records';

/** Slow-moving data is worth a longer wait than a price: its last value may lack whole sessions. */
const WAIT_MS = 4000;
const LONG_HISTORY_DAYS = HISTORY_DAYS + 2 * 365;

type Expiry = Feed<Listing, unknown>['freshUntil'];

const afterMinutes =
  (minutes: number): Expiry =>
  (_, fetchedAt) =>
    new Date(fetchedAt.getTime() + minutes * MINUTE_MS);

const stockFeed = <Value>(
  name: string,
  freshUntil: Expiry,
  fetchOne: (source: MarketSource, stock: Listing) => Promise<Value>,
): Feed<Listing, Value> => ({
  key: ({ symbol }) => `${name}:${symbol}`,
  fetch: oneByOne(fetchOne),
  freshUntil,
});

/** What the feed knows about one stock, besides its price. Values are shared, so callers must not change them. */
export function createStockData(cache: FeedCache, calendar: TradingCalendar, clock: Clock) {
  const withSession =
    (lifetimes?: Lifetimes): Expiry =>
    ({ market }, fetchedAt) =>
      sessionExpiry(calendar, market, fetchedAt, lifetimes);

  async function fetchCandles(source: MarketSource, stock: Listing, days: number) {
    const now = clock.now();
    return completedOnly(calendar, stock.market, now, await source.candles(stock, daysAround(now, days)));
  }

  const dividends = createDividendRecords(cache, calendar, clock);
  const feeds = {
    dividends: dividends.feed,
    keyFigures: stockFeed('key-figures', withSession({ regular: 5 * MINUTE_MS }), (source, stock) =>
      source.keyFigures(stock),
    ),
    // Renewed at the open as well as the close: on the morning of a split, every earlier close changes.
    candles: stockFeed('candles', withSession(), (source, stock) =>
      fetchCandles(source, stock, HISTORY_DAYS),
    ),
    longCloses: stockFeed('long-closes', withSession(), async (source, stock) =>
      toCloses(await fetchCandles(source, stock, LONG_HISTORY_DAYS)),
    ),
    statements: stockFeed('statements', afterMinutes(6 * 60), (source, stock) => source.statements(stock)),
    // A day's flows are published some time after its close.
    investorFlows: stockFeed('flows', withSession({ after: 30 * MINUTE_MS }), (source, stock) =>
      source.investorFlows(stock),
    ),
    headlines: stockFeed('headlines', afterMinutes(10), (source, stock) => source.headlines(stock)),
  };

  const read = <Value>(feed: Feed<Listing, Value>, stock: Listing, options?: ReadOptions) =>
    cache.read(feed, stock, options?.background ? options : { waitMs: WAIT_MS, ...options });

  const valueOf =
    <Value>(feed: Feed<Listing, Value>) =>
    async (stock: Listing, options?: ReadOptions) =>
      (await read(feed, stock, options)).value;

  return {
    keys: (stock: Listing) => Object.values(feeds).map((feed) => feed.key(stock)),

    async keyFigures(stock: Listing, options?: ReadOptions) {
      const { value, fetchedAt, stale } = await read(feeds.keyFigures, stock, options);
      return value && { ...value, asOf: pricedAt(calendar, stock.market, fetchedAt), stale };
    },
    /** Adjusted, of completed sessions only, for a little over a year. */
    candles: valueOf(feeds.candles),
    /** Like `candles`, for a little over three years. */
    longCloses: valueOf(feeds.longCloses),
    krxStatements: valueOf(feeds.statements),
    investorFlows: valueOf(feeds.investorFlows),
    headlines: valueOf(feeds.headlines),
    /** The past 13 months, and those declared ahead. */
    dividends: async (stock: Listing, options?: ReadOptions) =>
      dividends.recent(stock, await valueOf(feeds.dividends)(stock, options)),
    dividendMonths: dividends.months,
    dividendsAtHand: dividends.atHand,
    dividendsOfEach: dividends.ofEach,
  };
}
