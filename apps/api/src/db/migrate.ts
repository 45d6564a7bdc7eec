import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Database } from './connect';

/** Instances that start together take turns, since parallel migrations collide. */
export async function migrateDatabase(db: Database, migrationsFolder: string) {
  // Not one of the pool's connections, whose queries have a time limit.
  const client = new pg.Client({ ...db.$client.options, query_timeout: undefined });
  await client.connect().catch((error: Error & { code?: string }) => {
    throw new Error(`Cannot connect to PostgreSQL. Check DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('wontak migrations'))`);
    await migrate(drizzle(client), { migrationsFolder }).catch((error: Error) => {
      // Drizzle's message holds the statement and not the reason.
      throw new Error(`A migration failed: ${String(error.cause ?? error)}`, { cause: error });
    });
  } finally {
    // Closing the connection is what frees the lock.
    await client.end();
  }
}
