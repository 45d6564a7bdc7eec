import type { Span } from '../text/vocabulary';
import { clauseBreak } from '../words/links';
import type { Role } from '../words/roles';
import type { Cue } from './cues';
import type { Figure } from './read-figures';

/** No linking phrase is longer. */
const REACH = 40;

/** A folded sentence with its cues and figures, and ways to look at the words around them. */
export class Sentence {
  constructor(
    readonly text: string,
    readonly cues: Cue[],
    readonly figures: Figure[],
  ) {}

  follows(span: Span, words: RegExp) {
    return words.test(this.text.slice(Math.max(0, span.start - REACH), span.start));
  }

  precedes(span: Span, words: RegExp) {
    return words.test(this.text.slice(span.end, span.end + REACH));
  }

  /** Whether the words on either side, or on both, give it this role. */
  shows({ start, end }: Span, { before, after }: Role, sides: 'either' | 'both' = 'either') {
    before.lastIndex = start;
    after.lastIndex = end;
    return sides === 'both'
      ? before.test(this.text) && after.test(this.text)
      : before.test(this.text) || after.test(this.text);
  }

  cuesIn(start: number, end: number) {
    return this.cues.filter((cue) => cue.start >= start && cue.end <= end);
  }

  /** The words between two places, with a □ for each cue. */
  between(start: number, end: number) {
    let words = '';
    let at = start;
    for (const cue of this.cues) {
      if (cue.end <= at || cue.start >= end) continue;
      if (cue.start >= at) words += `${this.text.slice(at, cue.start)}□`;
      at = cue.end;
    }
    return words + this.text.slice(at, Math.max(at, end));
  }

  links(left: Span, right: Span, words: RegExp) {
    return words.test(this.between(left.end, right.start));
  }

  /** Where the clause that runs up to `end` begins, no earlier than `start`. */
  clauseStart(start: number, end: number) {
    let latest = start;
    clauseBreak.lastIndex = start;
    for (let found; (found = clauseBreak.exec(this.text)) && found.index < end;) {
      const at = found.index;
      if (!this.cues.some((cue) => cue.start <= at && at < cue.end)) latest = clauseBreak.lastIndex;
    }
    return latest;
  }

  get isKorean() {
    return /[가-힣]/.test(this.text);
  }
}
