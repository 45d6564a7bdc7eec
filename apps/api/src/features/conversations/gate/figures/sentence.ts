import type { Language } from '@wontak/contracts/common';
import { matcher } from '../text/phrases';
import { tokenize, type Token } from '../text/tokens';
import type { Role } from '../words/roles';
import type { Topic } from '../words/topics';
import { readCues, type Cue } from './cues';
import type { ProperNames } from './proper-names';
import { readFigures, type Figure } from './read-figures';

export interface Word extends Token {
  cue?: Cue;
  figure?: Figure;
}

interface Sentence {
  text: string;
  language: Language;
  cues: Cue[];
  words: Word[];
  /** Where each clause but the last ends. */
  breaks: number[];
}

/** A figure in its sentence, where it is word number `at`. */
export interface Claim {
  figure: Figure;
  sentence: Sentence;
  at: number;
}

const clauseBreak = matcher(
  [
    ', |;|—| - ',
    '{고|며|지만|는데|인데|은데|면서|으나|어서|아서|해서|라서|니까|므로|면|어도|아도|해도|에도|만큼|반면|때문에|덕에|덕분에}>',
    '{and|but|while|with|though|although|yet|so|because|whereas|despite|after|when|if|as}>',
  ],
  'g',
);

/** "Its peers, by contrast, trade at 17x" is one clause. */
const aside = /, (?:by|for|in|on|as|of|after|however|meanwhile|though|too)\b[a-z ]{0,18}, /g;

/** Nearly every sentence mentions the stock or its moves, so these give way to a more telling name. */
const vague: Topic[] = ['stock', 'price', 'return', 'growth', 'level'];

function shapeOf({ topics, owner, direction, stretch }: Cue) {
  if (topics) return topics.some((topic) => vague.includes(topic)) ? 'VAGUE' : 'NAME';
  if (direction) return direction.manner === 'stands' ? 'SIDE' : 'MOVE';
  return owner ? 'OWNER' : stretch ? 'STRETCH' : 'PERIOD';
}

/** Every number in a folded sentence that may be a figure. */
export function claimsIn(folded: string, names: ProperNames): Claim[] {
  const written = readFigures(folded);
  if (written.length === 0) return [];
  const { text, cues: found } = readCues(folded, names);
  const figures = written.filter(({ start }) => text[start] !== '□');
  // The 달러 of 254달러 is only a unit, but "halved" is both a figure and its direction.
  const cues = found.filter(
    (cue) => cue.direction ?? !figures.some(({ start, end }) => start <= cue.start && cue.start < end),
  );
  const known: Word[] = [
    ...figures.map((figure) => ({ start: figure.start, end: figure.end, stem: '#', shape: '#', figure })),
    ...cues.map((cue) => {
      const { start, end } = cue;
      return { start, end, stem: text.slice(start, end).replace(/□+/, '□'), shape: shapeOf(cue), cue };
    }),
  ].sort((a, b) => a.start - b.start);

  const sentence: Sentence = {
    text,
    language: /[가-힣]/.test(text) ? 'ko' : 'en',
    cues,
    words: tokenize(text, known),
    breaks: Array.from(
      text.replace(aside, (words) => ' '.repeat(words.length)).matchAll(clauseBreak),
      ({ index }) => index,
    ),
  };
  return sentence.words.flatMap(({ figure }, at) => (figure ? { figure, sentence, at } : []));
}

/** The words on one side of a figure, nearest first, as far as the next figure. */
export function wordsFrom({ sentence: { words }, at }: Claim, way: number) {
  const found: Word[] = [];
  for (let next = at + way, word; (word = words[next]) && !word.figure; next += way) found.push(word);
  return found;
}

export const cuesOf = (words: Word[]) => words.map(({ cue }) => cue).filter((cue) => !!cue);

/** Which way a figure goes, by its sign or a word right beside it. 0 if neither says. */
export function signOf({ figure, sentence, at }: Claim) {
  const beside = sentence.words.slice(Math.max(0, at - 2), at + 3);
  return (
    figure.sign ??
    cuesOf(beside).find(({ direction }) => direction && direction.manner !== 'stands')?.direction?.sign ??
    0
  );
}

/** Whether the words on either side give the figure this role. */
export function shows({ figure, sentence }: Claim, { before, after }: Role) {
  before.lastIndex = figure.start;
  after.lastIndex = figure.end;
  return before.test(sentence.text) || after.test(sentence.text);
}

export const mentions = (cues: Cue[], topics: readonly Topic[]) =>
  cues.some((cue) => cue.topics?.some((topic) => topics.includes(topic)));

const supposition = matcher([
  '{면|는지|을지|할지|킬지|될지|경우|여부|는 한}{>|가|를|에|는}',
  '{would|should}>',
]);
/** These make a supposition only of what follows them. */
const condition = matcher(['{if|unless|whether|once|until|as long as}>']);

export const isSupposed = ({ sentence: { text }, figure }: Claim) =>
  supposition.test(text) || condition.test(text.slice(0, figure.start));
