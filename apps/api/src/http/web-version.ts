import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { except } from 'hono/combine';
import { createMiddleware } from 'hono/factory';

const namedByContent = /[0-9a-f]{32}/;

const cacheByName = createMiddleware(async (context, next) => {
  await next();
  const lasting = context.res.ok && namedByContent.test(context.req.path);
  context.header('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
});

/** Serves the exported app. Every screen's address gets the one page, which then routes by itself. */
export const webVersion = (root: string) =>
  new Hono().get(
    '*',
    cacheByName,
    serveStatic({ root, precompressed: true }),
    except(['/v1/*', '/_expo/*', '/assets/*'], serveStatic({ root, path: 'index.html' })),
  );
