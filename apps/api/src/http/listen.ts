import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

interface FetchHandler {
  fetch: Parameters<typeof getRequestListener>[0];
}

// Longer than a load balancer's usual minute, so that it never reuses a connection that we are closing.
const KEEP_ALIVE_MS = 75_000;

export async function listen(app: FetchHandler, address: { port: number; host?: string }) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, getRequestListener(app.fetch)).listen(
    address,
  );
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    /** Replies under way get `graceMs` to finish. */
    async close(graceMs = 0) {
      const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
      const closeAll = setTimeout(() => server.closeAllConnections(), graceMs);
      await once(server.close(), 'close');
      clearInterval(closeIdle);
      clearTimeout(closeAll);
    },
  };
}
