import type { Portfolio } from '@wontak/contracts/portfolio';
import type { ReadOptions } from './cache/feed-cache';
import type { MarketData } from './market-data';
import { orMissing } from './refusals';

/** Null when none has ever been known, and dollar values then show as unavailable. */
export async function readDollarRate(market: MarketData, options: ReadOptions): Promise<Portfolio['usdKrw']> {
  const latest = await orMissing(market.latestRate('USD', options));
  return latest ? { rate: latest.level, asOf: latest.asOf, stale: latest.stale } : null;
}
