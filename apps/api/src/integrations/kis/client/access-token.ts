import { z } from 'zod';
import type { Clock } from '../../../clock';
import type { AccessToken, TokenStore } from '../../broker/token-keeper';
import { send } from './send';

interface KisCredentials {
  appKey: string;
  appSecret: string;
}

export interface TokenOptions {
  baseUrl: string;
  credentials: KisCredentials;
  tokenStore: TokenStore;
  clock: Clock;
}

const TokenReply = z.object({
  access_token: z.string(),
  expires_in: z.coerce.number(),
  access_token_token_expired: z.string().default(''),
});

export async function issueToken(
  { baseUrl, credentials, clock }: TokenOptions,
  timeoutMs: number,
): Promise<AccessToken> {
  const body = {
    grant_type: 'client_credentials',
    appkey: credentials.appKey,
    appsecret: credentials.appSecret,
  };
  const { reply } = await send(
    `${baseUrl}/oauth2/tokenP`,
    { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) },
    timeoutMs,
  );
  const issued = TokenReply.parse(reply);
  // KIS may hand back a token that is hours old, so its stated end is worth more than its lifetime.
  const statedEnd = Date.parse(`${issued.access_token_token_expired.replace(' ', 'T')}+09:00`);
  const now = clock.now().getTime();
  return {
    value: issued.access_token,
    expiresAt: new Date(statedEnd > now ? statedEnd : now + issued.expires_in * 1000),
  };
}
