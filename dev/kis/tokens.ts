import { createHmac } from 'node:crypto';
import type { Clock } from '@wontak/api/clock';
import { DAY_MS, HOUR_MS, MINUTE_MS, seoulDay, seoulTime } from '@wontak/rules/seoul';
import { refusal } from './refusals';

export const OPERATOR_KEY = { appKey: 'sample-operator-key', appSecret: 'sample-operator-secret' };

const SAME_TOKEN_MS = 6 * HOUR_MS;

type Fields = Partial<Record<string, string>>;

/** KIS's token rules. A token carries its own issue time and signature, so it outlives a restart. */
export function createTokenDesk(clock: Clock, customerSecretOf: (appKey: string) => string | undefined) {
  const issues: { appKey: string; askedAt: number; issuedAt: number }[] = [];
  const secretOf = (appKey: string) =>
    appKey === OPERATOR_KEY.appKey ? OPERATOR_KEY.appSecret : customerSecretOf(appKey);

  const tokenFor = (appKey: string, issuedAt: number) =>
    `${issuedAt}.${createHmac('sha512', appKey).update(String(issuedAt)).digest('base64url')}`;

  /** False for a time in the future, which is what a clock that was moved back leaves behind. */
  function isWithinLast(ms: number, time: number) {
    const age = clock.now().getTime() - time;
    return age >= 0 && age < ms;
  }

  return {
    issues,

    issue({ grant_type, appkey = '', appsecret }: Fields) {
      if (grant_type !== 'client_credentials') throw refusal('OPSQ2001', '[grant_type]');
      if (!secretOf(appkey)) throw refusal('EGW00103');
      if (secretOf(appkey) !== appsecret) throw refusal('EGW00105');
      const last = issues.findLast(({ appKey }) => appKey === appkey);
      if (last && isWithinLast(MINUTE_MS, last.askedAt)) throw refusal('EGW00133');

      const askedAt = clock.now().getTime();
      const issuedAt = last && isWithinLast(SAME_TOKEN_MS, last.issuedAt) ? last.issuedAt : askedAt;
      issues.push({ appKey: appkey, askedAt, issuedAt });
      const end = new Date(issuedAt + DAY_MS);
      return {
        access_token: tokenFor(appkey, issuedAt),
        token_type: 'Bearer',
        expires_in: DAY_MS / 1000,
        access_token_token_expired: `${seoulDay(end)} ${seoulTime(end)}:00`,
      };
    },

    /** Checks a data call's headers, and gives the caller's app key. */
    admit({ authorization = '', appkey = '', appsecret }: Fields) {
      const [scheme, token = ''] = authorization.split(' ');
      const issuedAt = parseInt(token);
      if (scheme !== 'Bearer') throw refusal('EGW00205');
      if (token !== tokenFor(appkey, issuedAt)) throw refusal('EGW00121');
      if (!appsecret || appsecret !== secretOf(appkey)) throw refusal('EGW00304');
      if (clock.now().getTime() >= issuedAt + DAY_MS) throw refusal('EGW00123');
      return appkey;
    },
  };
}
