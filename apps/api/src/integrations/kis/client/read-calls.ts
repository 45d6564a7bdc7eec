const DOMESTIC = '/uapi/domestic-stock/v1';
const OVERSEAS = '/uapi/overseas-price/v1';

/** All that the client can ask. Every KIS key can also place orders, so only reads may be listed here. */
export const readCalls = {
  krxQuote: { trId: 'FHKST01010100', path: `${DOMESTIC}/quotations/inquire-price` },
  krxQuotes: { trId: 'FHKST11300006', path: `${DOMESTIC}/quotations/intstock-multprice` },
  krxCandles: { trId: 'FHKST03010100', path: `${DOMESTIC}/quotations/inquire-daily-itemchartprice` },
  krxIndex: { trId: 'FHKUP03500100', path: `${DOMESTIC}/quotations/inquire-daily-indexchartprice` },
  krxFlows: { trId: 'FHKST01010900', path: `${DOMESTIC}/quotations/inquire-investor` },
  krxHeadlines: { trId: 'FHKST01011800', path: `${DOMESTIC}/quotations/news-title` },
  krxCalendar: { trId: 'CTCA0903R', path: `${DOMESTIC}/quotations/chk-holiday` },
  krxIncome: { trId: 'FHKST66430200', path: `${DOMESTIC}/finance/income-statement` },
  krxRatios: { trId: 'FHKST66430300', path: `${DOMESTIC}/finance/financial-ratio` },
  krxDividends: { trId: 'HHKDB669102C0', path: `${DOMESTIC}/ksdinfo/dividend` },
  usQuote: { trId: 'HHDFS76200200', path: `${OVERSEAS}/quotations/price-detail` },
  usQuotes: { trId: 'HHDFS76220000', path: `${OVERSEAS}/quotations/multprice` },
  usCandles: { trId: 'HHDFS76240000', path: `${OVERSEAS}/quotations/dailyprice` },
  usHeadlines: { trId: 'HHPSTH60100C1', path: `${OVERSEAS}/quotations/news-title` },
  usDividendDates: { trId: 'HHDFS78330900', path: `${OVERSEAS}/quotations/rights-by-ice` },
  usDividendAmounts: { trId: 'CTRGT011R', path: `${OVERSEAS}/quotations/period-rights` },
  worldLevels: { trId: 'FHKST03030100', path: `${OVERSEAS}/quotations/inquire-daily-chartprice` },
  krxBalance: { trId: 'TTTC8434R', path: `${DOMESTIC}/trading/inquire-balance` },
  usBalance: { trId: 'CTRP6504R', path: '/uapi/overseas-stock/v1/trading/inquire-present-balance' },
} as const;

export type ReadCall = keyof typeof readCalls;
