import { hash, type Feature } from '../../learned/feature';
import type { Cue } from '../cues';
import type { Figure } from '../read-figures';
import type { Aspect } from '../readings';
import type { Claim, Word } from '../sentence';

export const shape = (word: Word | undefined, seed: Feature) => hash(word?.shape ?? '', seed);
export const stem = (word: Word | undefined, seed: Feature) => hash(word?.stem ?? '', seed);
export const unitOf = ({ unit, size }: Figure) =>
  unit === 'KRW' || unit === 'USD' ? (size < 1e7 ? 'price' : 'sum') : (unit ?? 'bare');

export function meaningOf({ topics, owner, stretch, period, direction }: Cue, key: Aspect['key']) {
  if (key === 'period') return typeof period === 'object' ? `a ${Object.keys(period).join()}` : period;
  return { topics: topics?.join(), owner, stretch, direction: direction?.manner }[key];
}

export const wordsBetween = ({ sentence, at }: Claim, otherAt: number) =>
  sentence.words.slice(Math.min(at, otherAt) + 1, Math.max(at, otherAt));

export const distanceOf = (between: Word[]) => Math.ceil(Math.log2(between.length + 1));

/** A few words are known by their grammar, and any more only as being many. */
export const gapOf = (between: Word[], side: Feature) =>
  between.length > 4
    ? hash('wide gap', side)
    : between.reduce((gap, word) => shape(word, gap), hash('gap', side));
