import type { DividendMonth } from '@wontak/contracts/dividends';
import { isInReach } from '@wontak/rules/dividends';
import { orMissing } from '../market/refusals';
import type { PortfolioDeps } from '../portfolio/read-portfolio';
import { followedBy } from './followers';

const RATE_WAIT = { waitMs: 0, firstWaitMs: 600 };

export async function readDividendMonth(
  { db, market }: PortfolioDeps,
  userId: string,
  month: string,
): Promise<DividendMonth> {
  const reach = market.dividendMonths();
  const quantities = await followedBy(db, userId);
  const asked = isInReach(month, reach) ? [...quantities.keys()] : [];
  const [records, rate] = await Promise.all([
    market.stocks(asked).then((stocks) => market.dividendsAtHand([...stocks.values()])),
    orMissing(market.exchangeRate('USD', RATE_WAIT)),
  ]);

  const events = records.flatMap(({ stock: { symbol, name, englishName, currency }, dividends }) =>
    dividends
      .filter(({ exDate, payDate }) => exDate.startsWith(month) || payDate?.startsWith(month))
      .map(({ exDate, payDate, amount }) => {
        const quantity = quantities.get(symbol) ?? null;
        return { symbol, name, englishName, currency, exDate, payDate, amount, quantity };
      }),
  );
  const fetchTimes = records.flatMap(({ fetchedAt }) => fetchedAt?.getTime() ?? []);
  return {
    reach,
    events,
    stocks: {
      total: quantities.size,
      pending: records.filter(({ pending }) => pending).length,
      unavailable: asked.length - records.filter(({ fetchedAt, pending }) => fetchedAt || pending).length,
    },
    asOf: fetchTimes.length ? new Date(Math.min(...fetchTimes)).toISOString() : null,
    usdKrw: rate ? { rate: rate.level, asOf: rate.asOf, stale: rate.stale } : null,
  };
}
