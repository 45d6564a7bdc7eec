import * as link from '../words/links';
import * as role from '../words/roles';
import type { ReportPeriod, Stretch } from '../words/times';
import type { Topic } from '../words/topics';
import type { Cue } from './cues';
import { movementOf, type Movement } from './direction';
import { isAside, nameOf, type Naming } from './naming';
import { ownerOf, type Ownership } from './ownership';
import type { Figure } from './read-figures';
import type { Sentence } from './sentence';
import { isRate, surroundingsOf, type Surroundings } from './surroundings';

/** A figure with all that its sentence says about it. */
export interface Claim extends Naming, Ownership, Movement {
  figure: Figure;
  sentence: Sentence;
  stretch?: Stretch;
  periods: ReportPeriod[];
  /** The periods that it is compared with. */
  bases: ReportPeriod[];
  /** The periods last given in its sentence, which may still hold when it has none. */
  carriedPeriods: ReportPeriod[];
}

/** Things that are themselves said to rise or fall by a percentage. */
const changing: Topic[] = ['revenue', 'operatingProfit', 'netIncome', 'eps', 'exchangeRate', 'other'];

/** "석 달 동안 11% 올랐어요" needs no name to be about the price. */
function impliesPrice({ figure, tie, names, stretch, direction }: Claim) {
  if (tie !== 'carried' || !isRate(figure)) return false;
  if (names.some(({ topics }) => topics?.every((topic) => changing.includes(topic)))) return false;
  return stretch ? direction?.manner !== 'grows' : direction?.manner === 'moves' && names.length === 0;
}

function timesOf(sentence: Sentence, around: Surroundings) {
  const { figure, lead, tail, earlier } = around;
  // A time that stands alone holds for the next figure: "Over three months, the stock rose 11%".
  const opening = earlier.slice(earlier.findLastIndex((cue) => cue.topics ?? cue.direction) + 1);
  const near = [...(sentence.isKorean || opening.length === earlier.length ? opening : []), ...lead, ...tail];
  const isCompared = (cue: Cue) =>
    (sentence.shows(cue, role.base) || isAside(sentence, cue, around)) &&
    !(cue.end <= figure.start && sentence.links(cue, figure, link.tightLink));
  const dated = near.filter((cue) => cue.period);

  return {
    stretch: (tail.find((cue) => cue.stretch) ?? near.findLast((cue) => cue.stretch))?.stretch,
    periods: dated.flatMap((cue) => (isCompared(cue) ? [] : (cue.period ?? []))),
    bases: dated.filter(isCompared).flatMap((cue) => cue.period ?? []),
  };
}

/** "20일선을 5%, 60일선을 11% 밑돌아요" says its direction once, at the end. */
function shareLastVerb(claims: Claim[]) {
  let next: Claim | undefined;
  for (const claim of claims.toReversed()) {
    const topics = claim.names[0]?.topics;
    if (next && claim.sentence.precedes(claim.figure, /^,/) && (!topics || isAbout(next, topics)))
      claim.direction ??= next.direction;
    next = claim;
  }
}

export function readClaims(sentence: Sentence): Claim[] {
  let previous: Claim | undefined;

  const claims = surroundingsOf(sentence).map((around) => {
    const { figure } = around;
    const { names, tie } = nameOf(sentence, around, previous);
    const claim: Claim = {
      figure,
      sentence,
      names,
      tie,
      ...timesOf(sentence, around),
      carriedPeriods: (previous?.periods.length ? previous.periods : previous?.carriedPeriods) ?? [],
      ...movementOf(sentence, around, names),
      ...ownerOf(sentence, around, names, previous),
    };
    // "down 2% in a week and 5% in a month" says its direction once.
    if (tie === 'carried' && !sentence.isKorean && previous && isRate(previous.figure))
      claim.direction ??= previous.direction;
    if (impliesPrice(claim)) names.push({ start: figure.start, end: figure.start, topics: ['stock'] });
    return (previous = claim);
  });
  if (sentence.isKorean) shareLastVerb(claims);
  return claims;
}

export const isAbout = ({ names }: Claim, topics: readonly Topic[]) =>
  names.some((name) => name.topics?.some((topic) => topics.includes(topic)));

/** "70,100원 아래로", "above 70": the figure is a line, and nothing is said to have that value. */
export const isLine = ({ sentence, figure }: Claim) => sentence.shows(figure, role.line);

export const isOrigin = ({ sentence, figure }: Claim) => sentence.shows(figure, role.origin);

/** The figure is pointed at as something already said, and its clause gives it no name first. */
export const isRecalled = ({ sentence, figure, tie, names }: Claim) =>
  (tie === 'carried' || (tie === 'loose' && names.every(({ start }) => start > figure.start))) &&
  sentence.shows(figure, role.standalone, 'both');

export const isSupposed = ({ sentence: { text }, figure }: Claim) =>
  link.supposition.test(text) || link.condition.test(text.slice(0, figure.start));
