import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { oncePer } from '../lib/memoize';
import type { Log } from '../log';
import { isOutage } from './outage';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** The database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const naming = { casing: 'snake_case' } as const;

/** Shorter than the app's 15 s, so that the user hears of an outage and not of being offline. */
const CONNECT_MS = 10_000;
/** A lost machine closes no socket. Without this, its queries would fill the pool long after a failover. */
const QUERY_MS = 60_000;

/** The same from PostgreSQL's side, which would otherwise keep a lost machine's locks for hours. */
export const NOTICE_LOST_CLIENT =
  'set tcp_keepalives_idle = 10; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3';

/**
 * Drizzle's own never gives back a connection whose `begin` failed, and does give back one whose `rollback`
 * timed out, where later writes would join a transaction that nobody commits.
 */
function transactionsOn(pool: pg.Pool): Database['transaction'] {
  const databaseOn = oncePer((client: pg.PoolClient) => drizzle(client, naming));
  return async (work, config) => {
    const client = await pool.connect().catch((cause: Error) => {
      throw new DrizzleQueryError('begin', [], cause);
    });
    try {
      const result = await databaseOn(client).transaction(work, config);
      client.release();
      return result;
    } catch (error) {
      client.release(isOutage(error));
      throw error;
    }
  };
}

export function connectDatabase(url: string, poolSize: number, log: Log): Database {
  // Without listeners, a dropped connection would end the process. The query in flight still rejects.
  const report = (error: Error) => log.warn({ error }, 'database connection lost');
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_MS,
    query_timeout: QUERY_MS,
    onConnect: (client) => client.query(NOTICE_LOST_CLIENT),
  });
  pool.on('error', report).on('connect', (client) => client.on('error', report));
  return Object.assign(drizzle(pool, naming), { transaction: transactionsOn(pool) });
}
