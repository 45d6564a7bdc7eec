import type { Quote } from '@wontak/contracts/market';
import type { Listing } from '../../integrations/kis/market-source';
import type { ReadOptions } from '../market/cache/feed-cache';
import { SMALLEST_SPLIT, timesApart } from '../market/find-splits';
import type { MarketDeps } from '../market/market-data';
import type { ShareHistory } from '../market/share-history';
import { recordSplit, type TrustedPrice } from './record-split';
import { isNearerOldPrice } from './share-basis';

const JUMP = 1.15;
const SAME_PRICE = 1.001;

const hasJumped = ({ price, previousClose }: Quote) => timesApart(price, previousClose ?? price) > JUMP;

/** Whether a quote carries on from the last trusted one. It costs no call, and nearly every quote does. */
export function carriesOn(quote: Quote, seen: TrustedPrice | undefined) {
  if (!seen) return !hasJumped(quote);
  const { price, previousClose, market } = quote;
  return (
    timesApart(price, seen.price) <= JUMP &&
    (previousClose === seen.previousClose ||
      timesApart(previousClose ?? price, seen.price) < SMALLEST_SPLIT[market])
  );
}

/** A KRX price list may give yesterday's close as it was, while the stock's own quote has the base price. */
async function basePrice({ market }: MarketDeps, listing: Listing, quote: Quote, options: ReadOptions) {
  if (quote.market !== 'KRX' || !hasJumped(quote)) return quote.previousClose ?? quote.price;
  const figures = await market.keyFigures(listing, options).catch(() => null);
  return figures?.stale ? null : figures?.previousClose;
}

/** False while the quote and the candles count different shares, as when only one of them has heard of a split. */
function agrees({ price, session, market }: Quote, base: number, { closes, splits }: ShareHistory) {
  const last = closes.at(-1);
  if (!last) return timesApart(price, base) <= JUMP;
  const today = splits.find(({ date }) => date >= last.date);
  if (today) return !(isNearerOldPrice(today, base) && isNearerOldPrice(today, price));
  // Before the open the new shares may trade while the base price is still the old one.
  if (session === 'pre' && timesApart(price, base) > JUMP) return false;
  const dayBefore = session === 'regular' ? last.close : (closes.at(-2)?.close ?? base);
  return timesApart(base, dayBefore) < SMALLEST_SPLIT[market] || timesApart(base, last.close) < SAME_PRICE;
}

interface Inspection extends ReadOptions {
  seen: TrustedPrice | undefined;
  since?: string;
}

/** Records the splits in a stock's candles. Returns its history, or undefined while its quote is in doubt. */
export async function inspect(deps: MarketDeps, quote: Quote, { seen, since, ...options }: Inspection) {
  const listing = await deps.market.requireStock(quote.symbol);
  const [history, base] = await Promise.all([
    deps.market.shareHistory(listing, since, options),
    basePrice(deps, listing, quote, options),
  ]);
  if (!history) return undefined;
  for (const split of history.splits) await recordSplit(deps, split, quote, seen);
  return base && agrees(quote, base, history) ? history : undefined;
}
