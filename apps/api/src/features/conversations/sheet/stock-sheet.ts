import type { StockSheet } from '@wontak/contracts/facts';
import type { PortfolioSnapshot } from '@wontak/contracts/portfolio-snapshot';
import { computeSheet } from './compute-sheet';
import type { PreviousDebate } from './evidence';
import { gatherEvidence, type SheetDeps } from './gather';

interface SheetRequest {
  symbol: string;
  portfolio: PortfolioSnapshot | Promise<PortfolioSnapshot>;
  previous?: PreviousDebate;
}

/** Refuses an unknown symbol and a missing or stale price. Anything else that is lacking becomes a gap. */
export async function buildStockSheet(
  deps: SheetDeps,
  { symbol, portfolio, previous }: SheetRequest,
): Promise<StockSheet> {
  const evidence = await gatherEvidence(deps, symbol);
  return computeSheet(evidence, { portfolio: await portfolio, now: deps.clock.now(), previous });
}
