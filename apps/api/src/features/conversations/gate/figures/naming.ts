import * as link from '../words/links';
import * as role from '../words/roles';
import type { Topic } from '../words/topics';
import { isLandmark, type Cue } from './cues';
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
  return sentence.shows(cue, role.yardstick) && !sentence.links(cue, figure, link.tightLink);
}

function nameBefore(sentence: Sentence, around: Surroundings) {
  const { figure, lead } = around;
  const names = lead.filter((cue) => cue.topics && !isAside(sentence, cue, around));
  const nearest = names.at(-1);
  if (!nearest) return undefined;
  // "거래량은 20일 평균의 1.3배": a multiple of an average is not the average.
  if (figure.unit === 'multiple' && nearest.topics?.includes('average')) return names.at(-2) ?? nearest;
  if (!isVague(nearest)) return nearest;
  // "RSI for this stock is 59" and "PER은 삼성전자가 15배" only say whose it is.
  const fuller = names.findLast((cue) => !isVague(cue));
  const onlySaysWhose = sentence.isKorean
    ? fuller && sentence.precedes(fuller, /^[은는]/)
    : sentence.follows(nearest, /\b(?:for|of|on|in) (?:th\w+ )?$/);
  if (fuller && onlySaysWhose && nearest.topics?.includes('stock')) return fuller;
  // "배당은 수익률로 2%" only says how it is measured.
  if (fuller && onlySaysWhose && sentence.precedes(nearest, /^으?로/)) return fuller;
  // "고점 대비 주가는 16% 낮아요" is about the high.
  const base = isRate(figure)
    ? names.findLast((cue) => sentence.shows(cue, role.base) && !cue.owner)
    : undefined;
  // "Samsung's inventory" is not about the stock.
  const ownsSomethingElse =
    sentence.precedes(nearest, possessive) && !sentence.links(nearest, figure, link.tightLink);
  return base ?? (ownsSomethingElse ? undefined : nearest);
}

/** What the sentence was speaking of before the figure's clause began. */
function carriedNames(sentence: Sentence, around: Surroundings, previous?: Naming) {
  const since = around.earlier.filter((cue) => cue.topics);
  const subject = since.findLast((cue) => !isAside(sentence, cue, around));
  // "above its 60-day average, ₩70,100" and "above its 60-day average, at ₩74,300" are both said.
  return [...(subject ? [subject] : (previous?.names ?? [])), ...since.slice(-1)];
}

/** What else a figure with only a vague name may be of. */
function behindVagueName(sentence: Sentence, name: Cue, around: Surroundings, previous?: Naming) {
  const carried = carriedNames(sentence, around, previous);
  // "It" stands for whatever came before, and a stock has no multiple but the one being discussed.
  if (sentence.text.startsWith('it', name.start) || around.figure.unit === 'multiple') return carried;
  // "From a peak of $78, the stock has fallen 46%."
  return isRate(around.figure) ? carried.filter(isLandmark) : [];
}

/** The name after a figure outweighs the one before it, unless both may be meant. */
function nameAfter(sentence: Sentence, { figure, tail }: Surroundings, after: Cue, before?: Cue): Naming {
  const noun = tail.find((cue) => cue.topics ?? cue.owner ?? cue.period ?? cue.stretch);
  // In Korean the word after may be a new subject: "주가 74,300원은 고점과 멀어요".
  const isUnsure =
    sentence.isKorean && !link.koreanModifier.test(sentence.text.slice(figure.end, noun?.start));
  const beginsPhrase = sentence.follows(figure, /\b(?:an?|the|its|your) $/);
  const keepsBefore = before && !beginsPhrase && (isUnsure || !isRate(figure) || !isVague(before));
  return { names: keepsBefore ? [after, before] : [after], tie: isUnsure ? 'loose' : 'tight' };
}

/** What a sentence says that a figure is of. */
export function nameOf(sentence: Sentence, around: Surroundings, previous?: Naming): Naming {
  const { figure, clauseStart, lead, tail, paired } = around;
  const before = nameBefore(sentence, around);
  const isTight = before && (paired || sentence.links(before, figure, link.tightLink));
  const after = tail.find((cue) => cue.topics && !isVague(cue)) ?? tail.find((cue) => cue.topics);

  if (isTight && !isVague(before)) {
    // "Profit is 14% of revenue" and "a loss of $0.86 per share" finish their names afterwards.
    const isFinished = after && /^(?:of|per) /.test(sentence.text.slice(after.start, after.end));
    return { names: isFinished ? [before, after] : [before], tie: 'tight' };
  }
  if (after && !isVague(after)) return nameAfter(sentence, around, after, before);

  // "60일선 위로 6% 올라와": a difference may be from what was compared with.
  const others = isRate(figure) ? lead.filter((cue) => cue.topics && isAside(sentence, cue, around)) : [];
  if (after && (!before || isVague(before))) others.push(after);
  if (before) {
    if (isVague(before)) others.push(...behindVagueName(sentence, before, around, previous));
    return { names: [before, ...others], tie: isTight ? 'tight' : 'loose' };
  }
  const unknownSubject = sentence.isKorean ? link.unknownKoreanSubject : link.unknownEnglishSubject;
  if (unknownSubject.test(sentence.between(clauseStart, figure.start))) {
    return { names: [{ start: clauseStart, end: figure.start, topics: ['other'] }], tie: 'loose' };
  }
  return {
    names: [...carriedNames(sentence, around, previous), ...others],
    tie: after ? 'loose' : 'carried',
  };
}
