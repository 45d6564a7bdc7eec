import fc from 'fast-check';
import { expect, test } from 'vitest';
import { INVITE_CODE_ALPHABET, readInviteCode } from './invite-code';

test.for([
  ' k7mp2xqa\n',
  'K7MP-2XQA',
  'k7mp 2xqa',
  'K7MP\u200b2XQA',
  'Ｋ７ＭＰ２ＸＱＡ',
  'K7MPZXQA',
  'ㅏ7ㅡㅔ2ㅌㅂㅁ',
  '초대 코드는 K7MP2XQA예요',
  'https://wontak.example/sign-in?invite=k7mp2xqa&from=chat',
  'Join me, and we both get 7 days of Pro.\nwontak://sign-in?invite=K7MP2XQA',
])('%j is read as the code', (typed) => {
  expect(readInviteCode(typed)).toBe('K7MP2XQA');
});

test('a character too many is not dropped', () => {
  expect(readInviteCode('K7MP2XQAA')).toBe('K7MP2XQAA');
});

test('every code reads as itself, in either case', () => {
  const codes = fc.string({ unit: fc.constantFrom(...INVITE_CODE_ALPHABET), minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(codes, (code) => {
      expect([code, code.toLowerCase()].map(readInviteCode)).toEqual([code, code]);
    }),
    { seed: 1 },
  );
});
