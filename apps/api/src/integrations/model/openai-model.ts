import { setTimeout as sleep } from 'node:timers/promises';
import OpenAI from 'openai';
import type { Settings } from '../../settings';
import { ModelError, type Model, type Prompt } from './model';
import { createRequestWriter } from './request';
import { retryDelayMs, Stall } from './retry';

type ModelSettings = Pick<Settings, Extract<keyof Settings, `MODEL_${string}`>>;
type CallOptions = Parameters<Model['stream']>[1];

export function createOpenAiModel(settings: ModelSettings): Model {
  // The library's own retries sleep through an abort, and its time-out does not see a stall.
  const client = new OpenAI({
    baseURL: settings.MODEL_BASE_URL,
    apiKey: settings.MODEL_API_KEY,
    maxRetries: 0,
    logLevel: 'off',
  });
  const requests = createRequestWriter(settings.MODEL_NAME, settings.MODEL_REASONING_TOKENS);

  async function* callOnce(prompt: Prompt, { signal, onTokens }: CallOptions) {
    const call = new AbortController();
    const stop = () => call.abort(signal.reason);
    const stallTimer = setTimeout(() => call.abort(new Stall()), settings.MODEL_STALL_MS);
    signal.addEventListener('abort', stop);
    try {
      let finishReason: string | undefined;
      const chunks = await client.chat.completions.create(requests.write(prompt), { signal: call.signal });
      for await (const { choices, usage } of chunks) {
        stallTimer.refresh();
        if (usage) onTokens({ input: usage.prompt_tokens, output: usage.completion_tokens });
        const choice = choices?.[0];
        if (choice?.delta?.content) yield choice.delta.content;
        finishReason = choice?.finish_reason ?? finishReason;
      }
      // A dropped or aborted stream ends the loop as quietly as a whole one.
      if (!finishReason) throw new Error('The stream ended before the reply did');
      if (finishReason !== 'stop') throw new ModelError('cutOff', finishReason);
    } catch (error) {
      throw call.signal.aborted ? call.signal.reason : error;
    } finally {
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
