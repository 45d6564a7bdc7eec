import type { Stock } from '@wontak/contracts/market';
import type { Core } from '../../../core';
import { Refusal } from '../../../http/refusal';
import type { KeyFigures } from '../../../integrations/kis/market-source';
import type { MarketData } from '../../market/market-data';
import { toStock } from '../../market/to-stock';
import { currentBars } from './current-bars';
import { benchmarks, hasPeers, type Evidence } from './evidence';
import { priceUnavailable } from './refusals';

export type SheetDeps = Pick<Core, 'clock' | 'log'> & { market: MarketData };

const DEADLINE_MS = 5000;
/** Each peer costs one paced call to the feed. */
const PEERS = 3;

/** One deadline for many calls. A call that fails or misses it gives undefined, and may still fill the cache. */
function startDeadline({ log }: SheetDeps) {
  let timer: NodeJS.Timeout | undefined;
  const timeUp = new Promise<undefined>((resolve) => (timer = setTimeout(resolve, DEADLINE_MS, undefined)));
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

export async function gatherEvidence(deps: SheetDeps, symbol: string): Promise<Evidence> {
  const { market, clock } = deps;
  const listing = await market.requireStock(symbol);
  const { inTime, cancel } = startDeadline(deps);

  async function currentQuote() {
    const quotes = await inTime(market.quotes([listing.symbol], { waitMs: DEADLINE_MS }));
    const quote = quotes?.get(listing.symbol);
    if (!quote?.price || quote.stale) throw priceUnavailable();
    return quote;
  }

  async function peerFigures() {
    const peers = hasPeers(listing) ? await market.peers(listing, PEERS) : [];
    const figures = await Promise.all(peers.map((peer) => inTime(market.keyFigures(peer))));
    return figures.flatMap((peer) => (peer && !peer.stale ? peer : []));
  }

  try {
    // The feed is paced, so calls are made in the order of their worth, and peers only once there is a price.
    const priced = currentQuote();
    const [quote, candles, statements, figures, index, usdKrw, flows, headlines, dividends, peers] =
      await Promise.all([
        priced,
        inTime(market.candles(listing)),
        inTime(market.statements(listing)),
        inTime(market.keyFigures(listing)),
        inTime(market.index(benchmarks[listing.exchange].code)),
        listing.market === 'US' ? inTime(market.exchangeRate('USD')) : undefined,
        listing.market === 'KRX' ? inTime(market.investorFlows(listing)) : undefined,
        inTime(market.headlines(listing)),
        inTime(market.dividends(listing)),
        priced.then(peerFigures),
      ]);
    // Key figures are shown under the quote's time, which expired ones would not deserve.
    const keyFigures = figures?.stale ? undefined : figures;
    const stock = withLiveStatus(toStock(listing), keyFigures);
    const lastSession = market.calendar.lastCompletedSession(stock.market, clock.now());
    return {
      stock,
      quote,
      candles: currentBars({ stock, quote, candles }, lastSession.date),
      keyFigures,
      statements,
      index,
      usdKrw,
      flows,
      headlines,
      dividends,
      peers,
    };
  } finally {
    cancel();
  }
}
