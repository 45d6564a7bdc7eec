import { disassemble } from 'es-hangul';
import { memoize } from '../../../lib/memoize';

const HANGUL = /[가-힣ㄱ-ㅣ]/g;
const SYLLABLE = /[가-힣]/g;
/** Spaces, dots, dashes and brackets do not tell names apart. These three signs do. */
const NOISE = /[^\p{L}\p{N}%&+]+/gu;

const keysOf = memoize(disassemble);

export const hasHangul = (text: string) => /\p{Script=Hangul}/u.test(text);

/** Lower case, half width, and without punctuation. */
export const plainOf = (text: string) => text.normalize('NFKC').toLowerCase().replace(NOISE, '');

/** Each word after a space, so that a search can ask for the start of one. */
export const wordsOf = (text: string) => ` ${text}`.normalize('NFKC').toLowerCase().replace(NOISE, ' ');

/** The keys pressed to type the text. On the way to 삼성전자 a keyboard shows 삼성젅, whose keys begin the same. */
const keystrokesOf = (text: string) =>
  text.replace(HANGUL, keysOf).normalize('NFKD').toLowerCase().replace(NOISE, '');

/** 삼성전자 gives ㅅㅅㅈㅈ. */
const initialsOf = (text: string) =>
  keystrokesOf(text.replace(SYLLABLE, (syllable) => keysOf(syllable).charAt(0)));

export function spell(text: string) {
  const plain = plainOf(text);
  return hasHangul(text)
    ? { plain, keystrokes: keystrokesOf(text), initials: initialsOf(text) }
    : { plain, keystrokes: '', initials: '' };
}

export type Spelling = ReturnType<typeof spell>;
