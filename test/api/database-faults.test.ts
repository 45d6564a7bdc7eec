import { connectDatabase } from '@wontak/api/db/connect';
import { isOutage } from '@wontak/api/db/outage';
import { createApp } from '@wontak/api/http/app';
import { listen } from '@wontak/api/http/listen';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../../dev/api-client';
import { stackForFile } from '../support/file-stack';

const stack = await stackForFile();
const { services } = stack.api;

function oneConnection() {
  const db = connectDatabase(services.settings.DATABASE_URL, 1, services.log);
  onTestFinished(() => (db.$client.ending ? undefined : db.$client.end()));
  return db;
}
const failureOf = (work) => work.then(expect.unreachable, (error) => error);

test('without its database the API answers 503, and signs nobody out', async () => {
  const db = oneConnection();
  await db.$client.end();
  const server = await listen(createApp({ ...services, db }, stack.api.endpoints), { port: 0 });
  onTestFinished(() => server.close());
  const user = apiClient(`http://127.0.0.1:${server.port}`, await stack.signIn());

  expect(await user.get('/v1/me')).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
  expect((await user.get('/health')).status).toBe(503);
  expect((await user.get('/health/live')).status).toBe(200);
  expect(await failureOf(db.transaction(async () => {}))).toSatisfy(isOutage);
});

test('a shutdown is an outage, and a faulty query is not', async () => {
  const db = oneConnection();
  expect(await failureOf(db.execute(sql`select pg_terminate_backend(pg_backend_pid())`))).toSatisfy(isOutage);
  expect(await failureOf(db.execute(sql`select 1 / 0`))).not.toSatisfy(isOutage);
});

test('a connection that drops as a transaction begins frees its place in the pool', async () => {
  const db = oneConnection();
  db.$client.once('acquire', (client) => client.end());
  expect(await failureOf(db.transaction(async () => {}))).toSatisfy(isOutage);
  expect(db.$client.totalCount).toBe(0);
  expect(await db.transaction(async () => 'served')).toBe('served');
});

test('a value that PostgreSQL quotes in its refusal stays out of the log', async () => {
  services.log.error({ error: await failureOf(stack.db.execute(sql`select ${'a private note'}::uuid`)) });
  expect(stack.logLines.at(-1)).toContain('22P02');
  expect(stack.logLines.at(-1)).not.toContain('private note');
});
