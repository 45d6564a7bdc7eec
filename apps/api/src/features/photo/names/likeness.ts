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
  const couldBe = hangul
    ? read.hangul.includes(hangul.slice(0, 4))
    : read.english.startsWith(plain.slice(0, 3));
  if (!couldBe) return false;
  if (!read.isCut) return spells(read, plain);
  return [...plain].some((_, length) => length >= SHORTEST_CUT_NAME && spells(read, plain.slice(0, length)));
}

const LOOKALIKES: Record<string, string> = { 5: 's', 6: 'g', c: 'g', 8: 'b', 0: 'o', 1: 'i', l: 'i' };
const byShape = (text: string) => text.replace(/[56c801l]/g, (letter) => LOOKALIKES[letter] ?? letter);

/** The share of a code's letters that were misread. */
export const codeDistance = (read: string, symbol: string) =>
  distance(byShape(read.toLowerCase()), byShape(symbol.toLowerCase())) / symbol.length;

/** From 0 for the same letters to about 1 for nothing in common. */
export function nameDistance(read: ReadName, known: KnownName) {
  // Brokers shorten long names, so what a name has beyond the end of the reading counts for little.
  const apart = (seen: string, name: string) =>
    Math.min(
      distance(seen, name),
      distance(seen, name.slice(0, seen.length)) + (read.isCut ? 0 : 0.25 * seen.length),
    );
  if (!(known.hangul ? read.hangul : read.english)) return 1;
  if (!known.hangul) return apart(read.english, known.latin) / read.english.length + (read.isLatin ? 0 : 0.4);
  // The English reading holds the name's Latin letters among what it made of the Hangul.
  const latinMissing =
    distance(read.english, known.latin) - Math.max(0, read.english.length - known.latin.length);
  const marksLeft = Math.max(0, read.latin.length - known.latin.length) / 2;
  const strayLetters =
    known.latin.length > 1 ? Math.min(2, Math.max(0, read.hangul.length - known.hangul.length)) : 0;
  const slips = apart(read.hangul, known.hangul) - strayLetters + latinMissing + marksLeft;
  return slips / (read.hangul.length + read.latin.length);
}
