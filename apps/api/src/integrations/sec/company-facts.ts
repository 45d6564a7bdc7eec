import { PlainDate } from '@wontak/contracts/common';
import { z } from 'zod';

/** The concepts under which companies report each line, the most fitting first. */
const CONCEPTS = {
  revenue: [
    'RevenuesNetOfInterestExpense',
    'Revenues',
    'RevenueFromContractWithCustomerExcludingAssessedTax',
    'RevenueFromContractWithCustomerIncludingAssessedTax',
    'RegulatedAndUnregulatedOperatingRevenue',
    'SalesRevenueNet',
  ],
  operatingProfit: ['OperatingIncomeLoss'],
  netIncome: ['NetIncomeLoss', 'NetIncomeLossAvailableToCommonStockholdersBasic', 'ProfitLoss'],
  ownersEquity: [
    'StockholdersEquity',
    'StockholdersEquityIncludingPortionAttributableToNoncontrollingInterest',
  ],
  totalEquity: [
    'StockholdersEquityIncludingPortionAttributableToNoncontrollingInterest',
    'StockholdersEquity',
  ],
  liabilities: ['Liabilities'],
  assets: ['LiabilitiesAndStockholdersEquity', 'Assets'],
};

/** Proxy statements repeat net income too, often in the wrong scale. */
const FINANCIAL_REPORT = /^(10-[KQ]|[24]0-F|6-K)/;

const FiledFigure = z.object({
  start: PlainDate.optional(),
  end: PlainDate,
  val: z.number(),
  form: z.string(),
  filed: PlainDate,
});
export type FiledFigure = z.infer<typeof FiledFigure>;

const Concept = z.object({ units: z.object({ USD: z.array(FiledFigure).default([]) }) }).optional();

/** A reply of the SEC's company-facts API. It holds hundreds of concepts, so each is checked only when read. */
export const CompanyFacts = z.object({
  cik: z.coerce.number(),
  facts: z.object({ 'us-gaap': z.record(z.string(), z.unknown()).default({}) }),
});
export type CompanyFacts = z.infer<typeof CompanyFacts>;

export type StatementLine = keyof typeof CONCEPTS;

function dollarFigures({ facts }: CompanyFacts, concept: string) {
  const parsed = Concept.safeParse(facts['us-gaap'][concept]);
  if (!parsed.success) throw new Error(`${concept} is not in the SEC's format`);
  return parsed.data?.units.USD ?? [];
}

/** Every dollar figure filed for a line, the most trusted first: by the later filing, then by the better concept. */
export const filedFigures = (facts: CompanyFacts, line: StatementLine) =>
  CONCEPTS[line]
    .flatMap((concept) => dollarFigures(facts, concept))
    .filter(({ form }) => FINANCIAL_REPORT.test(form))
    .sort((a, b) => Date.parse(b.filed) - Date.parse(a.filed));
