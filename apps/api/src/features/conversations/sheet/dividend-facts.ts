import { quoteDay } from '@wontak/rules/quote-day';
import { addDays } from '@wontak/rules/seoul';
import { isCompany } from '@wontak/rules/stock-kind';
import { ratioSince } from '../../market/find-splits';
import type { Evidence } from './evidence';
import { atInstant, factsFrom, type Section } from './section';
import { total } from './series';

// A little under a year, as an ex-date that drifts by a few days must not count five quarters.
const YEAR_DAYS = 350;
const DOUBTFUL_YIELD = 0.1;
const DOUBTFUL_DROP = 1.8;

/** For when the stock's splits could not be read: amounts from before one would multiply the yield. */
function mayPredateSplit({ stock, quote, keyFigures }: Evidence, amounts: number[]) {
  if (!isCompany(stock)) return false;
  // US companies pay in equal parts, so a split shows as a steep drop. Korean ones pay most at the year's end.
  if (stock.market === 'US' && Math.max(...amounts) > amounts.at(-1)! * DOUBTFUL_DROP) return true;
  return (
    stock.kind !== 'reit' && total(amounts) > Math.max(quote.price * DOUBTFUL_YIELD, keyFigures?.eps ?? 0)
  );
}

export function dividendFacts(evidence: Evidence): Section {
  const { quote, dividends, splits } = evidence;
  if (!dividends) return { gaps: ['dividends'] };
  const past = dividends
    .map(({ exDate, recordDate, amount }) => ({ date: exDate ?? recordDate, amount }))
    .filter(({ date }) => date <= quoteDay(quote))
    .sort((a, b) => (a.date < b.date ? -1 : 1));
  const newest = past.at(-1);
  if (!newest) return {};
  const yearStart = addDays(newest.date, -YEAR_DAYS);
  const paymentsInYear = past.filter(({ date }) => date > yearStart).length;
  // A Korean year-end amount is declared weeks after its ex-date. Until then, last year's stands in.
  const amounts = past
    .flatMap(({ date, amount }) => (amount === null ? [] : Number(amount) / ratioSince(splits ?? [], date)))
    .slice(-paymentsInYear);
  if (amounts.length < paymentsInYear || (!splits && mayPredateSplit(evidence, amounts)))
    return { gaps: ['dividends'] };
  const fact = factsFrom('dividends', atInstant(quote.asOf));
  return { facts: [fact('dividendYield', (total(amounts) / quote.price) * 100, 'percent')] };
}
