import { expect, test } from 'vitest';
import {
  closing,
  debate,
  debatesUsed,
  debateUntil,
  ending,
  endOfRoundOne,
  freshModel,
  ofType,
  receipt,
  saved,
  stallRoundTwo,
  useUp,
} from '../support/debates';
import { stackForFile } from '../support/file-stack';
import { eventually } from '../support/waiting';

const stack = await stackForFile({ settings: { RECEIPT_WAIT_MS: '60000' } });
const model = freshModel(stack);

test('the conclusion stays hidden until the receipt, which counts once however often it is sent', async () => {
  const user = await stack.signIn();
  const run = await debateUntil(user, closing);
  expect(await saved(user, run)).toMatchObject({ status: 'running', judgment: null, conclusion: null });
  expect((await user.get('/conversations')).body.items[0].judgment).toBeNull();
  expect(await debatesUsed(user)).toBe(0);

  const replies = await Promise.all(Array.from({ length: 5 }, () => receipt(user, run)));
  for (const { body } of replies) expect(body.conclusion.reasons).toHaveLength(3);
  expect(ending(await run.finished)).toBe('done');
  expect(await debatesUsed(user)).toBe(1);
});

test('a receipt before closing is refused', async () => {
  model.intercept(stallRoundTwo);
  const user = await stack.signIn();
  const run = await debateUntil(user, endOfRoundOne);
  expect(await receipt(user, run)).toMatchObject({ status: 409, body: { error: { code: 'not_closing' } } });
  expect((await saved(user, run)).status).toBe('running');
  await eventually(() => model.calls).toHaveLength(6);
  run.hangUp();
});

test('a dropped connection fails the debate, keeps its messages, stops the model and costs nothing', async () => {
  model.intercept(stallRoundTwo);
  const user = await stack.signIn();
  const run = await debateUntil(user, endOfRoundOne);
  await eventually(() => model.calls).toHaveLength(6);
  run.hangUp();

  await eventually(() => saved(user, run)).toMatchObject({ status: 'failed', failure: 'disconnected' });
  await eventually(() => model.calls.slice(3).map(({ aborted }) => aborted)).toEqual([true, true, true]);
  const conversation = await saved(user, run);
  expect(conversation.messages).toHaveLength(4);
  expect(conversation.tokens.output).toBeGreaterThan(0);
  expect(await debatesUsed(user)).toBe(0);
});

test('a receipt still counts when the stream drops after closing', async () => {
  const user = await stack.signIn();
  const run = await debateUntil(user, closing);
  run.hangUp();
  await run.finished;
  expect((await receipt(user, run)).body.status).toBe('done');
});

test('a late receipt reveals nothing and costs nothing', async () => {
  const user = await stack.signIn();
  const run = await debateUntil(user, closing);
  stack.clock.advance(61_000);
  expect((await receipt(user, run)).body).toMatchObject({
    status: 'failed',
    judgment: null,
    conclusion: null,
  });
  expect(ending(await run.finished)).toBe('no_receipt');
  expect(await debatesUsed(user)).toBe(0);
});

test('the receipt checks the quota again', async () => {
  const user = await stack.signIn();
  const run = await debateUntil(user, closing);
  await useUp(stack, user, 'debates', 3);
  expect((await receipt(user, run)).status).toBe(402);
  expect(ending(await run.finished)).toBe('quota_exceeded');
  expect(await saved(user, run)).toMatchObject({ status: 'failed', conclusion: null });
});

test("starting another debate fails the first, whose hidden conclusion is not 'last time'", async () => {
  const user = await stack.signIn();
  const first = await debateUntil(user, closing);
  const second = await debate(user);
  expect(ending(await first.finished)).toBe('replaced');
  expect(ending(second)).toBe('done');
  expect(second.events[0].previous).toBeNull();
  expect((await receipt(user, first)).body).toMatchObject({ status: 'failed', conclusion: null });
  expect(await debatesUsed(user)).toBe(1);
});

test('of a receipt and a replacement sent together, one wins and all agree on it', async () => {
  const user = await stack.signIn();
  const first = await debateUntil(user, closing);
  const [second, reply] = await Promise.all([debateUntil(user, closing), receipt(user, first)]);
  const won = reply.body.status === 'done';
  expect(ending(await first.finished)).toBe(won ? 'done' : 'replaced');
  expect(await debatesUsed(user)).toBe(won ? 1 : 0);
  second.hangUp();
});

test('twenty parallel starts with one debate left give at most one conclusion', async () => {
  const user = await stack.signIn();
  await useUp(stack, user, 'debates', 2);
  const streams = await Promise.all(Array.from({ length: 20 }, () => debate(user)));

  expect(streams.flatMap((stream) => ofType(stream, 'done'))).toHaveLength(1);
  expect(streams.flatMap((stream) => ofType(stream, 'conclusion'))).toHaveLength(1);
  for (const { status } of streams) expect([200, 402, 429]).toContain(status);
  expect(await debatesUsed(user)).toBe(3);
});
