import { getDividends } from '@wontak/contracts/dividends';
import { getMarketOverview } from '@wontak/contracts/market-overview';
import { getCloses, getKeyFigures } from '@wontak/contracts/stock-detail';
import { sampleNow } from '../../support/sample-evidence';
import { handle } from '../handle';
import { sheetOf } from './market';

const levelOf = (level: number) => ({
  level,
  changePercent: 0.84,
  asOf: sampleNow.toISOString(),
  stale: false,
  trend: [level * 0.9, level],
});

export const marketScreenHandlers = [
  // Nasdaq and the yuan are missing.
  handle(getMarketOverview, ({ sheets }) => ({
    sessions: { KRX: 'after', US: 'closed' },
    indices: { KOSPI: levelOf(3412.58), KOSDAQ: levelOf(871.2), SP500: levelOf(6688.46), NASDAQ: null },
    rates: { USD: levelOf(1400), JPY: levelOf(9.421), EUR: levelOf(1638.55), CNY: null },
    majors: [...sheets.values()],
  })),
  handle(getCloses, (records, { params }) => sheetOf(records, params.symbol).closes),
  handle(getKeyFigures, (records, { params }) => ({
    facts: sheetOf(records, params.symbol).facts,
    flags: [],
  })),
  // Every held stock pays 361 in January, and in February an amount that is not declared yet.
  handle(getDividends, ({ holdings, usdKrw }, { query: { month } }) => ({
    reach: { from: '2026-01', to: '2027-06' },
    events: [...holdings.values()].flatMap((holding) =>
      [
        { ...holding, exDate: '2027-01-11', payDate: '2027-01-25', amount: '361' },
        { ...holding, exDate: '2027-02-01', payDate: '2027-02-25', amount: null },
      ].filter(({ exDate }) => exDate.startsWith(month)),
    ),
    stocks: { total: holdings.size, pending: 0, unavailable: 0 },
    asOf: sampleNow.toISOString(),
    usdKrw,
  })),
];
