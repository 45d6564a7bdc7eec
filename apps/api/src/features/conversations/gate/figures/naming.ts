import * as link from '../words/links';
import type { Topic } from '../words/topics';
import type { Cue } from './cues';
import type { Sentence } from './sentence';
import { isRate, type Surroundings } from './surroundings';

export interface Naming {
  /** The figure may be of any of these. */
  names: Cue[];
  /** Right beside it, somewhere in its clause, or only carried over from before. */
  tie: 'tight' | 'loose' | 'carried';
}

/** Nearly every sentence mentions the stock or its moves, so these give way to a more telling name. */
const vague: Topic[] = ['stock', 'price', 'return', 'growth', 'level'];
export const isVague = (cue: Cue) => vague.some((topic) => cue.topics?.includes(topic));

const possessive = /^(?:의|'s|') /;

/** Whether a name is merely compared with on the way to the figure, and so is not the figure's own. */
export function isAside(sentence: Sentence, cue: Cue, { figure }: Surroundings) {
  if (sentence.isKorean) return link.closedComparison.test(sentence.text.slice(cue.end, figure.start));
  return sentence.follows(cue, link.comparedWith) && !sentence.links(cue, figure, link.tightLink);
}

export const isBase = (sentence: Sentence, cue: Cue) =>
  sentence.precedes(cue, link.measuredFromAfter) || sentence.follows(cue, link.measuredFromBefore);

function nameBefore(sentence: Sentence, around: Surroundings) {
  const { figure, lead } = around;
  const names = lead.filter((cue) => cue.topics && !isAside(sentence, cue, around));
  const nearest = names.at(-1);
  if (!nearest) return undefined;
  // "거래량은 20일 평균의 1.3배": a multiple of an average is not the average.
  if (figure.unit === 'multiple' && nearest.topics?.includes('average')) return names.at(-2) ?? nearest;
  if (!isVague(nearest)) return nearest;
  // "고점 대비 주가는 16% 낮아요" is about the high.
  const base = isRate(figure) ? names.findLast((cue) => isBase(sentence, cue) && !cue.owner) : undefined;
  // "Samsung's inventory" is not about the stock.
  const ownsSomethingElse =
    sentence.precedes(nearest, possessive) && !sentence.links(nearest, figure, link.tightLink);
  return base ?? (ownsSomethingElse ? undefined : nearest);
}

/** What a sentence says that a figure is of. */
export function nameOf(sentence: Sentence, around: Surroundings, previous?: Naming): Naming {
  const { figure, lead, tail, earlier, paired } = around;
  const before = nameBefore(sentence, around);
  const after = tail.find((cue) => cue.topics && !isVague(cue)) ?? tail.find((cue) => cue.topics);
  // "60일선 위로 6% 올라와": a difference may be from what was compared with.
  const compared = isRate(figure) ? lead.filter((cue) => cue.topics && isAside(sentence, cue, around)) : [];

  if (before && !isVague(before) && (paired || sentence.links(before, figure, link.tightLink))) {
    const whole = after && sentence.text.startsWith('of ', after.start) ? [after] : [];
    return { names: [before, ...whole], tie: 'tight' };
  }
  if (after && !isVague(after)) {
    const beginsPhrase = sentence.follows(figure, /\b(?:an?|the|its|your) $/);
    // In Korean the word after may be a new subject: "주가 74,300원은 고점과 멀어요".
    const isUnsure = sentence.isKorean && !sentence.links(figure, after, link.koreanModifier);
    const keepsBefore =
      before && (isUnsure || !isRate(figure) ? !beginsPhrase : !beginsPhrase && !isVague(before));
    return { names: keepsBefore ? [after, before] : [after], tie: isUnsure ? 'loose' : 'tight' };
  }
  if (before) {
    const names = after && isVague(before) ? [before, after] : [before];
    return {
      names: [...names, ...compared],
      tie: sentence.links(before, figure, link.tightLink) ? 'tight' : 'loose',
    };
  }

  const since = earlier.filter((cue) => cue.topics);
  const subject = since.findLast((cue) => !isAside(sentence, cue, around));
  // "above its 60-day average, ₩70,100" and "above its 60-day average, at ₩74,300" are both said.
  const carried = [...(subject ? [subject] : (previous?.names ?? [])), ...since.slice(-1), ...compared];
  return after ? { names: [after, ...carried], tie: 'loose' } : { names: carried, tie: 'carried' };
}

export interface Ownership {
  /** Whose figure it may be. */
  owner?: string;
  /** It can be nobody else's: "업종 PER 18배". */
  certain: boolean;
}

export function ownerOf(
  sentence: Sentence,
  around: Surroundings,
  { names }: Naming,
  previous?: Ownership,
): Ownership {
  const { figure, lead, tail, earlier, paired } = around;
  const before = [...earlier, ...lead].findLast(
    (cue) => cue.owner && (isRate(figure) || !isAside(sentence, cue, around)),
  );
  const after = tail.find((cue) => cue.owner);
  if (before && lead.includes(before) && !isAside(sentence, before, around)) {
    const next = names.find((name) => name.start >= before.end && name.end <= figure.start) ?? figure;
    const isOwnName = 'topics' in next && next.topics?.includes('stock');
    const certain =
      isBase(sentence, before) && !sentence.links(before, figure, link.tightLink)
        ? isRate(figure)
        : paired || (!isOwnName && sentence.links(before, next, link.tightLink));
    if (certain || !after) return { owner: before.owner, certain };
  }
  if (after)
    return {
      owner: after.owner,
      certain:
        !sentence.isKorean || (isRate(figure) && names.some((name) => name.topics?.includes('assets'))),
    };
  return { owner: before?.owner ?? previous?.owner, certain: false };
}
