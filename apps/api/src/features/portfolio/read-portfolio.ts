import type { Holding, Portfolio } from '@wontak/contracts/portfolio';
import type { PortfolioSnapshot } from '@wontak/contracts/portfolio-snapshot';
import { accountOf, toSnapshot } from '@wontak/rules/weights';
import { and } from 'drizzle-orm';
import { eqIfGiven } from '../../db/prepared';
import { holdings } from '../../db/schema/portfolio';
import { isAskedFor, sharedRead } from '../../db/shared-read';
import { readDollarRate } from '../market/dollar-rate';
import type { MarketDeps } from '../market/market-data';
import { readCash } from './cash';

const selectHoldings = sharedRead('userId', (db) =>
  db
    .select()
    .from(holdings)
    .where(and(isAskedFor(holdings.userId), eqIfGiven(holdings.id, 'id')))
    .orderBy(holdings.symbol, holdings.id)
    .prepare('holdings'),
);

/** All of a user's rows, or the one with `id`, under the listings' current names. */
export async function readHoldings(
  { db, market }: MarketDeps,
  userId: string,
  id?: string,
): Promise<Holding[]> {
  const rows = await selectHoldings(db, userId, { id });
  const stocks = await market.stocks(rows.map(({ symbol }) => symbol));
  return rows.map(({ userId: _owner, lotChangedAt, ...row }) => {
    const { name = row.name, englishName = null, sector = null } = stocks.get(row.symbol) ?? {};
    return { ...row, name, englishName, sector, updatedAt: row.updatedAt.toISOString() };
  });
}

const holdsDollars = (account: Pick<Portfolio, 'holdings' | 'cash'>) =>
  account.cash.usd !== '0' || account.holdings.some(({ market }) => market === 'US');

export async function readPortfolio(deps: MarketDeps, userId: string): Promise<Portfolio> {
  const [held, cash] = await Promise.all([readHoldings(deps, userId), readCash(deps.db, userId)]);

  const [quotes, usdKrw] = await Promise.all([
    deps.market.quotes(held.map(({ symbol }) => symbol)),
    readDollarRate(deps.market, holdsDollars({ holdings: held, cash }) ? {} : { waitMs: 0 }),
  ]);
  return { holdings: held, cash, quotes: [...quotes.values()], usdKrw };
}

export const snapshotOf = (account: Portfolio, now: Date): PortfolioSnapshot => ({
  ...toSnapshot(accountOf(account), now),
  stale:
    account.quotes.some(({ stale }) => stale) || (holdsDollars(account) && Boolean(account.usdKrw?.stale)),
});

export const readSnapshot = async (deps: MarketDeps, userId: string) =>
  snapshotOf(await readPortfolio(deps, userId), deps.clock.now());
