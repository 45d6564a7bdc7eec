import type { Currency } from '@wontak/contracts/common';
import type { Condition } from '@wontak/contracts/conditions';
import type { StockSheet } from '@wontak/contracts/facts';
import { assetImpactOf, recentValues } from '@wontak/rules/conditions';
import { factDecimals, findFact } from '@wontak/rules/facts';
import { addMonths, seoulDay } from '@wontak/rules/seoul';
import { isCompany } from '@wontak/rules/stock-kind';
import Big from 'big.js';
import { getAverage } from 'trading-signals';
import { nextResultsDue } from './earnings-facts';

type Direction = Condition['direction'];

const HORIZON_MONTHS = 3;
const directions = ['below', 'above'] as const;
const landmarks = ['sma20', 'sma60', 'sma120', 'low52w', 'high52w'] as const;

/** In typical moves over the horizon: how near and far a level may lie, and how close to another. */
const BAND = { nearest: 0.6, farthest: 1.75, apart: 0.2 };
const TYPICAL_MOVE_PERCENT = { least: 2, most: 25 };
const ASSUMED_VOLATILITY = { company: 35, fund: 20 };

/** In points: how far from the newest quarter's figure a threshold may lie. */
const quarterlySteps = { operatingMargin: { least: 1, most: 10 }, revenueGrowth: { least: 4, most: 25 } };
const STEP_IN_USUAL_CHANGES = 1.5;
// Beyond this a margin or growth rate comes from a tiny base, and the next one could be anything.
const WILDEST_RATE_PERCENT = 150;

const clamp = (value: number, { least, most }: { least: number; most: number }) =>
  Math.min(most, Math.max(least, value));

const menuId = (metric: string, ...words: string[]) =>
  metric + words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join('');

/** One standard deviation of the price over the horizon, in percent. */
function typicalMove(sheet: StockSheet) {
  const yearly =
    findFact(sheet, 'volatility')?.value ?? ASSUMED_VOLATILITY[isCompany(sheet.stock) ? 'company' : 'fund'];
  return clamp(yearly * Math.sqrt(HORIZON_MONTHS / 12), TYPICAL_MOVE_PERCENT);
}

/** Three significant digits, as a person would name a level, rounded away from today's price. */
function roundLevel(value: number, unit: Currency, direction: Direction) {
  const outwards = direction === 'above' ? Big.roundUp : Big.roundDown;
  return Big(value)
    .prec(3, outwards)
    .round(factDecimals({ metric: 'price', unit, value }), outwards)
    .toNumber();
}

/** The chart's landmarks within the band, nearest first, led by a round level if none is about a move away. */
function priceLevels(sheet: StockSheet, direction: Direction): Pick<Condition, 'basis' | 'threshold'>[] {
  const { price, previousClose, currency } = sheet.quote;
  const lastClose = sheet.closes.at(-1)?.close ?? previousClose ?? price;
  const sign = direction === 'above' ? 1 : -1;
  const start = direction === 'above' ? Math.max(price, lastClose) : Math.min(price, lastClose);
  const move = (sign * start * typicalMove(sheet)) / 100;
  const candidates = landmarks
    .flatMap((id) => findFact(sheet, id) ?? [])
    .map(({ metric, value }) => ({ basis: metric, threshold: value, moves: (value - start) / move }))
    .filter(({ moves }) => moves >= BAND.nearest && moves <= BAND.farthest)
    .sort((a, b) => a.moves - b.moves);
  const levels = candidates.filter(
    ({ moves }, place) => place === 0 || moves - candidates[place - 1]!.moves >= BAND.apart,
  );
  if (levels.some(({ moves }) => moves < 1 + BAND.apart)) return levels;
  return [{ basis: null, threshold: roundLevel(start + move, currency, direction) }, ...levels];
}

function priceConditions(sheet: StockSheet, direction: Direction, endDate: string) {
  const { price, currency } = sheet.quote;
  const weight = findFact(sheet, 'weight');
  return priceLevels(sheet, direction).map(({ basis, threshold }): Condition => ({
    id: menuId('close', direction, basis ?? 'level'),
    metric: 'close',
    direction,
    threshold,
    unit: currency,
    basis,
    startValue: price,
    endDate,
    assetImpact: weight ? assetImpactOf(weight.value, price, threshold) : null,
  }));
}

function quarterlyConditions(sheet: StockSheet, direction: Direction, endDate: string) {
  return (['operatingMargin', 'revenueGrowth'] as const).flatMap((metric): Condition[] => {
    const startValue = findFact(sheet, metric)?.value;
    if (startValue === undefined || Math.abs(startValue) > WILDEST_RATE_PERCENT) return [];
    const past = recentValues(metric, sheet);
    const changes = past.slice(1).map((value, quarter) => Math.abs(value - past[quarter]!));
    const step = clamp(
      changes.length > 0 ? getAverage(changes) * STEP_IN_USUAL_CHANGES : 0,
      quarterlySteps[metric],
    );
    const threshold =
      direction === 'above' ? Math.ceil(startValue + step) + 0 : Math.floor(startValue - step);
    return [
      {
        id: menuId(metric, direction),
        metric,
        direction,
        threshold,
        unit: 'percent',
        basis: null,
        startValue,
        endDate,
        assetImpact: null,
      },
    ];
  });
}

/** Checkable conditions, all false today, and never fewer than one in each direction. */
export function conditionMenu(sheet: StockSheet): Condition[] {
  const today = seoulDay(new Date(sheet.asOf));
  const horizon = addMonths(today, HORIZON_MONTHS);
  const due = nextResultsDue(sheet);
  // When our statements are out of date, "next quarter" is already public.
  const resultsBy = due && due >= today ? (due > horizon ? due : horizon) : null;
  return directions.flatMap((direction) => [
    ...priceConditions(sheet, direction, horizon),
    ...(resultsBy ? quarterlyConditions(sheet, direction, resultsBy) : []),
  ]);
}
