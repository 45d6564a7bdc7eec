import { holdings } from '@wontak/api/db/schema/portfolio';
import { accountOf, valuePortfolio } from '@wontak/rules/weights';
import { randomUUID } from 'node:crypto';
import { applyEdit } from '@wontak/api/db/apply-edit';
import { expect, test } from 'vitest';
import { HUNDRED_DOLLAR_SYMBOL } from '../../dev/kis/catalog';
import { stackForFile } from '../support/file-stack';
import { latch } from '../support/waiting';

const stack = await stackForFile();
const samsung = { symbol: '005930', market: 'KRX', quantity: '10', avgCost: '68200', currency: 'KRW' };
const american = {
  symbol: HUNDRED_DOLLAR_SYMBOL,
  market: 'US',
  quantity: '10',
  avgCost: '100',
  currency: 'USD',
};
const newRow = () => `/holdings/${randomUUID()}`;
const portfolioOf = async (user) => (await user.get('/portfolio')).body;
const putWithKey = (user, key, path, body) =>
  fetch(stack.apiUrl + path, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${user.token}`, 'Idempotency-Key': key },
    body: JSON.stringify(body),
  });

test('ten shares at $100 beside a million won weigh 58.3%, in the portfolio and in a debate', async () => {
  const user = await stack.signIn();
  expect(await portfolioOf(user)).toMatchObject({ holdings: [], cash: { krw: '0', usd: '0' } });
  await user.put(newRow(), { ...american, note: '길게 보기' });
  await user.put('/cash', { krw: '100만', usd: '' });
  expect(valuePortfolio(accountOf(await portfolioOf(user))).rows[0].weight).toBeCloseTo(58.33, 2);

  const { events } = await user.stream('/debates', { symbol: american.symbol });
  const { body } = await user.get(`/conversations/${events[0].conversationId}`);
  expect(body.contextSnapshot).toMatchObject({
    cash: { krw: '1000000' },
    positions: [{ notes: ['길게 보기'] }],
  });
  expect(body.messages.some(({ text }) => text.includes('58.3%'))).toBe(true);
  const { threshold, assetImpact } = body.conclusion.conditions.find(({ metric }) => metric === 'close');
  expect(assetImpact).toBeCloseTo(0.5833 * (threshold - 100), 0);
});

test.for([
  [
    { quantity: '1,000', avgCost: ' 68,200원' },
    { quantity: '1000', avgCost: '68200' },
  ],
  [
    { quantity: '１０주', avgCost: 68200.5 },
    { quantity: '10', avgCost: '68200.5' },
  ],
  [
    { ...american, symbol: 'brk-b', quantity: '0.000001', avgCost: '$190.5' },
    { symbol: 'BRK.B', quantity: '0.000001', avgCost: '190.5' },
  ],
  [
    { ...american, avgCost: '14만', currency: 'KRW' },
    { avgCost: '140000', currency: 'KRW' },
  ],
])('%j is read as meant', async ([typed, saved]) => {
  const user = await stack.signIn();
  expect((await user.put(newRow(), { ...samsung, ...typed })).body).toMatchObject({
    ...saved,
    source: 'manual',
  });
});

test('a bad row is refused with its cause, and the saved one stays', async () => {
  const user = await stack.signIn({ language: 'en' });
  const row = newRow();
  await user.put(row, samsung);
  for (const [change, cause] of [
    [{ quantity: '0' }, /more than 0/],
    [{ quantity: '1.5' }, /whole shares/],
    [{ ...american, quantity: '0.1234567' }, /6 decimal/],
    [{ quantity: '1e3' }, /Exponents/],
    [{ quantity: '99999999999' }, /less than/],
    [{ avgCost: '1.000,5' }, /commas/],
    [{ avgCost: 'NaN' }, /Average cost/],
    [{ avgCost: '-1' }, /negative/],
    [{ currency: 'USD' }, /in won/],
    [{ market: 'US' }, /KRX/],
    [{ note: 'x'.repeat(501) }, /500/],
  ]) {
    const { status, body } = await user.put(row, { ...samsung, ...change });
    expect([status, body.error.message]).toEqual([400, expect.stringMatching(cause)]);
  }
  expect((await portfolioOf(user)).holdings).toMatchObject([samsung]);
});

test('a note is written alone, and outlasts a change of quantity', async () => {
  const user = await stack.signIn();
  const row = newRow();
  await user.put(row, samsung);
  await user.put(`${row}/note`, { note: "<b>'; --\r\n둘째 줄" });
  expect((await user.put(row, { ...samsung, quantity: '12' })).body).toMatchObject({
    quantity: '12',
    note: "<b>'; --\n둘째 줄",
  });
});

test('a replay neither undoes a later edit nor brings back a deleted row', async () => {
  const user = await stack.signIn();
  const row = newRow();
  await putWithKey(user, 'first', row, samsung);
  await user.put(row, { ...samsung, quantity: '20' });
  expect(await (await putWithKey(user, 'first', row, samsung)).json()).toMatchObject({ quantity: '20' });

  await user.delete(row);
  expect((await putWithKey(user, 'first', row, samsung)).status).toBe(200);
  expect((await user.put(row, samsung)).body.error.code).toBe('holding_deleted');
  expect((await user.delete(row)).status).toBe(204);
  expect((await portfolioOf(user)).holdings).toEqual([]);
});

test("another user's row is not found, and is left as it was", async () => {
  const [user, other] = [await stack.signIn(), await stack.signIn()];
  const row = newRow();
  await user.put(row, samsung);
  for (const [caller, status] of [
    [other, 404],
    [stack.guest, 401],
  ]) {
    expect((await caller.put(row, american)).status).toBe(status);
    expect((await caller.put(`${row}/note`, { note: 'mine' })).status).toBe(status);
    expect((await caller.delete(row)).status).toBe(status);
  }
  await other.put('/cash', { krw: '5', usd: '5' });
  expect((await portfolioOf(other)).holdings).toEqual([]);
  expect(await portfolioOf(user)).toMatchObject({ holdings: [{ ...samsung, note: '' }], cash: { krw: '0' } });
});

test('parallel additions stop at 1,000 rows, and name the limit', async () => {
  const user = await stack.signIn();
  const filler = { ...samsung, userId: user.id, name: '', source: 'manual', updatedAt: stack.clock.now() };
  await stack.db
    .insert(holdings)
    .values(Array.from({ length: 999 }, () => ({ ...filler, id: randomUUID() })));
  const replies = await Promise.all([1, 2, 3].map(() => user.put(newRow(), samsung)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  expect(replies.find(({ status }) => status === 400).body.error.message).toContain('1,000');
});

test("one user's waiting edits leave the database's connections to everyone else", async () => {
  const { id: userId } = await stack.signIn();
  const pool = stack.db.$client;
  const slowEdit = latch();
  const edits = Array.from({ length: 2 * pool.options.max }, () =>
    applyEdit(stack.db, { userId }, () => slowEdit.opened),
  );
  const { status } = await stack.guest.post('/auth/email/start', { email: 'next@example.com' });
  slowEdit.open();
  await Promise.allSettled(edits);
  expect(status).toBe(200);
});
