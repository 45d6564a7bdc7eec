import { checkInviteCode, getInvites } from '@wontak/contracts/invites';
import {
  finishSocialSignIn,
  listSignInProviders,
  SIGN_IN_CODE_MINUTES,
  signOut,
  startEmailSignIn,
  startSocialSignIn,
  verifyEmailSignIn,
} from '@wontak/contracts/sign-in';
import { HOUR_MS } from '@wontak/rules/seoul';
import { endpoint } from '../../http/endpoint';
import { enforceRateLimit, forgetEndedRateLimits } from '../../http/rate-limit';
import type { Mailer } from '../../integrations/smtp/mailer';
import type { Feature } from '../feature';
import { admit } from './admit';
import { callbackEndpoints } from './callback';
import { forgetExpiredCodes, redeemCode, sendCode } from './email-codes';
import { emailIdentity } from './identity';
import { readInvites, requireInviter } from './invites';
import type { ProviderDeps } from './providers';
import { endSession, forgetExpiredSessions } from './sessions';
import { forgetExpiredVisits, redeemProof, startVisit } from './social';

export function signInFeature(deps: ProviderDeps & { mailer: Mailer }): Feature {
  const perIp = (name: string) => ({ name, max: deps.settings.SIGN_INS_PER_IP_HOUR, windowMs: HOUR_MS });
  const signInLimit = perIp('sign-ins from one address');
  const inviteLimit = perIp('invite codes from one address');

  async function checkInvite(inviteCode: string, clientIp: string) {
    await enforceRateLimit(deps, inviteLimit, clientIp);
    await requireInviter(deps.db, inviteCode);
  }

  return {
    endpoints: [
      endpoint(startEmailSignIn, async ({ body, language, clientIp }) => {
        await enforceRateLimit(deps, signInLimit, clientIp);
        await sendCode(deps, body.email, language);
        return { expiresInMinutes: SIGN_IN_CODE_MINUTES };
      }),
      endpoint(verifyEmailSignIn, async ({ body, clientIp }) => {
        const { email, inviteCode } = body;
        // First, so that a mistyped invite costs none of the sign-in code's few tries.
        if (inviteCode) await checkInvite(inviteCode, clientIp);
        return redeemCode(deps, body, (transaction) =>
          admit(deps, transaction, { identity: emailIdentity(email), inviteCode }),
        );
      }),
      endpoint(listSignInProviders, async () =>
        deps.identityProviders.map(({ id, label }) => ({ id, label })),
      ),
      endpoint(startSocialSignIn, async (call) => {
        await enforceRateLimit(deps, signInLimit, call.clientIp);
        return startVisit(deps, call);
      }),
      ...callbackEndpoints(deps),
      endpoint(finishSocialSignIn, async (call) => {
        if (call.body.inviteCode) await checkInvite(call.body.inviteCode, call.clientIp);
        return redeemProof(deps, call);
      }),
      endpoint(checkInviteCode, ({ body, clientIp }) => checkInvite(body.inviteCode, clientIp)),
      endpoint(getInvites, ({ userId }) => readInvites(deps.db, userId)),
      endpoint(signOut, ({ tokenHash }) => endSession(deps, tokenHash)),
    ],
    jobs: [
      {
        name: 'forget-expired-sign-ins',
        cron: '17 * * * *',
        async run() {
          await Promise.all([
            forgetExpiredCodes(deps),
            forgetExpiredVisits(deps),
            forgetExpiredSessions(deps),
            forgetEndedRateLimits(deps),
          ]);
        },
      },
    ],
  };
}
