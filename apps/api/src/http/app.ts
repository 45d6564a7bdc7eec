import { limits } from '@wontak/contracts/limits';
import { sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import type { Core } from '../core';
import { findSession } from '../features/sign-in/sessions';
import { describeCaller, guardAccess } from './caller';
import { notFound, serverFault, tooLarge } from './common-refusals';
import type { CallerVariables, Endpoint } from './endpoint';
import { Refusal } from './refusal';
import { webVersion } from './web-version';

const limitBody = (maxBytes: number) =>
  bodyLimit({
    maxSize: maxBytes,
    onError() {
      throw tooLarge({ maxBytes });
    },
  });

export function createApp(core: Core, endpoints: Endpoint[]) {
  const { settings, db, log } = core;
  const app = new Hono<CallerVariables>();

  app.use(describeCaller(settings.PROXY_HOPS));
  app.use('/v1/*', cors({ origin: settings.CORS_ORIGINS, maxAge: 7200 }));

  app.get('/health', (context) =>
    db.execute(sql`select 1`).then(
      () => context.json({ status: 'ok' }),
      () => context.json({ status: 'database unreachable' }, 503),
    ),
  );

  for (const { route, respond } of endpoints) {
    app.on(
      route.method,
      `/v1${route.path}`,
      guardAccess(route.access, (token) => findSession(core, token)),
      limitBody(route.upload?.maxBytes ?? limits.jsonBytes),
      respond,
    );
  }

  if (settings.WEB_ROOT) app.route('/', webVersion(settings.WEB_ROOT));

  app.notFound((context) => context.json(notFound().toReply(context.var.language), 404));
  app.onError((error, context) => {
    if (!(error instanceof Refusal)) log.error({ error }, 'request failed');
    const refusal = error instanceof Refusal ? error : serverFault();
    return context.json(refusal.toReply(context.var.language), refusal.status);
  });
  return app;
}
