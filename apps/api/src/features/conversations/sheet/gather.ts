import type { Stock } from '@wontak/contracts/market';
import type { Core } from '../../../core';
import { Refusal } from '../../../http/refusal';
import type { KeyFigures, Listing } from '../../../integrations/kis/market-source';
import { waitAtMost } from '../../../lib/wait-at-most';
import type { MarketData } from '../../market/market-data';
import { toStock } from '../../market/to-stock';
import { currentBars } from './current-bars';
import { benchmarks, hasPeers, type Evidence } from './evidence';
import { priceUnavailable } from './refusals';

export type SheetDeps = Pick<Core, 'clock' | 'log'> & { market: MarketData };

const DEADLINE_MS = 5000;
const HEAD_START_MS = 100;
/** Each peer costs one paced call to the feed. */
const PEERS = 4;

/** One deadline for many calls. A call that fails or misses it gives undefined, and may still fill the cache. */
export function startDeadline({ log }: SheetDeps, ms = DEADLINE_MS) {
  let timer: NodeJS.Timeout | undefined;
  const timeUp = new Promise<undefined>((resolve) => (timer = setTimeout(resolve, ms, undefined)));
  return {
    inTime: <Value>(call: Promise<Value>) =>
      Promise.race([call, timeUp]).catch((error: unknown) => {
        // The market feature has logged the feed's own faults.
        if (!(error instanceof Refusal)) log.error({ error }, 'evidence not gathered');
        return undefined;
      }),
    cancel: () => clearTimeout(timer),
  };
}

/** The listing is a day old, and a halt may have begun since. */
const withLiveStatus = (stock: Stock, keyFigures: KeyFigures | null | undefined): Stock => ({
  ...stock,
  sector: stock.sector ?? (hasPeers(stock) ? (keyFigures?.sector ?? null) : null),
  flags: [...new Set([...stock.flags, ...(keyFigures?.flags ?? [])])],
});

interface Reading extends Pick<SheetDeps, 'market'>, Pick<ReturnType<typeof startDeadline>, 'inTime'> {
  listing: Listing;
}

async function readQuote({ market, listing, inTime }: Reading) {
  const quotes = await inTime(market.quotes([listing.symbol], { waitMs: DEADLINE_MS }));
  const quote = quotes?.get(listing.symbol);
  if (!quote?.price || quote.stale) throw priceUnavailable();
  return quote;
}

async function readMainParts({ market, listing, inTime }: Reading) {
  const [candles, statements, keyFigures, index, usdKrw] = await Promise.all([
    inTime(market.candles(listing)),
    inTime(market.statements(listing)),
    inTime(market.keyFigures(listing)),
    inTime(market.index(benchmarks[listing.exchange].code)),
    listing.market === 'US' ? inTime(market.exchangeRate('USD')) : undefined,
  ]);
  // Key figures are shown under the quote's time, which expired ones would not deserve.
  return { candles, statements, keyFigures: keyFigures?.stale ? undefined : keyFigures, index, usdKrw };
}

async function readDividends({ market, listing, inTime }: Reading) {
  const dividends = await inTime(market.dividends(listing));
  return { dividends, splits: dividends?.length ? await inTime(market.splits(listing)) : undefined };
}

async function readLesserParts({ market, listing, inTime }: Reading) {
  const peerListings = hasPeers(listing) ? await inTime(market.peers(listing, PEERS)) : undefined;
  const [flows, headlines, dividends, ...peers] = await Promise.all([
    listing.market === 'KRX' ? inTime(market.investorFlows(listing)) : undefined,
    inTime(market.headlines(listing)),
    readDividends({ market, listing, inTime }),
    ...(peerListings ?? []).map((peer) => inTime(market.keyFigures(peer))),
  ]);
  return {
    flows,
    headlines,
    ...dividends,
    peers: peers.flatMap((peer) => (peer && !peer.stale ? peer : [])),
  };
}

/** The feed is paced, so each group gets a head start in its queue on those that matter less. */
async function readInOrder(reading: Reading) {
  const quote = readQuote(reading);
  await waitAtMost(HEAD_START_MS, quote);
  const main = readMainParts(reading);
  await waitAtMost(HEAD_START_MS, Promise.all([quote, main]));
  return Promise.all([quote, main, readLesserParts(reading)]);
}

export async function gatherEvidence(deps: SheetDeps, symbol: string): Promise<Evidence> {
  const { market, clock } = deps;
  const listing = await market.requireStock(symbol);
  const { inTime, cancel } = startDeadline(deps);
  const [quote, main, lesser] = await readInOrder({ market, listing, inTime }).finally(cancel);
  const evidence = { stock: withLiveStatus(toStock(listing), main.keyFigures), quote, ...main, ...lesser };
  const lastSession = market.calendar.lastCompletedSession(listing.market, clock.now());
  return { ...evidence, candles: currentBars(evidence, lastSession.date) };
}
