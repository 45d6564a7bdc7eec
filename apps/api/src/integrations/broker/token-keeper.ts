import { MINUTE_MS } from '@wontak/rules/seoul';
import type { Clock } from '../../clock';

const RENEW_AHEAD_MS = 5 * MINUTE_MS;

export interface AccessToken {
  value: string;
  expiresAt: Date;
}

/** A token must be kept and shared: KIS issues one a minute, and a new one from Toss ends the last. */
export interface TokenStore {
  /** Shows `choose` the stored token, one caller at a time, and keeps the token that it returns. */
  update(choose: (stored: AccessToken | undefined) => Promise<AccessToken>): Promise<AccessToken>;
}

/** Holds the token in memory, and turns to the store and then to the broker only when that one will not do. */
export function createTokenKeeper(
  options: { tokenStore: TokenStore; clock: Clock },
  issue: () => Promise<AccessToken>,
) {
  let held: AccessToken | undefined;
  let refusedValue: string | undefined;
  let renewal: Promise<AccessToken> | undefined;

  const isUsable = (token: AccessToken) =>
    token.value !== refusedValue &&
    token.expiresAt.getTime() - options.clock.now().getTime() > RENEW_AHEAD_MS;

  async function renew() {
    try {
      held = await options.tokenStore.update(async (stored) =>
        stored && isUsable(stored) ? stored : issue(),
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
