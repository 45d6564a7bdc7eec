import type { HandedIn } from '@wontak/api/services';
import { readSettings, withoutBlanks, type Environment } from '@wontak/api/settings';
import { startApi } from '@wontak/api/start';
import { createMovableClock } from './clock';
import { listLevers } from './control/levers';
import { controlRoutes } from './control/routes';
import { joinSampleMarket } from './join-sample-market';
import { investorSetup } from './sample-investor/setup';
import { startStandIns, type StandInOptions } from './stand-ins';

const localSettings = {
  PUBLIC_URL: 'http://localhost:8787',
  HASH_SECRET: 'a secret for development and tests only',
  ENCRYPTION_KEY: 'de'.repeat(32),
  SIGN_INS_PER_IP_HOUR: '100000',
  // The sample store has a port of its own.
  WEB_CONNECT_ORIGINS: 'http://localhost:*,http://127.0.0.1:*',
  LOG_LEVEL: 'warn',
};

export const threadsFromSource = {
  execArgv: ['--import', new URL('typescript-in-threads.js', import.meta.url).href],
};

export interface StackOptions extends StandInOptions, Pick<HandedIn, 'logDestination'> {
  /** Must hold DATABASE_URL. Any other setting replaces its stand-in. */
  settings: Environment;
  startAt?: Date;
}

/** The real API among stand-ins: what `npm run dev` and the tests run. */
export async function startStack({ settings, startAt, logDestination, ...standInOptions }: StackOptions) {
  const clock = createMovableClock(startAt);
  const startedAt = clock.now();
  const standIns = await startStandIns(clock, standInOptions);
  const given = withoutBlanks(settings);
  // A real provider must inherit none of its stand-in's settings.
  const sampleProviders = given.OIDC_PROVIDERS ? {} : standIns.oidc.settings;
  const environment = { ...localSettings, ...sampleProviders, ...standIns.settings, ...given };
  const api = await startApi(readSettings(environment), {
    clock,
    logDestination,
    receiptVerifier: standIns.store.verifier,
    threadOptions: threadsFromSource,
  });
  const apiUrl = `http://127.0.0.1:${api.port}/v1`;
  // Providers send the browser back to this address, and a freely chosen port is known only now.
  if (!given.PUBLIC_URL) api.services.settings.PUBLIC_URL = new URL(apiUrl).origin;
  standIns.oidc.offerInvestor(investorSetup(api, apiUrl, standIns));
  // Invented earnings must never stand beside real prices.
  const isSampleMarket = environment.KIS_BASE_URL === standIns.settings.KIS_BASE_URL;
  const sampleMarket = isSampleMarket ? await joinSampleMarket(api.services, startedAt) : undefined;
  standIns.app.route('/', controlRoutes(standIns, listLevers(standIns, api, sampleMarket)));

  return {
    clock,
    standIns,
    api,
    sampleMarket,
    apiUrl,
    /** Enough to start another API process on the same database and stand-ins. */
    environment,
    async stop() {
      await api.stop();
      await standIns.stop();
    },
  };
}
