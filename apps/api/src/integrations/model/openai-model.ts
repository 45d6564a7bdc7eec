import { setTimeout as sleep } from 'node:timers/promises';
import type { Settings } from '../../settings';
import { ModelError, type Caller, type Model, type Prompt } from './model';
import { createPoster } from './post';
import { createReplyReader } from './reply-reader';
import { createRequestWriter } from './request';
import { retryDelayMs, Stall } from './retry';

export type ModelSettings = Pick<Settings, Extract<keyof Settings, `MODEL_${string}`>>;

export function createOpenAiModel(settings: ModelSettings): Model {
  const post = createPoster(settings.MODEL_BASE_URL, settings.MODEL_API_KEY);
  const requests = createRequestWriter(settings.MODEL_NAME, settings.MODEL_REASONING_TOKENS);

  async function callOnce(prompt: Prompt, { signal, onText, onTokens }: Caller) {
    const reply = createReplyReader();
    const call = post(requests.write(prompt), (received) => {
      const text = reply.feed(received);
      // A gateway's keep-alive comments say nothing about the model behind it.
      if (text !== undefined) stallTimer.refresh();
      if (text) onText(text);
    });
    const stop = () => call.abort(signal.reason);
    const stallTimer = setTimeout(() => call.abort(new Stall()), settings.MODEL_STALL_MS);
    signal.addEventListener('abort', stop);
    try {
      await call.ended;
      if (!reply.finishReason) throw new Error('The stream ended before the reply did');
      if (reply.finishReason !== 'stop') throw new ModelError('cutOff', reply.finishReason);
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
