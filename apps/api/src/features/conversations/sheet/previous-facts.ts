import { ratioSince, timesApart } from '../../market/find-splits';
import type { Evidence, PreviousDebate } from './evidence';
import { atInstant, factsFrom, type Section } from './section';
import { changeFrom, closeOn } from './series';

const LARGEST_LIKELY_PAYOUT = 1.045;

/** US bars are also adjusted for dividends, which must not rewrite the price that the user saw. */
function splitRatioIn(adjustment: number, day: string, splits: Evidence['splits']) {
  if (!splits) return timesApart(adjustment, 1) < LARGEST_LIKELY_PAYOUT ? 1 : adjustment;
  const ratio = ratioSince(splits, day);
  // A debate on the day of a split already had its closes in the new shares.
  return timesApart(adjustment, ratio) < timesApart(adjustment, 1) ? ratio : 1;
}

/**
 * A split shows as one day's close differing between the old sheet and today's adjusted bars. Where the two
 * cannot be compared, a split could pass for a crash, so the sheet gives no figures.
 */
export function previousFacts(
  { stock, quote, candles = [], splits }: Evidence,
  previous: PreviousDebate | undefined,
): Section {
  const quoteThen = previous?.sheet.quote;
  const closeThen = previous?.sheet.closes.at(-1);
  const sameCloseNow = closeThen && closeOn(candles, closeThen.date);
  if (!quoteThen || !sameCloseNow) return {};
  const priceThen = quoteThen.price / splitRatioIn(closeThen.close / sameCloseNow, closeThen.date, splits);
  return {
    facts: [
      factsFrom('lastDebate', atInstant(quoteThen.asOf))('previousPrice', priceThen, stock.currency),
      factsFrom('lastDebate', atInstant(quote.asOf))(
        'changeSincePrevious',
        changeFrom(priceThen, quote.price),
        'percent',
      ),
    ],
  };
}
