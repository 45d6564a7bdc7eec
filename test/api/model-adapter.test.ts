import { listen } from '@wontak/api/http/listen';
import { createThreadedModel } from '@wontak/api/integrations/model/threaded-model';
import { createLog } from '@wontak/api/log';
import { expect, onTestFinished, test } from 'vitest';
import { threadsFromSource } from '../../dev/stack';
import { latch } from '../support/waiting';

const prompt = {
  messages: [{ role: 'user', content: 'Hello' }],
  maxTokens: 50,
  jsonSchema: { name: 'reply', schema: {} },
};

const event = (chunk) => `data: ${JSON.stringify(chunk)}\n\n`;
const text = (content) => event({ choices: [{ delta: { content } }] });
const usage = (output) => event({ choices: [], usage: { prompt_tokens: 7, completion_tokens: output } });
const stop = event({ choices: [{ delta: {}, finish_reason: 'stop' }] });
const reply = (body) => new Response(body, { headers: { 'Content-Type': 'text/event-stream' } });
const whole = () => reply(`${text('안녕')}${stop}data: [DONE]\n\n`);
const neverEnding = (start) =>
  reply(new ReadableStream({ start: (stream) => stream.enqueue(Buffer.from(start)) }));
const refusal = (status, message, headers = {}) => Response.json({ error: { message } }, { status, headers });

/** Calls the adapter against a server that answers each request with `respond(body)`. */
async function call(
  respond,
  { signal = new AbortController().signal, stallMs = 60_000, onText = undefined } = {},
) {
  const outcome = { requests: [], tokens: [], text: '', error: undefined };
  const server = await listen(
    {
      async fetch(request, bindings) {
        outcome.requests.push(await request.json());
        return respond(outcome.requests.at(-1), bindings);
      },
    },
    { port: 0, host: '127.0.0.1' },
  );
  onTestFinished(() => server.close());
  const model = createThreadedModel(
    {
      MODEL_BASE_URL: `http://127.0.0.1:${server.port}`,
      MODEL_API_KEY: 'key',
      MODEL_NAME: 'any',
      MODEL_STALL_MS: stallMs,
      MODEL_REASONING_TOKENS: 100,
    },
    createLog('silent'),
    threadsFromSource,
  );
  onTestFinished(model.close);
  try {
    await model.stream(prompt, {
      signal,
      onText: onText ?? ((text) => (outcome.text += text)),
      onTokens: (use) => outcome.tokens.push(use),
    });
  } catch (error) {
    outcome.error = error;
  }
  return outcome;
}

test('token use is counted once, also from a server that reports a running total', async () => {
  const outcome = await call(() => reply(text('안') + usage(1) + text('녕') + stop + usage(2)));
  expect(outcome).toMatchObject({ text: '안녕', tokens: [{ input: 7, output: 2 }], error: undefined });
});

test('a stream that ends without a finish reason, or with an error, is no reply', async () => {
  expect((await call(() => reply(text('안')))).error.kind).toBe('broken');
  const { error } = await call(() => reply(text('안') + event({ error: { message: 'Overloaded' } }) + stop));
  expect(error.cause.message).toBe('Overloaded');
});

test.for([
  ['before its headers', () => new Promise(() => {})],
  ['behind keep-alive comments', () => neverEnding(': waiting\n\n')],
])('a stall %s is given up after a bounded retry', async ([, respond]) => {
  const { error, requests } = await call(respond, { stallMs: 100 });
  expect(error.kind).toBe('unavailable');
  expect(error.cause.message).toContain('MODEL_STALL_MS');
  expect(requests.length).toBeLessThanOrEqual(2);
});

test('a wrong key is not tried again', async () => {
  const { error, requests } = await call(() => refusal(401, 'Incorrect API key'));
  expect(error.kind).toBe('unavailable');
  expect(requests).toHaveLength(1);
});

test('an abort ends the wait for a retry', async () => {
  const refused = latch();
  const caller = new AbortController();
  const outcome = call(
    () => {
      refused.open();
      return refusal(429, 'Slow down', { 'Retry-After': '3600' });
    },
    { signal: caller.signal },
  );
  await refused.opened;
  setTimeout(() => caller.abort(), 50);
  expect(await outcome).toMatchObject({ error: { name: 'AbortError' }, requests: [expect.anything()] });
});

test('a server that names a field in its 400 is sent the other form', async () => {
  const { text, requests } = await call((body) => {
    if (body.max_tokens) return refusal(400, "Use 'max_completion_tokens' instead.");
    return body.response_format.type === 'json_schema' ? refusal(400, 'Unknown response_format') : whole();
  });
  expect(text).toBe('안녕');
  expect(requests.at(-1)).toMatchObject({
    max_completion_tokens: 150,
    response_format: { type: 'json_object' },
  });
});

test("a fault in the caller's reading fails that call, and hangs up on the model", async () => {
  const hungUp = latch();
  const fault = new Error('Unreadable');
  const start = (stream) => stream.enqueue(Buffer.from(text('안')));
  const { error } = await call(() => reply(new ReadableStream({ start, cancel: hungUp.open })), {
    onText() {
      throw fault;
    },
  });
  expect(error).toBe(fault);
  await hungUp.opened;
});

test('a thread that dies fails its calls and is logged, and the next call starts another until closing', async () => {
  const logged = [];
  // With no address to read, the thread throws as it starts.
  const model = createThreadedModel(
    {},
    createLog('error', { write: (line) => logged.push(line) }),
    threadsFromSource,
  );
  const failure = () => model.stream(prompt, new AbortController()).catch(({ kind }) => kind);
  expect([await failure(), await failure()]).toEqual(['broken', 'broken']);
  await model.close();
  expect(await failure()).toBe('unavailable');
  expect(logged).toEqual(Array(2).fill(expect.stringContaining('TypeError')));
});

test("a dropped connection's code reaches the caller", async () => {
  const { error } = await call((_body, { incoming }) => new Promise(() => incoming.socket.destroy()));
  expect(error).toMatchObject({
    kind: 'unavailable',
    cause: { name: 'SocketError', code: 'UND_ERR_SOCKET' },
  });
});
