import { matcher } from '../text/phrases';
import type { Span } from '../text/vocabulary';
import { amountWords, counters, currencySigns, numberedNames, unitWords } from '../words/units';
import type { WrittenUnit } from '../words/units';
import { numeral, readNumeral } from './numerals';

export type Sign = 1 | -1;

export interface Figure extends Span {
  size: number;
  /** The worth of the last digit written. */
  step: number;
  sign?: Sign;
  unit?: WrittenUnit;
  /** "3", "half" and "three times" may be no figures at all. */
  doubtful: boolean;
  /** A fraction in words is never meant exactly. */
  rough?: boolean;
}

/** A bare number up to this is often only a count. */
export const FEW = 12;
export const isLargeForCount = ({ size, rough }: Figure) => size > FEW && !rough;

const signs = '[-+▲△▼▽]';
const number = new RegExp(
  `(?:(?<![\\w%가-힣])(?<sign>${signs}|마이너스 |플러스 |minus |negative ))?` +
    `(?:(?<currency>us\\$|[$₩€£¥]|\\bkrw|\\busd) ?(?<innerSign>${signs})?)?(?<numeral>${numeral})`,
  'g',
);
const units = unitWords.map(([unit, words, worth = 1]) => ({
  unit,
  worth,
  pattern: matcher([`{ |-|}{${words}}`], 'y'),
}));
const counter = matcher([`{ |-|}{${counters.join('|')}}`], 'y');
const numberedName = matcher(numberedNames, 'g');
const amounts = amountWords.map(([size, unit, words]) => ({ size, unit, pattern: matcher([words], 'y') }));
const anyAmount = matcher(
  amountWords.map(([, , words]) => words),
  'g',
);

/** 15:30, 2027-01-07, 10-for-1, 1), a KRX code, and digits in a word such as HBM3E or Q3, but not PER15. */
const code =
  /\d{1,2}:\d\d|\d{4}[-./]\d{1,2}[-./]\d{1,2}|\d{1,3}-for-\d|(?<![\d.,])0\d[\da-z]{4}|\b(?!per\d|pbr\d|rsi(?!14\b)\d|roe\d|eps\d|krw\d|usd\d)[a-z]{1,12}\d[a-z\d]{0,12}/g;
const year = /^(?:19[89]|20[0-4])\d$/;
const rangeMark = /^(?: ?[~-] ?| to | and |에서 )$/;

const matchAt = (pattern: RegExp, text: string, at: number) => {
  pattern.lastIndex = at;
  return pattern.exec(text)?.[0];
};
const blank = (found: string) => '□'.repeat(found.length);

function unitAt(text: string, at: number) {
  for (const { pattern, unit, worth } of units) {
    const words = matchAt(pattern, text, at);
    if (words) return { unit, worth, length: words.length };
  }
}

function toFigure(text: string, match: RegExpExecArray): Figure | undefined {
  const { sign, currency = '', innerSign, numeral: written = '' } = match.groups ?? {};
  const end = match.index + match[0].length;
  const { size, step } = readNumeral(written);
  const isCount = !currency && matchAt(counter, text, end) !== undefined;
  // 1,200만 주 is an amount that a sheet would have to vouch for; 10주 is not.
  if (isCount && (size < 10_000 || year.test(written)) && Number.isInteger(size)) return undefined;

  const suffix = unitAt(text, end);
  const unit = currencySigns[currency] ?? suffix?.unit;
  // Neither is a year, nor the "one" of "no one".
  if (!unit && (year.test(written) || (size <= FEW && !/\d/.test(written)))) return undefined;
  const mark = sign ?? innerSign;
  // A speaker may make 3 points, but not 36.
  const isPlain = !unit || (unit === 'points' && size <= FEW) || (unit === 'multiple' && !/\d/.test(written));
  return {
    start: match.index,
    end: end + (suffix?.length ?? 0),
    size: size * (suffix?.worth ?? 1),
    step: step * (suffix?.worth ?? 1),
    sign: mark ? (/[+▲△플]/.test(mark) ? 1 : -1) : undefined,
    unit,
    doubtful: isPlain && step >= 1 && size < 1000,
  };
}

/** In 5~10% and $90-95B, each end lends the other what it lacks. */
function shareUnits(text: string, low: Figure, high: Figure) {
  const between = text.slice(low.end, high.start);
  if (!rangeMark.test(between) || (between === ' and ' && !text.endsWith('between ', low.start))) return;
  if (low.unit && high.unit) return;
  if (low.step <= 1 && high.step > 100 && low.size < 1000) {
    const scale = high.size / parseFloat(text.slice(high.start, high.end).replaceAll(',', ''));
    if (scale) Object.assign(low, { size: low.size * scale, step: low.step * scale });
  }
  const unit = high.unit ?? (/[$₩]/.test(text.charAt(low.start)) ? low.unit : undefined);
  if (unit) for (const end of [low, high]) Object.assign(end, { unit, doubtful: false });
}

/** Every amount, percentage, multiple and bare value in a folded text, in order. */
export function readFigures(folded: string): Figure[] {
  const figures: Figure[] = [];
  const text = folded
    .replace(anyAmount, (words: string, start: number) => {
      const { size, unit } = amounts.find(({ pattern }) => matchAt(pattern, folded, start)) ?? { size: 0 };
      // "Half right" is a figure of speech, but a fraction too fine to have a size here never is.
      const doubtful = !Number.isNaN(size);
      figures.push({ start, end: start + words.length, size, step: 0.1, unit, doubtful, rough: true });
      return blank(words);
    })
    .replace(numberedName, blank)
    .replace(code, blank);

  number.lastIndex = 0;
  for (let match, last; (match = number.exec(text));) {
    const figure = toFigure(text, match);
    if (!figure) continue;
    if (last) shareUnits(text, last, figure);
    figures.push((last = figure));
  }
  return figures.sort((a, b) => a.start - b.start);
}
