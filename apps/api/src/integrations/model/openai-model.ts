import { finished } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { Agent, request } from 'undici';
import type { Settings } from '../../settings';
import { ModelError, type Caller, type Model, type Prompt } from './model';
import { createReplyReader } from './reply-reader';
import { createRequestWriter } from './request';
import { Rejection, retryDelayMs, Stall } from './retry';

export type ModelSettings = Pick<Settings, Extract<keyof Settings, `MODEL_${string}`>>;

export function createOpenAiModel(settings: ModelSettings): Model {
  const url = `${settings.MODEL_BASE_URL.replace(/\/$/, '')}/chat/completions`;
  // The stall timer is the only time limit.
  const dispatcher = new Agent({ headersTimeout: 0, bodyTimeout: 0 });
  const requests = createRequestWriter(settings.MODEL_NAME, settings.MODEL_REASONING_TOKENS);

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

  async function callOnce(prompt: Prompt, { signal, onText, onTokens }: Caller) {
    const call = new AbortController();
    const stop = () => call.abort(signal.reason);
    const stallTimer = setTimeout(() => call.abort(new Stall()), settings.MODEL_STALL_MS);
    signal.addEventListener('abort', stop);
    const reply = createReplyReader();
    try {
      const body = await post(prompt, call.signal);
      // A listener, since iterating costs several promises a token.
      body.on('data', (received: Buffer) => {
        try {
          const text = reply.feed(received);
          // A gateway's keep-alive comments say nothing about the model behind it.
          if (text !== undefined) stallTimer.refresh();
          if (text) onText(text);
        } catch (error) {
          body.destroy(error as Error);
        }
      });
      await finished(body);
      if (!reply.finishReason) throw new Error('The stream ended before the reply did');
      if (reply.finishReason !== 'stop') throw new ModelError('cutOff', reply.finishReason);
    } catch (error) {
      throw call.signal.aborted ? call.signal.reason : error;
    } finally {
      if (reply.tokens) onTokens(reply.tokens);
      clearTimeout(stallTimer);
      signal.removeEventListener('abort', stop);
    }
  }

  return {
    async stream(prompt, caller) {
      const { signal } = caller;
      let begun = false;
      function onText(text: string) {
        begun = true;
        caller.onText(text);
      }
      for (let attempt = 1; ; attempt++) {
        signal.throwIfAborted();
        try {
          return await callOnce(prompt, { ...caller, onText });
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
