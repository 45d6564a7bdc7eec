import type { Language, Market } from '@wontak/contracts/common';
import type { HoldingSource } from '@wontak/contracts/portfolio';
import Big from 'big.js';
import { formatNumber } from './format-number';
import { numberProblemWords, readTypedNumber } from './typed-number';

type Words = Record<Language, string>;

/** What one kind of field accepts, for the form and the server alike. */
export interface AmountRule {
  label: Words;
  decimals: number;
  below: number;
  /** An empty field then reads as zero too. */
  allowsZero?: boolean;
  tooPrecise?: Words;
}

const quantity = { label: { ko: '수량', en: 'Quantity' }, decimals: 6, below: 1e10 };

export const amountRules = {
  fractionalShares: quantity,
  wholeShares: {
    ...quantity,
    decimals: 0,
    tooPrecise: {
      ko: '국내 주식은 1주 단위로 입력해 주세요.',
      en: 'Korean stocks are held in whole shares.',
    },
  },
  avgCost: { label: { ko: '평단가', en: 'Average cost' }, decimals: 6, below: 1e10 },
  krw: { label: { ko: '원화', en: 'Won' }, decimals: 0, below: 1e14, allowsZero: true },
  usd: { label: { ko: '달러', en: 'Dollars' }, decimals: 2, below: 1e11, allowsZero: true },
} satisfies Record<string, AmountRule>;

export const quantityRule = (market: Market, source: HoldingSource): AmountRule =>
  market === 'KRX' && source !== 'broker' ? amountRules.wholeShares : amountRules.fractionalShares;

const tooPrecise = (decimals: number): Words =>
  decimals === 0
    ? { ko: '소수점 없이 입력해 주세요.', en: 'Enter a whole number.' }
    : {
        ko: `소수점 아래 ${decimals}자리까지 입력할 수 있어요.`,
        en: `Use at most ${decimals} decimal places.`,
      };

/** Gives the typed amount as a decimal string, or says what is wrong with it. */
export function readAmount(typed: string, rule: AmountRule): { value: string } | { problem: Words } {
  const read = readTypedNumber(rule.allowsZero && !typed.trim() ? '0' : typed);
  if ('problem' in read) return { problem: numberProblemWords[read.problem] };

  const amount = Big(read.value);
  if (amount.eq(0) && !rule.allowsZero)
    return { problem: { ko: '0보다 큰 값을 입력해 주세요.', en: 'Enter more than 0.' } };
  if (!amount.round(rule.decimals).eq(amount))
    return { problem: rule.tooPrecise ?? tooPrecise(rule.decimals) };
  if (amount.lt(rule.below)) return read;
  const limit = formatNumber(rule.below);
  return { problem: { ko: `${limit}보다 작은 값을 입력해 주세요.`, en: `Enter less than ${limit}.` } };
}
