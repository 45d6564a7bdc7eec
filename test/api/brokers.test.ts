import { randomInt } from 'node:crypto';
import { brokerLinks, brokerTokens } from '@wontak/api/db/schema/portfolio';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { apiClient } from '../../dev/api-client';
import { sampleAccounts } from '../../dev/brokers/sample-accounts';
import { databaseText } from '../support/database';
import { stackForFile } from '../support/file-stack';
import { hold, holdingsOf } from '../support/member';

const stack = await stackForFile();
const { kis, toss } = stack.standIns;
const KRX_BALANCE = 'TTTC8434R';

afterEach(() => {
  kis.heal();
  toss.heal();
  vi.restoreAllMocks();
});

const lots = (length) =>
  Array.from({ length }, (_, index) => [`9${10_000 + index}`, `종목 ${index}`, 3, 1200]);
const newAccount = (fields = {}) => ({
  number: String(randomInt(1e9, 1e10)),
  krx: lots(5),
  us: [],
  ...fields,
});
const figuresOf = async (user) =>
  (await holdingsOf(user)).map((row) => [row.symbol, row.quantity, row.avgCost]);
const linksOf = async (user) => (await user.get('/broker/links')).body;
const alertsOf = async (user) => (await user.get('/alerts')).body.items;
const tokensOf = (user) => stack.db.$count(brokerTokens, eq(brokerTokens.userId, user.id));
const issuesFor = (key) =>
  stack.standIns[key.broker].tokenIssues.filter(({ appKey }) => appKey === key.appKey);

const holdByHand = async (user, symbol, note = '') => (await hold(user, symbol, { note })).body;

async function linked(key) {
  const user = await stack.signIn({ language: 'en' });
  const { status, body } = await user.post('/broker/links', key);
  expect({ status, body }).toEqual({ status: 200, body: { credentialRef: expect.any(String) } });
  const linkId = body.credentialRef;
  return { user, linkId, sync: () => user.post('/broker/sync', { linkId }) };
}

/** Holds the next read of an account after the broker has answered, until `resume`. */
function pauseNextRead(broker) {
  const { brokers } = stack.api.services;
  const connect = brokers[broker];
  return new Promise((onPause) => {
    vi.spyOn(brokers, broker).mockImplementationOnce((...given) => ({
      async readAccount(handle) {
        const statement = await connect(...given).readAccount(handle);
        await new Promise((resume) => onPause({ resume }));
        return statement;
      },
    }));
  });
}

describe.for(['kis', 'toss'])('%s', (broker) => {
  const standIn = stack.standIns[broker];
  const { customers } = standIn;

  test("a sync replaces the link's rows, keeps their ids and notes, and leaves other rows alone", async () => {
    const account = newAccount({
      krx: [
        ['005930', '삼성전자', 10, 70_000],
        ['035720', '카카오', 5, 50_000],
      ],
    });
    const { user, linkId, sync } = await linked(customers.open(account));
    const [samsung, kakao] = await holdingsOf(user);
    const manual = await holdByHand(user, '035720');
    await user.put(`/holdings/${samsung.id}/note`, { note: '길게 보기' });

    account.krx = [
      ['005930', '삼성전자', 12.5, 71_000],
      ['2109801G', '한빛테크 1WR', 4, 0],
    ];
    expect((await sync()).body).toMatchObject({ id: linkId, status: 'active', lastError: null });
    expect(await holdingsOf(user)).toMatchObject([
      { id: samsung.id, quantity: '12.5', avgCost: '71000', note: '길게 보기', source: 'broker' },
      manual,
      { symbol: '2109801G', name: '한빛테크 1WR', avgCost: '0', brokerLinkId: linkId },
    ]);

    await user.delete(`/broker/links/${linkId}`);
    // Edits that waited on another device.
    for (const row of [samsung, kakao]) await user.put(`/holdings/${row.id}`, row);
    expect([await holdingsOf(user), await linksOf(user), await tokensOf(user)]).toEqual([[manual], [], 0]);
  });

  test('failures keep the rows and raise one alert, and the secrets show nowhere', async () => {
    const key = customers.open(newAccount());
    const { user, linkId, sync } = await linked(key);
    const before = await holdingsOf(user);
    const callsBefore = standIn.calls.length;
    standIn.fail(broker === 'kis' ? KRX_BALANCE : 'holdings', {
      code: broker === 'kis' ? 'EGW00215' : 'maintenance',
    });
    const replies = [await sync(), await sync()];
    expect(standIn.calls.length - callsBefore).toBe(8);
    expect(await holdingsOf(user)).toEqual(before);
    expect(await linksOf(user)).toMatchObject([
      { status: 'error', lastError: replies[0].body.error.message },
    ]);
    expect(await alertsOf(user)).toMatchObject([{ type: 'sync', read: false, detail: { broker, linkId } }]);

    const [{ keyHash, sealedToken }] = await stack.db
      .select()
      .from(brokerTokens)
      .where(eq(brokerTokens.userId, user.id));
    const token = stack.api.services.secrets.open(`broker-token:${keyHash}`, sealedToken);
    const seen =
      JSON.stringify([replies, await linksOf(user), stack.logLines]) + (await databaseText(stack.db));
    expect(seen).toContain(sealedToken);
    for (const secret of [key.appKey, key.appSecret, token, customers.accountOf(key.appKey).number])
      expect(seen).not.toContain(secret);

    standIn.heal();
    expect((await sync()).body.status).toBe('active');
    customers.revoke(key.appKey);
    await sync();
    expect(await alertsOf(user)).toHaveLength(2);
  });

  test('a dead key is replaced only by one that opens the same account, and the notes stay', async () => {
    const account = newAccount();
    const key = customers.open(account);
    const { user, linkId, sync } = await linked(key);
    await user.put(`/holdings/${(await holdingsOf(user))[0].id}/note`, { note: '배당 목적' });
    const before = await holdingsOf(user);
    customers.revoke(key.appKey);
    expect((await sync()).body.error.code).toBe('wrong_key_or_secret');

    const replace = (newKey) => user.put(`/broker/links/${linkId}/key`, newKey);
    expect((await replace(customers.issueKey())).status).toBe(400);
    expect((await replace(customers.issueKey(account.number))).status).toBe(200);
    expect((await sync()).body.status).toBe('active');
    expect(await holdingsOf(user)).toEqual(before);
  });

  test('an account links once, with whichever key and however fast', async () => {
    const user = await stack.signIn();
    const key = customers.issueKey();
    const replies = await Promise.all(
      [key, key, customers.issueKey()].map((each) => user.post('/broker/links', each)),
    );
    expect(replies.flatMap(({ body }) => body.error?.code ?? [])).toEqual([
      'already_linked',
      'already_linked',
    ]);
    expect(await linksOf(user)).toHaveLength(1);
  });

  test('a sync holds no database connection while it waits, and brings nothing back after unlinking', async () => {
    const { user, linkId, sync } = await linked(customers.issueKey());
    const paused = pauseNextRead(broker);
    const syncing = sync();
    const { resume } = await paused;
    const pool = stack.db.$client;
    const open = await pool.query(
      `select from pg_stat_activity where datname = current_database() and state = 'idle in transaction'`,
    );
    expect(open.rowCount).toBe(0);
    await user.delete(`/broker/links/${linkId}`);
    resume();
    expect((await syncing).status).toBe(404);
    expect([await holdingsOf(user), await alertsOf(user), await tokensOf(user)]).toEqual([[], [], 0]);
  });

  test('two instances share one token, and renew it once when it has expired', async () => {
    const other = await stack.startInstance();
    onTestFinished(() => other.stop());
    const key = customers.issueKey();
    const { user, linkId, sync } = await linked(key);
    const elsewhere = apiClient(`http://127.0.0.1:${other.port}/v1`, user);
    for (const issued of [1, 2]) {
      const replies = await Promise.all([sync(), elsewhere.post('/broker/sync', { linkId })]);
      expect(replies.map(({ status }) => status)).toEqual([200, 200]);
      expect(issuesFor(key)).toHaveLength(issued);
      stack.clock.advanceDays(1);
    }
  });
});

test('KIS lots are merged, a sold stock is left out, and an unsettled purchase counts', async () => {
  const { user } = await linked((await stack.control.get('/broker-keys')).body.kis);
  expect(await figuresOf(user)).toEqual([
    ['000660', '12', '231500'],
    ['005930', '120', '68200'],
    ['069500', '45', '43180'],
    ['BRK.B', '2', '498.5'],
    ['NVDA', '28.4125', '161.2'],
  ]);
  expect(await linksOf(user)).toMatchObject([
    { accountEnding: '3456-01', cash: { krw: '2102000', usd: '500' } },
  ]);
  expect((await user.get('/portfolio')).body.cash).toMatchObject({ krw: '0', usd: '0' });
});

test('every KIS page is read, and a second page that keeps failing changes nothing', async () => {
  const { krx } = sampleAccounts.kis['several-pages'];
  const account = newAccount({ krx: krx.slice(-5) });
  const { user, sync } = await linked(kis.customers.open(account));
  const before = await holdingsOf(user);
  account.krx = krx;
  kis.fail(KRX_BALANCE, { after: 1 });
  expect((await sync()).status).toBe(503);
  expect(await holdingsOf(user)).toEqual(before);
  expect([await linksOf(user), await alertsOf(user)]).toMatchObject([
    [{ status: 'error' }],
    [{ type: 'sync' }],
  ]);
  kis.heal();
  await sync();
  expect(await holdingsOf(user)).toHaveLength(krx.length);
});

test('a domestic-only account links, but a refusal about US stocks never removes them', async () => {
  const domestic = await linked(kis.customers.issueKey('domestic-only'));
  expect((await domestic.sync()).body).toMatchObject({ status: 'active', domesticOnly: true });

  const { user, sync } = await linked(kis.customers.issueKey());
  kis.fail('CTRP6504R', { code: 'OPSQ2000' });
  expect((await sync()).body.error.code).toBe('broker_unavailable');
  expect(await holdingsOf(user)).toHaveLength(5);
});

test('each mistake has its own refusal and keeps no link, and a retry needs no second KIS token', async () => {
  const user = await stack.signIn();
  const key = kis.customers.issueKey();
  for (const [attempt, code, field] of [
    [{ ...key, appKey: 'unknown' }, 'wrong_key', 'appKey'],
    [{ ...key, accountNumber: '11112222-01' }, 'wrong_account', 'accountNumber'],
    [{ ...key, appSecret: 'wrong' }, 'wrong_secret', 'appSecret'],
    [{ ...key, accountNumber: undefined }, 'invalid', 'accountNumber'],
    [{ ...key, appSecret: '시크릿' }, 'invalid', 'appSecret'],
    [{ ...toss.customers.issueKey(), appSecret: 'wrong' }, 'wrong_key_or_secret', 'appSecret'],
    [toss.customers.issueKey('blocked-address'), 'blocked_address'],
  ]) {
    const { status, body } = await user.post('/broker/links', attempt);
    expect([status, body.error.code, body.error.values?.field]).toEqual([400, code, field]);
  }
  expect(await linksOf(user)).toEqual([]);

  const pasted = {
    broker: 'kis',
    appKey: `APP Key : ${key.appKey}\u200b\n`,
    appSecret: `"appsecret": "${key.appSecret.replace(/.{30}/, '$&\r\n')}",`,
    accountNumber: '한국투자 ５０１２ ３４５６',
  };
  expect((await user.post('/broker/links', pasted)).status).toBe(200);
  expect(issuesFor(key)).toHaveLength(1);
  stack.clock.advanceDays(0.1);
  await stack.runJob('forget-stray-broker-tokens');
  expect(await tokensOf(user)).toBe(1);
});

test("a Toss sync outlives a token that the user's own program ended, and waits out the rate limit", async () => {
  const key = (await stack.control.get('/broker-keys')).body.toss;
  const { user, sync } = await linked(key);
  const body = new URLSearchParams({
    grant_type: 'client_credentials',
    client_id: key.appKey,
    client_secret: key.appSecret,
  });
  await fetch(`${stack.standIns.url}/toss/oauth2/token`, { method: 'POST', body });
  toss.fail('holdings', { code: 'rate-limit-exceeded', times: 1 });
  expect((await sync()).body).toMatchObject({ status: 'active', cash: { krw: '735400', usd: '128.42' } });
  expect(issuesFor(key)).toHaveLength(3);
  expect(await figuresOf(user)).toContainEqual(['AAPL', '3.250418', '221.37']);
  expect(new Set(toss.calls)).toEqual(
    new Set([
      'POST /toss/oauth2/token',
      ...['accounts', 'holdings', 'buying-power'].map((call) => `GET /toss/api/v1/${call}`),
    ]),
  );
});

test('a reply without a quantity fails the sync', async () => {
  const account = newAccount();
  const { user, sync } = await linked(toss.customers.open(account));
  account.krx[0][2] = '';
  expect((await sync()).status).toBe(503);
  expect(await holdingsOf(user)).toHaveLength(5);
});

test('the limit of 1,000 rows counts every source', async () => {
  const account = newAccount();
  const { user, sync } = await linked(toss.customers.open(account));
  await holdByHand(user, '005930');
  account.krx = lots(1000);
  expect((await sync()).body.error.message).toContain('1,000');
  account.krx = lots(999);
  expect((await sync()).status).toBe(200);
  expect((await user.post('/broker/links', kis.customers.issueKey())).body.error.code).toBe(
    'too_many_holdings',
  );
  expect(await linksOf(user)).toHaveLength(1);
});

test("removing a repeated row moves its note to the broker's row", async () => {
  const { user, linkId } = await linked(kis.customers.issueKey('domestic-only'));
  const remove = (...rows) =>
    user.post(`/broker/links/${linkId}/remove-repeats`, { holdingIds: rows.map(({ id }) => id) });
  const repeat = await holdByHand(user, '035720', '반등 기다리기');
  const wordy = await holdByHand(user, '035720', '가'.repeat(500));
  const unrelated = await holdByHand(user, '005930');
  expect((await remove(repeat, wordy)).body.error.code).toBe('notes_too_long');
  await remove(repeat, unrelated);
  const rows = await holdingsOf(user);
  expect(rows.filter(({ source }) => source === 'manual')).toEqual([unrelated, wordy]);
  expect(rows.filter(({ source }) => source === 'broker').map(({ note }) => note)).toEqual([
    '',
    '반등 기다리기',
  ]);
});

test("another user can reach nothing of a link, and a sealed key opens in no other link's row", async () => {
  const key = toss.customers.issueKey();
  const { user, linkId } = await linked(key);
  const other = await linked(toss.customers.open(newAccount()));
  const replies = [
    await other.user.post('/broker/sync', { linkId }),
    await other.user.put(`/broker/links/${linkId}/key`, key),
    await other.user.post(`/broker/links/${linkId}/remove-repeats`, { holdingIds: [] }),
    await other.user.delete(`/broker/links/${linkId}`),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect(await linksOf(other.user)).toMatchObject([{ id: other.linkId }]);
  expect(await holdingsOf(user)).toHaveLength(4);

  const [{ sealedCredentials }] = await stack.db.select().from(brokerLinks).where(eq(brokerLinks.id, linkId));
  await stack.db.update(brokerLinks).set({ sealedCredentials }).where(eq(brokerLinks.id, other.linkId));
  expect((await other.sync()).status).toBe(500);
});

test('a clock that is set back does not lock a key', async () => {
  stack.clock.advanceDays(1);
  const { sync } = await linked(toss.customers.issueKey());
  stack.clock.advanceDays(-1);
  expect((await sync()).status).toBe(200);
});

test('link attempts and syncs are limited', async () => {
  const { user, sync } = await linked(kis.customers.issueKey());
  const attempt = () => user.post('/broker/links', { broker: 'toss', appKey: 'a', appSecret: 'b' });
  for (const [call, allowed] of [
    [attempt, 9],
    [sync, 20],
  ]) {
    for (let made = 0; made < allowed; made++) expect((await call()).status).not.toBe(429);
    expect((await call()).body.error.code).toBe('rate_limited');
  }
});
