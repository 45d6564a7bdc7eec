import type { HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { Hono } from 'hono';
import { z } from 'zod';
import { composeReply } from './compose';
import { cutIntoChunks, writePaced, type Pace } from './pace';
import { ChatRequest, completion, errorResponse, streamEvents } from './protocol';
import { readTask, type Task } from './read-prompt';

const SAMPLE_MODEL_KEY = 'sample-model-key';

export const modelSettingsAt = (url: string) => ({
  MODEL_BASE_URL: url,
  MODEL_API_KEY: SAMPLE_MODEL_KEY,
  MODEL_NAME: 'sample-model',
});

/** A long-running dev server must not keep every prompt that it has seen. */
const CALLS_KEPT = 5000;

interface ModelCall {
  body: ChatRequest;
  task: Task;
  /** The caller hung up before the reply ended. */
  aborted: boolean;
}

interface Misbehaviour {
  status?: number;
  headers?: Record<string, string>;
  chunks?: string[];
  /** Null ends the stream with no last event, as a dropped connection would. */
  finishReason?: string | null;
  /** Sends `chunks`, if any, and then nothing until the caller hangs up. */
  stall?: boolean;
  rewrite?(text: string): string;
}

type Interceptor = (call: ModelCall, index: number) => Misbehaviour | void | Promise<Misbehaviour | void>;

/** An OpenAI-compatible chat-completions server that writes its replies from the prompt alone. */
export function createModelStandIn(initialPace: Pace = { chunkDelayMs: 0 }) {
  const app = new Hono<{ Bindings: HttpBindings }>();
  const calls: ModelCall[] = [];
  let pace = initialPace;
  let interceptor: Interceptor | undefined;
  let intercepted = 0;

  app.post('/chat/completions', async (context) => {
    if (context.req.header('Authorization') !== `Bearer ${SAMPLE_MODEL_KEY}`)
      return errorResponse(401, 'Incorrect API key provided.');
    const { data: body, error } = ChatRequest.safeParse(await context.req.json().catch(() => null));
    if (error) return errorResponse(400, z.prettifyError(error));
    const task = readTask(body.messages);
    if (!task) return errorResponse(400, "The stand-in answers only Wontak's own prompts.");

    const call = { body, task, aborted: false };
    if (calls.push(call) > CALLS_KEPT) calls.shift();
    const { outgoing } = context.env;
    outgoing.once('close', () => (call.aborted = !outgoing.writableEnded));

    const fault: Misbehaviour = (await interceptor?.(call, intercepted++)) ?? {};
    const { status, stall, finishReason = 'stop', rewrite = (text) => text } = fault;
    if (status) return errorResponse(status, 'The stand-in was told to fail.', fault.headers);
    const chunks =
      fault.chunks ?? (stall ? [] : cutIntoChunks(rewrite(composeReply(body.messages, task)), pace.chunks));
    const reply = chunks.join('');
    if (!body.stream && !stall) return context.json(completion(body, reply, finishReason));

    // Written straight to the socket: the benchmark holds 900 of these open at once.
    const events = streamEvents(body);
    outgoing.writeHead(200, { 'Content-Type': 'text/event-stream' }).write(events.start);
    writePaced(outgoing, chunks.map(events.text), pace.chunkDelayMs, () => {
      if (!stall) outgoing.end(finishReason ? events.end(reply, finishReason) : '');
    });
    return RESPONSE_ALREADY_SENT;
  });

  return {
    app,
    calls,
    setPace(next: Pace) {
      pace = next;
    },
    /** Replies come at once for as long as `work` runs. */
    async withoutDelay(work: () => Promise<unknown>) {
      const usual = pace;
      pace = { chunkDelayMs: 0 };
      await work().finally(() => (pace = usual));
    },
    /** The handler's `index` counts calls from this moment, starting at 0. */
    intercept(handler: Interceptor) {
      interceptor = handler;
      intercepted = 0;
    },
    heal() {
      interceptor = undefined;
    },
  };
}
