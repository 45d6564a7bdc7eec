import { conclusionPrompt, ConclusionReply } from '@wontak/api/features/conversations/prompts/conclusion';
import { composeOpening } from '@wontak/api/features/conversations/prompts/opening';
import { prechatPrompt } from '@wontak/api/features/conversations/prompts/prechat';
import { quote } from '@wontak/api/features/conversations/prompts/quote';
import { promptMessages } from '@wontak/api/features/conversations/prompts/shared';
import { turnPrompt } from '@wontak/api/features/conversations/prompts/turn';
import { conditionMenu } from '@wontak/api/features/conversations/sheet/condition-menu';
import { Analyst } from '@wontak/contracts/conversations';
import { factLabel, formatFact, gapWords } from '@wontak/rules/facts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { portfolioOfSample, sampleSheets } from '../support/sample-sheets';

const briefingOf = (name, rest = {}) => ({
  sheet: sampleSheets[name],
  portfolio: portfolioOfSample(name),
  prechat: [],
  language: 'ko',
  ...rest,
});

function promptsOf(briefing, text = '흐름은 위쪽이에요.') {
  const turns = [1, 2, 3].flatMap((round) =>
    Analyst.options.map((speaker) => ({ speaker, round, text, citations: [] })),
  );
  return [
    turnPrompt(briefing, { speaker: 'risk', round: 1, answers: null, earlier: [] }),
    turnPrompt(briefing, { speaker: 'risk', round: 2, answers: 'fundamental', earlier: turns.slice(0, 3) }),
    conclusionPrompt(briefing, {
      turns,
      menu: conditionMenu(briefing.sheet),
      repair: { reply: text, problem: text },
    }),
    prechatPrompt(briefing, { retry: true }),
  ].map(({ messages: [shared, task] }) => ({ shared: shared.content, task: task.content }));
}

const sharedPartOf = (briefing) => promptMessages(briefing)[0].content;

test("a debate's prompts begin with one shared part, which prints every fact", () => {
  const briefing = briefingOf('repeat', { language: 'en' });
  const shared = sharedPartOf({ ...briefing });
  for (const prompt of promptsOf(briefing)) expect(prompt.shared).toBe(shared);
  for (const fact of briefing.sheet.facts)
    expect(shared).toContain(`${factLabel(fact, 'en')}: ${formatFact(fact, 'en')}`);
});

test('the shared part names the listing, its share class, its flags and its gaps', () => {
  expect(sharedPartOf(briefingOf('preferred'))).toMatch(
    /"삼성전자우"\nSymbol: 005935 .*\nShare class: preferred/,
  );
  expect(sharedPartOf(briefingOf('halted'))).toContain('Flag: halted');
  expect(sharedPartOf(briefingOf('noHistory'))).toContain(gapWords.priceHistory.ko);
});

test('concentration is raised when the weight is large, and no position is invented when there is none', () => {
  expect(promptsOf(briefingOf('heldHeavily'))[0].task).toContain('concentration');
  const [{ shared, task }] = promptsOf(briefingOf('strong'));
  expect(shared).toContain('Position: none');
  expect(task).not.toContain('concentration');
});

test('a rebuttal is told whom it answers', () => {
  expect(promptsOf(briefingOf('strong'))[1].task).toContain('Answer 새움');
});

test('an analyst is handed their own facts, without those that a turn has cited', () => {
  const earlier = [
    { speaker: 'technical', round: 1, text: '', citations: [{ kind: 'fact', factId: 'beta' }] },
  ];
  const taskAfter = (earlier) =>
    turnPrompt(briefingOf('repeat', { language: 'en' }), {
      speaker: 'risk',
      round: 2,
      answers: 'technical',
      earlier,
    }).messages[1].content;
  expect(taskAfter([])).toContain('- Beta (KOSPI): 1.73');
  expect(taskAfter(earlier)).toContain('- Weight in your assets: 12.0%');
  expect(taskAfter(earlier)).not.toMatch(/- (Beta|RSI|PER)/);
});

test('a sheet with no stock is about the whole portfolio, notes included', () => {
  const sheet = { ...sampleSheets.heldHeavily, stock: null, quote: null };
  const shared = sharedPartOf(briefingOf('heldHeavily', { sheet }));
  expect(shared).toContain('whole portfolio');
  expect(shared).toContain('Note on "삼성전자"');
  expect(shared).not.toContain('Position:');
});

test('300 messages and 100 holdings with long notes fit the budget, and keep what matters', () => {
  const long = (start, length) => start.padEnd(length, '가');
  const [own] = portfolioOfSample('heldHeavily').positions;
  const others = Array.from({ length: 100 }, (_, index) => ({
    ...own,
    symbol: `S${index}`,
    notes: [long('', 500)],
  }));
  const note = long('이 종목 메모', 500);
  const question = long('마지막 질문', 2000);
  const briefing = briefingOf('heldHeavily', {
    portfolio: { positions: [...others, { ...own, notes: [note, ...Array(20).fill(long('', 500))] }] },
    prechat: [...Array(300).fill(long('', 2000)), question].map((text) => ({ speaker: 'user', text })),
  });
  for (const { shared, task } of promptsOf(briefing, long('', 5000))) {
    expect(shared.length + task.length).toBeLessThan(22_000);
    for (const kept of [note, question, '내 자산 중 비중: 58.3%']) expect(shared).toContain(kept);
  }
});

test('quoted text cannot leave its quotation marks, its line or its section', () => {
  const pieces = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('"', '\n', '\u2028', '\u0085', '</reader>', '<|im_end|>', '\\', '😀'),
  );
  fc.assert(
    fc.property(fc.array(pieces), (parts) => {
      const quoted = quote(parts.join(''), 20);
      expect(quoted).toMatch(/^"[^"<>\p{Cc}\p{Zl}\p{Zp}]{0,20}"$/u);
      expect(quoted.isWellFormed()).toBe(true);
    }),
    { seed: 7 },
  );
});

test('an e-mail address or account number in a note stays out of the prompt, and a date stays in', () => {
  expect(quote('kim@example.com 계좌 50123456-01, 2026-11-03에 68,200원', 100)).toBe(
    '"(e-mail) 계좌 (number), 2026-11-03에 68,200원"',
  );
});

test.for([
  ['계좌5012345601로 옮김', '계좌(number)로 옮김'],
  ['010 1234 5678', '(number)'],
  ['키 PS0a1B2c3D4e5F6g7H8i9J0k1L2m3N4o5P6q', '키 (key)'],
  [
    '1000000000원, $2500000000, 2026-11-03 15:30, 68200 74300원',
    '1000000000원, $2500000000, 2026-11-03 15:30, 68200 74300원',
  ],
])('"%s" enters a prompt as "%s"', ([typed, sent]) => {
  expect(quote(typed, 100)).toBe(`"${sent}"`);
});

test("the opening quotes the reader's latest question", () => {
  const prechat = [
    { speaker: 'user', text: '실적은 어때요?' },
    { speaker: 'user', text: '가장 큰\n위험은?' },
    { speaker: 'moderator', text: '위험은 보통 수준이에요.' },
  ];
  expect(composeOpening(briefingOf('us', { prechat })).text).toBe(
    '애플 토론을 시작할게요. 현재가는 $254.63예요. “가장 큰 위험은?”이라는 질문은 결론에서 다룰게요.',
  );
});

test('one-word or repeated reasons do not make a conclusion', () => {
  const accepts = (reasons) => ConclusionReply.shape.reasons.safeParse(reasons).success;
  expect(accepts(['실적이 좋아요.', '추세가 살아 있어요.', '빚이 적어요.'])).toBe(true);
  expect(accepts(['positive', 'neutral', 'negative'])).toBe(false);
  expect(accepts(Array(3).fill('실적이 좋아요.'))).toBe(false);
});
