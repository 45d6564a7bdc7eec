import type { Currency, Language } from '@wontak/contracts/common';

export type AmountUnit = Currency | 'shares';

/** 1234.5 as 1,234.5, from the string alone, so that every digit is kept. */
const groupDigits = (decimal: string) =>
  decimal.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

/** A decimal string with its unit and no rounding: 28.4125주, 68,200.5원 or $190.50. */
export function formatAmount(decimal: string, unit: AmountUnit, language: Language) {
  const digits = groupDigits(decimal);
  if (unit === 'USD') return `$${digits.replace(/\.\d$/, '$&0')}`;
  if (unit === 'KRW') return language === 'ko' ? `${digits}원` : `₩${digits}`;
  return language === 'ko' ? `${digits}주` : `${digits} ${decimal === '1' ? 'share' : 'shares'}`;
}

const myriads = ['', '만', '억', '조'];

/** 123450000 as 1억 2,345만, in which a zero too many is easy to see. */
export function inMyriads(whole: string) {
  const groups = whole.split(/(?=(?:\d{4})+$)/).map(Number);
  return groups
    .flatMap((group, at) => (group ? groupDigits(String(group)) + myriads[groups.length - 1 - at] : []))
    .join(' ');
}
