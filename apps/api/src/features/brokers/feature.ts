import {
  getBrokerSetup,
  linkBroker,
  listBrokerLinks,
  removeRepeats,
  replaceBrokerKey,
  syncBroker,
  unlinkBroker,
} from '@wontak/contracts/brokers';
import { MINUTE_MS } from '@wontak/rules/seoul';
import { applyEdit } from '../../db/apply-edit';
import { endpoint } from '../../http/endpoint';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit';
import type { Feature } from '../feature';
import { forgetStrayTokens, type BrokerDeps } from './connect';
import { linksOf, requireLink, toBrokerLink } from './link-rows';
import { removeRepeatedHoldings } from './linked-holdings';
import { addLinks, removeLink, replaceKey } from './links';
import { syncLink } from './sync';

const keyAttempts: RateLimit = { name: 'broker-key-attempts', max: 10, windowMs: 10 * MINUTE_MS };
const syncs: RateLimit = { name: 'broker-syncs', max: 20, windowMs: 10 * MINUTE_MS };

export function brokersFeature(deps: BrokerDeps): Feature {
  const { db, clock, settings } = deps;
  return {
    endpoints: [
      endpoint(getBrokerSetup, async () => ({ serverAddresses: settings.OUTBOUND_IPS })),
      endpoint(listBrokerLinks, async ({ userId, language }) =>
        (await linksOf(db, userId)).map((link) => toBrokerLink(link, language)),
      ),
      endpoint(linkBroker, async ({ userId, body: { broker, ...key } }) => {
        await enforceRateLimit(deps, keyAttempts, userId);
        return { credentialRef: await addLinks(deps, userId, broker, key) };
      }),
      endpoint(replaceBrokerKey, async ({ userId, params: { id }, body }) => {
        await enforceRateLimit(deps, keyAttempts, userId);
        await replaceKey(deps, { userId, id }, body);
        return { credentialRef: id };
      }),
      endpoint(syncBroker, async ({ userId, language, body }) => {
        await enforceRateLimit(deps, syncs, userId);
        return toBrokerLink(await syncLink(deps, { userId, id: body.linkId }), language);
      }),
      endpoint(removeRepeats, ({ userId, params: { id }, body }) =>
        applyEdit(db, { userId }, async (transaction) => {
          const link = await requireLink(transaction, { userId, id });
          await removeRepeatedHoldings(transaction, link, body.holdingIds, clock.now());
        }),
      ),
      endpoint(unlinkBroker, ({ userId, params: { id } }) => removeLink(deps, { userId, id })),
    ],
    jobs: [{ name: 'forget-stray-broker-tokens', cron: '17 * * * *', run: () => forgetStrayTokens(deps) }],
  };
}
