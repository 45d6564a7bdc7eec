import type { EarningsPeriod } from '@wontak/contracts/market';
import { closingMonth, operatingMargin, periodBefore, yearlyGrowth } from '@wontak/rules/earnings';
import { quoteDay } from '@wontak/rules/quote-day';
import { addDays, addMonths } from '@wontak/rules/seoul';
import { isCompany } from '@wontak/rules/stock-kind';
import type { Statements } from '../../../integrations/kis/market-source';
import type { Evidence } from './evidence';
import { factsFrom, type Section } from './section';

// A quarterly report is due in 45 days and an annual one in 90. The rest is for the data to reach us.
const QUARTERLY_REPORT_DAYS = 60;
const ANNUAL_REPORT_DAYS = 105;

/** The day by which results newer than these should be known. */
export function nextResultsDue({ quarters, years }: Pick<Statements, 'quarters' | 'years'>) {
  const quarter = quarters.at(-1);
  const year = years.at(-1);
  if (!quarter) return year && addDays(addMonths(year.end, 12), ANNUAL_REPORT_DAYS);
  const end = addMonths(quarter.end, 3);
  const mayEndYear = !year || closingMonth(end).slice(5) === closingMonth(year.end).slice(5);
  return addDays(end, mayEndYear ? ANNUAL_REPORT_DAYS : QUARTERLY_REPORT_DAYS);
}

export function earningsFacts({ stock, quote, statements }: Evidence): Section {
  if (!isCompany(stock)) return {};
  const due = statements && nextResultsDue(statements);
  if (!due) return { gaps: ['statements'] };
  const { quarters, years, ratios } = statements;
  const source = stock.market === 'US' ? 'filings' : 'statements';
  const ofQuarter = ({ end }: { end: string }) => factsFrom(source, { kind: 'quarter', end });

  function results(kind: 'quarter' | 'year', periods: EarningsPeriod[], suffix?: string) {
    const newest = periods.at(-1);
    if (!newest) return [];
    const fact = factsFrom(source, { kind, end: newest.end });
    return [
      fact('revenue', newest.revenue, stock.currency, { suffix }),
      fact('revenueGrowth', yearlyGrowth(periods, newest, 'revenue'), 'percent', { suffix }),
      fact('operatingProfit', newest.operatingProfit, stock.currency, { suffix }),
      fact('operatingProfitGrowth', yearlyGrowth(periods, newest, 'operatingProfit'), 'percent', { suffix }),
      fact('netIncome', newest.netIncome, stock.currency, { suffix }),
      fact('operatingMargin', operatingMargin(newest), 'percent', { suffix }),
    ];
  }

  function earlierQuarters() {
    const newest = quarters.at(-1);
    if (!newest) return [];
    const previous = periodBefore(quarters, newest, 3) ?? null;
    const yearAgo = periodBefore(quarters, newest, 12) ?? null;
    // Where a loss leaves no growth rate, last year's amount shows which way things went.
    const lacksRate = yearlyGrowth(quarters, newest, 'operatingProfit') === null;
    return [
      previous &&
        ofQuarter(previous)('operatingMargin', operatingMargin(previous), 'percent', { suffix: 'previous' }),
      yearAgo &&
        ofQuarter(yearAgo)('operatingMargin', operatingMargin(yearAgo), 'percent', { suffix: 'yearAgo' }),
      yearAgo && lacksRate
        ? ofQuarter(yearAgo)('operatingProfit', yearAgo.operatingProfit, stock.currency, {
            suffix: 'yearAgo',
          })
        : null,
    ];
  }

  // A negative debt ratio means negative equity, over which a loss would come out as a fine return.
  const equityRatios =
    ratios && (ratios.debtRatio ?? 0) >= 0
      ? [
          ofQuarter(ratios)('roe', ratios.roe, 'percent'),
          ofQuarter(ratios)('debtRatio', ratios.debtRatio, 'percent'),
        ]
      : [];
  return {
    facts: [
      ...results('quarter', quarters),
      ...earlierQuarters(),
      ...results('year', years, 'year'),
      ...equityRatios,
    ],
    gaps: [due < quoteDay(quote) && 'statements'],
  };
}
