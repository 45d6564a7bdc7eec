import { both, hash, type Feature } from '../../learned/feature';
import type { Clue } from '../../learned/score';
import * as role from '../../words/roles';
import { FEW } from '../read-figures';
import { aspects, unlistedWords, type Reading } from '../readings';
import { isSupposed, shows, wordsFrom, type Claim } from '../sentence';
import { meaningOf, shape, stem, unitOf } from './features';

/** The grammar right around the figure. */
export function frameOf(claim: Claim) {
  const { at, figure } = claim;
  const { words, language } = claim.sentence;
  const left = shape(words[at - 1], hash('left'));
  const right = shape(words[at + 1], hash('right'));
  const frame = [
    hash(language),
    left,
    right,
    both(left, right),
    shape(words[at - 2], left),
    shape(words[at + 2], right),
  ];
  if (figure.sign) frame.push(hash('signed'));
  if (shows(claim, role.line)) frame.push(hash('line'));
  if (isSupposed(claim)) frame.push(hash('supposed'));
  return frame;
}

const NEARBY = hash('nearby');
const ANYWHERE = hash('anywhere');

/** Every word of the sentence. Those short of the next figure count again, and the nearest most. */
function contextOf(claim: Claim) {
  const found = [...new Set(claim.sentence.words.map((word) => stem(word, ANYWHERE)))];
  for (const way of [-1, 1]) {
    const side = hash('side', way + 2);
    const words = wordsFrom(claim, way).slice(0, 12);
    // With no unlisted word to name it, a figure cannot be of something that no sheet has.
    found.push(both(side, Math.min(3, words.filter((word) => word.shape.startsWith('_')).length)));
    words.forEach((word, step) => {
      const onSide = stem(word, side);
      found.push(onSide);
      if (step < 2) found.push(both(onSide, NEARBY));
      if (step < 4) found.push(stem(words[step + 1], onSide));
      if (step < 6 && word.stem !== word.shape) found.push(stem(word, NEARBY));
      for (const { key } of aspects) {
        if (!word.cue?.[key]) continue;
        const meaning = hash(meaningOf(word.cue, key) ?? '', hash(key));
        found.push(both(meaning, side));
        if (step < 6) found.push(both(meaning, NEARBY));
      }
    });
  }
  return found;
}

/** What words can say of a reading without naming it. */
const traits: Clue<Reading>['bearing'][] = [
  ({ kind }) => kind,
  ({ age }) => age,
  ({ sign }) => sign && (sign > 0 ? 'positive' : 'negative'),
  ({ name, adopts }) => (adopts?.stretch ? undefined : name.over),
  ({ fact, name, adopts }) => (fact && !adopts?.owner ? (name.owner ?? 'its own') : undefined),
  ({ fact, name }) => fact && name.topics[0],
  ({ adopts }) => adopts && (adopts === unlistedWords ? 'twisted' : 'look-alike'),
  ({ adopts, kind }) => (adopts === unlistedWords ? `${kind} twisted` : undefined),
];

/** The words around a figure teach what the word lists lack. */
export function fromWords(claim: Claim, frame: Feature[]): Clue<Reading>[] {
  const { figure } = claim;
  const size = figure.rough ? 'rough' : figure.doubtful && figure.size <= FEW ? 'small' : 'any';
  const features = [hash(unitOf(figure)), hash(size)].concat(frame, contextOf(claim));
  return [
    ...traits.map((bearing) => ({ features, bearing })),
    { features: [hash('negative')], bearing: ({ kind, sign }) => (sign === -1 ? kind : undefined) },
  ];
}
