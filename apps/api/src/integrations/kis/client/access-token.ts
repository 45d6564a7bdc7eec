import { MINUTE_MS } from '@wontak/rules/seoul';
import { z } from 'zod';
import type { Clock } from '../../../clock';
import { send } from './send';

const RENEW_AHEAD_MS = 5 * MINUTE_MS;

export interface KisCredentials {
  appKey: string;
  appSecret: string;
}

export interface AccessToken {
  value: string;
  expiresAt: Date;
}

/** KIS issues one token a minute and messages the key's owner each time, so a token must be kept and shared. */
export interface TokenStore {
  /** Shows `choose` the stored token, one caller at a time, and keeps the token that it returns. */
  update(choose: (stored: AccessToken | undefined) => Promise<AccessToken>): Promise<AccessToken>;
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

async function issueToken(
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

/** Holds the token in memory, and turns to the store and then to KIS only when that one will not do. */
export function createTokenKeeper(options: TokenOptions, timeoutMs: number) {
  let held: AccessToken | undefined;
  let refusedValue: string | undefined;
  let renewal: Promise<AccessToken> | undefined;

  const isUsable = (token: AccessToken) =>
    token.value !== refusedValue &&
    token.expiresAt.getTime() - options.clock.now().getTime() > RENEW_AHEAD_MS;

  async function renew() {
    try {
      held = await options.tokenStore.update(async (stored) =>
        stored && isUsable(stored) ? stored : issueToken(options, timeoutMs),
      );
      return held;
    } finally {
      // If no new token could be had, the next call gives the old one another try.
      refusedValue = undefined;
      renewal = undefined;
    }
  }

  return {
    current: async () => (held && isUsable(held) ? held : (renewal ??= renew())),
    /** A late refusal of a token that was already replaced changes nothing. */
    markRefused(token: AccessToken) {
      if (token === held) refusedValue = token.value;
    },
  };
}
