import type { Context } from 'hono';
import { streamSSE } from 'hono/streaming';

const HEARTBEAT_MS = 5000;

export interface EventSink<Event> {
  send(event: Event): Promise<void>;
  /** Aborts when the reader's connection closes. */
  signal: AbortSignal;
}

/** `produce` must catch its own errors and end with an event that says so. */
export function eventStream<Event extends { type: string }>(
  context: Context,
  produce: (sink: EventSink<Event>) => Promise<void>,
) {
  // Tells nginx and its kin to pass each event on at once.
  context.header('X-Accel-Buffering', 'no');
  return streamSSE(context, async (stream) => {
    const heartbeat = setInterval(() => void stream.write(': heartbeat\n\n'), HEARTBEAT_MS);
    try {
      await produce({
        send: (event) => stream.writeSSE({ event: event.type, data: JSON.stringify(event) }),
        signal: context.req.raw.signal,
      });
    } finally {
      clearInterval(heartbeat);
    }
  });
}
