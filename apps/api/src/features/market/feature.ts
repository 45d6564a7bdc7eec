import { getQuotes, getStock, searchStocks } from '@wontak/contracts/market';
import { getMarketOverview } from '@wontak/contracts/market-overview';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../feature';
import { importSecCommand } from './import-sec';
import type { MarketDeps } from './market-data';
import { readOverview } from './overview';
import { toStock } from './to-stock';

export function marketFeature({ market, clock }: MarketDeps): Feature {
  return {
    endpoints: [
      endpoint(searchStocks, async ({ query }) => (await market.search(query.q)).map(toStock)),
      endpoint(getStock, async ({ params }) => toStock(await market.requireStock(params.symbol))),
      endpoint(getQuotes, ({ userId, query }) =>
        market.queuedFor(userId, async () => [...(await market.quotes(query.symbols)).values()]),
      ),
      endpoint(getMarketOverview, () => readOverview(market, clock.now())),
    ],
    jobs: [
      // Repeated, so that an installation that first started while the feed was down mends itself.
      { name: 'prepare-market', cron: '*/5 * * * *', atStart: true, run: market.prepare },
      // 08:10 in Seoul: after the day's master files appear, and before KRX opens.
      { name: 'refresh-listings', cron: '10 23 * * *', run: market.refreshListings },
      { name: 'refresh-krx-calendar', cron: '10 23 * * *', run: market.refreshCalendar },
      { name: 'refresh-indices-and-rates', cron: '* * * * *', run: market.refreshLevels },
    ],
    commands: [importSecCommand(market)],
  };
}
