import { HOUR_MS, seoulMonth, shiftMonth } from '@wontak/rules/seoul';
import type { Clock } from '../../clock';
import type { DeclaredDividend, Listing } from '../../integrations/kis/market-source';
import { oneByOne, type Feed, type FeedCache, type ReadOptions } from './cache/feed-cache';
import type { TradingCalendar } from './calendar/trading-calendar';
import { daysAround } from './daily-series';

const LIFETIME_MS = 12 * HOUR_MS;
const MONTHS = { back: 12, ahead: 5 };
/** By record date, which in Korea can lie four months before the payment. */
const DAYS = { back: 520, ahead: 200 };
const RECENT_DAYS = 400;

/** Declared dividends, each with its ex-date: the published one, or else the trading calendar's. */
export function createDividendRecords(cache: FeedCache, calendar: TradingCalendar, clock: Clock) {
  const feed: Feed<Listing, DeclaredDividend[]> = {
    key: ({ symbol }) => `dividends:${symbol}`,
    fetch: oneByOne((source, stock) =>
      source.dividends(stock, daysAround(clock.now(), DAYS.back, DAYS.ahead)),
    ),
    freshUntil: (_, fetchedAt) => new Date(fetchedAt.getTime() + LIFETIME_MS),
  };

  const withExDates = ({ market }: Listing, dividends: DeclaredDividend[]) =>
    dividends.map((dividend) => ({
      ...dividend,
      exDate: dividend.exDate ?? calendar.exDate(market, dividend.recordDate),
    }));

  return {
    feed,

    recent(stock: Listing, dividends: DeclaredDividend[]) {
      const { from } = daysAround(clock.now(), RECENT_DAYS);
      return withExDates(stock, dividends).filter(({ recordDate }) => recordDate >= from);
    },

    /** The first and last month that the records cover whole. */
    months() {
      const month = seoulMonth(clock.now());
      return { from: shiftMonth(month, -MONTHS.back), to: shiftMonth(month, MONTHS.ahead) };
    },

    /** A stock that the feed has never answered for has none. */
    async ofEach(stocks: Listing[], options?: ReadOptions) {
      const records = await cache.readMany(feed, stocks, options);
      return stocks.map((stock, position) => ({
        stock,
        dividends: withExDates(stock, records[position]?.value ?? []),
      }));
    },

    /** Fetched in the order given. `fetchedAt` is absent while nothing is known of a stock. */
    async atHand(stocks: Listing[]) {
      return (await cache.readAtHand(feed, stocks)).map(({ subject: stock, entry, pending }) => ({
        stock,
        dividends: withExDates(stock, entry?.value ?? []),
        fetchedAt: entry?.fetchedAt,
        pending,
      }));
    },
  };
}
