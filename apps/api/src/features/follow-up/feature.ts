import { getFollowUp, listRevisits, markRevisited } from '@wontak/contracts/follow-up';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../feature';
import type { MarketDeps } from '../market/market-data';
import { checkConditions } from './check-conditions';
import { readFollowUp } from './read-follow-up';
import { markSeen, readRevisits } from './revisits';

export const followUpFeature = (deps: MarketDeps): Feature => ({
  endpoints: [
    endpoint(getFollowUp, ({ userId, params }) => readFollowUp(deps, userId, params.id)),
    endpoint(listRevisits, ({ userId }) => readRevisits(deps.db, userId)),
    endpoint(markRevisited, ({ userId, params }) => markSeen(deps.db, userId, params.id)),
  ],
  jobs: [{ name: 'check-conditions', cron: '1,11,21,31,41,51 * * * *', run: () => checkConditions(deps) }],
});
