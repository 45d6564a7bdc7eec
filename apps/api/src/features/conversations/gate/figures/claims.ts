import type { Direction } from '../words/directions';
import * as link from '../words/links';
import type { ReportPeriod, Stretch } from '../words/times';
import type { Topic } from '../words/topics';
import { isAside, isBase, nameOf, ownerOf, type Naming, type Ownership } from './naming';
import type { Figure } from './read-figures';
import type { Sentence } from './sentence';
import { isRate, surroundingsOf, type Surroundings } from './surroundings';

/** A figure with all that its sentence says about it. */
export interface Claim extends Naming, Ownership {
  figure: Figure;
  sentence: Sentence;
  stretch?: Stretch;
  periods: ReportPeriod[];
  /** The periods that it is compared with. */
  bases: ReportPeriod[];
  direction?: Direction;
  /** It is the amount by which something moved: "rose 14%", not "rose to 14%". */
  isChange: boolean;
}

const adjacent = /^ ?(?:by |about |around |roughly |nearly |another |an? ){0,3}$/;

function directionOf(sentence: Sentence, { figure, lead, tail }: Surroundings, { names }: Naming) {
  const isDestination =
    sentence.precedes(figure, link.destinationAfter) || sentence.follows(figure, link.destinationBefore);
  // In "8.8%의 낮은 성장률" the adjective is an opinion of the figure, not its sign.
  const after = tail.find(
    (cue) =>
      cue.direction &&
      (cue.topics || cue.direction.manner !== 'stands' || !sentence.precedes(figure, /^[의은는]/)),
  );
  const before = lead.findLast(
    (cue) =>
      cue.direction &&
      (sentence.isKorean
        ? (sentence.links(cue, figure, /^[은는이가도]? ?(?:약 )?$/) &&
            cue.direction.manner !== 'stands' &&
            !sentence.precedes(cue, /^ /)) ||
          names.includes(cue)
        : names.includes(cue) ||
          !(
            isDestination ||
            (sentence.follows(figure, link.lineBefore) &&
              cue.direction.manner === 'stands' &&
              sentence.links(cue, figure, adjacent))
          )),
  );
  const verbBefore =
    before && !sentence.isKorean && sentence.links(before, figure, adjacent) ? before : undefined;
  const cue = verbBefore ?? after ?? before;
  const touches = cue && (cue === verbBefore || (cue === after && sentence.links(figure, cue, adjacent)));
  return { direction: cue?.direction, isChange: Boolean(touches) && cue?.direction?.manner !== 'stands' };
}

/** Things that are themselves said to rise or fall by a percentage. */
const changing: Topic[] = ['revenue', 'operatingProfit', 'netIncome', 'eps', 'exchangeRate', 'other'];

export function readClaims(sentence: Sentence): Claim[] {
  let previous: Claim | undefined;

  return surroundingsOf(sentence).map((around) => {
    const { figure, lead, tail, earlier } = around;
    const naming = nameOf(sentence, around, previous);
    const { direction, isChange } = directionOf(sentence, around, naming);
    // A time that opens the sentence holds for its first figure: "Over three months, the stock rose 11%".
    const opening = earlier.some((cue) => cue.topics ?? cue.direction) ? [] : earlier;
    const near = [...opening, ...lead, ...tail];
    const stretch = (tail.find((cue) => cue.stretch) ?? near.findLast((cue) => cue.stretch))?.stretch;

    // "석 달 동안 11% 올랐어요" needs no name to be about the price.
    const movesAlone =
      naming.tie === 'carried' &&
      isRate(figure) &&
      (stretch ? direction?.manner !== 'grows' : direction?.manner === 'moves' && !naming.names.length);
    if (
      movesAlone &&
      !naming.names.some(({ topics }) => topics?.every((topic) => changing.includes(topic)))
    ) {
      naming.names = [...naming.names, { start: figure.start, end: figure.start, topics: ['stock'] }];
    }

    const periods: ReportPeriod[] = [];
    const bases: ReportPeriod[] = [];
    for (const cue of near) {
      if (!cue.period) continue;
      const isCompared =
        (isBase(sentence, cue) || isAside(sentence, cue, around)) &&
        !(cue.end <= figure.start && sentence.links(cue, figure, link.tightLink));
      (isCompared ? bases : periods).push(cue.period);
    }
    const { owner, certain } = ownerOf(sentence, around, naming, previous);
    // "down 2% in a week and 5% in a month" says its direction once.
    const shared =
      naming.tie === 'carried' && !sentence.isKorean && previous && isRate(previous.figure)
        ? previous.direction
        : undefined;
    previous = {
      figure,
      sentence,
      names: naming.names,
      tie: naming.tie,
      owner,
      certain,
      stretch,
      periods,
      bases,
      direction: direction ?? shared,
      isChange,
    };
    return previous;
  });
}

export const isAbout = ({ names }: Claim, topics: readonly Topic[]) =>
  names.some((name) => name.topics?.some((topic) => topics.includes(topic)));

/** "70,100원 아래로", "above 70": the figure is a line, and nothing is said to have that value. */
export const isLine = ({ sentence, figure }: Claim) =>
  sentence.precedes(figure, link.lineAfter) || sentence.follows(figure, link.lineBefore);

export const isOrigin = ({ sentence, figure }: Claim) =>
  sentence.precedes(figure, link.originAfter) || sentence.follows(figure, link.originBefore);

/** "새움이 말한 14.1%는": the figure is recalled, and given no name at all. */
export const isRecalled = ({ sentence, figure, tie }: Claim) =>
  tie !== 'tight' &&
  sentence.follows(figure, link.pointerBefore) &&
  sentence.precedes(figure, link.pointerAfter);

export const isSupposed = ({ sentence }: Claim) => link.supposition.test(sentence.text);
