import '../../dev/env-file';
import { randomUUID } from 'node:crypto';
import { listen } from '@wontak/api/http/listen';
import { connectDatabase } from '@wontak/api/db/connect';
import { migrateDatabase } from '@wontak/api/db/migrate';
import { createKisMarketSources } from '@wontak/api/integrations/kis/kis-market-source';
import { createLog } from '@wontak/api/log';
import { createSecrets } from '@wontak/api/secrets';
import { Hono } from 'hono';
import { afterAll, beforeEach } from 'vitest';
import { createMovableClock } from '../../dev/clock';
import { dropDatabase, ensureDatabase } from '../../dev/database';
import { createKisStandIn } from '../../dev/kis/server';
import { OPERATOR_KEY } from '../../dev/kis/tokens';

const THURSDAY_AFTERNOON = '2027-01-07T14:00+09:00';

/** The KIS adapter and a stand-in that is new for each test, with no API whose own calls would mix in. */
export async function kisRigForFile() {
  const database = `wontak_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = await ensureDatabase(database);
  const clock = createMovableClock();
  const log = createLog('silent');
  const app = new Hono().all('*', (context) => rig.kis.app.fetch(context.req.raw));
  const server = await listen(app, { port: 0, host: '127.0.0.1' });
  const url = `http://127.0.0.1:${server.port}`;
  const db = connectDatabase(databaseUrl, 2, log);
  await migrateDatabase(db, 'apps/api/migrations');
  const pools = [db];

  const rig = {
    url,
    db,
    clock,
    kis: undefined,

    restartStandIn(at = clock.now()) {
      clock.set(at);
      rig.kis = createKisStandIn(clock);
    },

    /** Another process's pool. With one connection, code that holds one and asks for a second would hang. */
    ownPool() {
      pools.push(connectDatabase(databaseUrl, 1, log));
      return pools.at(-1);
    },

    sources: ({ pool = db, paceMs = 0, encryptionKey = 'ab'.repeat(32) } = {}) =>
      createKisMarketSources({
        db: pool,
        clock,
        log,
        secrets: createSecrets('a hash secret', encryptionKey),
        settings: {
          KIS_BASE_URL: url,
          KIS_MASTER_URL: `${url}/master`,
          KIS_APP_KEY: OPERATOR_KEY.appKey,
          KIS_APP_SECRET: OPERATOR_KEY.appSecret,
          KIS_PACE_MS: paceMs,
        },
      }),
  };

  beforeEach(async () => {
    rig.restartStandIn(THURSDAY_AFTERNOON);
    await db.execute('delete from kis_tokens; delete from kis_pace');
  });
  afterAll(async () => {
    await Promise.all([server.close(), ...pools.map((pool) => pool.$client.end())]);
    await dropDatabase(database);
  });
  return rig;
}
