/** Every row of every table, as text. */
export async function databaseText({ $client }) {
  const tables = await $client.query(`select tablename from pg_tables where schemaname = 'public'`);
  const everyRow = tables.rows.map(({ tablename }) => `select t::text from "${tablename}" t`);
  return JSON.stringify((await $client.query(everyRow.join(' union all '))).rows);
}
