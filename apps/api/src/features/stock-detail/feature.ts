import { getCloses, getKeyFigures } from '@wontak/contracts/stock-detail';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../feature';
import { toCloses } from '../market/daily-series';
import type { MarketDeps } from '../market/market-data';
import { readKeyFigures } from './key-figures';

export function stockDetailFeature({ market, clock }: MarketDeps): Feature {
  return {
    endpoints: [
      endpoint(getCloses, ({ userId, params, query }) =>
        market.queuedFor(userId, async () => {
          const stock = await market.requireStock(params.symbol);
          return query.span === '3y' ? market.longCloses(stock) : toCloses(await market.candles(stock));
        }),
      ),
      endpoint(getKeyFigures, ({ userId, params }) =>
        market.queuedFor(userId, async () =>
          readKeyFigures(market, await market.requireStock(params.symbol), clock.now()),
        ),
      ),
    ],
  };
}
