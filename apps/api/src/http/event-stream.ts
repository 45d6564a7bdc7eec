import type { Context } from 'hono';

const HEARTBEAT_MS = 5000;

export interface EventSink<Event> {
  /** Never waits for the reader, so one who has gone silent cannot hold up a time-out. */
  send(event: Event): void;
  /** The same, for an event that is already JSON. */
  sendJson(type: string, json: string): void;
  /** Aborts when the reader's connection closes. */
  signal: AbortSignal;
}

const HEADERS = {
  'Content-Type': 'text/event-stream',
  'Cache-Control': 'no-cache, no-transform',
  'Transfer-Encoding': 'chunked',
  // Tells nginx and its kin to pass each event on at once.
  'X-Accel-Buffering': 'no',
};

/**
 * Starts `produce`, which must catch its own errors and end with an event that says so. Its events are held
 * until the returned function makes the response.
 */
export function startEventStream<Event extends { type: string }>(
  context: Context,
  produce: (sink: EventSink<Event>) => Promise<void>,
) {
  let held = '';
  let write = (text: string) => void (held += text);
  const sendJson = (type: string, json: string) => write(`event: ${type}\ndata: ${json}\n\n`);
  const heartbeat = setInterval(() => write(': heartbeat\n\n'), HEARTBEAT_MS);
  const produced = produce({
    send: (event) => sendJson(event.type, JSON.stringify(event)),
    sendJson,
    signal: context.req.raw.signal,
  }).finally(() => clearInterval(heartbeat));
  // The response takes up a rejection, but may not exist yet.
  produced.catch(() => {});

  return () => {
    let cancelled = false;
    const body = new ReadableStream<Uint8Array>({
      async start(controller) {
        write = (text) => void (cancelled || controller.enqueue(Buffer.from(text)));
        write(held);
        held = '';
        await produced;
        if (!cancelled) controller.close();
      },
      cancel() {
        cancelled = true;
      },
    });
    return context.body(body, 200, HEADERS);
  };
}
