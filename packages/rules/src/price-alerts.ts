import type { Currency, Words } from '@wontak/contracts/common';
import Big from 'big.js';
import { readAmount, type AmountRule } from './amounts';

export const levelNames = ['alertAbove', 'alertBelow'] as const;
export type LevelName = (typeof levelNames)[number];
/** Decimal strings. Null is off. */
type Levels = Record<LevelName, string | null>;

const labels = {
  alertAbove: { ko: '이 가격 이상일 때', en: 'At or above' },
  alertBelow: { ko: '이 가격 이하일 때', en: 'At or below' },
};

export const levelRule = (name: LevelName, currency: Currency): AmountRule => ({
  label: labels[name],
  unit: currency,
  decimals: currency === 'KRW' ? 0 : 4,
  below: 1e9,
});

/** Null for an empty field, and undefined for one that cannot be read. */
export function readLevel(name: LevelName, typed: string, currency: Currency) {
  if (!typed.trim()) return null;
  const read = readAmount(typed, levelRule(name, currency));
  return 'value' in read ? read.value : undefined;
}

/** With such a pair, any price at all would raise an alert. */
export const levelsOverlap = ({ alertAbove, alertBelow }: Levels) =>
  alertAbove !== null && alertBelow !== null && Big(alertAbove).lte(alertBelow);

export const overlapWords: Words = {
  ko: '‘이상’ 가격을 ‘이하’ 가격보다 높게 정해 주세요.',
  en: 'The upper level must be higher than the lower one.',
};

/** Touching the level counts. */
export const isReached = (name: LevelName, level: number, price: number) =>
  name === 'alertAbove' ? price >= level : price <= level;

/** A round figure about this many percent from the price. */
export function levelAt(price: number, percent: number, currency: Currency) {
  const level = Big(price)
    .times(100 + percent)
    .div(100)
    .prec(3);
  return level.round(levelRule('alertAbove', currency).decimals).toFixed();
}
