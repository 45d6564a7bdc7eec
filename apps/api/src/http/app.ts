import { limits } from '@wontak/contracts/limits';
import { sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import type { Core } from '../core';
import { wasDeleted } from '../features/account/deletion';
import { findSession } from '../features/sign-in/sessions';
import { describeCaller, guardAccess } from './caller';
import { notFound, serverFault, signedOut, tooLarge } from './common-refusals';
import type { CallerVariables, Endpoint, Session } from './endpoint';
import { Refusal } from './refusal';
import { webVersion } from './web-version';

const limitBody = (maxBytes: number) =>
  bodyLimit({
    maxSize: maxBytes,
    onError() {
      throw tooLarge({ maxBytes });
    },
  });

async function refusalFor({ db, log }: Core, error: Error, session?: Session) {
  if (error instanceof Refusal) return error;
  // A request that was let in just before its account was deleted then fails on a foreign key.
  if (session && (await wasDeleted(db, session.userId).catch(() => false))) return signedOut();
  log.error({ error }, 'request failed');
  return serverFault();
}

export function createApp(core: Core, endpoints: Endpoint[]) {
  const { settings, db } = core;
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
  app.onError(async (error, context) => {
    const refusal = await refusalFor(core, error, context.var.session);
    return context.json(refusal.toReply(context.var.language), refusal.status);
  });
  return app;
}
