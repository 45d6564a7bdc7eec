import type { DividendMonth } from '@wontak/contracts/dividends';
import { isInReach } from '@wontak/rules/dividends';
import Big from 'big.js';
import { ratioSince } from '../market/find-splits';
import { orMissing } from '../market/refusals';
import type { PortfolioDeps } from '../portfolio/read-portfolio';
import { readSplits } from '../splits/share-basis';
import { followedBy } from './followers';

const RATE_WAIT = { waitMs: 0, firstWaitMs: 600 };

const AMOUNT_DECIMALS = 6;

/** The feed leaves amounts from before a split as they were, and they are multiplied by today's quantity. */
const perShareOfToday = (amount: string, ratio: number) =>
  Big(amount).div(ratio).round(AMOUNT_DECIMALS).toFixed();

export async function readDividendMonth(
  { db, market }: PortfolioDeps,
  userId: string,
  month: string,
): Promise<DividendMonth> {
  const reach = market.dividendMonths();
  const quantities = await followedBy(db, userId);
  const asked = isInReach(month, reach) ? [...quantities.keys()] : [];
  const [records, splits, rate] = await Promise.all([
    market.stocks(asked).then((stocks) => market.dividendsAtHand([...stocks.values()])),
    readSplits(
      db,
      asked.map((symbol) => ({ symbol })),
    ),
    orMissing(market.latestRate('USD', RATE_WAIT)),
  ]);

  const events = records.flatMap(({ stock: { symbol, name, englishName, currency }, dividends }) =>
    dividends
      .filter(({ exDate, payDate }) => exDate.startsWith(month) || payDate?.startsWith(month))
      .map(({ exDate, payDate, amount: declared }) => {
        const ratio = ratioSince(
          splits.filter((split) => split.symbol === symbol),
          exDate,
        );
        const amount = declared && perShareOfToday(declared, ratio);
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
