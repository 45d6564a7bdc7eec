import { getWatchlist, unwatchStock, watchStock } from '@wontak/contracts/watchlist';
import { applyEdit } from '../../db/apply-edit';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../feature';
import type { MarketDeps } from '../market/market-data';
import { readItems, removeItem, writeItem } from './items';
import { sweepPrices } from './sweep';

export function watchlistFeature(deps: MarketDeps): Feature {
  const { db, clock, market } = deps;
  return {
    endpoints: [
      endpoint(getWatchlist, async ({ userId }) => {
        const items = await readItems(deps, userId);
        const quotes = await market.quotes(items.map(({ symbol }) => symbol));
        return { items, quotes: [...quotes.values()] };
      }),
      endpoint(watchStock, async ({ userId, editKey, params, body }) => {
        const stock = await market.requireStock(params.symbol);
        await applyEdit(db, { userId, editKey }, (transaction) =>
          writeItem(transaction, { userId, stock }, body, clock.now()),
        );
        const [saved = null] = await readItems(deps, userId, stock.symbol);
        return saved;
      }),
      endpoint(unwatchStock, ({ userId, editKey, params }) =>
        applyEdit(db, { userId, editKey }, (transaction) => removeItem(transaction, userId, params.symbol)),
      ),
    ],
    jobs: [{ name: 'sweep-prices', cron: '* * * * *', run: () => sweepPrices(deps) }],
  };
}
