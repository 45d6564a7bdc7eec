import type { Language, Words } from '@wontak/contracts/common';
import type { Condition, WatchedCondition } from '@wontak/contracts/conditions';
import type { FactSheet, Judgment } from '@wontak/contracts/facts';
import type { EarningsPeriod } from '@wontak/contracts/market';
import { operatingMargin, yearlyGrowth } from './earnings';
import { formatFact } from './facts';
import { percentChange } from './percent';

type Line = Pick<Condition, 'direction' | 'threshold'>;
type Series = Pick<FactSheet, 'closes' | 'quarters'>;
type Phrases = Record<Condition['direction'], (level: string) => Words>;

const nextQuarter = (ko: string, en: string): Phrases => ({
  above: (level) => ({
    ko: `다음 분기 ${ko}이 ${level}를 웃돌면`,
    en: `Next quarter's ${en} is above ${level}`,
  }),
  below: (level) => ({
    ko: `다음 분기 ${ko}이 ${level}를 밑돌면`,
    en: `Next quarter's ${en} is below ${level}`,
  }),
});

const phrases: Record<Condition['metric'], Phrases> = {
  close: {
    above: (level) => ({ ko: `종가가 ${level} 위로 올라가면`, en: `The price closes above ${level}` }),
    below: (level) => ({ ko: `종가가 ${level} 아래로 내려가면`, en: `The price closes below ${level}` }),
  },
  operatingMargin: nextQuarter('영업이익률', 'operating margin'),
  revenueGrowth: nextQuarter('매출 증가율', 'revenue growth'),
};

export const formatConditionValue = (
  { metric, unit }: Pick<Condition, 'metric' | 'unit'>,
  value: number,
  language: Language,
) => formatFact({ metric: metric === 'close' ? 'price' : metric, unit, value }, language);

export function conditionInWords(condition: Line & Pick<Condition, 'metric' | 'unit'>, language: Language) {
  const level = formatConditionValue(condition, condition.threshold, language);
  return phrases[condition.metric][condition.direction](level)[language];
}

/** Touching the threshold is not yet beyond it. */
export const isMet = ({ direction, threshold }: Line, value: number) =>
  direction === 'above' ? value > threshold : value < threshold;

/** Higher is better for every watched metric, and Neutral is wrong after a clear move either way. */
export const overturns = ({ direction }: Pick<Condition, 'direction'>, judgment: Judgment) =>
  judgment === 'neutral' || direction === (judgment === 'positive' ? 'below' : 'above');

/** How a judgment stands: one met condition overturns it, and it has held only when all have. */
export const standingOf = (conditions: WatchedCondition[]) =>
  (['met', 'watching', 'unchecked'] as const).find((worst) =>
    conditions.some(({ state }) => state === worst),
  ) ?? 'held';

export const quarterValue = (
  metric: Exclude<Condition['metric'], 'close'>,
  quarters: EarningsPeriod[],
  quarter: EarningsPeriod,
) => (metric === 'operatingMargin' ? operatingMargin(quarter) : yearlyGrowth(quarters, quarter, 'revenue'));

/** A watched metric's past values, oldest first. */
export function recentValues(metric: Condition['metric'], { closes, quarters }: Series) {
  if (metric === 'close') return closes.map(({ close }) => close);
  return quarters.map((quarter) => quarterValue(metric, quarters, quarter)).filter((value) => value !== null);
}

/**
 * `progress` runs from 0, at the far end of the recent range or the value at the debate if that is farther,
 * to 1 at the threshold. `distance` is what is left, never negative: percent for a price, otherwise points.
 */
export function conditionGauge(
  condition: Condition,
  currentValue: number,
  sheet: Series & Partial<Pick<FactSheet, 'quote'>>,
) {
  const { metric, direction, threshold, startValue } = condition;
  if (isMet(condition, currentValue) || currentValue === threshold) return { progress: 1, distance: 0 };
  const farthest = direction === 'below' ? Math.max : Math.min;
  // After a split the condition counts the new shares, and the sheet the old.
  const scale = metric === 'close' && sheet.quote ? startValue / sheet.quote.price : 1;
  const origin = farthest(
    startValue,
    currentValue,
    ...recentValues(metric, sheet).map((value) => value * scale),
  );
  return {
    progress: Math.abs((currentValue - origin) / (threshold - origin)),
    distance: Math.abs(
      metric === 'close' ? percentChange(currentValue, threshold) : threshold - currentValue,
    ),
  };
}

/** What a move from `price` to `threshold` would do to total assets, in percent. Adding zero turns -0 into 0. */
export const assetImpactOf = (weight: number, price: number, threshold: number) =>
  Number(((weight * percentChange(price, threshold)) / 100).toFixed(1)) + 0;
