import type { EarningsPeriod } from '@wontak/contracts/market';
import { addDays, shiftMonth } from '@wontak/rules/seoul';
import type { KisReply } from '../client/send';
import type { Statements } from '../market-source';
import { dateOf, EOK_WON, inUnits, nonZero, numberOf, oldestFirst, rowsOf, type Row } from '../values';

interface Report {
  /** YYYY-MM */
  month: string;
  row: Row;
}

const reportsOf = (reply: KisReply): Report[] =>
  oldestFirst(
    rowsOf(reply.output).flatMap((row) => {
      const date = dateOf(`${row.stac_yymm}01`);
      return date ? [{ date, month: date.slice(0, 7), row }] : [];
    }),
  );

/** A period that was never reported comes as a row of zeros. */
const hasFigures = ({ row }: Report) => [row.sale_account, row.bsop_prti, row.thtr_ntin].some(nonZero);

const lastDayOf = (month: string) => addDays(`${shiftMonth(month, 1)}-01`, -1);

function periodOf({ month, row }: Report, earlier?: Report): EarningsPeriod {
  function amount(field: string) {
    const total = numberOf(row[field]);
    const alreadyCounted = earlier ? numberOf(earlier.row[field]) : 0;
    return total === null || alreadyCounted === null ? null : inUnits(total - alreadyCounted, EOK_WON);
  }
  return {
    end: lastDayOf(month),
    revenue: amount('sale_account'),
    operatingProfit: amount('bsop_prti'),
    netIncome: amount('thtr_ntin'),
  };
}

export function readStatements(
  replies: Record<'quarterly' | 'yearly' | 'ratios', KisReply>,
  fiscalYearEndMonth: number,
): Statements | null {
  const monthsPastYearEnd = ({ month }: Report) => (Number(month.slice(5)) - fiscalYearEndMonth + 12) % 12;

  // Quarters add up through the fiscal year, so one whose predecessor is missing cannot be told apart.
  const quarters = reportsOf(replies.quarterly)
    .filter(hasFigures)
    .flatMap((report, _, reports) => {
      if (monthsPastYearEnd(report) === 3) return periodOf(report);
      const earlier = reports.find(({ month }) => month === shiftMonth(report.month, -3));
      return earlier ? periodOf(report, earlier) : [];
    });
  // The yearly list also holds the year so far.
  const years = reportsOf(replies.yearly)
    .filter((report) => hasFigures(report) && monthsPastYearEnd(report) === 0)
    .map((report) => periodOf(report));
  if (quarters.length === 0 && years.length === 0) return null;

  const newest = reportsOf(replies.ratios).at(-1);
  const ratios = newest
    ? {
        end: lastDayOf(newest.month),
        roe: nonZero(newest.row.roe_val),
        debtRatio: nonZero(newest.row.lblt_rate),
      }
    : null;
  return { quarters, years, ratios };
}
