import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';
import { notJson, tooLarge } from './common-refusals';
import { Refusal } from './refusal';

export function limitBody(maxBytes: number) {
  const countWhileReading = bodyLimit({
    maxSize: maxBytes,
    onError(context) {
      context.header('Connection', 'close');
      throw tooLarge({ maxBytes });
    },
  });
  return createMiddleware((context, next) => {
    if (context.req.method === 'GET') return next();
    // A body that was opened and left unread spoils the connection, so a stated length is judged without opening it.
    const statedLength = context.req.header('Content-Length');
    if (statedLength === undefined) {
      return countWhileReading(context, next).catch((error: unknown) => {
        // The sender hung up, which is no fault of ours.
        throw error instanceof Refusal ? error : notJson();
      });
    }
    if (Number(statedLength) > maxBytes) throw tooLarge({ maxBytes });
    return next();
  });
}
