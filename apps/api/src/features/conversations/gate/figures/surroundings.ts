import * as link from '../words/links';
import * as role from '../words/roles';
import type { Cue } from './cues';
import type { Figure } from './read-figures';
import type { Sentence } from './sentence';

/** The cues that can speak of one figure, by how closely grammar ties them to it. */
export interface Surroundings {
  figure: Figure;
  clauseStart: number;
  /** Before it, in its own clause. */
  lead: Cue[];
  /** After it, in the phrase that it begins. */
  tail: Cue[];
  /** Before its clause, since the last figure. */
  earlier: Cue[];
  /** It has been paired with its own name in a list, however far away that stands. */
  paired: boolean;
}

export const isRate = ({ unit }: Figure) =>
  unit === 'percent' || unit === 'percentPoint' || unit === 'points';

function englishTail(sentence: Sentence, figure: Figure, following: Cue[], next?: Figure) {
  const tail: Cue[] = [];
  for (const cue of following) {
    const words = sentence.between(figure.end, cue.start);
    // "A 16% discount to its high" and "₩72,000 at the last debate" go on; "rose 3% to a high" does not.
    const linked =
      cue.owner || tail.at(-1)?.direction?.manner === 'stands'
        ? words.replace(/ (?:to|at|by|is|are|sits) /, ' ')
        : words;
    if (!link.englishTail.test(linked)) break;
    // Only a difference can be "above" something: in "₩74,300 above its average" the phrase has ended.
    if (cue.direction && !cue.topics && !isRate(figure)) break;
    // "₩53B on revenue of ₩1.8T": the name is the next figure's.
    const beginsAnew = cue.owner ?? (cue.topics && link.newPhrase.test(words));
    if (beginsAnew && next && sentence.links(cue, next, link.tightLink)) break;
    // "A $3T company growing revenue": a verb after the company says something else of it.
    if (cue.direction && tail.at(-1)?.topics?.includes('stock')) break;
    tail.push(cue);
  }
  return tail;
}

function koreanTail(sentence: Sentence, figure: Figure, following: Cue[], next?: Figure) {
  const tail: Cue[] = [];
  let nounEnd = -2;
  for (const cue of following) {
    if (cue.direction && !cue.topics) {
      if (sentence.links(figure, cue, link.koreanAdverbs)) tail.push(cue);
      continue;
    }
    const words = sentence.text.slice(figure.end, cue.start);
    const isModified = link.koreanModifier.test(words);
    const namesNext = next && sentence.links(cue, next, link.tightLink);
    if (namesNext && !(isModified && words.trim())) break;

    const isCompared = sentence.precedes(cue, link.closedComparison) || sentence.shows(cue, role.base);
    if (isCompared && /[은는] $/.test(words)) break;
    if (isModified || cue.start <= nounEnd + 1) nounEnd = cue.end;
    else if (cue.stretch || cue.period || isCompared || !link.koreanArgument.test(words)) break;
    tail.push(cue);
  }
  return tail;
}

/** In "PER과 PBR은 각각 15배와 1.4배", gives each figure the lead without the other figures' names. */
function pairLists(sentence: Sentence, all: Surroundings[]) {
  for (let first = 0, last = 0; first < all.length; first = ++last) {
    const joinsNext = (a?: Surroundings, b?: Surroundings) =>
      a && b && link.listLink.test(sentence.text.slice(a.figure.end, b.figure.start)) && !b.lead.length;
    while (joinsNext(all[last], all[last + 1])) last++;
    const list = all.slice(first, last + 1);
    if (!list[0] || list.length < 2) continue;

    const cues = [...list[0].earlier, ...list[0].lead];
    const names = (['topics', 'owner', 'stretch', 'period'] as const)
      .map((kind) => cues.filter((cue) => cue[kind]).slice(-list.length))
      .find(
        (named) =>
          named.length === list.length &&
          named.every((cue, index) => {
            const before = named[index - 1];
            return !before || sentence.links(before, cue, link.listLink);
          }),
      );
    if (!names) continue;
    list.forEach((item, index) => {
      const lead = cues.filter((cue) => cue === names[index] || !names.includes(cue));
      Object.assign(item, { lead, earlier: [], tail: list.at(-1)?.tail, paired: true });
    });
  }
}

/** In "16% below the ₩88,800 peak", the peak names both figures. */
function reachOverAmounts(sentence: Sentence, all: Surroundings[]) {
  all.forEach(({ figure, tail }, index) => {
    const [last, next] = [tail.at(-1), all[index + 1]];
    if (last?.direction && !last.topics && next && sentence.links(last, next.figure, link.englishTail))
      tail.push(...next.tail);
    else if (!last && next && isRate(figure) && sentence.links(figure, next.figure, /^ from (?:the|its) $/))
      tail.push(...next.tail);
  });
}

export function surroundingsOf(sentence: Sentence): Surroundings[] {
  const tailOf = sentence.isKorean ? koreanTail : englishTail;
  let taken = 0;

  const all = sentence.figures.map((figure, index) => {
    const next = sentence.figures[index + 1];
    const clause = sentence.clauseStart(taken, figure.start);
    const earlier = sentence.cuesIn(taken, clause);
    const lead = sentence.cuesIn(clause, figure.start);
    const tail = tailOf(
      sentence,
      figure,
      sentence.cuesIn(figure.end, next?.start ?? Infinity).slice(0, 6),
      next,
    );
    taken = tail.at(-1)?.end ?? figure.end;
    return { figure, clauseStart: clause, lead, tail, earlier, paired: false };
  });
  pairLists(sentence, all);
  if (!sentence.isKorean) reachOverAmounts(sentence, all);
  return all;
}
