import { readSettings } from '@wontak/api/settings';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { precompress } from '../../scripts/precompress';
import { stackForFile } from '../support/file-stack';

const script = `main-${'a'.repeat(32)}.js`;
const WEB_ROOT = await mkdtemp(join(tmpdir(), 'wontak-web-'));
await writeFile(join(WEB_ROOT, 'index.html'), '<p>the app</p>');
await writeFile(join(WEB_ROOT, script), 'start()');
await precompress(WEB_ROOT);
afterAll(() => rm(WEB_ROOT, { recursive: true }));

const stack = await stackForFile({
  settings: { WEB_ROOT, CORS_ORIGINS: 'https://friend.example', PROXY_HOPS: '1', SIGN_INS_PER_IP_HOUR: '3' },
});
const request = (path, options) => fetch(new URL(path, stack.apiUrl), options);

test('missing settings are named, and no secret has a default', () => {
  expect(() => readSettings({})).toThrow(
    /DATABASE_URL is not set[^]*HASH_SECRET[^]*ENCRYPTION_KEY[^]*MODEL_API_KEY/,
  );
  expect(() => readSettings({ ...stack.environment, ENCRYPTION_KEY: 'short' })).toThrow(/ENCRYPTION_KEY: /);
});

test('a screen gets the page, and an unknown call or file gets a 404', async () => {
  const page = await request('/stock/BRK.B');
  expect(await page.text()).toBe('<p>the app</p>');
  expect(page.headers.get('Cache-Control')).toBe('no-cache');
  expect(page.headers.get('Content-Security-Policy')).toContain("default-src 'self'");
  expect((await stack.guest.get('/nothing')).body.error.code).toBe('not_found');
  const gone = await request(`/_expo/${script}`);
  expect([gone.status, gone.headers.get('Cache-Control')]).toEqual([404, 'no-cache']);
});

test('a file named by its content is compressed and kept', async () => {
  const { headers } = await request(`/${script}`, { headers: { 'Accept-Encoding': 'gzip' } });
  expect(headers.get('Content-Encoding')).toBe('gzip');
  expect(headers.get('Cache-Control')).toContain('immutable');
});

test('only listed origins may call the API, and its replies are never cached', async () => {
  for (const [Origin, allowed] of [
    ['https://friend.example', 'https://friend.example'],
    ['https://stranger.example', null],
  ]) {
    const { headers } = await request('/v1/me', { headers: { Origin } });
    expect(headers.get('Access-Control-Allow-Origin')).toBe(allowed);
    expect(headers.get('Cache-Control')).toBe('no-store');
  }
});

test('behind a proxy a limit follows the real address, whatever the caller claims', async () => {
  const start = (n, realAddress) =>
    request('/v1/auth/email/start', {
      method: 'POST',
      headers: { 'X-Forwarded-For': `198.51.100.${n}, ${realAddress}` },
      body: JSON.stringify({ email: `proxy${n}@example.com` }),
    }).then(({ status }) => status);
  expect((await Promise.all([1, 2, 3, 4].map((n) => start(n, '203.0.113.1')))).sort()).toEqual([
    200, 200, 200, 429,
  ]);
  expect(await start(5, '203.0.113.2')).toBe(200);
});

test('a body past the limit is refused with the limit named', async () => {
  const { status, body } = await stack.guest.post('/auth/email/start', { email: 'x'.repeat(300_000) });
  expect([status, body.error.message]).toEqual([413, expect.stringContaining('256 kB')]);
});

test('the log names routes, and neither the user nor their stock', async () => {
  const user = await stack.signIn();
  await user.get('/stocks/NVDA');
  const log = stack.logLines.join('');
  expect(log).toContain('"route":"GET /stocks/:symbol","status":200');
  for (const personal of [user.email, user.id, user.token, 'NVDA', '203.0.113.1'])
    expect(log).not.toContain(personal);
});

test('both health checks answer', async () => {
  for (const path of ['/health', '/health/live'])
    expect(await (await request(path)).json()).toEqual({ status: 'ok' });
});
