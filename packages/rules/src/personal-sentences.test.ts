import { expect, test } from 'vitest';
import { portfolioOfSample, sampleSheets } from '../../../test/support/sample-sheets';
import { personalFilter } from './personal-sentences';

const strip = personalFilter(
  { sheet: sampleSheets.heldHeavily, contextSnapshot: portfolioOfSample('heldHeavily') },
  ['Samsung Electronics pays for my daughter’s tuition, so is it safe?'],
);
const stripPlain = (text: string) => strip({ text, citations: [] });

test.each([
  '이 종목 비중이 커서 살펴볼 요인이에요.',
  '평단가보다 높은 자리예요.',
  '쏠림은 부담이에요.',
  '메모에 적어 두신 생각은 그대로일까요?',
  '물어보신 가격은 비싼 편이에요.',
  '전세보증금이라면 흔들림이 더 아프겠죠.',
  'SK하이닉스와 같이 움직여요.',
  '“어제 샀어요. 팔까요? 급해요”라는 질문에는 결론에서 답할게요.',
  'The position is large.',
  'You are sitting on a gain.',
  "A daughter's tuition cannot wait for a recovery.",
  'You asked, “I said “sell”. Was that right?” and I will answer that.',
])('leaves out: %s', (sentence) => {
  expect(stripPlain(`Before. ${sentence} After.`)).toBe('Before. After.');
});

test.each([
  '메모리 업황이 살아나고 현금흐름도 좋아요.',
  '주가가 순자산보다 낮고, 영업이익률은 14.1%예요.',
  'Samsung Electronics trades at 15.0x. The trend is intact.',
  'Seulgi, you are right that demand is holding up.',
])('keeps: %s', (text) => {
  expect(stripPlain(text)).toBe(text);
});

test("leaves out a sentence for the user's figure alone, whatever its words", () => {
  const text = 'It is 58.3%. It is 14.1%. It was 9.9%.';
  const at = (figure: string) => ({ start: text.indexOf(figure), end: text.indexOf(figure) + figure.length });
  const citations = [
    { kind: 'fact', factId: 'weight', ...at('58.3%') },
    { kind: 'fact', factId: 'operatingMargin', ...at('14.1%') },
    { kind: 'user', ...at('9.9%') },
  ];
  expect(strip({ text, citations })).toBe('It is 14.1%.');
});

test('leaves out a note on another holding, and a holding whose name contains this one', () => {
  const snapshot = portfolioOfSample('heldHeavily');
  const other = { symbol: '005935', name: '삼성전자우', notes: ['어머니 수술비, 영업이익률 보고 있어요'] };
  const strip = personalFilter({
    sheet: sampleSheets.heldHeavily,
    contextSnapshot: { ...snapshot, positions: [...snapshot.positions, other] },
  });
  const text =
    '어머니 수술비가 걸려 있어요. 삼성전자우도 같이 움직여요. 삼성전자 영업이익률은 오르고 있어요.';
  expect(strip({ text, citations: [] })).toBe('삼성전자 영업이익률은 오르고 있어요.');
});
