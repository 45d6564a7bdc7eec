import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';
import { tooLarge } from './common-refusals';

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
    if (statedLength === undefined) return countWhileReading(context, next);
    if (Number(statedLength) > maxBytes) throw tooLarge({ maxBytes });
    return next();
  });
}
