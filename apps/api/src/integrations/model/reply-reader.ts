import { createParser } from 'eventsource-parser';
import { StringDecoder } from 'node:string_decoder';
import type { ChatCompletionChunk } from 'openai/resources/chat/completions';
import type { TokenUse } from './model';

type Chunk = Partial<ChatCompletionChunk> & { error?: { message?: string } };

/** Reads the server-sent events of one reply. */
export function createReplyReader() {
  let text: string | undefined;
  const decoder = new StringDecoder();
  const parser = createParser({
    onEvent({ data }) {
      if (data.startsWith('[DONE]')) return;
      const { choices, usage, error }: Chunk = JSON.parse(data);
      if (error) throw new Error(error.message ?? 'The server sent an error in the stream');
      if (usage) reader.tokens = { input: usage.prompt_tokens ?? 0, output: usage.completion_tokens ?? 0 };
      reader.finishReason = choices?.[0]?.finish_reason || reader.finishReason;
      text = (text ?? '') + (choices?.[0]?.delta?.content ?? '');
    },
  });
  const reader = {
    finishReason: undefined as string | undefined,
    tokens: undefined as TokenUse | undefined,
    /** The new text, which is empty while the model reasons. Undefined when no event was completed. */
    feed(received: Buffer): string | undefined {
      text = undefined;
      parser.feed(decoder.write(received));
      return text;
    },
  };
  return reader;
}
