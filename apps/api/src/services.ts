import { fileURLToPath } from 'node:url';
import type { WorkerOptions } from 'node:worker_threads';
import type { DestinationStream } from 'pino';
import type { Clock } from './clock';
import type { Core } from './core';
import { connectDatabase } from './db/connect';
import { migrateDatabase } from './db/migrate';
import { openRuns } from './features/conversations/runs/runs';
import { createMarketData } from './features/market/market-data';
import type { ReceiptVerifier } from './integrations/billing/receipt-verifier';
import { createKisBroker } from './integrations/kis/kis-broker';
import { createKisMarketSources } from './integrations/kis/kis-market-source';
import { createThreadedModel } from './integrations/model/threaded-model';
import { createTesseractOcr } from './integrations/ocr/tesseract-ocr';
import { createOidcProvider } from './integrations/oidc/oidc-provider';
import { createSmtpMailer } from './integrations/smtp/smtp-mailer';
import { createTossBroker } from './integrations/toss/toss-broker';
import { createLog } from './log';
import { createSecrets } from './secrets';
import type { Settings } from './settings';

// One folder up from both src/ and the built dist/.
const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));

/** The market feed has its own connections. Behind a crowd's queries, renewing a price would miss its deadline. */
const FEED_POOL_SIZE = 2;

/** What an entry point hands in as objects. Everything else is built from the settings. */
export interface HandedIn {
  clock: Clock;
  logDestination?: DestinationStream;
  /** Without one, no purchase is believed. */
  receiptVerifier?: ReceiptVerifier;
  threadOptions?: WorkerOptions;
}

export async function openServices(settings: Settings, handedIn: HandedIn) {
  const { clock, logDestination, receiptVerifier, threadOptions } = handedIn;
  const log = createLog(settings.LOG_LEVEL, logDestination);
  const db = connectDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log);
  await migrateDatabase(db, MIGRATIONS);
  const feedDb = connectDatabase(settings.DATABASE_URL, FEED_POOL_SIZE, log);
  const secrets = createSecrets(settings.HASH_SECRET, settings.ENCRYPTION_KEY);
  const core: Core = { settings, db, clock, log, secrets };
  const feedCore = { ...core, db: feedDb };
  const runs = await openRuns(core);
  const ocr = createTesseractOcr();
  const model = createThreadedModel(settings, log, threadOptions);

  return {
    ...core,
    brokers: { kis: createKisBroker(core), toss: createTossBroker(core) },
    identityProviders: settings.OIDC_PROVIDERS.map(createOidcProvider),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    market: createMarketData(feedCore, createKisMarketSources(feedCore)),
    model,
    ocr,
    runs,
    receiptVerifier,
    async close() {
      await runs.close();
      await Promise.all([ocr.close(), model.close()]);
      await Promise.all([db.$client.end(), feedDb.$client.end()]);
    },
  };
}

export type Services = Awaited<ReturnType<typeof openServices>>;
