import { setTimeout as sleep } from 'node:timers/promises';
import { Agent, request } from 'undici';
import type { Settings } from '../../settings';
import { ModelError, type Model, type Prompt } from './model';
import { createReplyReader } from './reply-reader';
import { createRequestWriter } from './request';
import { Rejection, retryDelayMs, Stall } from './retry';
import { createTurnstile } from './turnstile';

type ModelSettings = Pick<Settings, Extract<keyof Settings, `MODEL_${string}`>>;
type CallOptions = Parameters<Model['stream']>[1];

/** Readers get whole sentences, so in a crowd each reply is read a few tokens at a time, which is cheaper. */
const CROWD = { calls: 100, readEveryMs: 100 };

export function createOpenAiModel(settings: ModelSettings): Model {
  const url = `${settings.MODEL_BASE_URL.replace(/\/$/, '')}/chat/completions`;
  // The stall timer is the only time limit.
  const dispatcher = new Agent({ headersTimeout: 0, bodyTimeout: 0 });
  const requests = createRequestWriter(settings.MODEL_NAME, settings.MODEL_REASONING_TOKENS);
  const waitForTurn = createTurnstile();
  let underWay = 0;

  async function post(prompt: Prompt, signal: AbortSignal) {
    const { statusCode, headers, body } = await request(url, {
      dispatcher,
      signal,
      method: 'POST',
      headers: {
        authorization: `Bearer ${settings.MODEL_API_KEY}`,
        'content-type': 'application/json',
        'user-agent': 'Wontak',
      },
      body: JSON.stringify(requests.write(prompt)),
    });
    if (statusCode !== 200)
      throw new Rejection(statusCode, Number(headers['retry-after']) * 1000, await body.text());
    return body;
  }

  async function* callOnce(prompt: Prompt, { signal, onTokens }: CallOptions) {
    const call = new AbortController();
    const stop = () => call.abort(signal.reason);
    const stallTimer = setTimeout(() => call.abort(new Stall()), settings.MODEL_STALL_MS);
    signal.addEventListener('abort', stop);
    const reply = createReplyReader();
    underWay++;
    try {
      for await (const received of await post(prompt, call.signal)) {
        const text = reply.feed(received);
        // A gateway's keep-alive comments say nothing about the model behind it.
        if (text !== undefined) stallTimer.refresh();
        if (text) yield text;
        if (underWay > CROWD.calls && !reply.finishReason) await sleep(CROWD.readEveryMs);
      }
      if (!reply.finishReason) throw new Error('The stream ended before the reply did');
      if (reply.finishReason !== 'stop') throw new ModelError('cutOff', reply.finishReason);
    } catch (error) {
      throw call.signal.aborted ? call.signal.reason : error;
    } finally {
      underWay--;
      if (reply.tokens) onTokens(reply.tokens);
      clearTimeout(stallTimer);
      signal.removeEventListener('abort', stop);
    }
  }

  return {
    async *stream(prompt, options) {
      const { signal } = options;
      for (let attempt = 1; ; attempt++) {
        await waitForTurn();
        signal.throwIfAborted();
        let begun = false;
        try {
          for await (const text of callOnce(prompt, options)) {
            begun = true;
            yield text;
          }
          return;
        } catch (error) {
          if (signal.aborted || error instanceof ModelError) throw error;
          // Only the caller can take back text that it has already been given.
          if (begun) throw new ModelError('broken', error);
          const delayMs = retryDelayMs(error, attempt, requests.adaptTo(error));
          if (delayMs === undefined) throw new ModelError('unavailable', error);
          await sleep(delayMs, undefined, { signal });
        }
      }
    },
  };
}
