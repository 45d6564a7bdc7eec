import type { Language } from '@wontak/contracts/common';
import { cast } from '@wontak/rules/cast';
import { oncePer } from '../../../lib/memoize';
import type { Turn } from './briefing';
import { quote, section } from './quote';

const TURN_LENGTH = 700;

const quoted = oncePer(({ text }: Turn) => quote(text, TURN_LENGTH));

export const transcriptPart = (turns: Turn[], language: Language) =>
  section(
    'debate',
    turns.map(
      (turn) =>
        `Round ${turn.round}, ${cast[turn.speaker][language].name} (${turn.speaker}): ${quoted(turn)}`,
    ),
  );
