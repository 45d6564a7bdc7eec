import { hash, randomBytes } from 'node:crypto';
import type { BrokerId } from '@wontak/contracts/brokers';
import { sampleAccounts, type SampleAccount } from './sample-accounts';

/** A broker's accounts and keys. A key names its account and implies its secret, so it outlives a restart. */
export function createCustomers(broker: BrokerId) {
  const accounts = new Map(Object.entries(structuredClone(sampleAccounts[broker])));
  const revoked = new Set<string>();
  const accountOf = (appKey: string) =>
    revoked.has(appKey) ? undefined : accounts.get(appKey.split('_')[1] ?? '');
  const secretFor = (appKey: string) => hash('sha384', `${broker} ${appKey}`, 'base64');

  /** A body for `POST /broker/links`. Each is a new key, so that its token limits are its own. */
  function issueKey(name = 'mixed') {
    const appKey = `sample_${name}_${randomBytes(6).toString('hex')}`;
    const accountNumber = broker === 'kis' ? accounts.get(name)?.number.replace(/..$/, '-$&') : undefined;
    return { broker, appKey, appSecret: secretFor(appKey), accountNumber };
  }

  return {
    accountOf,
    secretOf: (appKey: string) => accountOf(appKey) && secretFor(appKey),
    issueKey,
    sampleKeys: () => Object.keys(sampleAccounts[broker]).map((name) => ({ name, ...issueKey(name) })),
    revoke: (appKey: string) => void revoked.add(appKey),
    /** Later changes to `account` show in the next reply. Its number is its name. */
    open(account: SampleAccount) {
      accounts.set(account.number, account);
      return issueKey(account.number);
    },
  };
}

export type Customers = ReturnType<typeof createCustomers>;
