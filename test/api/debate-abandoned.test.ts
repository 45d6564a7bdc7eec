import { conditions } from '@wontak/api/db/schema/conversations';
import { eq } from 'drizzle-orm';
import { request } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import {
  debate,
  debatesUsed,
  debateUntil,
  ending,
  endOfRoundOne,
  freshModel,
  idOf,
  ofType,
  SAMSUNG,
  stallRoundTwo,
} from '../support/debates';
import { stackForFile } from '../support/file-stack';
import { eventually } from '../support/waiting';

const stack = await stackForFile({ settings: { RECEIPT_WAIT_MS: '1' } });
const model = freshModel(stack);
const skipReceipt = (user) => debate(user, {}, { receipt: false });

async function abandon(user, count) {
  for (let run = 0; run < count; run++) expect(ending(await skipReceipt(user))).toBe('no_receipt');
}

test('a client that goes silent without closing its socket gets a failed, free debate', async () => {
  const user = await stack.signIn();
  const silent = request(`${stack.apiUrl}/debates`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${user.token}` },
  });
  silent.on('response', ({ socket }) => socket.pause()).end(JSON.stringify({ symbol: SAMSUNG }));
  onTestFinished(() => void silent.destroy());

  const newest = async () => (await user.get('/conversations')).body.items[0];
  await eventually(newest).toMatchObject({ status: 'failed', failure: 'no_receipt', judgment: null });
  const { body } = await user.get(`/conversations/${(await newest()).id}`);
  expect(body.messages).toHaveLength(10);
  expect(body.conclusion).toBeNull();
  expect(await stack.db.$count(conditions, eq(conditions.conversationId, body.id))).toBe(0);
  expect(await debatesUsed(user)).toBe(0);
});

test('with no receipt, the stream never carries the conclusion', async () => {
  const stream = await skipReceipt(await stack.signIn());
  expect(stream.events.slice(-2)).toEqual([{ type: 'closing' }, { type: 'failed', code: 'no_receipt' }]);
  expect(ofType(stream, 'conclusion')).toEqual([]);
});

test('server faults never count as abandoned', async () => {
  model.intercept(() => ({ status: 401 }));
  const user = await stack.signIn();
  for (let run = 0; run < 11; run++) expect(ending(await debate(user))).toBe('model_unavailable');
});

test('deleting debates, even a running one, does not lower the count', async () => {
  const user = await stack.signIn();
  await abandon(user, 9);
  model.intercept(stallRoundTwo);
  const running = await debateUntil(user, endOfRoundOne);

  // An eleventh would abandon the tenth, so it is refused, and the tenth goes on.
  expect((await debate(user)).status).toBe(429);
  const { items } = (await user.get('/conversations')).body;
  expect(items[0]).toMatchObject({ id: idOf(running), status: 'running' });

  for (const { id } of items) await user.delete(`/conversations/${id}`);
  expect((await debate(user)).status).toBe(429);
});

test('Free may abandon ten a day and twenty a month, and is told when each limit ends', async () => {
  const user = await stack.signIn({ language: 'en' });
  await abandon(user, 10);
  const calls = model.calls.length;
  const daily = await debate(user);
  expect(daily.status).toBe(429);
  expect(daily.body.error.message).toContain('Jan 8, 00:00');
  expect(model.calls).toHaveLength(calls);

  stack.clock.advanceDays(1);
  await abandon(user, 10);
  stack.clock.advanceDays(3);
  expect((await debate(user)).body.error.message).toContain('Feb 1, 00:00');

  await stack.runJob('forget-old-abandonments');
  expect((await debate(user)).status).toBe(429);
  stack.clock.set('2027-02-01T00:00:00+09:00');
  await abandon(user, 1);
});
