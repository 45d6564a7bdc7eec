import { addDays, seoulDay } from '@wontak/rules/seoul';
import { inGroupsOf } from '../../lib/in-groups';
import { raiseAlerts } from '../alerts/raise';
import type { MarketDeps } from '../market/market-data';
import { followedSymbols, followersOf } from './followers';

/** Jobs share one queue to the feed, and price alerts must not wait behind thousands of these calls. */
const STOCKS_AT_ONCE = 20;

/** Tells whoever holds or watches a stock that it goes ex-dividend on Seoul's tomorrow. */
export async function remindOfExDates({ db, market, clock }: MarketDeps) {
  const tomorrow = addDays(seoulDay(clock.now()), 1);
  const stocks = await market.stocks(await followedSymbols(db));
  for (const group of inGroupsOf(STOCKS_AT_ONCE, [...stocks.values()])) {
    for (const { stock, dividends } of await market.dividendsOfEach(group, { background: true })) {
      const due = dividends.find(({ exDate }) => exDate === tomorrow);
      if (!due) continue;
      const alert = {
        key: `dividend:${stock.symbol}:${tomorrow}`,
        symbol: stock.symbol,
        detail: { type: 'dividend', exDate: tomorrow, amount: due.amount } as const,
      };
      const userIds = await followersOf(db, stock.symbol);
      await raiseAlerts(
        db,
        userIds.map((userId) => ({ ...alert, userId })),
        clock.now(),
      );
    }
  }
}
