import type { EarningsPeriod } from '@wontak/contracts/market';
import { percentChange } from './percent';
import { addDays, daysBetween } from './seoul';

/** YYYY-MM. A period of whole weeks that ends on 1 July is the June quarter. */
export const closingMonth = (end: string) => addDays(end, -7).slice(0, 7);

export const operatingMargin = ({ revenue, operatingProfit }: EarningsPeriod) =>
  revenue !== null && revenue > 0 && operatingProfit !== null ? (operatingProfit / revenue) * 100 : null;

const DAYS_IN_MONTH = 365 / 12;
const FISCAL_DRIFT_DAYS = 25;

/** Found by date, since a series may skip a period and fiscal periods are often whole weeks. */
export const periodBefore = (
  periods: EarningsPeriod[],
  { end }: Pick<EarningsPeriod, 'end'>,
  months: number,
) =>
  periods.find(
    (earlier) => Math.abs(daysBetween(earlier.end, end) - months * DAYS_IN_MONTH) <= FISCAL_DRIFT_DAYS,
  );

/** Year on year, in percent. Null where a loss on either side would make a rate meaningless. */
export function yearlyGrowth(
  periods: EarningsPeriod[],
  period: EarningsPeriod,
  line: 'revenue' | 'operatingProfit',
) {
  const before = periodBefore(periods, period, 12)?.[line] ?? null;
  const now = period[line];
  return before !== null && before > 0 && now !== null && now >= 0 ? percentChange(before, now) : null;
}
