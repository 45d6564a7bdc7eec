import { Conversation } from '@wontak/contracts/conversations';
import { DebateEvent } from '@wontak/contracts/debates';
import { isMet, overturns } from '@wontak/rules/conditions';
import { expect, test } from 'vitest';
import {
  debate,
  debatesUsed,
  deltaText,
  ending,
  freshModel,
  idOf,
  ofType,
  saved,
  turnsOf,
  useUp,
} from '../support/debates';
import { stackForFile } from '../support/file-stack';
import { latch } from '../support/waiting';

const stack = await stackForFile();
const model = freshModel(stack);

test.for([
  ['ko', '005930'],
  ['en', 'AAPL'],
])(
  'a debate in %s on %s streams nine turns and a conclusion, and counts once',
  async ([language, symbol]) => {
    const user = await stack.signIn({ language });
    const stream = await debate(user, { symbol });

    for (const event of stream.events) DebateEvent.parse(event);
    expect(stream.events.map(({ type }) => type).filter((type) => type !== 'delta')).toEqual([
      'started',
      ...Array(10).fill('message'),
      'closing',
      'conclusion',
      'done',
    ]);
    for (const turn of turnsOf(stream)) expect(deltaText(stream, turn)).toBe(turn.text);

    const [conclusion] = ofType(stream, 'conclusion');
    expect(conclusion.reasons).toHaveLength(3);
    expect(conclusion.conditions.length).toBeGreaterThan(0);
    for (const condition of conclusion.conditions) {
      expect(overturns(condition, conclusion.judgment)).toBe(true);
      expect(isMet(condition, condition.startValue)).toBe(false);
    }
    expect(model.calls).toHaveLength(10);
    expect(await debatesUsed(user)).toBe(1);
  },
);

test('the saved debate is the one that was streamed, with its evidence and token use', async () => {
  const user = await stack.signIn();
  const stream = await debate(user);
  const conversation = Conversation.parse(await saved(user, stream));
  const withoutType = ({ type, conversationId, ...rest }) => rest;

  expect(conversation.status).toBe('done');
  expect(conversation.sheet).toEqual(withoutType(stream.events[0]));
  expect(conversation.messages).toEqual(ofType(stream, 'message').map(withoutType));
  expect([conversation.conclusion]).toEqual(ofType(stream, 'conclusion').map(withoutType));
  expect(conversation.tokens.input).toBeGreaterThan(conversation.tokens.output);
  expect(conversation.tokens.output).toBeGreaterThan(0);
});

test('everyone is challenged once in round 2, and answers that challenger in round 3', async () => {
  const turns = turnsOf(await debate(await stack.signIn()));
  const [first, second, third] = [1, 2, 3].map((round) => turns.filter((turn) => turn.round === round));

  expect(first.map(({ answers }) => answers)).toEqual([null, null, null]);
  expect(second.map(({ answers }) => answers).sort()).toEqual(['fundamental', 'risk', 'technical']);
  for (const { speaker, answers } of second) {
    expect(answers).not.toBe(speaker);
    expect(third.find((turn) => turn.speaker === answers).answers).toBe(speaker);
  }
});

test("a round's calls run at once, and are delivered in order even when the first is slowest", async () => {
  const allCalled = { 1: latch(), 2: latch(), 3: latch() };
  model.intercept(async ({ task }) => {
    if (task.kind !== 'turn') return;
    if (model.calls.filter((call) => call.task.round === task.round).length === 3)
      allCalled[task.round].open();
    if (task.speaker === 'risk') await allCalled[task.round].opened;
  });
  const { events } = await debate(await stack.signIn());

  const bubbles = events.filter(({ round }) => round).map(({ round, speaker }) => `${round} ${speaker}`);
  expect(bubbles.filter((bubble, index) => bubble !== bubbles[index - 1])).toEqual(
    [1, 2, 3].flatMap((round) => [`${round} risk`, `${round} technical`, `${round} fundamental`]),
  );
});

test('each message is stored by the time that it arrives', async () => {
  const user = await stack.signIn();
  const events = [];
  await debate(
    user,
    {},
    {
      async onEvent(event) {
        events.push(event);
        if (event.type !== 'message') return;
        expect((await saved(user, { events })).messages.map(({ id }) => id)).toContain(event.id);
      },
    },
  );
  expect(ending({ events })).toBe('done');
});

test("a repeat debate knows the user's last conclusion, and nobody else's", async () => {
  const [user, other] = await Promise.all([stack.signIn(), stack.signIn()]);
  const first = await debate(user);
  expect((await debate(user)).events[0].previous).toMatchObject({
    conversationId: idOf(first),
    judgment: ofType(first, 'conclusion')[0].judgment,
  });
  expect((await debate(other)).events[0].previous).toBeNull();
});

test('an unknown or malformed symbol is a plain refusal', async () => {
  const user = await stack.signIn();
  expect((await debate(user, { symbol: 'NOSUCH' })).status).toBe(404);
  expect((await debate(user, { symbol: '삼성 전자!' })).status).toBe(400);
  expect(model.calls).toHaveLength(0);
});

test('the fourth debate of a month on Free meets the paywall, until the month turns in Seoul', async () => {
  const user = await stack.signIn();
  await useUp(stack, user, 'debates', 3);
  expect(await debate(user)).toMatchObject({
    status: 402,
    body: { error: { code: 'quota_exceeded', values: { allowance: 'debates', renewsOn: '2027-02-01' } } },
  });
  expect(model.calls).toHaveLength(0);

  stack.clock.set('2027-02-01T00:30:00+09:00');
  expect(ending(await debate(user))).toBe('done');
  expect(await debatesUsed(user)).toBe(1);
});
