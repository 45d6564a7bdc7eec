import { portfolioReport } from '@wontak/api/features/analyses/portfolio-report';
import { stockReport } from '@wontak/api/features/analyses/stock-report';
import { toSnapshot } from '@wontak/rules/weights';
import { sampleNow } from '../../support/sample-evidence';
import { sampleSheets } from '../../support/sample-sheets';

const { repeat, strong, weak, mixed, us, etf } = sampleSheets;

const lots = [
  [repeat, '140', '68200'],
  [us, '15', '211.4'],
  [etf, '95', '43500'],
  [strong, '11', '214000'],
  [weak, '52', '52300'],
];

const peerFrom = (sheet) => {
  const { marketCap, per, pbr } = Object.fromEntries(sheet.facts.map(({ id, value }) => [id, value]));
  return { ...sheet.stock, marketCap, per, pbr, statements: sheet };
};

/** The sheets of the two deep analyses, where most figures have an owner. */
export const reportSheets = {
  account: portfolioReport({
    snapshot: toSnapshot(
      {
        holdings: lots.map(([{ stock }, quantity, avgCost]) => ({ ...stock, quantity, avgCost })),
        cash: { krw: '1900000', usd: '400' },
        prices: new Map(lots.map(([{ stock, quote }]) => [stock.symbol, quote])),
        usdKrw: 1400,
      },
      sampleNow,
    ),
    rate: { rate: 1400, asOf: sampleNow.toISOString() },
    funds: new Set([etf.stock.symbol]),
    judgments: [],
  }),
  withPeers: stockReport(sampleSheets.noHistory, [strong, weak, mixed].map(peerFrom)),
};
