import { SignJWT } from 'jose';
import * as openid from 'openid-client';
import type { ProviderSettings } from './provider-settings';

const TIMEOUT_SECONDS = 5;

/** Dated by the system's time, as are the library's checks, because the provider judges it by its own. */
async function clientSecret({ SIGNING_KEY, KEY_ID, TEAM_ID, ...settings }: ProviderSettings) {
  if (!SIGNING_KEY) return settings.CLIENT_SECRET;
  return new SignJWT({ iss: TEAM_ID, sub: settings.CLIENT_ID, aud: settings.ISSUER })
    .setProtectedHeader({ alg: 'ES256', kid: KEY_ID })
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(SIGNING_KEY);
}

/** Asks the provider each time, so that an outage is reported before anyone is sent to a dead page. */
export async function connect(settings: ProviderSettings) {
  const issuer = new URL(settings.ISSUER);
  return openid.discovery(issuer, settings.CLIENT_ID, await clientSecret(settings), undefined, {
    timeout: TIMEOUT_SECONDS,
    execute: [
      openid.enableNonRepudiationChecks,
      ...(issuer.protocol === 'http:' ? [openid.allowInsecureRequests] : []),
    ],
  });
}
