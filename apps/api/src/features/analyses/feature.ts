import { startAnalysis, type AnalysisEvent } from '@wontak/contracts/analyses';
import { eq } from 'drizzle-orm';
import { conversations } from '../../db/schema/conversations';
import { streamEndpoint } from '../../http/endpoint';
import type { Model } from '../../integrations/model/model';
import type { Runs } from '../conversations/runs/runs';
import type { Feature } from '../feature';
import type { MarketDeps } from '../market/market-data';
import { requireAllowance } from '../membership/usage';
import { preparePortfolio, prepareStock } from './prepare';
import { writeReport } from './write-report';

export const analysesFeature = (deps: MarketDeps & { model: Model; runs: Runs }): Feature => ({
  endpoints: [
    streamEndpoint(startAnalysis, async ({ userId, language, body: { symbol } }) => {
      const { db, clock, model, runs } = deps;
      await requireAllowance(db, userId, 'analyses', clock.now());
      const prepared = await (symbol ? prepareStock(deps, userId, symbol) : preparePortfolio(deps, userId));
      const briefing = { ...prepared, language, prechat: [] };
      const kind = symbol ? 'stockAnalysis' : 'portfolioAnalysis';

      return runs.begin<AnalysisEvent>({ userId, kind, subject: briefing }, async (run) => {
        const summary = await writeReport(model, briefing, run);
        return {
          async store(id) {
            await db.update(conversations).set({ summary }).where(eq(conversations.id, id));
          },
          reveal: { type: 'summary', summary },
        };
      });
    }),
  ],
});
