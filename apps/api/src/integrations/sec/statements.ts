import type { EarningsPeriod } from '@wontak/contracts/market';
import { daysBetween } from '@wontak/rules/seoul';
import type { Statements } from '../kis/market-source';
import { filedFigures, type CompanyFacts, type StatementLine } from './company-facts';
import { byEnd, isYearLong, quarterValues, sumOfQuarters, yearValues } from './periods';

const PERIODS_KEPT = { quarters: 16, years: 6 };

function incomeLine(facts: CompanyFacts, line: StatementLine) {
  const figures = filedFigures(facts, line);
  return { quarters: quarterValues(figures), years: yearValues(figures) };
}

/** A ratio to equity means nothing once buybacks or losses have made equity negative. */
const percentOfEquity = (amount: number | undefined, equity: number) =>
  amount !== undefined && equity > 0 ? Math.round((amount / equity) * 10_000) / 100 : null;

function ratiosAt(facts: CompanyFacts, end: string, twelveMonthIncome: number | undefined) {
  const balance = (line: StatementLine) => byEnd(filedFigures(facts, line));
  const ownersEquity = balance('ownersEquity');
  const closing = ownersEquity.get(end) ?? 0;
  const opening = [...ownersEquity].find(([date]) => isYearLong(daysBetween(date, end)))?.[1] ?? closing;
  const equity = balance('totalEquity').get(end) ?? 0;
  const assets = balance('assets').get(end);
  const liabilities = balance('liabilities').get(end) ?? (assets && assets - equity);
  return {
    end,
    roe: Math.min(opening, closing) > 0 ? percentOfEquity(twelveMonthIncome, (opening + closing) / 2) : null,
    debtRatio: percentOfEquity(liabilities, equity),
  };
}

/** Null for a filer with no income statement in US GAAP dollars, such as a fund or an IFRS company. */
export function toStatements(facts: CompanyFacts): Statements | null {
  const revenue = incomeLine(facts, 'revenue');
  const operatingProfit = incomeLine(facts, 'operatingProfit');
  const netIncome = incomeLine(facts, 'netIncome');

  function periods(span: keyof typeof PERIODS_KEPT): EarningsPeriod[] {
    const ends = new Set([revenue, operatingProfit, netIncome].flatMap((line) => [...line[span].keys()]));
    return [...ends]
      .sort()
      .slice(-PERIODS_KEPT[span])
      .map((end) => ({
        end,
        revenue: revenue[span].get(end) ?? null,
        operatingProfit: operatingProfit[span].get(end) ?? null,
        netIncome: netIncome[span].get(end) ?? null,
      }));
  }

  const [quarters, years] = [periods('quarters'), periods('years')];
  const newest = [...quarters, ...years]
    .map(({ end }) => end)
    .sort()
    .at(-1);
  if (!newest) return null;
  const twelveMonthIncome = netIncome.years.get(newest) ?? sumOfQuarters(netIncome.quarters, newest, 4);
  return { quarters, years, ratios: ratiosAt(facts, newest, twelveMonthIncome) };
}
