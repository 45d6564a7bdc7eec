import { distance } from 'fastest-levenshtein';
import type { KnownName } from './name-index';
import type { ReadName } from './read-name';

const SHORTEST_CUT_NAME = 4;

/** Each part of a name must have been read letter for letter by the reader that knows its script. */
function spells(read: ReadName, plain: string) {
  const parts = plain.match(/[가-힣]+|[^가-힣]+/g) ?? [];
  const isLatin = (part: string) => /[a-z]/.test(part);
  if (parts.every(isLatin)) return read.isLatin && read.english === plain;
  if (!parts.some(isLatin)) return read.korean === plain;
  const literal = (part: string) => part.replaceAll('+', '\\+');
  // The Korean reader makes digits, marks and now and then a syllable of Latin letters.
  const garbled = ({ length }: string) =>
    `[^가-힣]{0,${length + 1}}${length > 2 ? '(?:[가-힣][^가-힣]{0,3})?' : ''}`;
  const inKorean = parts.map((part) => (isLatin(part) ? garbled(part) : literal(part))).join('');
  const inEnglish = parts.map((part) => (isLatin(part) ? literal(part) : '.*')).join('');
  return new RegExp(`^${inKorean}$`).test(read.korean) && new RegExp(`^${inEnglish}$`).test(read.english);
}

/** Where the screen cut the name short, its beginning counts. */
export function isExact(read: ReadName, { plain, hangul }: KnownName) {
  // These rule out nearly every listing cheaply.
  if (!(plain < '가' ? read.english : read.korean).startsWith(plain.charAt(0))) return false;
  if (!read.hangul.includes(hangul.slice(0, 2))) return false;
  if (read.isCut ? !hangul.includes(read.hangul.slice(3, -3)) : !read.hangul.includes(hangul.slice(-2)))
    return false;
  if (!read.isCut) return spells(read, plain);
  return [...plain].some((_, length) => length >= SHORTEST_CUT_NAME && spells(read, plain.slice(0, length)));
}

const LOOKALIKES: Record<string, string> = { 5: 's', 6: 'g', c: 'g', 8: 'b', 0: 'o', 1: 'i', l: 'i' };
const byShape = (text: string) => text.replace(/[56c801l]/g, (letter) => LOOKALIKES[letter] ?? letter);

/** The share of a code's letters that were misread. */
export const codeDistance = (read: string, symbol: string) =>
  distance(byShape(read.toLowerCase()), byShape(symbol.toLowerCase())) / symbol.length;

/** Brokers shorten long names, so what a name has beyond the end of the reading counts for little. */
function slipsBetween(seen: string, name: string, isCut: boolean) {
  const inItsStart = distance(seen, name.slice(0, seen.length));
  if (name.length <= seen.length) return inItsStart;
  return Math.min(distance(seen, name), inItsStart + (isCut ? 0 : seen.length / 4));
}

/** From 0 for the same letters to about 1 for nothing in common. */
export function nameDistance(read: ReadName, known: KnownName) {
  const [seen, name] = known.hangul ? [read.hangul, known.hangul] : [read.english, known.latin];
  if (!seen || name.length < seen.length / 2) return 1;
  if (!known.hangul) return read.isLatin ? slipsBetween(seen, name, read.isCut) / seen.length : 1;
  // The English reading holds the name's Latin letters among what it made of the Hangul.
  const latinMissing =
    distance(read.english, known.latin) - Math.max(0, read.english.length - known.latin.length);
  const marksLeft = Math.max(0, read.latin.length - known.latin.length) / 2;
  const strayLetters =
    known.latin.length > 1 ? Math.min(2, Math.max(0, read.hangul.length - known.hangul.length)) : 0;
  const slips = slipsBetween(seen, name, read.isCut) - strayLetters + latinMissing + marksLeft;
  return slips / (read.hangul.length + read.latin.length);
}
