import type { Evidence, PreviousDebate } from './evidence';
import { atInstant, factsFrom, type Section } from './section';
import { changeFrom, closeOn } from './series';

// US bars are also adjusted for dividends, which must not rewrite the price that the user saw.
const SMALLEST_SPLIT = 0.045;

/**
 * A split shows as one day's close differing between the old sheet and today's adjusted bars. Where the two
 * cannot be compared, a split could pass for a crash, so the sheet gives no figures.
 */
export function previousFacts(
  { stock, quote, candles = [] }: Evidence,
  previous: PreviousDebate | undefined,
): Section {
  const quoteThen = previous?.sheet.quote;
  const closeThen = previous?.sheet.closes.at(-1);
  const sameCloseNow = closeThen && closeOn(candles, closeThen.date);
  if (!quoteThen || !sameCloseNow) return {};
  const adjustment = sameCloseNow / closeThen.close;
  const priceThen = quoteThen.price * (Math.abs(adjustment - 1) < SMALLEST_SPLIT ? 1 : adjustment);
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
