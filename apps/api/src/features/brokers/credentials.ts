import { BrokerKey, type BrokerId } from '@wontak/contracts/brokers';
import { keyFields, readKeyField } from '@wontak/rules/broker-key';
import { z } from 'zod';
import { Refusal } from '../../http/refusal';
import type { BrokerAccount } from '../../integrations/broker/broker';
import type { Secrets } from '../../secrets';

const Credentials = z.object({ key: BrokerKey, handle: z.string() });
type Credentials = z.infer<typeof Credentials>;

export function requireKey(broker: BrokerId, pasted: BrokerKey) {
  const key: BrokerKey = { appKey: '', appSecret: '' };
  for (const field of keyFields[broker]) {
    const read = readKeyField(field, pasted[field]);
    if ('problem' in read) throw new Refusal(400, 'invalid', (language) => read.problem[language], { field });
    key[field] = read.value;
  }
  return key;
}

/** The secret is part of it, so that an app key alone never finds a stored token. */
export const hashKey = (secrets: Secrets, broker: BrokerId, { appKey, appSecret }: BrokerKey) =>
  secrets.keyedHash(`broker-key:${broker}`, `${appKey}\n${appSecret}`);

export const hashAccount = (secrets: Secrets, broker: BrokerId, { number }: BrokerAccount) =>
  secrets.keyedHash(`broker-account:${broker}`, number);

export interface LinkKey {
  userId: string;
  id: string;
}

const purposeOf = ({ userId, id }: LinkKey) => `broker-link:${userId}:${id}`;

export const sealCredentials = (
  secrets: Secrets,
  link: LinkKey & { broker: BrokerId },
  credentials: Credentials,
) => ({
  keyHash: hashKey(secrets, link.broker, credentials.key),
  sealedCredentials: secrets.seal(purposeOf(link), JSON.stringify(credentials)),
});

export const openCredentials = (secrets: Secrets, link: LinkKey & { sealedCredentials: string }) =>
  Credentials.parse(JSON.parse(secrets.open(purposeOf(link), link.sealedCredentials)));
