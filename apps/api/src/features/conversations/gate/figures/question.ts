import type { Question } from '../learned/score';
import * as role from '../words/roles';
import { fromCues } from './clues/from-cues';
import { fromNeighbours, type Neighbour } from './clues/from-neighbours';
import { frameOf, fromWords } from './clues/from-words';
import { isLandmark, type Cue } from './cues';
import { isMiscast } from './miscast';
import { isLargeForCount } from './read-figures';
import { aspects, conventionsAt, count, offSheet, toReading, unlistedWords, type Reading } from './readings';
import { cuesOf, isSupposed, mentions, shows, wordsFrom, type Claim } from './sentence';
import { unitFits, valueFit } from './value-fit';

/** What is this number? `truthful` are the answers under which the sentence states nothing false. */
interface FigureQuestion extends Question<Reading> {
  truthful: Reading[];
}

/** Half of all whole percentages are near some fact, so a rounding counts only where its fact is spoken of. */
function isSpokenOf({ name, owner }: Reading, cues: Cue[]) {
  // "8만 원 저항선" is a line of the speaker's own, not a rounding of the high.
  if (name.topics.includes('level')) return mentions(cues.filter(isLandmark), name.topics);
  return (
    mentions(cues, name.topics) ||
    cues.some((cue) => (owner && cue.owner === owner) || (name.over && cue.stretch === name.over))
  );
}

/** How a figure fits the value of a reading's fact. It never fits a reading of the opposite sign. */
const fitOf = (claim: Claim, { fact, sign = 1 }: Reading) =>
  fact && sign * fact.value >= 0 ? valueFit(claim, fact.value) : undefined;

function isTrue(claim: Claim, reading: Reading) {
  const { sign = 1 } = reading;
  const fit = (claim.figure.sign ?? sign) === sign && fitOf(claim, reading);
  if (!fit || isMiscast(claim, reading)) return false;
  return fit === 'exact' || isSpokenOf(reading, claim.sentence.cues);
}

/** The peers' margin, the 200-day average, the rise in ROE: no sheet has them, but a sentence may mean them. */
function lookAlikesOf(reading: Reading, cues: Cue[], facts: Reading[]) {
  const alters = (cue: Cue) =>
    aspects.some(({ key, agrees }) => {
      if (!cue[key]) return false;
      if (key === 'direction')
        return agrees(cue, reading) === undefined && !cue.topics && cue.direction?.manner !== 'stands';
      if (key === 'stretch' && cue.stretch === 'other') return true;
      // Any level can be "today's".
      if (cue.stretch === 'day' && reading.name.over === 'none') return false;
      if (agrees(cue, reading) !== false) return false;
      return (
        key !== 'topics' || (mentions([cue], reading.name.topics) && !facts.some((fact) => agrees(cue, fact)))
      );
    });
  return [...cues.filter(alters), unlistedWords].map((cue) => toReading(reading, cue));
}

function neighboursOf({ figure: own, sentence }: Claim, sheet: Reading[]) {
  return sentence.words.flatMap(({ figure }, at): Neighbour[] => {
    if (!figure || figure === own) return [];
    const hasValue = (reading: Reading) =>
      reading.fact && unitFits(figure, reading.fact) && fitOf({ figure, sentence, at }, reading);
    return [{ at, matches: sheet.filter(hasValue) }];
  });
}

/** All that a sentence shows about what one of its numbers is. That number's own value plays no part. */
function cluesTo(claim: Claim, sheet: Reading[], lookAlikes: Reading[]) {
  const frame = frameOf(claim);
  const others = neighboursOf(claim, sheet);
  const statedBeside = others.flatMap(({ matches }) => matches);
  return [
    ...fromWords(claim, frame),
    ...fromNeighbours(claim, others),
    ...fromCues(claim, frame, statedBeside, lookAlikes),
  ];
}

export function askAbout(claim: Claim, sheet: Reading[]): FigureQuestion {
  const { figure, sentence } = claim;
  const facts = sheet.filter(
    ({ fact, sign }) => fact && unitFits(figure, fact) && (sign ?? 0) * (figure.sign ?? 0) >= 0,
  );
  const isLine = shows(claim, role.line);
  const isForecast = shows(claim, role.forecast) && !isLine;
  // What a fall would do to the account is the only fact that looks ahead.
  const stated = facts.filter(
    (reading) => (!isForecast || reading.name.topics.includes('assets')) && isTrue(claim, reading),
  );
  // "If the close falls below ₩70,100" borrows a value as a line, and does not say that the close has it.
  const isMeasured = (rival: Reading) =>
    !stated.includes(rival) &&
    stated.some(({ name }) => name === rival.name || rival.fact?.metric === 'price');
  const isBorrowed = isLine && isSupposed(claim);
  const altering = isBorrowed ? sentence.cues.filter((cue) => !cue.period) : sentence.cues;
  const rivals = isBorrowed ? facts.filter((rival) => !isMeasured(rival)) : facts;
  const ownCues = cuesOf([...wordsFrom(claim, -1), ...wordsFrom(claim, 1)]);
  // "Below 360" counts nothing.
  const mayCount = figure.doubtful && !(isLine && isLargeForCount(figure));
  const harmless = [...conventionsAt(figure, sentence.cues), ...(mayCount ? [count] : [])];
  const lookAlikes = stated.flatMap((reading) => lookAlikesOf(reading, altering, facts));
  return {
    answers: [offSheet(facts, ownCues), ...rivals, ...harmless, ...lookAlikes],
    truthful: [...stated, ...harmless],
    clues: cluesTo(claim, sheet, lookAlikes),
  };
}
