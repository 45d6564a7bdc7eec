import { limits } from '@wontak/contracts/limits';
import { Hono } from 'hono';
import type { Core } from '../core';
import { isOutage } from '../db/outage';
import { wasDeleted } from '../features/account/deletion';
import { findSession } from '../features/sign-in/sessions';
import { describeCaller, guardAccess } from './caller';
import { notFound, serverFault, signedOut, unavailable } from './common-refusals';
import type { CallerVariables, Endpoint, Session } from './endpoint';
import { healthChecks } from './health';
import { limitBody } from './limit-body';
import { Refusal } from './refusal';
import { logRequests } from './request-log';
import { allowOrigins, neverCached, securityHeaders } from './security-headers';
import { webVersion } from './web-version';

async function refusalFor({ db, log }: Core, error: Error, session?: Session) {
  if (error instanceof Refusal) return error;
  if (isOutage(error)) {
    log.error({ error }, 'database unavailable');
    return unavailable();
  }
  // A request that was let in just before its account was deleted then fails on a foreign key.
  if (session && (await wasDeleted(db, session.userId).catch(() => false))) return signedOut();
  log.error({ error }, 'request failed');
  return serverFault();
}

export function createApp(core: Core, endpoints: Endpoint[], stopping?: AbortSignal) {
  const { settings, db, log } = core;
  const app = new Hono<CallerVariables>();

  app.use(securityHeaders(settings), describeCaller(settings.PROXY_HOPS));
  app.use('/v1/*', neverCached, allowOrigins(settings.CORS_ORIGINS));

  app.route('/health', healthChecks(db, stopping));

  for (const { route, respond } of endpoints) {
    app.on(
      route.method,
      `/v1${route.path}`,
      logRequests(log, `${route.method} ${route.path}`),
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
