import type { Core } from '../../core';
import type { Broker } from '../broker/broker';
import { toAccounts, toCash, toHoldings } from './replies';
import { createTossClient } from './toss-client';

export const createTossBroker =
  ({ settings, clock }: Core): Broker =>
  (key, use) => {
    const read = createTossClient({ ...use, baseUrl: settings.TOSS_BASE_URL, key, clock });
    return {
      listAccounts: async () => toAccounts(await read('accounts')),
      readAccount: async (handle) => ({
        positions: toHoldings(await read('holdings', handle)),
        cash: { krw: toCash(await read('won', handle)), usd: toCash(await read('dollars', handle)) },
        domesticOnly: false,
      }),
    };
  };
