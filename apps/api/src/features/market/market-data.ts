import { isFund } from '@wontak/rules/stock-kind';
import type { Core } from '../../core';
import type { Listing, MarketSources, Statements } from '../../integrations/kis/market-source';
import { createUserQueues } from '../../lib/user-queues';
import { waitAtMost } from '../../lib/wait-at-most';
import { createFeedCache, type ReadOptions } from './cache/feed-cache';
import { createKrxDays } from './calendar/krx-days';
import { createTradingCalendar } from './calendar/trading-calendar';
import { createLevels } from './levels';
import { createListingStore } from './listings/listing-store';
import { commonShareSymbol } from './listings/peers';
import { createQuotes } from './quotes';
import { unknownStock } from './refusals';
import { createShareHistory } from './share-history';
import { createStockData } from './stock-data';
import { createUsStatements } from './us-statements';

/** A feed that hangs must not keep the server from starting. */
const PREPARE_WAIT_MS = 15_000;
/** What Stock Detail asks for when it opens. */
const REQUESTS_PER_USER = 3;

/** All market data, behind one cache. Other features never call the provider themselves. */
export function createMarketData(core: Core, sources: MarketSources) {
  const { clock, log } = core;
  const listings = createListingStore(core, sources.background);
  const krxDays = createKrxDays(core, sources.background);
  const calendar = createTradingCalendar(krxDays.isOpen);
  const cache = createFeedCache(core, sources);
  const quotes = createQuotes(cache, calendar);
  const levels = createLevels(cache, calendar, clock);
  const { keys, krxStatements, ...stockData } = createStockData(cache, calendar, clock);
  const shareHistory = createShareHistory(cache, calendar, clock, (listing, source) =>
    stockData.candles(listing, { background: source === sources.background }),
  );
  const usStatements = createUsStatements(core);

  const stock = async (symbol: string) => (await listings.directory()).find(symbol);

  async function requireStock(symbol: string) {
    const listing = await stock(symbol);
    if (!listing) throw unknownStock({ symbol });
    return listing;
  }

  async function stocks(symbols: Iterable<string>) {
    const directory = await listings.directory();
    const found = [...symbols].flatMap((symbol) => directory.find(symbol) ?? []);
    return new Map(found.map((listing) => [listing.symbol, listing]));
  }

  return {
    /** All users share one paced feed, so a request in which the user names the stock reads through this. */
    queuedFor: createUserQueues({ atOnce: REQUESTS_PER_USER }),
    calendar,
    stock,
    requireStock,
    stocks,
    listed: async () => (await listings.directory()).listed,
    search: async (query: string) => (await listings.directory()).search(query),
    peers: async (listing: Listing, count: number) => (await listings.directory()).peers(listing, count),

    /** Never rejects for a fault of the feed: a last known price is `stale`, and an unknown one is absent. */
    async quotes(symbols: string[], options?: ReadOptions) {
      const known = symbols.length ? [...(await stocks(symbols)).values()] : [];
      return quotes.read(known, clock.now(), options);
    },

    shareHistory: shareHistory.read,

    // These reject when the feed fails and nothing is cached.
    ...stockData,
    splits: shareHistory.splits,
    splitsAtHand: shareHistory.splitsAtHand,
    index: levels.index,
    exchangeRate: levels.exchangeRate,
    latestRate: levels.latestRate,
    async statements(listing: Listing, options?: ReadOptions): Promise<Statements | null> {
      if (isFund(listing)) return null;
      const symbol = commonShareSymbol(listing);
      if (listing.market === 'US') return usStatements.read(symbol);
      return krxStatements((await stock(symbol)) ?? listing, options);
    },

    /** Makes this instance's next read of the stock go to the feed. Its last values stay as the fallback. */
    async expire(symbol: string) {
      const listing = await requireStock(symbol);
      await cache.expire([quotes.key(listing), ...keys(listing), ...shareHistory.keys(listing)]);
    },

    /** Loads what is stored, and fetches only what is missing. */
    async prepare() {
      const steps = [listings, krxDays, levels].map((part) =>
        part.prepare().catch((error: unknown) => log.error({ error }, 'market data not prepared')),
      );
      await waitAtMost(PREPARE_WAIT_MS, Promise.all(steps));
    },
    refreshListings: listings.refresh,
    refreshCalendar: krxDays.refresh,
    refreshLevels: levels.refresh,
    saveUsStatements: usStatements.save,
  };
}

export type MarketData = ReturnType<typeof createMarketData>;

export interface MarketDeps extends Core {
  market: MarketData;
}
