import { randomUUID } from 'node:crypto';
import type { Clock } from '@wontak/api/clock';
import { DAY_MS } from '@wontak/rules/seoul';
import type { Customers } from '../brokers/customers';
import { refusal } from './refusals';

/** Toss's token rules: a key has one live token, the newest. */
export function createTokenDesk(clock: Clock, customers: Customers) {
  const issues: { appKey: string; token: string; endsAt: number }[] = [];
  return {
    issues,

    issue({ grant_type, client_id: appKey, client_secret }: Record<string, unknown>) {
      if (!grant_type || typeof appKey !== 'string' || !client_secret) throw refusal('invalid_request');
      if (grant_type !== 'client_credentials') throw refusal('unsupported_grant_type');
      if (customers.secretOf(appKey) !== client_secret) throw refusal('invalid_client');
      if (customers.accountOf(appKey)?.blocked) throw refusal('access_denied');
      const token = randomUUID();
      issues.push({ appKey, token, endsAt: clock.now().getTime() + DAY_MS });
      return { access_token: token, token_type: 'Bearer', expires_in: DAY_MS / 1000 };
    },

    admit(authorization: string | undefined) {
      const issue = issues.find(({ token }) => authorization === `Bearer ${token}`);
      const account = issue && customers.accountOf(issue.appKey);
      if (!issue || !account) throw refusal('invalid-token');
      if (issue !== issues.findLast(({ appKey }) => appKey === issue.appKey)) throw refusal('token-revoked');
      if (clock.now().getTime() >= issue.endsAt) throw refusal('expired-token');
      if (account.blocked) throw refusal('ip-not-allowed');
      return { appKey: issue.appKey, account };
    },
  };
}
