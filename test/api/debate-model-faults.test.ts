import { describe, expect, test } from 'vitest';
import {
  debate,
  debatesUsed,
  deltaText,
  ending,
  freshModel,
  isTurn,
  ofType,
  saved,
  turnsOf,
} from '../support/debates';
import { stackForFile } from '../support/file-stack';

const stack = await stackForFile();
const model = freshModel(stack);
stack.standIns.kis.setQuote('005930', 71_000);

const firstTurn = isTurn('risk', 1);
const theConclusion = ({ kind }) => kind === 'conclusion';
const callsFor = (matches) => model.calls.filter(({ task }) => matches(task));

/** Runs a debate in which the matching call misbehaves the first `times` that it is made. */
async function debateWith(matches, fault, times = 1) {
  model.intercept(({ task }) => (matches(task) && callsFor(matches).length <= times ? fault : undefined));
  const user = await stack.signIn();
  return { user, ...(await debate(user)) };
}

async function expectFreeFailure(stream, failure, messages) {
  expect(ending(stream)).toBe(failure);
  const conversation = await saved(stream.user, stream);
  expect(conversation).toMatchObject({ status: 'failed', failure, judgment: null, conclusion: null });
  expect(conversation.messages).toHaveLength(messages);
  expect(await debatesUsed(stream.user)).toBe(0);
}

describe('a turn', () => {
  test('that closes on a plain stance has it on the card, whatever the moderator reports', async () => {
    const card = {
      stances: { risk: 'negative', technical: 'negative', fundamental: 'negative' },
      reasons: ['추세가 약해요.', '실적이 나빠요.', '부채가 많아요.'],
      judgment: 'negative',
      summary: '근거가 모두 약해요.',
      conditionIds: ['operatingMarginAbove'],
      extraCondition: null,
    };
    model.intercept(({ task }) => {
      if (theConclusion(task)) return { chunks: [JSON.stringify(card)] };
      if (isTurn('risk', 3)(task)) return { chunks: ['저는 여전히 중립이에요.'] };
      if (isTurn('technical', 3)(task)) return { chunks: ['흐름은 더 지켜볼 요인이에요.'] };
    });
    const [{ stances }] = ofType(await debate(await stack.signIn()), 'conclusion');
    expect(stances).toMatchObject({ risk: 'neutral', technical: 'negative' });
  });

  test('loses an invented figure and an order, and cites a true figure', async () => {
    const stream = await debateWith(firstTurn, {
      chunks: ['지지선 65,400원에서 15% 반등했어요. 현재가는 7만 ', '1천 원이에요. 지금 매수하세요.'],
    });
    const { text, citations } = turnsOf(stream)[0];
    expect(text).toBe('현재가는 7만 1천 원이에요.');
    expect(citations.map(({ factId, start, end }) => [factId, text.slice(start, end)])).toEqual([
      ['price', '7만 1천 원'],
    ]);
    expect(JSON.stringify(stream.events)).not.toMatch(/65,400|매수하세요/);
    expect((await saved(stream.user, stream)).withheldSentences).toBeGreaterThanOrEqual(2);
  });

  test('loses reasoning whose tags are split across chunks', async () => {
    const stream = await debateWith(firstTurn, {
      chunks: ['<thi', 'nk>속으로 생각해요.</th', 'ink>변동이 큰 종목이에요.'],
    });
    expect(turnsOf(stream)[0].text).toBe('변동이 큰 종목이에요.');
  });

  test('loses a sentence that an earlier turn already said, and keeps its citations in place', async () => {
    const replies = {
      1: '변동이 큰 종목이에요.',
      3: '변동이 큰 종목이에요. 그래도 현재가는 71,000원이에요.',
    };
    model.intercept(({ task }) =>
      task.speaker === 'risk' && replies[task.round] ? { chunks: [replies[task.round]] } : undefined,
    );
    const stream = await debate(await stack.signIn());
    const turn = turnsOf(stream).find(isTurn('risk', 3));
    expect(turn.text).toBe('그래도 현재가는 71,000원이에요.');
    expect(deltaText(stream, turn)).toBe(turn.text);
    expect(turn.text.slice(turn.citations[0].start, turn.citations[0].end)).toBe('71,000원');
  });

  test('that gets one 429 is the only call made again', async () => {
    model.intercept((_call, index) => (index === 4 ? { status: 429 } : undefined));
    const user = await stack.signIn();
    expect(turnsOf(await debate(user))).toHaveLength(9);
    expect(model.calls).toHaveLength(11);
    expect(await debatesUsed(user)).toBe(1);
  });

  test.for([
    ['empty', []],
    ['in English', ['The trend is still weak, and the volume does not confirm the bounce.']],
    ['in Chinese', ['目前趋势仍然疲软，成交量也没有放大。']],
  ])('that comes back %s is asked for again', async ([, chunks]) => {
    const stream = await debateWith(isTurn('technical', 2), { chunks });
    const turn = turnsOf(stream).find(isTurn('technical', 2));
    expect(turn.text).toMatch(/[가-힣]/);
    expect(deltaText(stream, turn)).toBe(turn.text);
    expect(ending(stream)).toBe('done');
    expect(model.calls).toHaveLength(11);
  });

  test('may use PER, RSI and AAPL in Korean', async () => {
    const text = 'PER과 RSI는 AAPL과 견줘 볼 만해요.';
    expect(turnsOf(await debateWith(firstTurn, { chunks: [text] }))[0].text).toBe(text);
  });

  test.for([null, 'length'])(
    'that breaks off (%s) after a sentence was sent is replaced whole',
    async (finishReason) => {
      const stream = await debateWith(firstTurn, {
        chunks: ['먼저 위험부터 볼게요. ', '그런데 이'],
        finishReason,
      });
      const [turn] = turnsOf(stream);
      expect(deltaText(stream, turn)).toBe('먼저 위험부터 볼게요.');
      expect(turn.text).not.toMatch(/먼저 위험부터 볼게요|그런데 이/);
      expect(turnsOf(stream)).toHaveLength(9);
      expect(ending(stream)).toBe('done');
    },
  );

  test.for([
    ['변동이 커요. 낙폭도 깊어요. 부채는 적어요. 환율도 봐야 해요.', 1],
    ['변동이 커요. 낙폭도 깊어요.', 2],
  ])('that runs into the token limit after "%s" keeps its whole sentences', async ([whole, calls]) => {
    const stream = await debateWith(
      firstTurn,
      { chunks: [whole, ' 그리고 또'], finishReason: 'length' },
      Infinity,
    );
    expect(turnsOf(stream)[0].text).toBe(whole);
    expect(callsFor(firstTurn)).toHaveLength(calls);
  });

  test.for([
    ['is always cut off early', { chunks: ['실적을 보면'], finishReason: 'length' }, 'model_unusable', 2],
    ['stays empty', { chunks: [] }, 'model_unusable', 2],
    ['is only ever advice', { chunks: ['지금 매수하세요.'] }, 'model_unusable', 2],
    ['keeps breaking off', { chunks: ['실적을 보면'], finishReason: null }, 'model_unavailable', 2],
    ['keeps getting 500', { status: 500 }, 'model_unavailable', 3],
  ])('that %s fails the debate, free, with no blank bubble', async ([, fault, failure, calls]) => {
    const lastOfRoundTwo = isTurn('fundamental', 2);
    await expectFreeFailure(await debateWith(lastOfRoundTwo, fault, Infinity), failure, 6);
    expect(callsFor(lastOfRoundTwo)).toHaveLength(calls);
  });
});

describe('a conclusion', () => {
  const edited = (edit) => ({
    rewrite(text) {
      const reply = JSON.parse(text);
      return JSON.stringify({ ...reply, ...edit(reply) });
    },
  });
  const idsOnMenu = () =>
    callsFor(theConclusion)[0].body.response_format.json_schema.schema.properties.conditionIds.items.enum;
  const faults = [
    ['is cut off', { rewrite: (text) => text.slice(0, 80), finishReason: 'length' }],
    ['is not JSON', { chunks: ['전반적으로 중립이에요.'] }],
    ['has two reasons', edited(({ reasons }) => ({ reasons: reasons.slice(1) }))],
    ['has no judgment', edited(() => ({ judgment: undefined }))],
    ['invents a figure', edited(({ reasons }) => ({ reasons: reasons.with(1, '영업이익률이 987.6%예요.') }))],
    ['has advice for a summary', edited(() => ({ summary: '지금 매수하세요.' }))],
    ['names no condition on the menu', edited(() => ({ conditionIds: ['closeBelowTheMoon'] }))],
    [
      'names only conditions that would confirm it',
      edited(() => ({ judgment: 'positive', conditionIds: idsOnMenu().filter((id) => /above/i.test(id)) })),
    ],
  ];

  test.for(faults)('that %s is repaired', async ([, fault]) => {
    expect(ending(await debateWith(theConclusion, fault))).toBe('done');
    expect(callsFor(theConclusion)).toHaveLength(2);
  });

  test.for(faults)(
    'that still %s after one repair fails, and is never Neutral by default',
    async ([, fault]) => {
      await expectFreeFailure(await debateWith(theConclusion, fault, Infinity), 'model_unusable', 10);
      expect(callsFor(theConclusion)).toHaveLength(2);
    },
  );

  test('whose conditions alone were wrong keeps its judgment, and is offered only what overturns that', async () => {
    await debateWith(
      theConclusion,
      edited(() => ({ judgment: 'positive', conditionIds: [] })),
    );
    const { judgment, conditionIds } =
      callsFor(theConclusion)[1].body.response_format.json_schema.schema.properties;
    expect(judgment.enum).toEqual(['positive']);
    expect(conditionIds.items.enum).toEqual(idsOnMenu().filter((id) => /below/i.test(id)));
  });

  test('is read from a code fence after reasoning', async () => {
    const rewrite = (text) => `<think>{"judgment"?}</think>\n\`\`\`json\n${text}\n\`\`\``;
    expect(ending(await debateWith(theConclusion, { rewrite }))).toBe('done');
    expect(callsFor(theConclusion)).toHaveLength(1);
  });

  test.for([
    ['주요 고객사가 주문을 줄이면', ['주요 고객사가 주문을 줄이면']],
    ['주가가 12,345원 아래로 내려가면', []],
  ])('gates the condition in words "%s"', async ([extraCondition, shown]) => {
    const fault = edited(({ conditionIds }) => ({
      conditionIds: [conditionIds[0], 'offTheMenu'],
      extraCondition,
    }));
    const [{ conditions, wrongIf }] = ofType(await debateWith(theConclusion, fault), 'conclusion');
    expect(conditions).toHaveLength(1);
    expect(wrongIf.slice(1)).toEqual(shown);
  });
});
