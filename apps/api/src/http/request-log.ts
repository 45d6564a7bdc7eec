import { createMiddleware } from 'hono/factory';
import type { Log } from '../log';

/** Logs the route's pattern and never the address asked for, which can name a user's stock or search. */
export const logRequests = (log: Log, route: string) =>
  createMiddleware(async (context, next) => {
    const startedAt = performance.now();
    await next();
    log.info({ route, status: context.res.status, ms: Math.round(performance.now() - startedAt) }, 'request');
  });
