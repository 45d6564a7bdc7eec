import type { Context } from 'hono';

const HEARTBEAT_MS = 5000;

export interface EventSink<Event> {
  /** Never waits for the reader, so one who has gone silent cannot hold up a time-out. */
  send(event: Event): void;
  /** Aborts when the reader's connection closes. */
  signal: AbortSignal;
}

/** `produce` must catch its own errors and end with an event that says so. */
export function eventStream<Event extends { type: string }>(
  context: Context,
  produce: (sink: EventSink<Event>) => Promise<void>,
) {
  let cancelled = false;
  const body = new ReadableStream<Uint8Array>({
    async start(controller) {
      const write = (text: string) => void (cancelled || controller.enqueue(Buffer.from(text)));
      const heartbeat = setInterval(write, HEARTBEAT_MS, ': heartbeat\n\n');
      await produce({
        send: (event) => write(`event: ${event.type}\ndata: ${JSON.stringify(event)}\n\n`),
        signal: context.req.raw.signal,
      }).finally(() => clearInterval(heartbeat));
      if (!cancelled) controller.close();
    },
    cancel() {
      cancelled = true;
    },
  });
  return context.body(body, 200, {
    'Content-Type': 'text/event-stream',
    'Cache-Control': 'no-cache, no-transform',
    'Transfer-Encoding': 'chunked',
    // Tells nginx and its kin to pass each event on at once.
    'X-Accel-Buffering': 'no',
  });
}
