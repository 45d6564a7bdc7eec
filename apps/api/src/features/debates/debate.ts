import { ROUNDS, type DebateEvent } from '@wontak/contracts/debates';
import type { Model } from '../../integrations/model/model';
import type { Verdict } from '../conversations/conclusions';
import { gateFor } from '../conversations/gate-for';
import type { Briefing } from '../conversations/prompts/briefing';
import { composeOpening } from '../conversations/prompts/opening';
import type { Run } from '../conversations/runs/live-run';
import { conditionMenu } from '../conversations/sheet/condition-menu';
import { conclude } from './conclude';
import { declaredStance } from './declared-stance';
import { holdRounds } from './rounds';

/** A whole debate: opening, rounds and conclusion. It knows nothing of storage or HTTP. */
export async function holdDebate(model: Model, briefing: Briefing, run: Run<DebateEvent>): Promise<Verdict> {
  const voice = { model, gate: gateFor(briefing), tally: run.tally, signal: run.signal };
  run.say({ speaker: 'moderator', round: 0, answers: null, ...composeOpening(briefing) });
  const turns = await holdRounds(voice, briefing, run);
  // Only the moderator sees the menu, so only the conclusion may quote its thresholds.
  const menu = conditionMenu(briefing.sheet);
  const verdict = await conclude({ ...voice, gate: gateFor(briefing, menu) }, briefing, turns, menu);
  // A moderator may report its own view as everyone's.
  for (const { speaker, text } of turns.filter(({ round }) => round === ROUNDS))
    verdict.stances[speaker] = declaredStance(text) ?? verdict.stances[speaker];
  return verdict;
}
