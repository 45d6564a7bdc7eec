import type { Fact } from '@wontak/contracts/facts';
import { closingMonth } from '@wontak/rules/earnings';
import { metrics } from '@wontak/rules/facts';
import { seriesGoesOn } from '../words/links';
import { metricNames } from '../words/metric-names';
import type { ReportPeriod } from '../words/times';
import { isLine, isOrigin, isSupposed, type Claim } from './claims';

/** A month's return is not three months'. */
export function stretchFits({ stretch, tie }: Claim, fact: Fact) {
  const { over, topics, window } = metricNames[fact.metric];
  // In "and 18% below the 120-day" the length is all that is left of the name.
  if (tie === 'carried' && topics.includes('average') && stretch === window) return true;
  // Any level can be "today's", but today's return is one fact only.
  const isTodays = over === 'none' && stretch === 'day' && !topics.includes('return');
  if (over) return !stretch || stretch === over || isTodays;
  // No sheet has a five-year average PER, but indicators are known by odd lengths: the 14-day RSI.
  return (
    stretch !== 'other' || metrics[fact.metric].group === 'trend' || metrics[fact.metric].group === 'user'
  );
}

/** Whether the quarter or year that a sentence gives, or leaves unsaid, is the fact's. */
export const periodFits = (claim: Claim, fact: Fact, facts: Fact[]) =>
  ownPeriodFits(claim, fact, facts) ||
  (claim.periods.length === 0 && ownPeriodFits({ ...claim, periods: claim.carriedPeriods }, fact, facts));

function ownPeriodFits(claim: Claim, { period, id, metric }: Fact, facts: Fact[]) {
  if (!metricNames[metric].reported || period.kind === 'instant') return true;
  const { periods, bases } = claim;
  // "If next quarter's margin falls below 9.4%" borrows a past value as a line.
  if (isLine(claim) && (isSupposed(claim) || periods.includes('future'))) return true;

  const isGrowth = metrics[metric].signed;
  if (isGrowth && bases.includes('quarterBefore')) return false;
  const variant = /\.(previous|yearAgo|year)$/.exec(id)?.[1];
  // "Q3" alone is the newest third quarter.
  const dates = (said: ReportPeriod) =>
    typeof said === 'string' ? said !== 'quarter' : 'year' in said || variant !== 'yearAgo';
  // In "from 8.3% to 7.6% and now 7.4%" only the last is the newest.
  const isMidSeries = claim.tie === 'carried' && claim.sentence.precedes(claim.figure, seriesGoesOn);
  const isDated =
    isMidSeries ||
    periods.some(dates) ||
    (!isGrowth && bases.length > 0) ||
    isOrigin(claim) ||
    isSupposed(claim);
  // An older value must not pass for the newest.
  if (variant && !isDated && facts.some((fact) => fact.id === metric)) return false;

  const [year = 0, month = 0] = closingMonth(period.end).split('-').map(Number);
  return periods.every((said) => {
    switch (said) {
      case 'future':
        return false;
      case 'quarter':
      case 'year':
        return said === period.kind;
      case 'quarterBefore':
        return variant === 'previous';
      case 'lastQuarter':
        return period.kind === 'quarter' && variant !== 'yearAgo';
      case 'yearBefore':
        return isGrowth || variant === 'yearAgo';
      case 'lastYear':
        // In January even the newest quarter is "작년 3분기".
        return isGrowth || variant === 'yearAgo' || period.kind === 'year' || periods.length > 1;
      default:
        if ('year' in said) return said.year === year;
        // A company whose quarters are not the calendar's numbers them as it likes.
        return period.kind === 'quarter' && (month % 3 !== 0 || said.quarter === month / 3);
    }
  });
}
