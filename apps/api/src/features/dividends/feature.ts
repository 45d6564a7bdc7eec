import { getDividends } from '@wontak/contracts/dividends';
import { seoulMonth } from '@wontak/rules/seoul';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../feature';
import type { MarketDeps } from '../market/market-data';
import { readDividendMonth } from './read-month';
import { remindOfExDates } from './reminders';

export function dividendsFeature(deps: MarketDeps): Feature {
  return {
    endpoints: [
      endpoint(getDividends, ({ userId, query }) =>
        readDividendMonth(deps, userId, query.month ?? seoulMonth(deps.clock.now())),
      ),
    ],
    // 08:30 in Seoul, before the last session with the dividend. 12:30 and 18:30 catch what was added since.
    jobs: [{ name: 'remind-of-ex-dates', cron: '30 3,9,23 * * *', run: () => remindOfExDates(deps) }],
  };
}
