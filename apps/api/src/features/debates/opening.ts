import { joinSentences } from '../conversations/bubble';
import type { Gate } from '../conversations/gate/gate';
import type { Briefing } from '../conversations/prompts/briefing';
import { openingSentences } from '../conversations/prompts/opening';

/** Code wrote the opening, so the gate only marks its figures: a quoted "팔까요?" must not be withheld. */
export const opening = (briefing: Briefing, gate: Gate) =>
  joinSentences(
    openingSentences(briefing)
      .map((sentence, place) => (place ? ` ${sentence}` : sentence))
      .map((text) => ({ text, citations: gate.cite(text) })),
  );
