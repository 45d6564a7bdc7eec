import { addDays, shiftMonth } from '@wontak/rules/seoul';
import type { Business, SampleStock } from '../kis/catalog';
import { debtRatioOf, equityOf, type reportsOf } from '../kis/market/accounts';

const FILING_LAG_DAYS = 40;

type Report = ReturnType<typeof reportsOf>[number];

function filingOf({ year, quartersCovered }: Report) {
  const end = addDays(`${shiftMonth(`${year}-01`, quartersCovered * 3)}-01`, -1);
  return { end, filed: addDays(end, FILING_LAG_DAYS), form: quartersCovered === 4 ? '10-K' : '10-Q' };
}

/** A sample company's invented reports, in the format of the SEC's company facts. */
export function sampleCompanyFacts(cik: number, stock: SampleStock, business: Business, reports: Report[]) {
  const filed = reports.map((report) => ({ report, filing: filingOf(report) }));
  const yearToDate = (line: keyof Report) => ({
    units: {
      USD: filed.map(({ report, filing }) => ({
        ...filing,
        start: `${report.year}-01-01`,
        val: Math.round(report[line]),
      })),
    },
  });
  const balance = (value: number) => ({
    units: { USD: filed.map(({ filing }) => ({ ...filing, val: Math.round(value) })) },
  });
  const equity = equityOf(business);

  return {
    cik,
    entityName: stock.englishName,
    facts: {
      'us-gaap': {
        Revenues: yearToDate('revenue'),
        OperatingIncomeLoss: yearToDate('operatingProfit'),
        NetIncomeLoss: yearToDate('netIncome'),
        StockholdersEquity: balance(equity),
        Liabilities: balance((equity * debtRatioOf(stock, business)) / 100),
      },
    },
  };
}
