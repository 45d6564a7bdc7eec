import type { CitedText } from '@wontak/contracts/citations';
import { shiftCitations, type Gate } from '../conversations/gate/gate';
import type { Briefing } from '../conversations/prompts/briefing';
import { openingText } from '../conversations/prompts/opening';

/** Code wrote the opening, so the gate only marks its figures: a quoted "팔까요?" must not be withheld. */
export function opening(briefing: Briefing, gate: Gate): CitedText {
  const text = openingText(briefing);
  const reader = gate.open();
  let searchFrom = 0;
  const citations = [...reader.push(text), ...reader.end()].flatMap((sentence) => {
    const words = sentence.text.trimStart();
    const start = text.indexOf(words, searchFrom);
    if (start < 0) return [];
    searchFrom = start + words.length;
    return shiftCitations(sentence.citations, searchFrom - sentence.text.length);
  });
  return { text, citations };
}
