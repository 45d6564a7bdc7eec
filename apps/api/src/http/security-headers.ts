import { cors } from 'hono/cors';
import { createMiddleware } from 'hono/factory';
import { secureHeaders } from 'hono/secure-headers';
import type { Settings } from '../settings';

const SELF = "'self'";

/** The web version keeps its session in localStorage, so it may run only our scripts and talk only to us. */
export const securityHeaders = ({ EXPO_PUBLIC_SENTRY_DSN: dsn, WEB_CONNECT_ORIGINS }: Settings) =>
  secureHeaders({
    xFrameOptions: 'DENY',
    contentSecurityPolicy: {
      defaultSrc: [SELF],
      // React Native for Web writes its styles at run time.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'data:', 'blob:'],
      // A picked screenshot is read from a blob address.
      connectSrc: [SELF, 'blob:', ...WEB_CONNECT_ORIGINS, ...(dsn ? [new URL(dsn).origin] : [])],
      baseUri: ["'none'"],
      objectSrc: ["'none'"],
      frameAncestors: ["'none'"],
    },
  });

/** Hono's middleware copies each reply, so a request with no origin, such as the phone's, goes round it. */
export function allowOrigins(origins: string[]) {
  const crossOrigin = cors({ origin: origins, maxAge: 7200 });
  return createMiddleware((context, next) =>
    context.req.header('Origin') ? crossOrigin(context, next) : next(),
  );
}

/** Keeps users' data out of the browser's cache, which outlasts signing out. */
export const neverCached = createMiddleware((context, next) => {
  context.header('Cache-Control', 'no-store');
  return next();
});
