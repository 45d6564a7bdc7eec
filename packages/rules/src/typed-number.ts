import type { Words } from '@wontak/contracts/common';
import Big from 'big.js';
import type { AmountUnit } from './format-amount';

export const numberProblemWords = {
  empty: { ko: '숫자를 입력해 주세요.', en: 'Enter a number.' },
  negative: { ko: '마이너스 값은 입력할 수 없어요.', en: 'The number cannot be negative.' },
  exponent: {
    ko: '1e3 같은 지수 표기는 쓸 수 없어요. 1,000처럼 풀어서 입력해 주세요.',
    en: 'Exponents such as 1e3 are not read. Write it out, as in 1,000.',
  },
  separators: {
    ko: '쉼표와 소수점 위치를 확인해 주세요. 1,000.5처럼 입력하면 돼요.',
    en: 'Check the commas and the decimal point. Write it as in 1,000.5.',
  },
  unreadable: {
    ko: '숫자로 읽을 수 없어요. 68,200이나 100만처럼 입력해 주세요.',
    en: 'That does not read as a number. Write it as in 68,200 or 190.5.',
  },
} satisfies Record<string, Words>;

type TypedNumber = { value: string } | { problem: keyof typeof numberProblemWords };

const UNIT = /^(?:[$₩\\]|krw|usd)\s*|\s*(?:원|달러|주|won|krw|usd|dollars?|shares?|\$)$/gi;
const DECIMAL = /^(?:(?:[1-9]\d{0,2}(?:,\d{3})+|\d+)(?:\.\d*)?|\.\d+)$/;
const koreanScales = Object.entries({ 조: 1e12, 억: 1e8, 만: 1e4, 천: 1e3, 백: 100, 십: 10 });

/** The unit that was typed with a number, if one was. */
export function typedUnit(typed: string): AmountUnit | undefined {
  const [unit] = typed.normalize('NFKC').trim().match(UNIT) ?? [];
  if (!unit) return undefined;
  if (/주|share/i.test(unit)) return 'shares';
  return /\$|usd|달러|dollar/i.test(unit) ? 'USD' : 'KRW';
}

/** Splits at the largest scale word: 1억 2천만 is 1 × 억, plus (2 × 천) × 만. */
function amountOf(text: string): Big | null {
  const scale = koreanScales.find(([word]) => text.includes(word));
  if (!scale) return DECIMAL.test(text) ? Big(text.replace(/,/g, '')) : null;
  const [word, size] = scale;
  const [before, after, ...repeated] = text.split(word).map((part) => part.trim());
  const count = amountOf(before || '1');
  const rest = amountOf(after || '0');
  return count && rest?.lt(size) && repeated.length === 0 ? count.times(size).plus(rest) : null;
}

/** Reads `68,200원`, `$190.5`, `10주` or `100만` as a decimal string, and never guesses at `1.000,5`. */
export function readTypedNumber(typed: string): TypedNumber {
  const text = typed.normalize('NFKC').trim().replace(UNIT, '').replace(/^\+/, '');
  if (!text) return { problem: 'empty' };
  const amount = amountOf(text);
  if (amount) return { value: amount.toFixed() };
  if (/^[-−]/.test(text)) return { problem: 'negative' };
  if (/^[\d.]+e[+-]?\d+$/i.test(text)) return { problem: 'exponent' };
  return { problem: /^[\d.,\s]+$/.test(text) ? 'separators' : 'unreadable' };
}
