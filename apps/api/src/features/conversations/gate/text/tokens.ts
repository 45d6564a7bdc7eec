import type { Span } from './vocabulary';

export interface Token extends Span {
  /** Enough of it to know it again under another ending. */
  stem: string;
  /** Its part in the grammar: a small word as it is, and any other as `_` with its ending. */
  shape: string;
}

const smallWords = new Set(
  `a an the this that these those its your my our their it it's i i'd i'm you you'd you'll you're we they there
   is are was were be been has have had do does don't not no never will would can could may might should
   of in on at to by for from with over under into than as after before since against versus per out off if
   and but or so yet while though although because when whether which who what how now only just still`.split(
    /\s+/,
  ),
);
const koreanEnding = /[은는이가을를의도에고며만서면로와과데한된인던할게요다니]$/;
const piece = /[가-힣]+|[a-z]+(?:'[a-z]+)?|\d+(?:[,.]\d+)*|[,;:—()/→?%$₩]/g;

function toToken(text: string, start: number, word: string): Token {
  const end = start + word.length;
  if (word >= '가') {
    // What is left of a word whose beginning is known: the 보다 of 코스피보다.
    const ending = /[^\s"'(,]/.test(text.charAt(start - 1)) && `~${word.slice(0, 2)}`;
    const shape = ending || `_${koreanEnding.exec(word)?.[0] ?? ''}`;
    return { start, end, stem: ending || word.slice(0, 2), shape };
  }
  if (/^\d/.test(word)) return { start, end, stem: '0', shape: '0' };
  if (smallWords.has(word) || word.length === 1) return { start, end, stem: word, shape: word };
  const ending = /(?<=...)(?:ing|ed|ly|s)$/.exec(word)?.[0] ?? '';
  const stem = word.slice(0, Math.min(6, word.length - ending.length)).replace(/(?<=...)e$/, '');
  return { start, end, stem, shape: `_${ending}` };
}

/** A folded text as tokens: the known ones, which are in order, and the words between them. */
export function tokenize<Known extends Token>(text: string, known: Known[]) {
  const tokens: (Token & Partial<Known>)[] = [];
  let at = 0;
  function readUpTo(end: number) {
    const words = text.slice(at, end);
    for (let match; (match = piece.exec(words));) {
      tokens.push(toToken(text, at + match.index, match[0]) as Token & Partial<Known>);
    }
  }
  for (const token of known) {
    readUpTo(token.start);
    tokens.push(token);
    at = Math.max(at, token.end);
  }
  readUpTo(text.length);
  return tokens;
}
