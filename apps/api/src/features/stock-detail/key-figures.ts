import type { Listing } from '../../integrations/kis/market-source';
import { currentBars } from '../conversations/sheet/current-bars';
import { dividendFacts } from '../conversations/sheet/dividend-facts';
import { rangeFacts } from '../conversations/sheet/price-facts';
import { valuationFacts } from '../conversations/sheet/valuation-facts';
import type { MarketData } from '../market/market-data';
import { marketUnavailable, orMissing } from '../market/refusals';
import { toStock } from '../market/to-stock';

const sections = [valuationFacts, dividendFacts, rangeFacts];

/** Computed by the fact sheet's own sections. Unlike a debate, it settles for the last known price. */
export async function readKeyFigures(market: MarketData, listing: Listing, now: Date) {
  const quote = (await market.quotes([listing.symbol])).get(listing.symbol);
  if (!quote) throw marketUnavailable();
  const stock = toStock(listing);
  const lastSession = market.calendar.lastCompletedSession(stock.market, now).date;
  const [keyFigures, dividends, statements, candles] = await Promise.all([
    orMissing(market.keyFigures(listing)),
    orMissing(market.dividends(listing)),
    orMissing(market.statements(listing)),
    orMissing(
      market.candles(listing).then((bars) => currentBars({ stock, quote, candles: bars }, lastSession)),
    ),
  ]);
  const splits = dividends?.length ? await orMissing(market.splits(listing)) : undefined;
  // Ratios are scaled to the quote, which after a split would be wrong for figures older than it.
  const isOutdated = keyFigures?.stale && !quote.stale;
  const evidence = {
    stock,
    quote,
    keyFigures: isOutdated ? null : keyFigures,
    dividends,
    splits,
    statements,
    candles,
  };
  return {
    facts: sections.flatMap((section) => section(evidence).facts ?? []).filter((fact) => fact !== null),
    flags: keyFigures?.flags ?? [],
  };
}
