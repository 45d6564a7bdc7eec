import { setTimeout as sleep } from 'node:timers/promises';
import OpenAI from 'openai';
import type { Settings } from '../../settings';
import { ModelError, type Model, type Prompt } from './model';
import { createReplyReader } from './reply-reader';
import { createRequestWriter } from './request';
import { retryDelayMs, Stall } from './retry';
import { createTransport, type StreamingResponse } from './transport';
import { createTurnstile } from './turnstile';

type ModelSettings = Pick<Settings, Extract<keyof Settings, `MODEL_${string}`>>;
type CallOptions = Parameters<Model['stream']>[1];

export function createOpenAiModel(settings: ModelSettings): Model {
  // The library's own retries sleep through an abort, and its time-out does not see a stall.
  const client = new OpenAI({
    baseURL: settings.MODEL_BASE_URL,
    apiKey: settings.MODEL_API_KEY,
    fetch: createTransport(settings.MODEL_BASE_URL),
    maxRetries: 0,
    logLevel: 'off',
  });
  const requests = createRequestWriter(settings.MODEL_NAME, settings.MODEL_REASONING_TOKENS);
  const waitForTurn = createTurnstile();

  async function* callOnce(prompt: Prompt, { signal, onTokens }: CallOptions) {
    const call = new AbortController();
    const stop = () => call.abort(signal.reason);
    const stallTimer = setTimeout(() => call.abort(new Stall()), settings.MODEL_STALL_MS);
    signal.addEventListener('abort', stop);
    const reply = createReplyReader();
    try {
      const response = await client.chat.completions
        .create(requests.write(prompt), { signal: call.signal })
        .asResponse();
      for await (const received of (response as StreamingResponse).incoming.setEncoding('utf8')) {
        const text = reply.feed(received);
        // A gateway's keep-alive comments say nothing about the model behind it.
        if (text !== undefined) stallTimer.refresh();
        if (text) yield text;
        if (!reply.finishReason) await waitForTurn();
      }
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
    async *stream(prompt, options) {
      const { signal } = options;
      for (let attempt = 1; ; attempt++) {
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
