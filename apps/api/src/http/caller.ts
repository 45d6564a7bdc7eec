import { getConnInfo } from '@hono/node-server/conninfo';
import { Language } from '@wontak/contracts/common';
import type { Route } from '@wontak/contracts/route';
import { createMiddleware } from 'hono/factory';
import { parseAccept } from 'hono/utils/accept';
import { consentRequired, signedOut } from './common-refusals';
import type { CallerVariables, Session } from './endpoint';

const preferredLanguage = (header = ''): Language =>
  parseAccept(header)
    .map(({ type }) => Language.safeParse(type.toLowerCase().split('-')[0]).data)
    .find(Boolean) ?? 'ko';

export const describeCaller = (proxyHops: number) =>
  createMiddleware<CallerVariables>((context, next) => {
    // Only the entries that our own proxies appended can be believed; the caller writes the rest.
    const forwarded = proxyHops
      ? context.req.header('X-Forwarded-For')?.split(',').at(-proxyHops)
      : undefined;
    context.set('clientIp', forwarded?.trim() ?? getConnInfo(context).remote.address ?? '');
    context.set('language', preferredLanguage(context.req.header('Accept-Language')));
    return next();
  });

export const guardAccess = (
  access: Route['access'],
  findSession: (token: string) => Promise<Session | undefined>,
) =>
  createMiddleware<CallerVariables>(async (context, next) => {
    if (access === 'public') return next();
    const token = context.req.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const session = token && (await findSession(token));
    if (!session) throw signedOut();
    if (!session.consented && access !== 'beforeConsent') throw consentRequired();
    context.set('session', session);
    return next();
  });
