import type { DividendMonth } from '@wontak/contracts/dividends';
import { isInReach } from '@wontak/rules/dividends';
import { readDollarRate } from '../market/dollar-rate';
import type { MarketDeps } from '../market/market-data';
import { followedBy } from './followers';
import { inSharesOfToday } from './restate';

const RATE_WAIT = { waitMs: 0, firstWaitMs: 600 };

export async function readDividendMonth(
  deps: MarketDeps,
  userId: string,
  month: string,
): Promise<DividendMonth> {
  const { db, market } = deps;
  const reach = market.dividendMonths();
  const quantities = await followedBy(db, userId);
  const asked = isInReach(month, reach) ? [...quantities.keys()] : [];
  const [records, usdKrw] = await Promise.all([
    market.stocks(asked).then((stocks) => market.dividendsAtHand([...stocks.values()])),
    readDollarRate(market, RATE_WAIT),
  ]);

  const declared = records.flatMap(({ stock: { symbol, name, englishName, currency }, dividends }) =>
    dividends
      .filter(({ exDate, payDate }) => exDate.startsWith(month) || payDate?.startsWith(month))
      .map(({ exDate, payDate, amount }) => {
        const quantity = quantities.get(symbol) ?? null;
        return { symbol, name, englishName, currency, exDate, payDate, amount, quantity };
      }),
  );
  const { events, unchecked } = await inSharesOfToday(deps, declared);
  const states = records.map(
    (record) => unchecked.find(({ subject }) => subject.symbol === record.stock.symbol) ?? record,
  );
  const pending = states.filter((state) => state.pending).length;
  const known = states.filter((state) => !state.pending && 'fetchedAt' in state && state.fetchedAt).length;
  const fetchTimes = records.flatMap(({ fetchedAt }) => fetchedAt?.getTime() ?? []);
  return {
    reach,
    events,
    stocks: { total: quantities.size, pending, unavailable: asked.length - pending - known },
    asOf: fetchTimes.length ? new Date(Math.min(...fetchTimes)).toISOString() : null,
    usdKrw,
  };
}
