import type { Language } from '@wontak/contracts/common';
import { cast } from '@wontak/rules/cast';
import type { Turn } from './briefing';
import { quote, section } from './quote';

const TURN_LENGTH = 700;

export const transcriptPart = (turns: Turn[], language: Language) =>
  section(
    'debate',
    turns.map(
      ({ round, speaker, text }) =>
        `Round ${round}, ${cast[speaker][language].name} (${speaker}): ${quote(text, TURN_LENGTH)}`,
    ),
  );
