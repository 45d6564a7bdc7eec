import * as link from '../words/links';
import * as role from '../words/roles';
import type { Cue } from './cues';
import { isAside } from './naming';
import type { Sentence } from './sentence';
import { isRate, type Surroundings } from './surroundings';

export interface Ownership {
  /** Whose figure it may be. */
  owner?: string;
  /** It can be nobody else's: "업종 PER 18배". */
  certain: boolean;
  /** The owner is what the figure is measured against: "코스피보다 7%". */
  isYardstick?: boolean;
}

function owns(sentence: Sentence, owner: Cue, around: Surroundings, names: Cue[]) {
  const { figure, lead, paired } = around;
  if (!lead.includes(owner) || isAside(sentence, owner, around)) return false;
  if (paired) return true;
  if (sentence.shows(owner, role.base))
    return isRate(figure) || sentence.links(owner, figure, link.tightLink);
  const name = lead.find((cue) => cue.start >= owner.end && names.includes(cue));
  // A topic holds to the end of its clause: "코스피는 같은 기간 19% 올랐어요".
  if (!name && sentence.precedes(owner, /^[은는] /)) return true;
  return !name?.topics?.includes('stock') && sentence.links(owner, name ?? figure, link.tightLink);
}

/** Where a share of the account lies, whatever the verb: "22% of your assets ride on the dollar". */
function placeOfShare(sentence: Sentence, { figure, lead }: Surroundings, names: Cue[]) {
  if (lead.some((cue) => cue.owner) || !names.some((name) => name.topics?.includes('weight')))
    return undefined;
  const place = sentence.cuesIn(figure.end, Infinity).find((cue) => cue.owner);
  return place && sentence.clauseStart(figure.end, place.start) === figure.end ? place : undefined;
}

export function ownerOf(
  sentence: Sentence,
  around: Surroundings,
  names: Cue[],
  previous?: Ownership,
): Ownership {
  const { figure, lead, tail, earlier } = around;
  const before = [...earlier, ...lead].findLast(
    (cue) => cue.owner && (isRate(figure) || !isAside(sentence, cue, around)),
  );
  if (before && owns(sentence, before, around, names)) {
    const isSubject = sentence.precedes(before, link.subjectEnding);
    return { owner: before.owner, certain: true, isYardstick: !isSubject };
  }
  const after = tail.find((cue) => cue.owner);
  // "Cheaper than peers, 15x against 18x": the second figure is of whoever was compared with.
  const compared = sentence.shows(figure, role.origin)
    ? sentence.cuesIn(0, figure.start).findLast((cue) => cue.owner)
    : undefined;
  if (!after) {
    const likely = placeOfShare(sentence, around, names) ?? before ?? compared ?? previous;
    return { owner: likely?.owner, certain: false };
  }
  // In Korean the word after may be a new subject, except in "자산의 12%가 현금".
  const isShare = isRate(figure) && names.some((name) => name.topics?.includes('assets'));
  return { owner: after.owner, certain: !sentence.isKorean || isShare, isYardstick: true };
}
