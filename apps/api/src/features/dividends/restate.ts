import type { DividendEvent } from '@wontak/contracts/dividends';
import Big from 'big.js';
import { daysAround } from '../market/daily-series';
import { ratioSince } from '../market/find-splits';
import type { MarketDeps } from '../market/market-data';
import { RECENT_SPLIT_DAYS } from '../market/share-history';
import { readSplits } from '../splits/share-basis';

const AMOUNT_DECIMALS = 6;

/**
 * The feed leaves amounts from before a split as they were, yet they are multiplied by today's quantity.
 * Recent splits are on record. Older ones are looked up, and until then the stock is `unchecked` and left out.
 */
export async function inSharesOfToday({ db, market, clock }: MarketDeps, events: DividendEvent[]) {
  const recordedFrom = daysAround(clock.now(), RECENT_SPLIT_DAYS).from;
  const older = events.filter(({ exDate, quantity }) => quantity !== null && exDate < recordedFrom);
  const [recorded, lookedUp] = await Promise.all([
    readSplits(db, events),
    market
      .stocks(older.map(({ symbol }) => symbol))
      .then((stocks) => market.splitsAtHand([...stocks.values()])),
  ]);
  return {
    unchecked: lookedUp.filter(({ entry, pending }) => pending || !entry),
    events: events.flatMap((event) => {
      const lookUp = lookedUp.find(({ subject }) => subject.symbol === event.symbol);
      const splits = lookUp ? lookUp.entry?.value : recorded.filter(({ symbol }) => symbol === event.symbol);
      if (!splits) return [];
      const ratio = ratioSince(splits, event.exDate);
      return {
        ...event,
        amount: event.amount && Big(event.amount).div(ratio).round(AMOUNT_DECIMALS).toFixed(),
      };
    }),
  };
}
