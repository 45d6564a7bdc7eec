import { askModerator, startDebate, type DebateEvent } from '@wontak/contracts/debates';
import { streamEndpoint } from '../../http/endpoint';
import { storeVerdict, toConclusion } from '../conversations/conclusions';
import type { Feature } from '../feature';
import { holdDebate } from './debate';
import { beginAnswer } from './prechat';
import { prepareBriefing, type DebateDeps, type StockRequest } from './prepare';

async function beginDebate(deps: DebateDeps, request: StockRequest) {
  const { userId, prechatId, symbol, language } = request;
  const { briefing } = await prepareBriefing(deps, 'debates', request);
  return deps.runs.begin<DebateEvent>(
    { userId, kind: 'debate', subject: briefing, prechatId },
    async (run) => {
      const verdict = await holdDebate(deps.model, briefing, run);
      return {
        store: (id) => storeVerdict(deps.db, id, symbol, verdict),
        reveal: { type: 'conclusion', ...toConclusion(verdict, language) },
      };
    },
  );
}

export const debatesFeature = (deps: DebateDeps): Feature => ({
  endpoints: [
    streamEndpoint(askModerator, ({ userId, language, body }) =>
      beginAnswer(deps, { userId, language, ...body }),
    ),
    streamEndpoint(startDebate, ({ userId, language, body }) =>
      beginDebate(deps, { userId, language, ...body }),
    ),
  ],
});
