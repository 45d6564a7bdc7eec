import pg from 'pg';

const serverUrl = () => process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/';

async function onServer(work: (client: pg.Client) => Promise<unknown>) {
  const client = new pg.Client(serverUrl());
  await client.connect().catch((error: Error & { code?: string }) => {
    throw new Error(
      `Cannot reach PostgreSQL at ${new URL(serverUrl()).host} (${error.message || error.code}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/`,
    );
  });
  await work(client).finally(() => client.end());
}

/** Creates the named database on the server at DATABASE_URL, if need be, and returns its address. */
export async function ensureDatabase(name: string) {
  await onServer(async (client) => {
    const existing = await client.query('select from pg_database where datname = $1', [name]);
    if (existing.rowCount) return;
    await client.query(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  });
  const url = new URL(serverUrl());
  url.pathname = name;
  return url.href;
}

/** Real market data gets a database of its own, so that no stored sample is ever taken for it. */
const defaultName = () =>
  ['wontak_dev', process.env.KIS_BASE_URL && 'kis', process.env.KIS_MASTER_URL && 'masters']
    .filter(Boolean)
    .join('_');

/** The database that DATABASE_URL names or, when it names only a server, the default one there. */
export const developmentDatabase = async () =>
  new URL(serverUrl()).pathname.length > 1 ? serverUrl() : ensureDatabase(defaultName());

export const dropDatabase = (name: string) =>
  onServer((client) => client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`));
