import type { Language } from '@wontak/contracts/common';
import type { PortfolioSnapshot } from '@wontak/contracts/portfolio-snapshot';
import type { Model } from '../../integrations/model/model';
import { readLastDebate } from '../conversations/conclusions';
import type { Briefing } from '../conversations/prompts/briefing';
import type { Runs } from '../conversations/runs/runs';
import { buildStockSheet } from '../conversations/sheet/stock-sheet';
import type { MarketDeps } from '../market/market-data';
import { requireAllowance } from '../membership/usage';
import { readPrechat } from './prechat-store';

export interface DebateDeps extends MarketDeps {
  model: Model;
  runs: Runs;
  portfolioOf(userId: string): Promise<PortfolioSnapshot>;
}

export interface StockRequest {
  userId: string;
  language: Language;
  symbol: string;
  prechatId?: string | null;
}

/** Gathers what the cast is told. Whatever it refuses is refused before any stream or model call. */
export async function prepareBriefing(
  deps: DebateDeps,
  allowance: 'debates' | 'prechat',
  { userId, language, symbol, prechatId }: StockRequest,
) {
  const { db, clock } = deps;
  const [portfolio, previous, prechat] = await Promise.all([
    deps.portfolioOf(userId),
    readLastDebate(db, userId, symbol),
    prechatId ? readPrechat(db, userId, symbol, prechatId) : undefined,
    requireAllowance(db, userId, allowance, clock.now()),
  ]);
  const sheet = await deps.market.queuedFor(userId, () =>
    buildStockSheet(deps, { symbol, portfolio, previous }),
  );
  const briefing: Briefing = { sheet, portfolio, prechat: prechat?.messages ?? [], language };
  return { briefing, prechat };
}
