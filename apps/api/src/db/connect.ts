import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Log } from '../log';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** The database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export function connectDatabase(url: string, poolSize: number, log: Log): Database {
  const pool = new pg.Pool({ connectionString: url, max: poolSize, connectionTimeoutMillis: 10_000 });
  // Without listeners, a dropped connection would end the process. The query in flight still rejects.
  const report = (error: Error) => log.warn({ error }, 'database connection lost');
  pool.on('error', report).on('connect', (client) => client.on('error', report));
  return drizzle(pool, { casing: 'snake_case' });
}
