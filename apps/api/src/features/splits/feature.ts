import { answerSplitOffer, listSplitOffers } from '@wontak/contracts/splits';
import { union } from 'drizzle-orm/pg-core';
import { applyEdit } from '../../db/apply-edit';
import { conditions } from '../../db/schema/conversations';
import { holdings } from '../../db/schema/portfolio';
import { watchItems } from '../../db/schema/watchlist';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../feature';
import type { MarketDeps } from '../market/market-data';
import { followSplits } from './follow-splits';
import { answerOffer, readOffers } from './offers';

/** Every stock that is held, watched or was debated. It also keeps the prices in History current. */
async function followAllStocks(deps: MarketDeps) {
  const { db, market } = deps;
  const followed = await union(
    db.select({ symbol: holdings.symbol }).from(holdings),
    db.select({ symbol: watchItems.symbol }).from(watchItems),
    db.select({ symbol: conditions.symbol }).from(conditions),
  );
  const symbols = followed.map(({ symbol }) => symbol);
  const quotes = await market.quotes(symbols, { background: true });
  await followSplits(deps, [...quotes.values()], { suspects: 500, routine: 30, daily: true });
}

export function splitsFeature(deps: MarketDeps): Feature {
  const { db, clock, market } = deps;
  return {
    endpoints: [
      endpoint(listSplitOffers, ({ userId }) => readOffers(db, market, userId)),
      endpoint(answerSplitOffer, ({ userId, editKey, params, body }) =>
        applyEdit(db, { userId, editKey }, (transaction) =>
          answerOffer(transaction, userId, params.id, body.accept, clock.now()),
        ),
      ),
    ],
    jobs: [{ name: 'follow-splits', cron: '*/5 * * * *', run: () => followAllStocks(deps) }],
  };
}
