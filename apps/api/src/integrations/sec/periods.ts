import { daysBetween } from '@wontak/rules/seoul';
import type { FiledFigure } from './company-facts';

// A filing's `fy` and `fp` describe the filing, so a figure's period is told by its length alone.
// Retailers' quarters run from 12 to 17 weeks, and their years 52 or 53.
const isQuarterLong = (days: number) => days >= 80 && days <= 120;
export const isYearLong = (days: number) => days >= 355 && days <= 375;

const lengthOf = ({ start, end }: FiledFigure) => daysBetween(start ?? end, end);

/** Some companies also file the trailing twelve months with each quarter. */
const isFiscalYear = (figure: FiledFigure) =>
  isYearLong(lengthOf(figure)) && /^(10-K|[24]0-F)/.test(figure.form);

/** Values by the end of their period. Of two for one date, the first given wins. */
export const byEnd = (figures: Pick<FiledFigure, 'end' | 'val'>[]) =>
  new Map(figures.toReversed().map(({ end, val }) => [end, val]));

export const yearValues = (figures: FiledFigure[]) => byEnd(figures.filter(isFiscalYear));

/** The sum of the quarters in the twelve months to `end`, if there are `count` of them. */
export function sumOfQuarters(quarters: Map<string, number>, end: string, count: number) {
  const within = [...quarters].filter(([date]) => date <= end && daysBetween(date, end) < 320);
  return within.length === count ? within.reduce((sum, [, value]) => sum + value, 0) : undefined;
}

/** Each quarter alone. No filing gives a fourth quarter, so it is the year less what came before. */
export function quarterValues(figures: FiledFigure[]) {
  const derived = figures.flatMap((longer) => {
    const shorter = figures.find(
      ({ start, end }) => start === longer.start && isQuarterLong(daysBetween(end, longer.end)),
    );
    // A year may be restated long after its nine months were last filed, and the two then do not subtract.
    return shorter && daysBetween(shorter.filed, longer.filed) < 365
      ? [{ end: longer.end, val: longer.val - shorter.val }]
      : [];
  });
  const quarters = byEnd([...figures.filter((figure) => isQuarterLong(lengthOf(figure))), ...derived]);

  for (const [end, year] of yearValues(figures)) {
    const firstThree = quarters.has(end) ? undefined : sumOfQuarters(quarters, end, 3);
    if (firstThree !== undefined) quarters.set(end, year - firstThree);
  }
  return quarters;
}
