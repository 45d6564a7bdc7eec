/**
 * The gate's word lists share one notation, and are matched against folded text.
 *
 *   {a|b|}   a, b or nothing          !{a|b}   not followed by a or b
 *                                     &{a|b}   followed by a or b
 *   <  >     start, end of a word     ^  $     start, end of the text
 *   _        any one word             #        a number
 *   …        a few more words of the same clause
 *
 * A space beside Hangul is optional, as Korean spacing is, and Latin words match only whole.
 * Every repetition is bounded, so matching takes time in proportion to the text.
 */
export type Phrases = readonly string[];

const notation: Record<string, string> = {
  '!{': '(?!',
  '&{': '(?=',
  '{': '(?:',
  '}': ')',
  '<': '(?<![가-힣a-z0-9])',
  '>': "(?![가-힣a-z0-9]|[-'][a-z])",
  _: "[가-힣a-z0-9'&/-]{1,16}",
  '#': '[$₩]?\\d[\\d,.]{0,14}',
  '…': '(?:[^,;:—]|,(?=\\d)){0,24}?',
  $: '(?=[ .!?"\')]{0,4}$)',
};

const insideLatinWord = '(?<=[a-z])[a-z]';

const toSource = (phrase: string) => {
  const space = /[가-힣]/.test(phrase) ? ' ?' : ' ';
  return phrase.replace(/[!&]\{|[{}<>_#…$ .?+*()[\]]/g, (mark) =>
    mark === ' ' ? space : (notation[mark] ?? `\\${mark}`),
  );
};

export const matcher = (phrases: Phrases, flags = '') =>
  new RegExp(
    `(?!${insideLatinWord})(?:${phrases.map(toSource).join('|') || '(?!)'})(?!${insideLatinWord})`,
    flags,
  );
