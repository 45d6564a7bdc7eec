import { z } from 'zod';
import { Id, IdParams, Instant } from './common';
import { limits } from './limits';
import { defineRoute } from './route';

export const BrokerId = z.enum(['kis', 'toss']);
export type BrokerId = z.infer<typeof BrokerId>;

/** Why an account could not be read. It is also the `code` of the refusal. */
export const LinkFault = z.enum([
  'wrong_key',
  'wrong_secret',
  'wrong_key_or_secret',
  'paper_key',
  'wrong_account',
  'no_account',
  'blocked_address',
  'broker_busy',
  'broker_unavailable',
  'too_many_holdings',
]);
export type LinkFault = z.infer<typeof LinkFault>;

const Pasted = z.string().max(2000);

/** As it was pasted. `@wontak/rules/broker-key` reads it. */
export const BrokerKey = z.object({ appKey: Pasted, appSecret: Pasted, accountNumber: Pasted.optional() });
export type BrokerKey = z.infer<typeof BrokerKey>;

/** Below zero while purchases on credit await settlement. */
export const BrokerCash = z.object({ krw: z.string(), usd: z.string() });
export type BrokerCash = z.infer<typeof BrokerCash>;

export const BrokerLink = z.object({
  id: Id,
  broker: BrokerId,
  status: z.enum(['active', 'error']),
  /** The sealed key is part of its link, so this is the link's id. */
  credentialRef: Id,
  accountEnding: z.string(),
  domesticOnly: z.boolean(),
  cash: BrokerCash,
  lastSyncAt: Instant,
  fault: LinkFault.nullable(),
  /** The fault in the reader's language. */
  lastError: z.string().nullable(),
});
export type BrokerLink = z.infer<typeof BrokerLink>;

const KeptKey = BrokerLink.pick({ credentialRef: true });

export const getBrokerSetup = defineRoute({
  method: 'GET',
  path: '/broker/setup',
  reply: z.object({ serverAddresses: z.array(z.string()) }),
});

export const listBrokerLinks = defineRoute({
  method: 'GET',
  path: '/broker/links',
  reply: z.array(BrokerLink),
});

/** Proves the key by reading the account, and keeps what was read as the first sync. */
export const linkBroker = defineRoute({
  method: 'POST',
  path: '/broker/links',
  body: BrokerKey.extend({ broker: BrokerId }),
  reply: KeptKey,
});

/** The same, with a new key to a linked account. */
export const replaceBrokerKey = defineRoute({
  method: 'PUT',
  path: '/broker/links/:id/key',
  params: IdParams,
  body: BrokerKey.omit({ accountNumber: true }),
  reply: KeptKey,
});

export const syncBroker = defineRoute({
  method: 'POST',
  path: '/broker/sync',
  body: z.object({ linkId: Id }),
  reply: BrokerLink,
});

/** Removes manual or photo rows of stocks that the link holds too. Their notes move to the link's rows. */
export const removeRepeats = defineRoute({
  method: 'POST',
  path: '/broker/links/:id/remove-repeats',
  params: IdParams,
  body: z.object({ holdingIds: z.array(Id).max(limits.holdings) }),
});

export const unlinkBroker = defineRoute({ method: 'DELETE', path: '/broker/links/:id', params: IdParams });
