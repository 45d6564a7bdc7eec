import { MINUTE_MS } from '@wontak/rules/seoul';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { apiClient } from '../../dev/api-client';
import { stackForFile } from '../support/file-stack';

const stack = await stackForFile();
const start = (email) => stack.guest.post('/auth/email/start', { email });
const verify = (email, code) => stack.guest.post('/auth/email/verify', { email, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test('a new account is Free and empty, and named after its address', async () => {
  const user = await stack.signIn({ email: 'minji@example.com', consent: false });
  expect((await user.get('/me')).body).toMatchObject({
    displayName: 'minji',
    tier: 'free',
    consentedAt: null,
    usage: { debates: 0, analyses: 0 },
  });
});

test('an address and a code as people type them reach the same account', async () => {
  const first = await stack.signIn({ email: 'typed@example.com' });
  const code = await stack.requestCode(' Typed@Example.com ');
  const { body } = await verify('ＴＹＰＥＤ@example.com', ` ${code.slice(0, 3)} ${code.slice(3)}\n`);
  expect((await apiClient(stack.apiUrl, body).get('/me')).body.id).toBe(first.id);
});

test('a code works once, even when sent in parallel', async () => {
  const code = await stack.requestCode('once@example.com');
  const replies = await Promise.all(Array.from({ length: 4 }, () => verify('once@example.com', code)));
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 400, 400, 400]);
});

test('a code belongs to its address and expires', async () => {
  const code = await stack.requestCode('late@example.com');
  expect((await verify('other@example.com', code)).status).toBe(400);
  stack.clock.advance(11 * MINUTE_MS);
  expect((await verify('late@example.com', code)).body.error.code).toBe('code_expired');
});

test('five wrong guesses end a code', async () => {
  const code = await stack.requestCode('guess@example.com');
  await Promise.all(Array.from({ length: 5 }, () => verify('guess@example.com', otherThan(code))));
  expect((await verify('guess@example.com', code)).body.error.code).toBe('code_expired');
});

test('sends to one address are limited until the window ends', async () => {
  for (let sent = 0; sent < 5; sent++) expect((await start('often@example.com')).status).toBe(200);
  expect((await start('often@example.com')).status).toBe(429);
  stack.clock.advance(16 * MINUTE_MS);
  expect((await start('often@example.com')).status).toBe(200);
});

test('neither a code nor a token is stored as it is', async () => {
  const user = await stack.signIn();
  const code = await stack.requestCode('stored@example.com');
  const { rows } = await stack.db.execute(
    sql`select to_jsonb(c) as row from sign_in_codes c union all select to_jsonb(s) from sessions s`,
  );
  const stored = rows.flatMap(({ row }) => Object.values(row));
  expect(stored.length).toBeGreaterThan(0);
  for (const secret of [code, user.token, 'stored@example.com']) expect(stored).not.toContain(secret);
});

test('a mail fault is named, in the language asked for', async () => {
  stack.standIns.inbox.setDown(true);
  const reply = await apiClient(stack.apiUrl, { language: 'en-US,ko;q=0.5' }).post('/auth/email/start', {
    email: 'down@example.com',
  });
  stack.standIns.inbox.setDown(false);
  expect(reply.status).toBe(503);
  expect(reply.body.error.message).toMatch(/could not send/);
});

test('signing out ends that session alone', async () => {
  const phone = await stack.signIn({ email: 'two@example.com' });
  const laptop = await stack.signIn({ email: 'two@example.com' });
  await phone.post('/auth/sign-out');
  expect((await phone.get('/me')).status).toBe(401);
  expect((await laptop.get('/me')).status).toBe(200);
});

test('a session lasts while it is used and ends after 90 idle days', async () => {
  const user = await stack.signIn();
  for (const [days, status] of [
    [60, 200],
    [60, 200],
    [91, 401],
  ]) {
    stack.clock.advanceDays(days);
    expect((await user.get('/me')).status).toBe(status);
  }
});
