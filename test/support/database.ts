import { vi } from 'vitest';

/** Every row of every table, as text. */
export async function databaseText({ $client }) {
  const tables = await $client.query(`select tablename from pg_tables where schemaname = 'public'`);
  const everyRow = tables.rows.map(({ tablename }) => `select t::text from "${tablename}" t`);
  return JSON.stringify((await $client.query(everyRow.join(' union all '))).rows);
}

export async function countQueries({ $client }, work) {
  const query = vi.spyOn($client, 'query');
  await work();
  const count = query.mock.calls.length;
  query.mockRestore();
  return count;
}
