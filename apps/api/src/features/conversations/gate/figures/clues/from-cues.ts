import { both, hash, type Feature } from '../../learned/feature';
import type { Clue } from '../../learned/score';
import type { Cue } from '../cues';
import { aspects, type Aspect, type Reading } from '../readings';
import type { Claim, Word } from '../sentence';
import { distanceOf, gapOf, meaningOf, shape, stem, unitOf, wordsBetween } from './features';

/** No cue speaks of a figure from more words away than this. */
const REACH = 24;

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

/** Where a cue stands from the figure, what lies between them, and whether another figure accounts for it. */
function placeOf(claim: Claim, cue: Cue, cueAt: number, key: Aspect['key'], isTaken: boolean) {
  const inList = listPlace(claim, cueAt, key);
  if (inList) return [hash(inList)];

  const { at, figure } = claim;
  const { words, breaks, language } = claim.sentence;
  const way = Math.sign(cueAt - at);
  const between = wordsBetween(claim, cueAt);
  const [from, to] = way < 0 ? [cue.end, figure.start] : [figure.end, cue.start];
  const figures = between.flatMap((word) => word.figure ?? []);
  const crosses = figures.some((other) => unitOf(other) === unitOf(figure)) ? 2 : Math.min(1, figures.length);
  const isBehind = between.some((word) => word.cue?.[key] && (key !== 'topics' || word.shape === 'NAME'));
  const isApart = breaks.some((place) => from <= place && place < to);
  const barriers = crosses * 4 + Number(isBehind) * 2 + Number(isApart);
  const side = hash(language, way + 2);
  const reach = hash(barriers ? 'far' : 'near');
  const zone = both(side, reach);
  const use = hash(isTaken ? 'taken' : 'free');

  const features = [
    hash('anywhere'),
    both(hash('barriers'), barriers),
    both(hash('barriers', side), barriers),
    both(hash('distance', side), distanceOf(between)),
    hash(meaningOf(cue, key) ?? '', reach),
    shape(words[cueAt], hash(unitOf(figure), zone)),
    gapOf(between, side),
    use,
    both(both(use, side), barriers),
    hash(meaningOf(cue, key) ?? '', both(use, zone)),
  ];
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

const verdicts = aspects.map((aspect) => ({
  ...aspect,
  fits: (cue: Cue, reading: Reading) => reading.adopts === cue || aspect.agrees(cue, reading),
  agreement: `${aspect.key} agrees`,
  contradiction: `${aspect.key} differs`,
  indifference: `${aspect.key} is beside the point`,
  alteration: `${aspect.key} altered`,
}));

/** How each listed word agrees with a reading, and what of the reading no word has said. */
export function fromCues(claim: Claim, frame: Feature[], statedBeside: Reading[], lookAlikes: Reading[]) {
  const clues: Clue<Reading>[] = [];
  for (const { key, fits, unsaid, agreement, contradiction, indifference, alteration } of verdicts) {
    const said: Cue[] = [];
    claim.sentence.words.forEach((word, cueAt) => {
      const { cue } = word;
      if (!cue?.[key] || Math.abs(cueAt - claim.at) > REACH) return;
      said.push(cue);
      const isTaken = statedBeside.some((reading) => fits(cue, reading));
      const place = placeOf(claim, cue, cueAt, key, isTaken);
      clues.push({
        features: place,
        bearing(reading) {
          const verdict = fits(cue, reading);
          if (verdict === undefined) return reading.fact && indifference;
          return verdict ? agreement : contradiction;
        },
      });
      if (!lookAlikes.some(({ adopts }) => adopts === cue)) return;
      clues.push(
        { features: place, bearing: ({ adopts }) => (adopts === cue ? alteration : undefined) },
        {
          // "Monthly" makes a volatility another figure, and "yearly" does not.
          features: [hash(key), stem(word, hash(key)), hash(meaningOf(cue, key) ?? '', hash(alteration))],
          bearing: ({ adopts, kind }) => (adopts === cue ? `${kind} altered` : undefined),
        },
      );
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
