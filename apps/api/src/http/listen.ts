import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

interface FetchHandler {
  fetch: Parameters<typeof getRequestListener>[0];
}

export async function listen(app: FetchHandler, address: { port: number; host?: string }) {
  const server = createServer(getRequestListener(app.fetch)).listen(address);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
