import { publishNoticeCommand, withdrawNoticeCommand } from '@wontak/api/features/notices/commands';
import { DAY_MS } from '@wontak/rules/seoul';
import { describe, expect, onTestFinished, test } from 'vitest';
import { fillGarden, fillPortfolio, fillWatchlist } from '../../dev/sample-investor/fill';
import {
  ask,
  debate,
  debateUntil,
  ending,
  endOfRoundOne,
  freshModel,
  stallRoundTwo,
} from '../support/debates';
import { stackForFile } from '../support/file-stack';
import { publishNotice } from '../support/notices';
import { signInWith, someone } from '../support/social';
import { subscribe } from '../support/subscribe';
import { eventually } from '../support/waiting';
import { hold } from '../support/member';

const stack = await stackForFile();
const model = freshModel(stack);
const pool = stack.db.$client;
const column = async (query, values = []) =>
  (await pool.query({ text: query, values, rowMode: 'array' })).rows.flat();
const errorsSince = (mark) => stack.logLines.slice(mark).filter((line) => JSON.parse(line).level >= 50);

/** The only tables that may outlive a user, by reason. Any other must cascade from `users`. */
const ownerless = {
  'market data, the same for everyone': [
    'listings',
    'market_cache',
    'krx_days',
    'us_statements',
    'splits',
    'trusted_prices',
  ],
  "the operator's own": ['notices', 'kis_tokens', 'kis_pace'],
  'hashed or sealed before any account is known, and swept on expiry': [
    'sign_in_codes',
    'provider_visits',
    'provider_proofs',
    'rate_limits',
  ],
  'the keyed hashes that the privacy policy names': ['sign_up_marks'],
};

const tables = await column(`select tablename from pg_tables where schemaname = 'public' order by 1`);

const tablesHolding = (...traces) =>
  column(
    tables
      .map((table) => `select '${table}' from "${table}" as whole where whole::text ilike any($1)`)
      .join(' union '),
    [traces.map((trace) => `%${trace}%`)],
  );

async function openTransaction() {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin');
  return client;
}

const waitingForLocks = async () =>
  (
    await column(
      `select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    )
  ).length;

describe('deletion', () => {
  test('every table cascades from users, or is explained', async () => {
    // A nullable key would let a row slip through, so it does not count.
    const cascading = await column(`
      with recursive owned(id) as (
        select 'users'::regclass::oid
        union
        select conrelid from pg_constraint join owned on confrelid = owned.id
        where confdeltype = 'c'
          and not exists (select from pg_attribute where attrelid = conrelid and attnum = any(conkey) and not attnotnull)
      )
      select relname from owned join pg_class on pg_class.oid = owned.id`);
    expect(tables.filter((table) => !cascading.includes(table)).sort()).toEqual(
      Object.values(ownerless).flat().sort(),
    );
  });

  test('a well-used account leaves no row, and others lose nothing', async () => {
    const user = await stack.signIn();
    const otherDevice = await stack.signIn({ email: user.email });
    const { inviteCode } = (await user.get('/me')).body;
    const friend = await signInWith(stack, 'google', someone(), inviteCode);
    await publishNotice(stack, 'Maintenance');
    await user.put('/notice/snooze', (await user.get('/notice')).body.notice);
    await Promise.all([
      subscribe(stack, user),
      fillPortfolio(user, 'ko'),
      fillWatchlist(user),
      fillPortfolio(friend, 'ko'),
    ]);
    await ask(user, `${user.email} 계정인데 요즘 어때요?`);
    await debate(user);
    await fillGarden(user, user.id, stack.api.services);
    await stack.requestCode(user.email);
    const traces = [user.id, user.email.split('@')[0], inviteCode];
    expect(await tablesHolding(...traces)).toEqual(
      expect.arrayContaining([
        'users',
        'sessions',
        'holdings',
        'cash_balances',
        'watch_items',
        'conversations',
        'messages',
        'entitlements',
        'point_entries',
        'notice_snoozes',
      ]),
    );

    expect((await user.delete('/me')).status).toBe(204);

    expect(await tablesHolding(...traces)).toEqual([]);
    for (const device of [user, otherDevice]) expect((await device.get('/me')).status).toBe(401);
    expect((await friend.get('/me')).body).toMatchObject({ tier: 'pro', invitedBy: null });
    expect((await friend.get('/portfolio')).body.holdings).toHaveLength(3);
    const returned = await stack.signIn({ email: user.email });
    expect((await returned.get('/me')).body).toMatchObject({ tier: 'free', points: 0 });
  });

  test('it stops a running debate', async () => {
    const user = await stack.signIn();
    model.intercept(stallRoundTwo);
    const running = await debateUntil(user, endOfRoundOne);
    const mark = stack.logLines.length;
    await user.delete('/me');
    expect(ending(await running.finished)).toBe('deleted');
    expect(await tablesHolding(user.id, running.events[0].conversationId)).toEqual([]);
    expect(errorsSince(mark)).toEqual([]);
  });

  test("it revokes the provider's token, and needs no consent", async () => {
    const person = someone();
    await (await signInWith(stack, 'apple', person)).delete('/me');
    expect(stack.standIns.oidc.issuer('apple').revoked).toContain(person.subject);
    expect(await tablesHolding(person.subject)).toEqual([]);
    expect((await (await stack.signIn({ consent: false })).delete('/me')).status).toBe(204);
  });

  test('requests that it overtakes get a 401', async () => {
    const user = await stack.signIn();
    const mark = stack.logLines.length;
    // Holding a session's row keeps the deletion open until the others have passed the door.
    const holder = await openTransaction();
    await holder.query('select from sessions where user_id = $1 for update', [user.id]);
    const deletion = user.delete('/me');
    await eventually(waitingForLocks).toBe(1);
    const overtaken = [
      hold(user, 'AAPL'),
      user.post('/missions/checkin/claim'),
      user.patch('/me', { displayName: 'late' }),
      debate(user),
    ];
    // The second of the two edits waits behind the first, outside the database.
    await eventually(waitingForLocks).toBe(overtaken.length);
    await holder.query('commit');

    expect((await deletion).status).toBe(204);
    expect((await Promise.all(overtaken)).map(({ status }) => status)).toEqual([401, 401, 401, 401]);
    expect(errorsSince(mark)).toEqual([]);
  });
});

describe('the notice', () => {
  const noticeFor = async (user) => (await user.get('/notice')).body.notice;
  const daysAhead = (instant) => (Date.parse(instant) - stack.clock.now().getTime()) / DAY_MS;

  test('a snooze is for one user and one version', async () => {
    const [user, other] = await Promise.all([stack.signIn(), stack.signIn()]);
    await publishNotice(stack, 'First');
    const { version } = await noticeFor(user);
    await user.put('/notice/snooze', { version });
    expect(daysAhead((await user.get('/me')).body.noticeSnoozeUntil)).toBeCloseTo(7);
    expect((await noticeFor(other)).snoozedUntil).toBeNull();

    stack.clock.advanceDays(3);
    expect(daysAhead((await noticeFor(user)).snoozedUntil)).toBeCloseTo(4);
    await publishNotice(stack, 'Second');
    expect((await user.put('/notice/snooze', { version })).status).toBe(204);
    expect(await noticeFor(user)).toMatchObject({ title: { en: 'Second' }, snoozedUntil: null });
    expect((await user.get('/me')).body.noticeSnoozeUntil).toBeNull();

    await withdrawNoticeCommand(stack.api.services).run([], () => {});
    expect(await noticeFor(user)).toBeNull();
  });

  test("a device's clock is believed unless it is absurd", async () => {
    const user = await stack.signIn();
    await publishNotice(stack, 'Clocks');
    const { version } = await noticeFor(user);
    for (const [until, days] of [
      [new Date(stack.clock.now().getTime() + 15 * DAY_MS), 15],
      ['0000-01-01T00:00:00Z', 7],
    ]) {
      await user.put('/notice/snooze', { version, until });
      expect(daysAhead((await noticeFor(user)).snoozedUntil)).toBeCloseTo(days);
    }
  });

  test('publishing names what is missing or too long', async () => {
    const args = ['--title-ko', '가'.repeat(61), '--body-ko', '본문', '--title-en', 'Title'];
    await expect(publishNoticeCommand(stack.api.services).run(args, () => {})).rejects.toThrow(
      /--title-ko is over 60 characters\s+--body-en is missing/,
    );
  });
});

test('a name is tidied, and an unseen or long one is refused', async () => {
  const user = await stack.signIn();
  const renamed = await user.patch('/me', {
    displayName: ` ${'김'.normalize('NFD')}\n\u202e 민아 `,
    tier: 'premium',
  });
  expect(renamed.body).toMatchObject({ displayName: '김 민아', tier: 'free' });
  for (const displayName of ['', ' \u200b\u3164\u200d ', 'a'.repeat(31)])
    expect((await user.patch('/me', { displayName })).status).toBe(400);
});

test("the operator's details come from the settings alone", async () => {
  expect((await stack.guest.get('/operator')).body).toEqual({});
  stack.api.services.settings.OPERATOR_CONTACT = 'help@example.com';
  expect((await stack.guest.get('/operator')).body).toEqual({ contact: 'help@example.com' });
});
