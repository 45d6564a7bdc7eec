import type { Currency } from '@wontak/contracts/common';
import { boxAround, type Box } from '../../../integrations/ocr/geometry';
import { meaningsOf, type Meaning } from './labels';
import { LIKE_SHARES, LIKE_WON, type Token } from './tokens';

export interface Reading {
  amount: number;
  decimals: number;
  /** 0 for what both readers saw, and more the further it strays from that. */
  doubt: number;
}

/** A number on the screen, with everything that it could be. Arithmetic chooses later. */
export interface Figure extends Box {
  kind: 'figure';
  readings: Reading[];
  unit?: Currency | 'shares' | 'percent';
  sign?: 1 | -1;
  meaning?: Meaning;
}

export const currencyOf = ({ unit }: Figure) => (unit === 'KRW' || unit === 'USD' ? unit : undefined);

const NUMBER = /\d(?:[\d,.]*\d)?/;
/** ▲ and ▼ come as A and V, and a Korean unit as up to three stray marks. */
const ENGLISH_FIGURE = /^(?:[^a-z\d]*|[AVWv]\W*)\d[\d,.]*\S{0,3}$/i;
const KOREAN_FIGURE = /^(?<before>\D*)\d[^가-힣]*(?<after>[가-힣]*)[^가-힣]*$/;

const digitsOf = (text: string) => text.replace(/\D/g, '');

function readingOf(digits: string, decimals: number, doubt: number): Reading {
  return { amount: Number(`${digits}e-${decimals}`), decimals, doubt };
}

/** Commas and points get lost or swapped, so the digits are read with the point in each likely place. */
function readingsOf(number: string, unit: Figure['unit'], doubt: number) {
  const digits = digitsOf(number);
  const [, mark, tail = ''] = /([,.])(\d+)$/.exec(number) ?? [];
  const isThousands = tail.length === 3 && !number.startsWith('0') && (mark === ',' || unit === 'KRW');
  const asRead = readingOf(digits, isThousands ? 0 : tail.length, doubt);
  const otherwise = (...places: number[]) =>
    places.map((decimals) => readingOf(digits, decimals, doubt + 0.2));
  if (mark) return mark === '.' && tail.length === 3 ? [asRead, ...otherwise(0)] : [asRead];
  if (/^0\d/.test(digits)) return otherwise(digits.length - 1);
  if (unit === 'shares') return digits.length > 6 ? otherwise(6) : [asRead];
  if (unit === 'percent') return [asRead, ...otherwise(1, 2)];
  return unit === 'KRW' || digits.length < 3 ? [asRead] : [asRead, ...otherwise(2)];
}

const asUnit = (syllables: string) => new RegExp(`(?<=\\d)[${syllables}](?![가-힣])`);
const withPlainUnit = (korean: string) =>
  korean.replace(asUnit(LIKE_SHARES), '주').replace(asUnit(LIKE_WON), '원');

/** The Korean reader takes $ for a 5 or a 6, and sums that fit by chance would keep it. */
const withoutDollarDigit = (korean: string, english: string) =>
  english.includes('$') && digitsOf(korean).slice(1) === digitsOf(english)
    ? korean.replace(/\d/, '')
    : korean;

function unitOf(korean: string, english: string): Figure['unit'] {
  if (/주[^가-힣\d]*$/.test(korean)) return 'shares';
  if (/원[^가-힣\d]*$/.test(korean)) return 'KRW';
  if (/\$\d|달러/.test(`${english} ${korean}`)) return 'USD';
  // The English reader also makes % of 주 and 원, but then the Korean one has seen a syllable.
  return english.includes('%') && !/\d[가-힣]/.test(korean) ? 'percent' : undefined;
}

export function toFigure(token: Token): Figure | undefined {
  const { english } = token;
  const korean = withPlainUnit(token.korean);
  const { before = '', after = korean.replace(/[^가-힣]/g, '') } = KOREAN_FIGURE.exec(korean)?.groups ?? {};
  const [meaning] = meaningsOf(before);
  const hasKoreanUnit = /^(주|원|달러)$/.test(after);
  const inKorean = NUMBER.exec(withoutDollarDigit(korean, english))?.[0];
  const inEnglish = ENGLISH_FIGURE.test(english) ? NUMBER.exec(english)?.[0] : undefined;
  if (!meaning && /[가-힣]{2}/.test(before)) return undefined;
  if (!hasKoreanUnit && after.length > (inKorean ? 1 : 0)) return undefined;
  if (!inEnglish && !(inKorean && (hasKoreanUnit || meaning || !/[a-z]{2}|^[A-Z]/i.test(english))))
    return undefined;

  const unit = unitOf(korean, english);
  // Each reader makes a digit of what it does not know: the English one of 원, the Korean one of $ and %.
  const [likelier, other] = hasKoreanUnit ? [inKorean, inEnglish] : [inEnglish, inKorean];
  const readings = [
    ...(likelier ? readingsOf(likelier, unit, likelier === other ? 0 : 0.05) : []),
    ...(other ? readingsOf(other, unit, 0.15) : []),
  ]
    .sort((a, b) => a.doubt - b.doubt)
    .filter(({ amount }, index, all) => all.findIndex((reading) => reading.amount === amount) === index);
  const mark = /^\(?([-+])/.exec(english)?.[1] ?? /[-+]/.exec(before)?.[0];
  const sign = mark === undefined ? undefined : mark === '+' ? 1 : -1;
  return { kind: 'figure', ...boxAround([token]), readings, unit, sign, meaning };
}
