import { sql } from 'drizzle-orm';
import { Hono } from 'hono';
import type { Database } from '../db/connect';

/** `/live` says that the process runs; the bare path, that it should be sent traffic. */
export const healthChecks = (db: Database, stopping?: AbortSignal) =>
  new Hono()
    .get('/live', (context) => context.json({ status: 'ok' }))
    .get('/', async (context) => {
      if (stopping?.aborted) return context.json({ status: 'stopping' }, 503);
      return db.execute(sql`select 1`).then(
        () => context.json({ status: 'ok' }),
        () => context.json({ status: 'database unreachable' }, 503),
      );
    });
