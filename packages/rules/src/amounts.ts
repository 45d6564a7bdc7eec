import type { Currency, Market, Words } from '@wontak/contracts/common';
import type { HoldingSource } from '@wontak/contracts/portfolio';
import Big from 'big.js';
import type { AmountUnit } from './format-amount';
import { formatNumber } from './format-number';
import { numberProblemWords, readTypedNumber, typedUnit } from './typed-number';

/** What one kind of field accepts, for the form and the server alike. */
export interface AmountRule {
  label: Words;
  /** A number typed with another unit is refused: $100 is not 100 won. */
  unit: AmountUnit;
  decimals: number;
  below: number;
  /** An empty field then reads as zero too. */
  allowsZero?: boolean;
  tooPrecise?: Words;
}

const quantity: AmountRule = {
  label: { ko: '수량', en: 'Quantity' },
  unit: 'shares',
  decimals: 6,
  below: 1e10,
};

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
  krw: { label: { ko: '원화', en: 'Won' }, unit: 'KRW', decimals: 0, below: 1e14, allowsZero: true },
  usd: { label: { ko: '달러', en: 'Dollars' }, unit: 'USD', decimals: 2, below: 1e11, allowsZero: true },
} satisfies Record<string, AmountRule>;

export const quantityRule = (market: Market, source: HoldingSource): AmountRule =>
  market === 'KRX' && source !== 'broker' ? amountRules.wholeShares : amountRules.fractionalShares;

export const costRule = (currency: Currency): AmountRule => ({
  label: { ko: '평단가', en: 'Average cost' },
  unit: currency,
  decimals: 6,
  below: 1e10,
});

const expectedUnit: Record<AmountUnit, Words> = {
  shares: {
    ko: '금액이 아니라 주식 수를 입력해 주세요.',
    en: 'Enter a number of shares, not a sum of money.',
  },
  KRW: { ko: '원화 금액을 입력해 주세요.', en: 'Enter an amount in won.' },
  USD: { ko: '달러 금액을 입력해 주세요.', en: 'Enter an amount in dollars.' },
};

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
  if ((typedUnit(typed) ?? rule.unit) !== rule.unit) return { problem: expectedUnit[rule.unit] };

  const amount = Big(read.value);
  if (amount.eq(0) && !rule.allowsZero)
    return { problem: { ko: '0보다 큰 값을 입력해 주세요.', en: 'Enter more than 0.' } };
  if (!amount.round(rule.decimals).eq(amount))
    return { problem: rule.tooPrecise ?? tooPrecise(rule.decimals) };
  if (amount.lt(rule.below)) return read;
  const limit = formatNumber(rule.below);
  return { problem: { ko: `${limit}보다 작은 값을 입력해 주세요.`, en: `Enter less than ${limit}.` } };
}
