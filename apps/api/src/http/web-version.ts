import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { except } from 'hono/combine';

/** Serves the exported app. Every screen's address gets the one page, which then routes by itself. */
export const webVersion = (root: string) =>
  new Hono().get(
    '*',
    serveStatic({ root }),
    except(['/v1/*', '/_expo/*', '/assets/*'], serveStatic({ root, path: 'index.html' })),
  );
