import { setTimeout as sleep } from 'node:timers/promises';
import type { BrokerKey } from '@wontak/contracts/brokers';
import { z } from 'zod';
import type { Clock } from '../../clock';
import { BrokerError, type KeyUse } from '../broker/broker';
import { readReply } from '../broker/replies';
import { createTokenKeeper } from '../broker/token-keeper';
import { toFault } from './replies';

/** All that the client can ask. Every Toss key can also place orders, so only reads may be listed here. */
const readCalls = {
  accounts: '/api/v1/accounts',
  holdings: '/api/v1/holdings',
  won: '/api/v1/buying-power?currency=KRW',
  dollars: '/api/v1/buying-power?currency=USD',
};

const TIMEOUT_MS = 4000;
const BACK_OFF_MS = [150, 300, 600];
const LONGEST_WAIT_MS = 3000;
const NO_REPLY = { status: 504, reply: undefined, retryAfterMs: 0 };

const TokenReply = z.object({ access_token: z.string(), expires_in: z.number() });

async function exchange(url: string, request: RequestInit) {
  try {
    // Following a redirect would hand the secret to another host.
    const response = await fetch(url, {
      ...request,
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    // The gateway's own refusals may not be JSON.
    const reply: unknown = await response.json().catch(() => undefined);
    return {
      status: response.status,
      reply,
      retryAfterMs: Number(response.headers.get('Retry-After')) * 1000 || 0,
    };
  } catch {
    return NO_REPLY;
  }
}

function replyOf({ status, reply }: { status: number; reply: unknown }) {
  if (status === 200) return reply;
  const { fault, code } = toFault(status, reply);
  throw new BrokerError(fault, code);
}

export function createTossClient(options: KeyUse & { baseUrl: string; key: BrokerKey; clock: Clock }) {
  const { baseUrl, key, clock, deadline } = options;

  async function send(path: string, request: RequestInit, [waitMs, ...laterWaits] = BACK_OFF_MS) {
    if (deadline.aborted) return NO_REPLY;
    const answer = await exchange(baseUrl + path, request);
    const passesSoon =
      (answer.status === 429 || answer.status >= 500) && answer.retryAfterMs <= LONGEST_WAIT_MS;
    if (!passesSoon || !waitMs) return answer;
    await sleep(Math.max(waitMs, answer.retryAfterMs));
    return send(path, request, laterWaits);
  }

  const tokens = createTokenKeeper(options, async () => {
    const body = new URLSearchParams({
      grant_type: 'client_credentials',
      client_id: key.appKey,
      client_secret: key.appSecret,
    });
    const issued = readReply(TokenReply, replyOf(await send('/oauth2/token', { method: 'POST', body })));
    return {
      value: issued.access_token,
      expiresAt: new Date(clock.now().getTime() + issued.expires_in * 1000),
    };
  });

  return async function read(call: keyof typeof readCalls, account?: string) {
    async function attempt() {
      const token = await tokens.current();
      const answer = await send(readCalls[call], {
        headers: {
          Authorization: `Bearer ${token.value}`,
          ...(account && { 'X-Tossinvest-Account': account }),
        },
      });
      if (answer.status === 401) tokens.markRefused(token);
      return answer;
    }
    const answer = await attempt();
    return replyOf(answer.status === 401 ? await attempt() : answer);
  };
}
