import { middleOf, overlapOf, usualHeight, type Box, type Span } from '../../../integrations/ocr/geometry';
import type { Cell, Page, Word } from '../../../integrations/ocr/ocr';
import { bestOf, runsOf } from './lists';

/** One word on the screen, as each reader saw it. */
export interface Token extends Box {
  korean: string;
  english: string;
  koreanConfidence: number;
  englishConfidence: number;
}

export interface TokenLine {
  /** From the top of the image, in heights of the page's usual text. */
  level: number;
  /** Runs of words with no more than a space between them. */
  cells: Token[][];
}

/** In heights of the page's usual text. */
const LINE_STEP = 0.45;

/** A confidence from which a reading is seldom wrong. */
export const SURE = 75;

// With no word around it, a unit is easily taken for a syllable of its shape.
export const LIKE_SHARES = '주수추즈조쥬슈';
export const LIKE_WON = '원윈훤웜워윌언';

const textOf = (words: Word[]) => words.map(({ text }) => text.trim()).join('');
const confidenceOf = (words: Word[]) =>
  words.reduce((sum, { confidence }) => sum + confidence / words.length, 0);
const fromLeft = (a: Span, b: Span) => a.left - b.left;

/** A word's bounds often run on over the next. */
const clipped = (words: Word[]) =>
  words.map((word, index) => ({
    ...word,
    right: Math.max(word.left + 1, Math.min(word.right, words[index + 1]?.left ?? Infinity)),
  }));

/** The English reader sets the words' bounds, because the Korean one cuts them into syllables. */
function pairUp({ korean, english, ...cell }: Cell): Token[] {
  const places = clipped(english).map((word) => ({ box: word, english: [word], korean: [] as Word[] }));
  let last: (typeof places)[number] | undefined;
  for (const [index, word] of clipped(korean).entries()) {
    const units = index === korean.length - 1 ? LIKE_SHARES + LIKE_WON : '주원';
    const isUnit = [...units].includes(word.text) && /\d$/.test(textOf(last?.korean ?? []));
    const ahead = places.filter(({ box }) => box.left >= (last?.box.left ?? -Infinity));
    const nearest = bestOf(ahead, ({ box }) => overlapOf(box, word));
    if (last && (isUnit || word.left <= last.box.left)) last.korean.push(word);
    else if (nearest && overlapOf(nearest.box, word) > 0) (last = nearest).korean.push(word);
    else if (/[가-힣\d]/.test(word.text)) places.push((last = { box: word, english: [], korean: [word] }));
  }
  const wholeWords = runsOf(
    places.sort((a, b) => fromLeft(a.box, b.box)),
    (place, previous, word) => {
      // A faint comma splits a number in two for the English reader alone.
      const isRestOfNumber =
        /\d[,.]? \d{2}/.test(`${textOf(previous.english)} ${textOf(place.english)}`) &&
        [place, previous].some((half) => !/\d/.test(textOf(half.korean)));
      // The Korean reader makes something of every Latin word, so here the English one has cut up Hangul.
      const isRestOfHangul =
        !place.korean.length &&
        confidenceOf(place.english) < SURE &&
        /[가-힣]$/.test(textOf(word.flatMap((part) => part.korean)));
      return !isRestOfNumber && !isRestOfHangul;
    },
  );
  return wholeWords.map((parts) => {
    const inKorean = parts.flatMap((part) => part.korean);
    const inEnglish = parts.flatMap((part) => part.english);
    return {
      ...cell,
      left: parts[0].box.left,
      right: Math.max(...parts.map(({ box }) => box.right)),
      korean: textOf(inKorean),
      english: textOf(inEnglish),
      koreanConfidence: confidenceOf(inKorean),
      englishConfidence: confidenceOf(inEnglish),
    };
  });
}

/** 7주·평균 and +1,200원(3.4%) are two words each. */
function unglued(token: Token): Token[] {
  const korean = token.korean.split(/(?<=\d[주원])(?=[ㆍ·|/~+-].)|(?<=\d.*)(?=\([-+]?\d)/);
  const english = token.english.split(
    korean.length > 1 ? /(?<=\d[^(]*)(?<!\()(?=[(+-].)/ : /(?<=\d.*)(?=\([-+]?\d)/,
  );
  return Array.from({ length: Math.max(korean.length, english.length) }, (_, part) => ({
    ...token,
    korean: korean[part] ?? '',
    english: english[part] ?? '',
  }));
}

export function toTokenLines(page: Page): TokenLine[] {
  const textHeight = usualHeight(page);
  return runsOf(
    page.toSorted((a, b) => middleOf(a) - middleOf(b)),
    (cell, previous) => middleOf(cell) - middleOf(previous) > LINE_STEP * textHeight,
  ).map((line) => ({
    level: middleOf(line[0]) / textHeight,
    cells: line.toSorted(fromLeft).map((cell) => pairUp(cell).flatMap(unglued)),
  }));
}

/** Whether the word is in Latin letters, and not Hangul that the English reader made letters of. */
export const isLatin = ({ korean, english, koreanConfidence, englishConfidence }: Token) =>
  /[a-z]/i.test(english) && (!/[가-힣]/.test(korean) || englishConfidence > koreanConfidence);
