import type { Direction } from '../words/directions';
import * as link from '../words/links';
import * as role from '../words/roles';
import type { Cue } from './cues';
import type { Sentence } from './sentence';
import type { Surroundings } from './surroundings';

export interface Movement {
  direction?: Direction;
  /** The figure is the amount by which something moved: "rose 14%", not "rose to 14%". */
  isChange: boolean;
}

const isPosition = (cue: Cue) => cue.direction?.manner === 'stands';

/** English puts the verb first. In "fell to 9%" and "is below 9%" it gives the figure no sign. */
function verbBefore(sentence: Sentence, { figure, lead }: Surroundings) {
  if (sentence.isKorean || sentence.shows(figure, role.destination)) return undefined;
  const isLine = sentence.shows(figure, role.line);
  return lead.findLast((cue) => cue.direction && !(isLine && isPosition(cue)));
}

export function movementOf(sentence: Sentence, around: Surroundings, names: Cue[]): Movement {
  const { figure, lead, tail } = around;
  // "Halved" is both the verb and the figure.
  const verb =
    verbBefore(sentence, around) ?? sentence.cuesIn(figure.start, figure.end).find((cue) => cue.direction);
  if (verb && sentence.links(verb, figure, link.adjacent)) {
    return { direction: verb.direction, isChange: !isPosition(verb) };
  }

  // In "8.8%의 낮은 성장률" the adjective is an opinion of the figure, not its sign.
  const isOpinion = (cue: Cue) => isPosition(cue) && !cue.topics && sentence.precedes(figure, /^[의은는도]/);
  const after = tail.find((cue) => cue.direction && !isOpinion(cue));
  if (after) {
    return {
      direction: after.direction,
      isChange: !isPosition(after) && sentence.links(figure, after, link.adjacent),
    };
  }

  const noun = lead.findLast((cue) => cue.direction && (names.includes(cue) || cue.endsName));
  return { direction: (noun ?? verb)?.direction, isChange: false };
}
