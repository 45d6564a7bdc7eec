import { isCompany } from '@wontak/rules/stock-kind';
import { computeSheet } from '../conversations/sheet/compute-sheet';
import type { Evidence } from '../conversations/sheet/evidence';
import { gatherEvidence, startDeadline } from '../conversations/sheet/gather';
import type { MarketDeps } from '../market/market-data';
import { readPortfolio, readSnapshot, snapshotOf } from '../portfolio/read-portfolio';
import { portfolioReport } from './portfolio-report';
import { emptyPortfolio, portfolioUnpriced, tooLittleData } from './refusals';
import { named } from './report-sheet';
import { readStandingJudgments } from './standing-judgments';
import { stockReport, type Peer } from './stock-report';

/** After the sheet's own deadline. A peer whose results come later has a blank in the table. */
const PEER_RESULTS_MS = 2500;

async function withResults(deps: MarketDeps, figures: Evidence['peers'] = []): Promise<Peer[]> {
  const { market } = deps;
  const { inTime, cancel } = startDeadline(deps, PEER_RESULTS_MS);
  const peers = figures.map(async (peer) => {
    const listing = await market.requireStock(peer.symbol);
    return { ...peer, ...named(listing), statements: await inTime(market.statements(listing)) };
  });
  return Promise.all(peers).finally(cancel);
}

export async function prepareStock(deps: MarketDeps, userId: string, symbol: string) {
  const [evidence, portfolio] = await Promise.all([
    deps.market.queuedFor(userId, () => gatherEvidence(deps, symbol)),
    readSnapshot(deps, userId),
  ]);
  const peers = await withResults(deps, evidence.peers);
  const sheet = stockReport(computeSheet(evidence, { now: deps.clock.now(), portfolio }), peers);
  // The risks are always there, and alone they are no report.
  if (sheet.outline.sections.length < 2) throw tooLittleData();
  return { sheet, portfolio };
}

export async function preparePortfolio(deps: MarketDeps, userId: string) {
  const account = await readPortfolio(deps, userId);
  const { holdings, quotes, usdKrw: rate } = account;
  if (!holdings.length) throw emptyPortfolio();
  const portfolio = snapshotOf(account, deps.clock.now());
  const { totalKrw, positions } = portfolio;
  if (!totalKrw || quotes.every(({ stale }) => stale)) throw portfolioUnpriced();

  const [listings, judgments] = await Promise.all([
    deps.market.stocks(positions.map(({ symbol }) => symbol)),
    readStandingJudgments(deps, userId, positions, quotes),
  ]);

  const sheet = portfolioReport({
    snapshot: { ...portfolio, totalKrw },
    rate,
    funds: new Set(
      [...listings.values()].filter((listing) => !isCompany(listing)).map(({ symbol }) => symbol),
    ),
    judgments,
  });
  return { sheet, portfolio };
}
