import {
  SIGN_IN_CODE_MINUTES,
  signOut,
  startEmailSignIn,
  verifyEmailSignIn,
} from '@wontak/contracts/sign-in';
import { HOUR_MS } from '@wontak/rules/seoul';
import type { Core } from '../../core';
import { endpoint } from '../../http/endpoint';
import { enforceRateLimit, forgetEndedRateLimits } from '../../http/rate-limit';
import type { Mailer } from '../../integrations/smtp/mailer';
import type { Feature } from '../feature';
import { admit, emailIdentity } from './admit';
import { forgetExpiredCodes, redeemCode, sendCode } from './email-codes';
import { endSession, forgetExpiredSessions } from './sessions';

export function signInFeature(deps: Core & { mailer: Mailer }): Feature {
  const perIp = {
    name: 'sign-ins from one address',
    max: deps.settings.SIGN_INS_PER_IP_HOUR,
    windowMs: HOUR_MS,
  };
  return {
    endpoints: [
      endpoint(startEmailSignIn, async ({ body, language, clientIp }) => {
        await enforceRateLimit(deps, perIp, clientIp);
        await sendCode(deps, body.email, language);
        return { expiresInMinutes: SIGN_IN_CODE_MINUTES };
      }),
      endpoint(verifyEmailSignIn, ({ body }) =>
        redeemCode(deps, body, (transaction) =>
          admit(transaction, emailIdentity(body.email), deps.clock.now()),
        ),
      ),
      endpoint(signOut, ({ tokenHash }) => endSession(deps, tokenHash)),
    ],
    jobs: [
      {
        name: 'forget-expired-sign-ins',
        cron: '17 * * * *',
        async run() {
          await Promise.all([
            forgetExpiredCodes(deps),
            forgetExpiredSessions(deps),
            forgetEndedRateLimits(deps),
          ]);
        },
      },
    ],
  };
}
