import { watchForStrings } from '@wontak/api/features/conversations/gate/json-reply';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { gateFor } from './evidence';

function stream(language, chunks: string[]) {
  const reader = gateFor(language).open();
  const sentences = [...chunks.flatMap((chunk) => reader.push(chunk)), ...reader.end()];
  return { sentences, texts: sentences.map(({ text }) => text.trim()), result: reader.result() };
}

describe('a streamed reply', () => {
  it('drops reasoning whose tags are cut across chunks', () => {
    expect(stream('ko', ['<thi', 'nk>사라고 할까? 아니.</th', 'ink>\n추세는 ', '좋아요.']).result).toEqual({
      text: '추세는 좋아요.',
      citations: [],
      withheld: [],
    });
  });

  it('drops Markdown marks', () => {
    const reply =
      '## 요약이에요\n1. **RSI**는 `58.4`예요.\n- _추세_는 [좋아요](https://example.com).\n---\n> **끝이에요.** 정말로요.<|im_end|>';
    expect(stream('ko', [reply]).result.text).toBe(
      '요약이에요 RSI는 58.4예요. 추세는 좋아요. 끝이에요. 정말로요.',
    );
  });

  it.each([
    ['en', 'Saeum: The trend is weak.', 'The trend is weak.'],
    ['en', 'Seulgi: "The trend is weak. So is "Novalight"."', 'The trend is weak. So is "Novalight".'],
    ['en', 'Neoul, the trend analyst: The trend is weak.', 'The trend is weak.'],
    ['en', '"The trend is weak. So are sales."', 'The trend is weak. So are sales.'],
    ['en', '"Novalight" is weak.', '"Novalight" is weak.'],
    ['en', '"Is it cheap? Not yet," Neoul said.', 'Is it cheap? Not yet, Neoul said.'],
    ['en', 'The trend is weak.\n\nKey figures:\n- RSI is 58.4.', 'The trend is weak. RSI is 58.4.'],
    ['en', 'Answer: The trend is weak.', 'The trend is weak.'],
    ['en', 'Seulgi, the trend is "weak".', 'Seulgi, the trend is "weak".'],
    ['en', 'The trend shown in <facts> is weak.', 'The trend shown in facts is weak.'],
    ['ko', '**너울(추세):** "추세가 약해요."', '추세가 약해요.'],
  ])("reads a reply that borrows the prompt's form: %s %s", (language, reply, shown) => {
    expect(stream(language, [reply]).result.text).toBe(shown);
  });

  it('does not end a sentence inside a name', () => {
    expect(stream('en', ['At an RSI of 81.3, Samsung Electronics (Pref.) looks hot.']).texts).toEqual([]);
  });

  it('withholds what is inferred from a withheld figure, and not from a true one', () => {
    const shown = (rsi) => stream('en', [`RSI is ${rsi}. This suggests strength. Debt is low.`]).texts;
    expect(shown(81.3)).toEqual(['Debt is low.']);
    expect(shown(58.4)).toHaveLength(3);
  });

  it("drops tags that imitate the prompt's", () => {
    expect(stream('en', ['<turn speaker="risk" round="1">The trend is weak.</turn>']).result.text).toBe(
      'The trend is weak.',
    );
  });

  it.each([
    [
      'en',
      [
        'Apple Inc. leads in the U.S. market.',
        'iPhone demand is firm vs. Android.',
        'It sells in the U.S.',
        'The RSI is 58.4.',
        'Really?',
      ],
    ],
    ['ko', ['RSI는 58.4예요.', '“오를까요?”라고 물으셨죠.', '글쎄요...', '좋아요!']],
  ])('ends sentences where a reader of %s would', (language, sentences) => {
    expect(stream(language, [...sentences.join(' ')]).texts).toEqual(sentences);
  });

  it('gives a sentence as soon as it has ended, with citations into its own text', () => {
    const reader = gateFor('ko').open();
    expect(reader.push('좋아요.RSI는 58.')).toEqual([{ text: '좋아요.', citations: [] }]);
    expect(reader.push('4예요. 그')).toEqual([
      { text: ' RSI는 58.4예요.', citations: [{ kind: 'fact', factId: 'rsi14', start: 6, end: 10 }] },
    ]);
  });

  it.each(['추세가 ', '1', '1,', '7만 ', '[', '<', 'a.', 'buy ', '매수', ' '])(
    'cuts an endless run of %j into bounded pieces',
    (piece) => {
      const { texts, result } = stream('ko', [piece.repeat(3000)]);
      const lengths = [...texts, ...result.withheld.map(({ sentence }) => sentence)].map(
        ({ length }) => length,
      );
      expect(Math.max(...lengths)).toBeLessThanOrEqual(600);
    },
  );

  it('reads the same however it is split into chunks', () => {
    const pieces = [
      '<think>',
      '</think>',
      '**',
      '\n',
      '1. ',
      ' ',
      '.',
      '"',
      '<',
      '[',
      '```',
      '😀',
      'RSI는 58.4예요.',
      '주가는 7만 4,300원이에요. ',
      'PER은 22배예요! ',
      '지금 사세요. ',
      'Apple Inc. ',
      'in the U.S. ',
      'The price is ₩74,300. ',
      'You should sell. ',
      '가'.repeat(290),
    ];
    const reply = fc
      .array(fc.constantFrom(...pieces), { maxLength: 14, size: 'max' })
      .map((parts) => parts.join(''));
    const sizes = fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1 });

    fc.assert(
      fc.property(fc.constantFrom('ko', 'en'), reply, sizes, (language, text, lengths) => {
        const chunks = [];
        for (let at = 0; at < text.length;)
          chunks.push(text.slice(at, (at += lengths[chunks.length % lengths.length])));
        const { sentences, result } = stream(language, chunks);

        expect(result).toEqual(gateFor(language).check(text));
        expect(sentences.map((sentence) => sentence.text).join('')).toBe(result.text);
        expect(result.text).not.toMatch(/think>|\*|`|22배|사세요|should sell/);
      }),
      { seed: 3, numRuns: 1000 },
    );
  });
});

it('tells of each string in a growing JSON reply once, wherever the chunks fall', () => {
  const reply = String.raw`{"reasons":["추세가 좋아요.","a \"b\" c\\"],"n":1}`;
  fc.assert(
    fc.property(fc.array(fc.nat(reply.length)), (cuts) => {
      const strings = [];
      const read = watchForStrings((written) => strings.push(written));
      for (const cut of [...cuts.sort((a, b) => a - b), reply.length]) read(reply.slice(0, cut));
      expect(strings).toEqual(['reasons', '추세가 좋아요.', String.raw`a \"b\" c\\`, 'n']);
    }),
    { seed: 7 },
  );
});
