import { conversations, messages } from '@wontak/api/db/schema/conversations';
import { newMessage } from '@wontak/api/features/conversations/messages';
import { createMessageWriter } from '@wontak/api/features/conversations/runs/message-writer';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  ask,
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
  SAMSUNG,
  saved,
  stallRoundTwo,
} from '../support/debates';
import { stackForFile } from '../support/file-stack';
import { eventually } from '../support/waiting';

const stack = await stackForFile({ settings: { RECEIPT_WAIT_MS: '60000' } });
const model = freshModel(stack);
const pathOf = (stream) => `/conversations/${idOf(stream)}`;

test('the list is newest first, can be narrowed to a stock, and carries no sheet', async () => {
  const user = await stack.signIn();
  const samsung = await debate(user);
  const apple = await debate(user, { symbol: ' aapl ' });

  const { items, next } = (await user.get('/conversations')).body;
  expect(items.map(({ id }) => id)).toEqual([idOf(apple), idOf(samsung)]);
  expect(next).toBeNull();
  expect(items[1]).toMatchObject({
    stock: { name: '삼성전자' },
    judgment: ofType(samsung, 'conclusion')[0].judgment,
  });
  expect(items[1]).not.toHaveProperty('sheet');
  expect((await user.get(`/conversations?symbol=${SAMSUNG}`)).body.items).toEqual([items[1]]);
});

test('pages neither skip nor repeat debates of the same instant', async () => {
  const user = await stack.signIn();
  const [row] = await stack.db
    .select()
    .from(conversations)
    .where(eq(conversations.id, idOf(await debate(user))));
  await stack.db
    .insert(conversations)
    .values(Array.from({ length: 44 }, () => ({ ...row, id: randomUUID() })));

  const first = (await user.get('/conversations')).body;
  const second = (await user.get(`/conversations?cursor=${encodeURIComponent(first.next)}`)).body;
  expect([first.items.length, second.items.length, second.next]).toEqual([30, 15, null]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(45);
  expect((await user.get('/conversations?cursor=yesterday')).status).toBe(400);
});

test('deleting a debate gives no quota back, and takes its pre-chat once no other debate uses it', async () => {
  const user = await stack.signIn();
  const prechat = await ask(user, '요즘 실적은 어때요?');
  const first = await debate(user, { prechatId: idOf(prechat) });
  const second = await debate(user, { prechatId: idOf(prechat) });

  expect((await user.delete(pathOf(first))).status).toBe(204);
  expect((await user.get(pathOf(first))).status).toBe(404);
  expect((await user.get(pathOf(prechat))).status).toBe(200);

  await user.delete(pathOf(second));
  expect((await user.get(pathOf(prechat))).status).toBe(404);
  expect(await stack.db.$count(messages, eq(messages.conversationId, idOf(prechat)))).toBe(0);
  expect(await debatesUsed(user)).toBe(2);
});

test('deleting a running debate stops it', async () => {
  model.intercept(stallRoundTwo);
  const user = await stack.signIn();
  const run = await debateUntil(user, endOfRoundOne);
  await eventually(() => model.calls).toHaveLength(6);
  await user.delete(pathOf(run));
  expect(ending(await run.finished)).toBe('deleted');
  await eventually(() => model.calls.filter(({ aborted }) => aborted)).toHaveLength(3);
});

test("a deleted debate's message does not fail those that share its insert", async () => {
  const user = await stack.signIn();
  const kept = await debate(user);
  const store = createMessageWriter(stack.db);
  const draft = { speaker: 'risk', round: 3, answers: null, text: `It's "quoted" \\ text`, citations: [] };
  const writes = await Promise.allSettled(
    [randomUUID(), idOf(kept)].map((conversationId) =>
      store({ ...newMessage(draft, stack.clock.now()), conversationId, position: 10 }),
    ),
  );
  expect(writes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect((await saved(user, kept)).messages.slice(10)).toMatchObject([draft]);
});

test("nobody else can read, receive or delete a user's debate", async () => {
  const [user, other, unconsented] = await Promise.all([
    stack.signIn(),
    stack.signIn(),
    stack.signIn({ consent: false }),
  ]);
  const run = await debateUntil(user, closing);
  const statuses = async (calls) => (await Promise.all(calls)).map(({ status }) => status);
  const onRecord = (caller) => [caller.get(pathOf(run)), receipt(caller, run), caller.delete(pathOf(run))];
  const everyRoute = (caller) => [
    ...onRecord(caller),
    caller.get('/conversations'),
    debate(caller),
    ask(caller, '어때요?'),
  ];

  expect(await statuses(everyRoute(stack.guest))).toEqual(Array(6).fill(401));
  expect(await statuses(everyRoute(unconsented))).toEqual(Array(6).fill(403));
  expect(await statuses(onRecord(other))).toEqual([404, 404, 404]);
  expect((await other.get('/conversations')).body.items).toEqual([]);
  expect((await saved(user, run)).status).toBe('running');
});
