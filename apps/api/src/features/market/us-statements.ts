import { MINUTE_MS } from '@wontak/rules/seoul';
import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Core } from '../../core';
import { usStatements } from '../../db/schema/market';
import type { Statements } from '../../integrations/kis/market-source';

/** Statements imported from SEC filings. A running instance sees a new import within a minute. */
export function createUsStatements({ db }: Core) {
  const recent = new LRUCache<string, { statements: Statements }[]>({
    max: 1000,
    ttl: MINUTE_MS,
    ignoreFetchAbort: true,
    fetchMethod: async (symbol) => db.select().from(usStatements).where(eq(usStatements.symbol, symbol)),
  });

  return {
    read: async (symbol: string) => (await recent.fetch(symbol))?.[0]?.statements ?? null,

    async save(bySymbol: Map<string, Statements>) {
      if (!bySymbol.size) return;
      await db
        .insert(usStatements)
        .values([...bySymbol].map(([symbol, statements]) => ({ symbol, statements })))
        .onConflictDoUpdate({ target: usStatements.symbol, set: { statements: sql`excluded.statements` } });
      recent.clear();
    },
  };
}
