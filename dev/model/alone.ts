import { listen } from '@wontak/api/http/listen';
import { createModelStandIn, modelSettingsAt } from './server';

/** The model stand-in on a port of its own, for whatever needs no other service. */
export async function serveModelStandIn() {
  const standIn = createModelStandIn();
  const server = await listen(standIn.app, { port: 0, host: '127.0.0.1' });
  return { ...standIn, settings: modelSettingsAt(`http://127.0.0.1:${server.port}`), stop: server.close };
}
