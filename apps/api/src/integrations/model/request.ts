import type { ChatCompletionCreateParamsStreaming } from 'openai/resources/chat/completions';
import type { Prompt } from './model';
import { Rejection } from './retry';

/** Compatible servers disagree on two fields. The common form is sent until the server's 400 names one. */
export function createRequestWriter(model: string, reasoningTokens: number) {
  let limitField: 'max_tokens' | 'max_completion_tokens' = 'max_tokens';
  let takesSchemas = true;

  return {
    write: ({ messages, maxTokens, jsonSchema }: Prompt): ChatCompletionCreateParamsStreaming => ({
      model,
      messages,
      stream: true,
      stream_options: { include_usage: true },
      [limitField]: maxTokens + reasoningTokens,
      response_format:
        jsonSchema &&
        (takesSchemas
          ? { type: 'json_schema', json_schema: { ...jsonSchema, strict: true } }
          : { type: 'json_object' }),
    }),

    /** Whether the error named a field that is now written in its other form. */
    adaptTo(error: unknown) {
      if (!(error instanceof Rejection && error.status === 400)) return false;
      if (error.message.includes('max_completion_tokens')) limitField = 'max_completion_tokens';
      else if (/response_format|json_schema/.test(error.message)) takesSchemas = false;
      else return false;
      return true;
    },
  };
}
