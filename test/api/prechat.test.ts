import { noOrdersReply } from '@wontak/api/features/conversations/prompts/prechat';
import { PrechatEvent } from '@wontak/contracts/debates';
import { MINUTE_MS } from '@wontak/rules/seoul';
import { expect, test } from 'vitest';
import {
  ask,
  debate,
  deltaText,
  ending,
  freshModel,
  idOf,
  ofType,
  SAMSUNG,
  saved,
  useUp,
} from '../support/debates';
import { stackForFile } from '../support/file-stack';
import { eventually } from '../support/waiting';

const stack = await stackForFile();
const model = freshModel(stack);

const answerIn = (stream) => ofType(stream, 'message')[1];
const askedToday = async (user) => (await user.get('/me')).body.prechatToday;

test('the moderator streams an answer, and the thread is kept but not listed', async () => {
  const user = await stack.signIn();
  const first = await ask(user, '  요즘 실적은 어때요?\n');
  for (const event of first.events) PrechatEvent.parse(event);
  expect(deltaText(first, answerIn(first))).toBe(answerIn(first).text);
  expect(ending(first)).toBe('done');

  const second = await ask(user, 'RSI가 뭐예요?', { prechatId: idOf(first) });
  expect((await saved(user, second)).messages.map(({ text }) => text)).toEqual([
    '요즘 실적은 어때요?',
    answerIn(first).text,
    'RSI가 뭐예요?',
    answerIn(second).text,
  ]);
  expect(await askedToday(user)).toBe(2);
  expect((await user.get('/conversations')).body.items).toEqual([]);
});

test('a question is carried into the debate, word for word', async () => {
  const user = await stack.signIn();
  const question = '지금 다 팔아요. 맞죠?';
  const prechatId = idOf(await ask(user, question));
  const stream = await debate(user, { prechatId });

  const [opening] = ofType(stream, 'message');
  expect(opening.text).toContain(question);
  expect(opening.text.slice(opening.citations[0].start, opening.citations[0].end)).toMatch(/^[\d,]+원$/);
  for (const { body } of model.calls) expect(body.messages[0].content).toContain(question);
  expect((await saved(user, stream)).prechatId).toBe(prechatId);
});

test("another user's or another stock's pre-chat is not found", async () => {
  const [user, other] = await Promise.all([stack.signIn(), stack.signIn()]);
  const prechatId = idOf(await ask(user, '요즘 실적은 어때요?'));
  const refused = await Promise.all([
    debate(other, { prechatId }),
    ask(other, '무슨 얘기였죠?', { prechatId }),
    debate(user, { prechatId, symbol: 'AAPL' }),
    ask(user, '이건요?', { prechatId, symbol: 'AAPL' }),
  ]);
  expect(refused.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect(model.calls).toHaveLength(1);
  expect(await askedToday(other)).toBe(0);
});

test.for([
  ['ko', '팔까요?'],
  ['en', 'Should I sell?'],
])('a request for an order in %s gets the fixed words', async ([language, question]) => {
  const stream = await ask(await stack.signIn({ language }), question);
  expect(answerIn(stream).text).toContain(noOrdersReply[language]);
  expect(deltaText(stream, answerIn(stream))).toBe(answerIn(stream).text);
});

test('withheld advice gives way to the fixed words', async () => {
  model.intercept(() => ({ chunks: ['비중을 줄이시는 것을 권합니다.'] }));
  expect(answerIn(await ask(await stack.signIn(), '요즘 어때요?')).text).toBe(noOrdersReply.ko);
});

test('a question that gets no answer is given back, and sending it again does not repeat it', async () => {
  model.intercept(() => ({ chunks: [] }));
  const user = await stack.signIn();
  const failed = await ask(user, '요즘 실적은 어때요?');
  expect(ending(failed)).toBe('model_unusable');
  expect(await askedToday(user)).toBe(0);

  model.heal();
  await ask(user, '요즘 실적은 어때요?', { prechatId: idOf(failed) });
  expect((await saved(user, failed)).messages.map(({ speaker }) => speaker)).toEqual(['user', 'moderator']);
  expect(await askedToday(user)).toBe(1);
});

test('hanging up before any answer stops the model and gives the question back', async () => {
  const connection = new AbortController();
  model.intercept(() => {
    connection.abort();
    return { stall: true };
  });
  const user = await stack.signIn();
  await expect(ask(user, '요즘 어때요?', {}, { signal: connection.signal })).rejects.toThrow();
  await eventually(() => model.calls[0].aborted).toBe(true);
  await eventually(() => askedToday(user)).toBe(0);
});

test('hanging up again and again buys no endless model calls', async () => {
  const user = await stack.signIn();
  let connection;
  model.intercept(() => {
    connection.abort();
    return { stall: true };
  });
  for (let call = 0; call < 12; call++) {
    connection = new AbortController();
    await expect(ask(user, '요즘 어때요?', {}, { signal: connection.signal })).rejects.toThrow();
    await eventually(() => model.calls[call].aborted).toBe(true);
  }
  await eventually(() => askedToday(user)).toBe(2);
});

test('a blank or overlong question is refused', async () => {
  const user = await stack.signIn();
  expect((await ask(user, ' \n')).status).toBe(400);
  expect((await ask(user, '가'.repeat(2001))).body.error.message).toContain('2000');
});

test('each answer uses the price of its moment, and its citation keeps showing that price', async () => {
  const user = await stack.signIn();
  const prices = [71_000, 72_500, 72_500, 70_100];
  let last;
  for (const price of prices) {
    stack.standIns.kis.setQuote(SAMSUNG, price);
    stack.clock.advance(5 * MINUTE_MS);
    model.intercept(() => ({ chunks: [`현재가는 ${price.toLocaleString('en-US')}원이에요.`] }));
    last = await ask(user, '지금 얼마예요?', { prechatId: last && idOf(last) });
  }

  const { messages, sheet } = await saved(user, last);
  const cited = messages.flatMap(({ citations }) => citations);
  expect(cited.map(({ factId }) => sheet.facts.find(({ id }) => id === factId).value)).toEqual(prices);
  expect(last.events[0].facts).toEqual(sheet.facts);
});

test('Free has twenty questions a Seoul day, even in parallel, and they use no debate', async () => {
  const user = await stack.signIn();
  await useUp(stack, user, 'debates', 3);
  await useUp(stack, user, 'prechat', 19);
  const replies = await Promise.all([1, 2, 3].map(() => ask(user, '요즘 어때요?')));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 402, 402]);
  expect(replies.find(({ status }) => status === 402).body.error.values.allowance).toBe('prechat');
  expect(model.calls).toHaveLength(1);

  stack.clock.set('2027-01-08T00:00:00+09:00');
  expect(ending(await ask(user, '요즘 어때요?'))).toBe('done');
});

test("a chat's id in capitals brings its question along all the same", async () => {
  const user = await stack.signIn();
  const prechatId = idOf(await ask(user, '배당은 어때요?')).toUpperCase();
  expect(ofType(await debate(user, { prechatId }), 'message')[0].text).toContain('배당은 어때요?');
});
