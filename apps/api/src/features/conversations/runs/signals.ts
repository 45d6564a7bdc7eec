import type { FailureCode } from '@wontak/contracts/conversations';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Core } from '../../../core';
import { NOTICE_LOST_CLIENT } from '../../../db/connect';
import { conversations } from '../../../db/schema/conversations';

const CHANNEL = 'conversation_ended';
const PING_MS = 5000;
export const RECONNECT_MS = 250;

export type Outcome = 'done' | FailureCode;

/** Returned by the update that ends a run, this tells every process once the update commits. */
export const announceOutcome = sql`pg_notify(${CHANNEL}, ${conversations.id} || ' ' || coalesce(${conversations.failure}, 'done'))`;

/** A process is alive while its listening connection is, however long its runs take and whatever a clock says. */
export const runnerIsAlive = sql`exists (select from pg_stat_activity where application_name = ${conversations.runner})`;

interface Handlers {
  onOutcome(id: string, outcome: Outcome): void;
  /** Announcements made while the connection was down are lost. */
  onReconnect(): Promise<void>;
}

/** Keeps one connection, named after this process, on which it hears that a run has ended. */
export async function listenForOutcomes({ settings, log }: Core, { onOutcome, onReconnect }: Handlers) {
  const runner = `wontak runner ${randomUUID()}`;
  let current: pg.Client | undefined;
  let timer: NodeJS.Timeout | undefined;

  function replace(client: pg.Client, error: unknown) {
    if (client !== current) return;
    log.warn({ error }, 'listening connection lost');
    void disconnect();
    timer = setTimeout(() => {
      const next = createClient();
      connect(next)
        .then(onReconnect)
        .catch((cause: unknown) => replace(next, cause));
    }, RECONNECT_MS);
  }

  function createClient() {
    const client = new pg.Client({
      connectionString: settings.DATABASE_URL,
      connectionTimeoutMillis: 2 * PING_MS,
      query_timeout: 2 * PING_MS,
    });
    client.on('error', (error) => replace(client, error));
    client.on('notification', ({ payload = '' }) => onOutcome(...(payload.split(' ') as [string, Outcome])));
    return client;
  }

  async function connect(client: pg.Client) {
    current = client;
    await client.connect();
    // A lost machine closes no socket. The keep-alives tell PostgreSQL so, and the ping tells us.
    await client.query(`
      set application_name = ${pg.escapeLiteral(runner)};
      ${NOTICE_LOST_CLIENT};
      listen ${CHANNEL}`);
    if (client !== current) return;
    timer = setInterval(
      () => client.query('select').catch((error: unknown) => replace(client, error)),
      PING_MS,
    );
  }

  async function disconnect() {
    const client = current;
    current = undefined;
    clearTimeout(timer);
    await client?.end();
  }

  await connect(createClient());
  return { runner, close: disconnect };
}
