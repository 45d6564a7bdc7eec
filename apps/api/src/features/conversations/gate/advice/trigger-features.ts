import { both, hash, type Feature } from '../learned/feature';
import type { WordClass } from './word-classes';
import { edge, type Wording } from './wording';

/** Nearly all advice turns on a word of one of these classes. */
const triggers = new Set<WordClass | undefined>([
  'TRADE',
  'ACT',
  'HOLDING',
  'TARGET',
  'RATING',
  'APPROVAL',
  'WARNING',
  'NEED',
  'SUGGESTION',
  'IN_YOUR_PLACE',
  'OCCASION',
  'PORTION',
  'FUTURE',
  'CERTAINTY',
  'RISE',
  'REWARD',
]);

/** In words. Beyond the reach, only a word's class counts. */
const [CLOSE, REACH] = [4, 7];
const [BEFORE, AFTER, PAIR] = [hash('before'), hash('after'), hash('pair')];

function addSide({ words }: Wording, at: number, way: number, features: Feature[]) {
  const wordAt = (step: number) => words[at + step * way] ?? edge;
  const [trigger, first, second, third] = [wordAt(0), wordAt(1), wordAt(2), wordAt(3)];
  const side = way < 0 ? BEFORE : AFTER;
  const [ofClass, ofWord] = [both(trigger.shape, side), both(trigger.stem, side)];
  const [stems, shapes] = [both(first.stem, second.stem), both(first.shape, second.shape)];
  features.push(both(ofWord, first.stem), both(ofWord, first.shape), both(ofWord, shapes), both(side, stems));
  features.push(
    both(first.stem, ofClass),
    both(ofClass, stems),
    both(ofClass, shapes),
    both(ofClass, both(shapes, third.shape)),
  );

  for (let step = 1, word; (word = words[at + step * way]); step++) {
    const { stem, shape, name } = word;
    if (name) features.push(both(both(ofClass, Number(step > REACH)), shape));
    if (name && step <= CLOSE)
      features.push(both(both(ofWord, CLOSE), shape), both(both(ofClass, CLOSE), shape));
    if (step > REACH) continue;
    const previous = words[at + step * way - 1] ?? edge;
    features.push(both(ofClass, stem), both(side, stem), both(both(PAIR, previous.stem), stem));
  }
}

/** Each word that advice could turn on, with the words around it. The first stands for advice that has none. */
export function triggerFeatures(wording: Wording) {
  const { words, mood, verbSide } = wording;
  const each = [[hash('no trigger'), hash('no trigger', mood)]];
  words.forEach(({ stem, shape, name }, at) => {
    if (!triggers.has(name)) return;
    const features = [
      stem,
      shape,
      mood,
      verbSide,
      both(stem, mood),
      both(shape, mood),
      both(shape, verbSide),
    ];
    for (const way of [-1, 1]) addSide(wording, at, way, features);
    each.push(features);
  });
  return each;
}
