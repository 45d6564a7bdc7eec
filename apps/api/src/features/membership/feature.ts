import { redeemReceipt } from '@wontak/contracts/billing';
import { buyTrial, claimMission, getGarden, listPoints } from '@wontak/contracts/garden';
import { applyEdit } from '../../db/apply-edit';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../feature';
import { claimReward, readGarden } from './missions';
import { readPointHistory } from './points';
import { collectRenewals, redeem, type BillingDeps } from './subscriptions';
import { startTrial } from './trial';

export function membershipFeature(deps: BillingDeps): Feature {
  const { db, clock } = deps;
  return {
    endpoints: [
      endpoint(getGarden, ({ userId }) => readGarden(db, userId, clock.now())),
      endpoint(listPoints, ({ userId, query }) => readPointHistory(db, userId, query.cursor)),
      endpoint(claimMission, async ({ userId, editKey, params }) => {
        await applyEdit(db, { userId, editKey }, (transaction) =>
          claimReward(transaction, userId, params.id, clock.now()),
        );
        return readGarden(db, userId, clock.now());
      }),
      endpoint(buyTrial, async ({ userId, editKey }) => {
        await applyEdit(db, { userId, editKey }, (transaction) =>
          startTrial(transaction, userId, clock.now()),
        );
        return readGarden(db, userId, clock.now());
      }),
      endpoint(redeemReceipt, ({ userId, body }) => redeem(deps, userId, body.receipt)),
    ],
    jobs: [{ name: 'collect-renewals', cron: '*/30 * * * *', run: () => collectRenewals(deps) }],
  };
}
