import { addDays, MINUTE_MS } from '@wontak/rules/seoul';
import type { Clock } from '../../clock';
import type { Candle, Listing, MarketSource } from '../../integrations/kis/market-source';
import { oneByOne, type Feed, type FeedCache, type ReadOptions } from './cache/feed-cache';
import { sessionExpiry } from './cache/freshness';
import { seekDay } from './calendar/day-rules';
import type { TradingCalendar } from './calendar/trading-calendar';
import { completedOnly, daysAround, HISTORY_DAYS } from './daily-series';
import {
  findSplits,
  perNewShare,
  ratioSince,
  SMALLEST_SPLIT,
  timesApart,
  type FoundSplit,
} from './find-splits';

/** How far back splits are routinely looked for: what one call to the provider holds. */
export const RECENT_SPLIT_DAYS = 139;
const LIFETIMES = { pre: MINUTE_MS, regular: MINUTE_MS, after: MINUTE_MS, closed: 5 * MINUTE_MS };

export interface ShareHistory {
  /** Of completed sessions, in today's shares. Unlike the provider's adjusted closes, no dividend lowers them. */
  closes: Pick<Candle, 'date' | 'close' | 'volume'>[];
  splits: FoundSplit[];
}

export function createShareHistory(
  cache: FeedCache,
  calendar: TradingCalendar,
  clock: Clock,
  adjustedCandles: (stock: Listing, source: MarketSource) => Promise<Candle[]>,
) {
  async function fetchHistory(source: MarketSource, stock: Listing, days: number): Promise<ShareHistory> {
    const now = clock.now();
    const [raw, adjusted] = await Promise.all([
      source.candles(stock, daysAround(now, days), { raw: true }),
      source.candles(stock, daysAround(now, days)),
    ]);
    const splits = findSplits(stock.market, { raw, adjusted }, (eve) =>
      seekDay(addDays(eve, 1), 1, (day) => calendar.isTradingDay(stock.market, day)),
    );
    const closes = completedOnly(calendar, stock.market, now, raw).map(({ date, close, volume }) => ({
      date,
      close: perNewShare(close, ratioSince(splits, date)),
      volume,
    }));
    return { closes, splits };
  }

  const historyFeed = (days: number): Feed<Listing, ShareHistory> => ({
    key: ({ symbol }) => `share-history:${symbol}:${days}`,
    fetch: oneByOne((source, stock) => fetchHistory(source, stock, days)),
    freshUntil: ({ market }, fetchedAt) => sessionExpiry(calendar, market, fetchedAt, LIFETIMES),
  });
  const [recent, year] = [historyFeed(RECENT_SPLIT_DAYS), historyFeed(HISTORY_DAYS)];

  const splitsOfYear: Feed<Listing, FoundSplit[]> = {
    key: ({ symbol }) => `splits:${symbol}`,
    // One call settles it for most stocks: their oldest adjusted close is still the raw one.
    fetch: oneByOne(async (source, stock) => {
      const [oldest] = await adjustedCandles(stock, source);
      if (!oldest) return [];
      const [raw] = await source.candles(stock, { from: oldest.date, to: oldest.date }, { raw: true });
      if (raw && timesApart(raw.close, oldest.close) < SMALLEST_SPLIT[stock.market]) return [];
      return (await fetchHistory(source, stock, HISTORY_DAYS)).splits;
    }),
    freshUntil: ({ market }, fetchedAt) => sessionExpiry(calendar, market, fetchedAt),
  };

  return {
    keys: (stock: Listing) => [recent, year, splitsOfYear].map((feed) => feed.key(stock)),

    /** Back to `since`, or a year at most. Undefined when the feed fails, since a last value could hide a split. */
    async read(stock: Listing, since: string | undefined, options?: ReadOptions) {
      const feed = since && since < daysAround(clock.now(), RECENT_SPLIT_DAYS).from ? year : recent;
      const [cached] = await cache.readMany(feed, [stock], options);
      return cached?.stale ? undefined : cached?.value;
    },

    /** Those of the past year. */
    splits: async (stock: Listing) => (await cache.read(splitsOfYear, stock)).value,
    splitsAtHand: (stocks: Listing[]) => cache.readAtHand(splitsOfYear, stocks),
  };
}
