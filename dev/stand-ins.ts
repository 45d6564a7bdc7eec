import { listen } from '@wontak/api/http/listen';
import { Hono } from 'hono';
import { TrieRouter } from 'hono/router/trie-router';
import { createStoreStandIn } from './billing/store';
import type { MovableClock } from './clock';
import { createKisStandIn } from './kis/server';
import { OPERATOR_KEY } from './kis/tokens';
import { startInbox, type ReceivedMail } from './mail/inbox';
import type { Pace } from './model/pace';
import { createModelStandIn, modelSettingsAt } from './model/server';
import { createOidcStandIn } from './oidc/server';
import { createTossStandIn } from './toss/server';

export interface StandInOptions {
  port?: number;
  modelPace?: Pace;
  onMail?: (mail: ReceivedMail) => void;
}

/** Starts a loopback stand-in for each outside service, and gives the settings that point the API at them. */
export async function startStandIns(
  clock: MovableClock,
  { port = 0, modelPace, onMail }: StandInOptions = {},
) {
  const inbox = await startInbox(onMail);
  const kis = createKisStandIn(clock);
  const toss = createTossStandIn(clock);
  const store = createStoreStandIn(clock);
  const model = createModelStandIn(modelPace);

  // This router takes routes after its first request; the controls are added once the API is up.
  const app = new Hono({ router: new TrieRouter() });
  app.route('/', store.app);
  app.route('/kis', kis.app);
  app.route('/toss', toss.app);
  app.route('/model/v1', model.app);
  const server = await listen(app, { port, host: '127.0.0.1' });
  const url = `http://127.0.0.1:${server.port}`;
  const oidc = createOidcStandIn(`${url}/oidc`);
  app.route('/oidc', oidc.app);

  return {
    app,
    url,
    clock,
    inbox,
    kis,
    model,
    oidc,
    store,
    toss,
    settings: {
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Wontak <no-reply@wontak.test>',
      ...modelSettingsAt(`${url}/model/v1`),
      KIS_BASE_URL: `${url}/kis`,
      KIS_MASTER_URL: `${url}/kis/master`,
      KIS_APP_KEY: OPERATOR_KEY.appKey,
      KIS_APP_SECRET: OPERATOR_KEY.appSecret,
      TOSS_BASE_URL: `${url}/toss`,
      OUTBOUND_IPS: '203.0.113.24',
    },
    async stop() {
      await Promise.all([server.close(), inbox.stop(), oidc.stop()]);
    },
  };
}

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;
