import { z } from 'zod';

export const ChatRequest = z.looseObject({
  model: z.string(),
  messages: z.array(z.object({ role: z.enum(['system', 'user', 'assistant']), content: z.string() })).min(1),
  stream: z.boolean().nullish(),
  stream_options: z.object({ include_usage: z.boolean().optional() }).nullish(),
});
export type ChatRequest = z.infer<typeof ChatRequest>;

const errorCodes: Record<number, string> = { 401: 'invalid_api_key', 429: 'rate_limit_exceeded' };

export function errorResponse(status: number, message: string, headers?: Record<string, string>) {
  const type = status >= 500 ? 'server_error' : 'invalid_request_error';
  const error = { message, type, param: null, code: errorCodes[status] ?? null };
  return Response.json({ error }, { status, headers });
}

/** An estimate: common tokenizers give about one token for four bytes. */
const countTokens = (text: string) => Math.ceil(Buffer.byteLength(text) / 4);

function usage({ messages }: ChatRequest, reply: string) {
  const input = messages.reduce((sum, { content }) => sum + countTokens(content), 0);
  const output = countTokens(reply);
  return { prompt_tokens: input, completion_tokens: output, total_tokens: input + output };
}

const envelope = ({ model }: ChatRequest, object: string) => ({
  id: `chatcmpl-${crypto.randomUUID()}`,
  object,
  created: Math.floor(Date.now() / 1000),
  model,
});

export const completion = (request: ChatRequest, content: string, finishReason: string | null) => ({
  ...envelope(request, 'chat.completion'),
  choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }],
  usage: usage(request, content),
});

/** The server-sent events of one streamed reply. */
export function streamEvents(request: ChatRequest) {
  const opening = JSON.stringify(envelope(request, 'chat.completion.chunk')).slice(0, -1);
  const event = (fields: object) => `data: ${opening},${JSON.stringify(fields).slice(1)}\n\n`;
  const choice = (delta: object, finishReason: string | null = null) =>
    event({ choices: [{ index: 0, delta, finish_reason: finishReason }] });
  // Serialised once, since a reply has up to a hundred of these.
  const [beforeText, afterText] = choice({ content: '\0' }).split(JSON.stringify('\0'));
  return {
    start: choice({ role: 'assistant', content: '' }),
    text: (content: string) => beforeText + JSON.stringify(content) + afterText,
    end: (reply: string, finishReason: string) =>
      choice({}, finishReason) +
      (request.stream_options?.include_usage ? event({ choices: [], usage: usage(request, reply) }) : '') +
      'data: [DONE]\n\n',
  };
}
