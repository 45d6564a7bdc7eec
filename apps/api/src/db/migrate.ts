import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Database } from './connect';

/** Instances that start together take turns, since parallel migrations collide. */
export async function migrateDatabase(db: Database, migrationsFolder: string) {
  const client = await db.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('wontak migrations'))`);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    // Closing the connection is what frees the lock.
    client.release(true);
  }
}
