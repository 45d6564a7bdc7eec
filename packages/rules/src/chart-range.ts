import type { WatchedCondition } from '@wontak/contracts/conditions';
import type { DailyClose, Quote } from '@wontak/contracts/market';
import { percentChange } from './percent';
import { quoteDay } from './quote-day';
import { addDays, addMonths } from './seoul';

const rangeStarts = {
  '1w': (day: string) => addDays(day, -7),
  '1m': (day: string) => addMonths(day, -1),
  '3m': (day: string) => addMonths(day, -3),
  '1y': (day: string) => addMonths(day, -12),
  '3y': (day: string) => addMonths(day, -36),
};

export type ChartRange = keyof typeof rangeStarts;
export const chartRanges = Object.keys(rangeStarts) as ChartRange[];

const WIDEST_SEAM_PERCENT = 10;
/** More labels than this would hide the line. */
const MOST_LEVELS = 4;

/** In regular hours the line runs on to the quote, unless the closes are old ones from before a split. */
function withQuote(closes: DailyClose[], quote: Quote | undefined) {
  const last = closes.at(-1);
  if (!last || quote?.session !== 'regular' || quote.stale) return closes;
  const date = quoteDay(quote);
  const seam = Math.abs(percentChange(last.close, quote.previousClose ?? last.close));
  return date > last.date && seam <= WIDEST_SEAM_PERCENT ? [...closes, { date, close: quote.price }] : closes;
}

/** It starts at the close in force on the range's first day, as a fact sheet's returns do. */
export function pointsIn(range: ChartRange, closes: DailyClose[], quote?: Quote) {
  const points = withQuote(closes, quote);
  const last = points.at(-1);
  if (!last) return points;
  const from = rangeStarts[range](last.date);
  return points.slice(Math.max(0, points.findIndex(({ date }) => date > from) - 1));
}

/** The price thresholds still being watched, in the order given. */
export function openPriceLevels(conditions: WatchedCondition[]) {
  const open = conditions.filter(({ metric, state }) => metric === 'close' && state === 'watching');
  return [...new Set(open.map(({ threshold }) => threshold))].slice(0, MOST_LEVELS);
}
