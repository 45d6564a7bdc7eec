import { both, hash, type Feature } from '../learned/feature';
import type { Clue } from '../learned/score';
import * as role from '../words/roles';
import type { Cue } from './cues';
import type { Figure } from './read-figures';
import { aspects, type Aspect, type Reading } from './readings';
import { isSupposed, shows, wordsFrom, type Claim, type Word } from './sentence';

/** No cue speaks of a figure from more words away than this. */
const REACH = 24;

const shape = (word: Word | undefined, seed: Feature) => hash(word?.shape ?? '', seed);
const stem = (word: Word | undefined, seed: Feature) => hash(word?.stem ?? '', seed);
const unitOf = ({ unit, size }: Figure) =>
  unit === 'KRW' || unit === 'USD' ? (size < 1e7 ? 'price' : 'sum') : (unit ?? 'bare');

function meaningOf({ topics, owner, stretch, period, direction }: Cue, key: Aspect['key']) {
  if (key === 'period') return typeof period === 'object' ? `a ${Object.keys(period).join()}` : period;
  return { topics: topics?.join(), owner, stretch, direction: direction?.manner }[key];
}

const listed = new Set(['#', ',', 'and', '~와', '~과']);
const isListed = (word?: Word) => word && listed.has(word.shape);

/** In "PER과 PBR은 15배와 1.4배", whether the cue stands as far down its list as the figure does. */
function listPlace({ sentence: { words }, at }: Claim, cueAt: number, key: Aspect['key']) {
  let [first, last] = [at, at];
  while (isListed(words[first - 1])) first--;
  while (isListed(words[last + 1])) last++;
  if (last - first < 2 || cueAt > at) return undefined;
  const figuresFrom = (start: number) => words.slice(start, last + 1).filter((word) => word.figure).length;
  const cuesFrom = (start: number) => words.slice(start, first).filter((word) => word.cue?.[key]).length;
  const length = figuresFrom(first);
  if (length < 2 || cuesFrom(0) < length || cuesFrom(cueAt) > length) return undefined;
  return cuesFrom(cueAt) === figuresFrom(at) ? 'its place in a list' : 'another place in a list';
}

/** Where a cue stands from the figure, and what lies between them. */
function placeOf(claim: Claim, cue: Cue, cueAt: number, key: Aspect['key']) {
  const inList = listPlace(claim, cueAt, key);
  if (inList) return [hash(inList)];

  const { at, figure } = claim;
  const { words, breaks, language } = claim.sentence;
  const way = Math.sign(cueAt - at);
  const between = words.slice(Math.min(at, cueAt) + 1, Math.max(at, cueAt));
  const [from, to] = way < 0 ? [cue.end, figure.start] : [figure.end, cue.start];
  const figures = between.flatMap((word) => word.figure ?? []);
  const crosses = figures.some((other) => unitOf(other) === unitOf(figure)) ? 2 : Math.min(1, figures.length);
  const isBehind = between.some((word) => word.cue?.[key] && (key !== 'topics' || word.shape === 'NAME'));
  const isApart = breaks.some((place) => from <= place && place < to);
  const barriers = crosses * 4 + Number(isBehind) * 2 + Number(isApart);
  const side = hash(language, way + 2);
  const reach = hash(barriers ? 'far' : 'near');
  const zone = both(side, reach);

  const features = [
    hash('anywhere'),
    both(hash('barriers'), barriers),
    both(hash('barriers', side), barriers),
    both(hash('distance', side), Math.ceil(Math.log2(between.length + 1))),
    hash(meaningOf(cue, key) ?? '', reach),
    shape(words[cueAt], hash(unitOf(figure), zone)),
  ];
  if (between.length <= 4) features.push(between.reduce((gap, word) => shape(word, gap), hash('gap', side)));
  if (crosses && isBehind) return features;

  if (words[cueAt + way]?.figure ?? words[cueAt + 2 * way]?.figure)
    features.push(hash('by another figure', zone));
  // The words on both sides of the cue and of the figure.
  [cueAt - 1, cueAt + 1, at - 1, at + 1].forEach((place, index) =>
    features.push(shape(words[place], both(zone, index))),
  );
  if (!barriers) {
    features.push(stem(words[cueAt - 1], hash('after', side)), stem(words[cueAt], hash('cue', side)));
    for (const word of between) features.push(shape(word, hash('over', side)));
  }
  return features;
}

/** The grammar right around the figure. */
function frameOf(claim: Claim) {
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

/** The nearest words teach what the word lists lack. */
function wordsAround(claim: Claim) {
  const found: Feature[] = [];
  for (const way of [-1, 1]) {
    wordsFrom(claim, way)
      .slice(0, 6)
      .forEach((word, step) => {
        if (word.stem !== word.shape) found.push(stem(word, hash('word')));
        if (step < 2) found.push(stem(word, hash(way < 0 ? 'before' : 'after')));
        if (word.cue?.topics) found.push(hash(word.cue.topics.join(), hash('of')));
        if (word.cue?.direction) found.push(hash(word.cue.direction.manner));
      });
  }
  return found;
}

/** Every word as far as the next figure on each side, and the pairs among the nearest. */
function contextOf(claim: Claim) {
  return [-1, 1].flatMap((way) => {
    const side = hash('context', way + 2);
    return wordsFrom(claim, way)
      .slice(0, 12)
      .flatMap((word, step, words) => {
        const found = [stem(word, side)];
        if (step < 4) found.push(stem(words[step + 1], found[0]!));
        for (const { key } of aspects)
          if (word.cue?.[key]) found.push(hash(meaningOf(word.cue, key) ?? '', hash(key, side)));
        return found;
      });
  });
}

/** What the words around a figure can say of a reading without naming it. */
const traits = {
  kind: ({ kind }) => kind,
  age: ({ age }) => age,
  sign: ({ sign }) => sign && (sign > 0 ? 'positive' : 'negative'),
  negativeKind: ({ kind, sign }) => (sign === -1 ? kind : undefined),
  lookAlike: ({ adopts }) => adopts && 'look-alike',
} satisfies Record<string, Clue<Reading>['bearing']>;

const verdicts = aspects.map((aspect) => ({
  ...aspect,
  fits: (cue: Cue, reading: Reading) => reading.adopts === cue || aspect.agrees(cue, reading),
  agreement: `${aspect.key} agrees`,
  contradiction: `${aspect.key} differs`,
  indifference: `${aspect.key} is beside the point`,
}));

/** All that a sentence shows about what one of its numbers is. The number's value plays no part. */
export function cluesTo(claim: Claim): Clue<Reading>[] {
  const { at, figure, sentence } = claim;
  const frame = frameOf(claim);
  const around = wordsAround(claim);
  const context = contextOf(claim);
  const form = [
    unitOf(figure),
    figure.rough ? 'rough' : figure.doubtful && figure.size <= 12 ? 'small' : 'any',
  ];
  const clues: Clue<Reading>[] = [
    {
      features: form.map((part) => hash(part)).concat(frame.slice(1), around, context),
      bearing: traits.kind,
    },
    { features: frame, bearing: traits.age },
    { features: around, bearing: traits.sign },
    { features: [hash('negative')], bearing: traits.negativeKind },
    { features: frame.concat(context), bearing: traits.lookAlike },
  ];

  for (const { key, fits, unsaid, agreement, contradiction, indifference } of verdicts) {
    const said: Cue[] = [];
    sentence.words.forEach(({ cue }, cueAt) => {
      if (!cue?.[key] || Math.abs(cueAt - at) > REACH) return;
      said.push(cue);
      clues.push({
        features: placeOf(claim, cue, cueAt, key),
        bearing(reading) {
          const verdict = fits(cue, reading);
          if (verdict === undefined) return reading.fact && indifference;
          return verdict ? agreement : contradiction;
        },
      });
    });
    clues.push({
      features: frame,
      bearing(reading) {
        const lack = unsaid(reading);
        return lack && !said.some((cue) => fits(cue, reading)) ? lack : undefined;
      },
    });
  }
  return clues;
}
