import { canonicalSymbol } from '@wontak/contracts/common';
import { plainOf } from '../../market/listings/spelling';
import { isRemark, meaningsOf } from '../parse/labels';
import { KRX_CODE } from '../parse/lines';
import { isLatin, SURE, type Token } from '../parse/tokens';
import { scriptsOf } from './name-index';

const TICKER = /^\W*([A-Z]{1,5}(?:[./][A-Z])?)\W*$/;

/** SK하이닉스 is 5<하이닉스 to one reader and SKsto|HA to the other. */
function likeliestText(token: Token) {
  if (isLatin(token) || !/[가-힣]/.test(token.korean)) return token.english;
  return token.korean.replace(
    /^[^가-힣]+/,
    (start) => /^[A-Z&]{2,}/.exec(token.english)?.[0].slice(0, start.length) ?? start,
  );
}

export function readName(tokens: Token[]) {
  const korean = tokens.map((token) => token.korean).join('');
  const english = tokens.map((token) => token.english).join('');
  const plainKorean = plainOf(korean.replace(/[ㄱ-ㅣ]/g, '0'));
  return {
    shown: tokens
      .map(likeliestText)
      .join(' ')
      .replace(/(?<=[가-힣]) (?=[가-힣])/g, ''),
    korean: plainKorean,
    english: plainOf(english),
    ...scriptsOf(plainKorean),
    isLatin: tokens.every((token) => isLatin(token) || !/[가-힣]/.test(token.korean)),
    isCut: [korean, english].some((text) => /(…|\.\.|··)\W*$/.test(text)),
  };
}

export type ReadName = ReturnType<typeof readName>;

/** On a small badge neither reader is sure, and the English one's guess means nothing. */
function isTag(token?: Token) {
  if (!token) return false;
  const spellings = [
    likeliestText(token),
    ...(token.englishConfidence < SURE && /^[가-힣]+$/.test(token.korean) ? [token.korean] : []),
  ];
  return spellings.map(meaningsOf).some(([meaning, second]) => isRemark(meaning) && !second);
}

/** Without 현금 or NASDAQ before or after it. */
export const withoutTags = (tokens: Token[]) =>
  tokens.slice(isTag(tokens[0]) ? 1 : 0, isTag(tokens.at(-1)) ? -1 : undefined);

/** The codes that a word could be. A clear one is believed without a name to back it. */
export function codesIn(token: Token) {
  const [inEnglish, inKorean] = [token.english, token.korean].map((text) => KRX_CODE.exec(text)?.[1]);
  const ticker = isLatin(token) ? TICKER.exec(token.english)?.[1] : undefined;
  if (ticker) return [{ symbol: canonicalSymbol(ticker), isClear: token.englishConfidence >= SURE }];
  return [inEnglish, inKorean].flatMap((symbol) =>
    symbol ? { symbol, isClear: inEnglish === inKorean } : [],
  );
}
