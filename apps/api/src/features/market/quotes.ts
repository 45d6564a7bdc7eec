import { Market } from '@wontak/contracts/common';
import type { Quote } from '@wontak/contracts/market';
import { MINUTE_MS } from '@wontak/rules/seoul';
import type { Listing, Price } from '../../integrations/kis/market-source';
import { inGroupsOf } from '../../lib/in-groups';
import { memoize } from '../../lib/memoize';
import type { Feed, FeedCache, ReadOptions } from './cache/feed-cache';
import { pricedAt, sessionExpiry } from './cache/freshness';
import type { TradingCalendar } from './calendar/trading-calendar';

const LIFETIMES = { pre: MINUTE_MS, regular: 15_000, after: MINUTE_MS };
/** Fills the provider's calls in both markets, and is all that one failed call can cost. */
const BATCH_SIZE = 30;

export function createQuotes(cache: FeedCache, calendar: TradingCalendar) {
  const feed: Feed<Listing, Price> = {
    key: ({ symbol }) => `price:${symbol}`,
    batches: (stocks) =>
      Market.options.flatMap((market) =>
        inGroupsOf(
          BATCH_SIZE,
          stocks.filter((stock) => stock.market === market),
        ),
      ),
    async fetch(source, stocks) {
      const prices = await source.prices(stocks);
      return stocks.map(({ symbol }) => prices.find((price) => price.symbol === symbol));
    },
    freshUntil: ({ market }, fetchedAt) => sessionExpiry(calendar, market, fetchedAt, LIFETIMES),
  };

  async function read(stocks: Listing[], now: Date, options?: ReadOptions) {
    const prices = await cache.readMany(feed, stocks, options);
    // Prices arrive in batches, so a thousand of them put few distinct questions to the calendar.
    const timesIn = memoize((market: Market) => ({
      session: calendar.session(market, now),
      asOf: memoize((fetchedAt: number) => pricedAt(calendar, market, new Date(fetchedAt))),
    }));

    const quotes = new Map<string, Quote>();
    stocks.forEach(({ symbol, market, currency }, position) => {
      const cached = prices[position];
      if (!cached) return;
      const { price, previousClose } = cached.value;
      quotes.set(symbol, {
        symbol,
        market,
        price,
        currency,
        asOf: timesIn(market).asOf(cached.fetchedAt.getTime()),
        previousClose,
        changePercent: previousClose ? ((price - previousClose) * 100) / previousClose : null,
        session: timesIn(market).session,
        stale: cached.stale,
      });
    });
    return quotes;
  }

  return { read, key: feed.key };
}
