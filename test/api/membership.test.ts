import { grantProDays } from '@wontak/api/features/membership/grants';
import { redeem as redeemWith } from '@wontak/api/features/membership/subscriptions';
import { DAY_MS } from '@wontak/rules/seoul';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { closing, debate, debateUntil, receipt, useUp } from '../support/debates';
import { stackForFile } from '../support/file-stack';
import { subscribe } from '../support/subscribe';
import { me } from '../support/member';

const stack = await stackForFile();
const { clock } = stack;
const { store } = stack.standIns;

const garden = async (user) => (await user.get('/garden')).body;
const mission = async (user, id) => (await garden(user)).missions.find((each) => each.id === id);
const claim = (user, id) => user.post(`/missions/${id}/claim`);
const redeem = (user, sale) => user.post('/billing/receipts', { receipt: sale.receipt });
const invited = (user) => grantProDays(stack.db, user.id, { days: 7, source: 'invite' }, clock.now());
const codeOf = async (reply) => (await reply).body.error.code;
const twenty = (call) => Promise.all(Array.from({ length: 20 }, (_, index) => call(index)));
const successes = (replies) => replies.filter(({ status }) => status < 300).length;

async function standing(user) {
  const { tier, tierSource, tierExpiresAt } = await me(user);
  return [tier, tierSource, tierExpiresAt && Math.round((Date.parse(tierExpiresAt) - clock.now()) / DAY_MS)];
}

async function userWithPoints(add) {
  const user = await stack.signIn();
  await stack.control.post('/points', { email: user.email, add });
  return user;
}

describe('missions', () => {
  test('twenty check-ins count once, and only for that user', async () => {
    const [user, other] = [await stack.signIn(), await stack.signIn()];
    expect(successes(await twenty(() => claim(user, 'checkin')))).toBe(1);
    expect(await garden(user)).toMatchObject({ points: 10, streak: 1 });
    expect((await user.get('/points')).body.items).toMatchObject([{ reason: 'checkin', amount: 10 }]);
    expect(await garden(other)).toMatchObject({ points: 0, streak: 0 });
    expect((await other.get('/points')).body.items).toEqual([]);
    expect((await claim(user, 'trial')).status).toBe(400);
  });

  test('a debate counts at its receipt, twice a day, and twenty claims pay once', async () => {
    const user = await stack.signIn();
    const first = await debateUntil(user, closing);
    expect(await codeOf(claim(user, 'debate'))).toBe('nothing_to_claim');
    await twenty(() => receipt(user, first));
    expect(await mission(user, 'debate')).toMatchObject({ count: 1, claimable: 20 });
    expect(successes(await twenty(() => claim(user, 'debate')))).toBe(1);
    await debate(user);
    await debate(user);
    expect((await claim(user, 'debate')).body.points).toBe(40);
    expect(await mission(user, 'debate')).toMatchObject({ count: 2, claimable: 0 });
  });

  test.for(['', '/note'])('a note counts when it really changes, by /holdings/:id%s', async (route) => {
    const user = await stack.signIn();
    const path = `/holdings/${randomUUID()}`;
    const lot = { symbol: '005930', market: 'KRX', quantity: '1', avgCost: '70000', currency: 'KRW' };
    async function countAfter(note) {
      expect((await user.put(path + route, { ...lot, note })).status).toBeLessThan(300);
      return (await mission(user, 'note')).count;
    }
    await user.put(path, { ...lot, note: '길게 보기' });
    expect(await mission(user, 'note')).toMatchObject({ count: 1, claimable: 5 });
    clock.advanceDays(1);
    await user.put(path, { ...lot, quantity: '2' });
    expect(await countAfter(' 길게 보기\n')).toBe(0);
    expect(await countAfter('  ')).toBe(0);
    expect(await countAfter('실적 확인')).toBe(1);
    expect(await countAfter('배당 확인')).toBe(1);
    expect((await claim(user, 'note')).body.points).toBe(5);
  });

  test('the day and the month turn at midnight in Seoul', async () => {
    clock.set('2027-01-31T23:30:00+09:00');
    const user = await stack.signIn();
    await claim(user, 'checkin');
    await useUp(stack, user, 'debates', 2);
    await debate(user);
    expect((await debate(user)).status).toBe(402);

    clock.set('2027-02-01T00:30:00+09:00');
    expect(await mission(user, 'debate')).toMatchObject({ count: 0, claimable: 0 });
    await debate(user);
    expect((await claim(user, 'checkin')).body).toMatchObject({ date: '2027-02-01', points: 20, streak: 2 });
    expect((await mission(user, 'debate')).count).toBe(1);
    expect((await me(user)).usage.debates).toBe(1);

    clock.set('2027-02-01T09:30:00+09:00');
    expect(await codeOf(claim(user, 'checkin'))).toBe('already_checked_in');
    clock.advanceDays(2);
    expect((await claim(user, 'checkin')).body.streak).toBe(1);
  });
});

describe('the trial', () => {
  test('needs 300 points, is bought once by twenty calls, and ends after three days', async () => {
    const user = await userWithPoints(290);
    expect((await user.post('/trial')).body.error.values).toEqual({ missing: 10 });
    await claim(user, 'checkin');
    expect(successes(await twenty(() => user.post('/trial')))).toBe(1);
    expect(await garden(user)).toMatchObject({ points: 0, earned: 300 });
    expect(await standing(user)).toEqual(['pro', 'trial', 3]);
    clock.advanceDays(2.99);
    expect((await me(user)).tier).toBe('pro');
    clock.advanceDays(0.02);
    expect(await standing(user)).toEqual(['free', 'none', null]);
  });

  test('is charged once for one confirmation, however many points are left', async () => {
    const user = await userWithPoints(3000);
    const headers = { Authorization: `Bearer ${user.token}`, 'Idempotency-Key': randomUUID() };
    await twenty(() => fetch(`${stack.apiUrl}/trial`, { method: 'POST', headers }));
    expect((await me(user)).points).toBe(2700);
  });

  test('adds up with invite days, also when they come at once', async () => {
    const user = await userWithPoints(300);
    await user.post('/trial');
    clock.advanceDays(1);
    await Promise.all([invited(user), invited(user)]);
    expect(await standing(user)).toEqual(['pro', 'trial', 16]);
    clock.advanceDays(3);
    expect(await standing(user)).toEqual(['pro', 'invite', 13]);
  });
});

describe('a subscription', () => {
  test('overrides days of Pro, refuses a trial, renews, and gives the unused days back', async () => {
    clock.set('2027-04-01T12:00:00+09:00');
    const user = await userWithPoints(600);
    await user.post('/trial');
    clock.advanceDays(1);
    await subscribe(stack, user, 'premium_monthly');
    await invited(user);
    expect(await standing(user)).toEqual(['premium', 'subscription', 30]);
    expect(await codeOf(user.post('/trial'))).toBe('already_subscribed');
    expect((await me(user)).points).toBe(300);

    clock.advanceDays(30);
    const inMay = await stack.signIn({ email: user.email });
    await redeem(inMay, store.stopRenewing(user.id));
    expect(await standing(inMay)).toEqual(['premium', 'subscription', 31]);

    clock.advanceDays(31);
    expect(store.current(user.id)).toBeNull();
    expect(await standing(await stack.signIn({ email: user.email }))).toEqual(['pro', 'trial', 9]);
  });

  test('renews with no app open, unless it was cancelled', async () => {
    clock.set('2027-07-01T12:00:00+09:00');
    const members = [await stack.signIn(), await stack.signIn()];
    for (const member of members) await subscribe(stack, member);
    await stack.control.post('/unsubscribe', { email: members[1].email });
    clock.advanceDays(32);
    await stack.runJob('collect-renewals');
    expect(await standing(await stack.signIn(members[0]))).toEqual(['pro', 'subscription', 30]);
    expect(await standing(await stack.signIn(members[1]))).toEqual(['free', 'none', null]);
  });

  test('changes plan, and an earlier receipt does not change it back', async () => {
    const user = await stack.signIn();
    const earlier = await subscribe(stack, user, 'premium_yearly');
    clock.advanceDays(1);
    const { expiresAt } = await subscribe(stack, user, 'pro_monthly');
    await redeem(user, earlier);
    expect(await me(user)).toMatchObject({
      tier: 'pro',
      productId: 'pro_monthly',
      tierExpiresAt: expiresAt.toISOString(),
    });
  });

  test('serves one account, however often and by whom its receipts are sent', async () => {
    const rivals = [await stack.signIn(), await stack.signIn()];
    const sale = store.sell('one customer', 'pro_monthly');
    expect(successes(await twenty((index) => redeem(rivals[index % 2], sale)))).toBe(10);
    const [owner, other] = (await me(rivals[0])).tier === 'pro' ? rivals : rivals.toReversed();
    expect((await me(owner)).tierExpiresAt).toBe(sale.expiresAt.toISOString());
    expect(await codeOf(redeem(other, store.sell('one customer', 'premium_yearly')))).toBe('receipt_taken');
    expect([(await me(owner)).tier, (await me(other)).tier]).toEqual(['pro', 'free']);
  });

  test('comes from no forged or expired receipt, and from none without a verifier', async () => {
    const lapsed = store.sell('lapsed customer', 'pro_monthly');
    clock.advanceDays(32);
    const user = await stack.signIn();
    for (const forged of [randomUUID(), 'premium_yearly', JSON.stringify(lapsed), '__proto__'])
      expect(await codeOf(redeem(user, { receipt: forged }))).toBe('receipt_invalid');
    expect(await codeOf(redeem(user, lapsed))).toBe('receipt_expired');
    const unverified = { ...stack.api.services, receiptVerifier: undefined };
    await expect(redeemWith(unverified, user.id, store.sell(user.id, 'pro_monthly').receipt)).rejects.toThrow(
      'billing_unavailable',
    );
    expect(await standing(user)).toEqual(['free', 'none', null]);
  });
});
