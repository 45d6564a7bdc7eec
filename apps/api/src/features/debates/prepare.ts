import type { Language } from '@wontak/contracts/common';
import type { PortfolioSnapshot } from '@wontak/contracts/portfolio-snapshot';
import type { Model } from '../../integrations/model/model';
import { waitAtMost } from '../../lib/wait-at-most';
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

/** With a silent feed, the portfolio's whole wait and then the sheet's would outlast the app's 15 s. */
const PORTFOLIO_HEAD_START_MS = 7000;

/** Gathers what the cast is told. Whatever it refuses is refused before any stream or model call. */
export async function prepareBriefing(
  deps: DebateDeps,
  allowance: 'debates' | 'prechat',
  { userId, language, symbol, prechatId }: StockRequest,
) {
  const { db, clock } = deps;
  const portfolio = deps.portfolioOf(userId);
  const [previous, prechat] = await Promise.all([
    readLastDebate(db, userId, symbol),
    prechatId ? readPrechat(db, userId, symbol, prechatId) : undefined,
    requireAllowance(db, userId, allowance, clock.now()),
    waitAtMost(PORTFOLIO_HEAD_START_MS, portfolio),
  ]);
  const sheet = await deps.market.queuedFor(userId, () =>
    buildStockSheet(deps, { symbol, portfolio, previous }),
  );
  const briefing: Briefing = {
    sheet,
    portfolio: await portfolio,
    prechat: prechat?.messages ?? [],
    language,
  };
  return { briefing, prechat };
}
