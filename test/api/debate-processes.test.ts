import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../../dev/api-client';
import { startApiProcess } from '../support/api-process';
import {
  closing,
  debate,
  debatesUsed,
  debateUntil,
  ending,
  endOfRoundOne,
  freshModel,
  idOf,
  ofType,
  receipt,
  saved,
  stallRoundTwo,
} from '../support/debates';
import { stackForFile } from '../support/file-stack';
import { eventually } from '../support/waiting';

// Longer than a test may take, so that only a signal can end a stream.
const patient = { RECEIPT_WAIT_MS: '120000', MODEL_STALL_MS: '120000' };
const stack = await stackForFile({ settings: patient });
const model = freshModel(stack);

async function secondProcess(settings = {}) {
  const api = await startApiProcess(stack, settings);
  onTestFinished(() => api.kill());
  return { ...api, as: (user) => apiClient(api.apiUrl, user) };
}

test('a receipt, a replacement and a deletion each reach a stream on another process', async () => {
  const [other, user] = await Promise.all([secondProcess(), stack.signIn()]);

  const received = await debateUntil(other.as(user), closing);
  expect((await receipt(user, received)).body.status).toBe('done');
  expect(ofType(await received.finished, 'conclusion')).toHaveLength(1);
  expect(await debatesUsed(user)).toBe(1);

  model.intercept(stallRoundTwo);
  const replaced = await debateUntil(other.as(user), endOfRoundOne);
  const deleted = await debateUntil(user, endOfRoundOne);
  expect(ending(await replaced.finished)).toBe('replaced');

  await other.as(user).delete(`/conversations/${idOf(deleted)}`);
  expect(ending(await deleted.finished)).toBe('deleted');
});

test('a killed process leaves failed debates with their messages, and none counts as abandoned', async () => {
  model.intercept(stallRoundTwo);
  const other = await secondProcess();
  const [reader, retrier, absent] = await Promise.all([stack.signIn(), stack.signIn(), stack.signIn()]);
  const runs = await Promise.all(
    [reader, retrier, absent].map((user) => debateUntil(other.as(user), endOfRoundOne)),
  );
  const listeners = sql`select from pg_stat_activity where datname = current_database() and application_name like 'wontak runner %'`;
  await other.kill();
  await eventually(async () => (await stack.db.execute(listeners)).rowCount).toBe(1);

  const read = await saved(reader, runs[0]);
  expect(read).toMatchObject({ status: 'failed', failure: 'interrupted' });
  expect(read.messages).toHaveLength(4);
  expect(await debatesUsed(reader)).toBe(0);

  model.heal();
  expect(ending(await debate(retrier))).toBe('done');
  expect((await saved(retrier, runs[1])).failure).toBe('interrupted');

  await stack.runJob('fail-orphaned-conversations');
  const { rows } = await stack.db.execute(
    sql`select failure from conversations where user_id = ${absent.id}`,
  );
  expect(rows).toEqual([{ failure: 'interrupted' }]);
});

test('a stopping process refuses new debates and lets a running one finish', async () => {
  const [other, user, late] = await Promise.all([secondProcess(), stack.signIn(), stack.signIn()]);
  const run = await debateUntil(other.as(user), closing);
  model.intercept(() => ({ status: 401 }));
  const stopped = other.kill('SIGTERM');

  await eventually(async () => (await debate(other.as(late))).status).toBe(503);
  expect((await receipt(other.as(user), run)).body.status).toBe('done');
  expect(ending(await run.finished)).toBe('done');
  await stopped;
});

test('a debate that outlasts the grace period ends as our fault', async () => {
  model.intercept(stallRoundTwo);
  const [other, user] = await Promise.all([secondProcess({ SHUTDOWN_GRACE_MS: '1' }), stack.signIn()]);
  const run = await debateUntil(other.as(user), endOfRoundOne);
  await other.kill('SIGTERM');
  expect(ending(await run.finished)).toBe('interrupted');
  expect((await saved(user, run)).failure).toBe('interrupted');
});

test('signalling survives a dropped database connection, and catches up on what it missed', async () => {
  const [user, bystander] = await Promise.all([stack.signIn(), stack.signIn()]);
  const [missed, later] = await Promise.all([debateUntil(user, closing), debateUntil(bystander, closing)]);
  await stack.db.execute(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name like 'wontak runner %'`,
  );

  await user.delete(`/conversations/${idOf(missed)}`);
  expect(ending(await missed.finished)).toBe('deleted');
  await debate(bystander);
  expect(ending(await later.finished)).toBe('replaced');
});

test('the sweep leaves a live debate alone, however long it has run', async () => {
  model.intercept(stallRoundTwo);
  const user = await stack.signIn();
  const run = await debateUntil(user, endOfRoundOne);
  stack.clock.advanceDays(1);
  await stack.runJob('fail-orphaned-conversations');
  expect((await saved(user, run)).status).toBe('running');
});
