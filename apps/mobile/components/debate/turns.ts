import type { CitedText } from '@wontak/contracts/citations';
import { Analyst, type Message } from '@wontak/contracts/conversations';
import { ROUNDS } from '@wontak/contracts/debates';
import type { Persona } from '@wontak/rules/cast';

const stages = ['opening', 'views', 'rebuttals', 'closings'] as const;

export const stageOf = (round: number) => stages[round] ?? 'summingUp';

interface Seat {
  speaker: Persona;
  round: number;
}

export const analystSeats: Seat[] = Array.from({ length: ROUNDS }).flatMap((_, index) =>
  Analyst.options.map((speaker) => ({ speaker, round: index + 1 })),
);

/** Who has the floor at a place in the thread. The moderator opens, and sums up after the last round. */
export const seatAt = (place: number): Seat =>
  analystSeats[place - 1] ?? { speaker: 'moderator', round: place === 0 ? 0 : ROUNDS + 1 };

export interface Turn extends Seat {
  answers: Analyst | null;
  parts: CitedText[];
  unfinished: boolean;
}

export function turnsOf(messages: Message[], draft: CitedText[] = []): Turn[] {
  const turns = messages.flatMap(({ speaker, round, answers, text, citations }) =>
    speaker === 'user' ? [] : { speaker, round, answers, parts: [{ text, citations }], unfinished: false },
  );
  if (!draft.length) return turns;
  return [...turns, { ...seatAt(turns.length), answers: null, parts: draft, unfinished: true }];
}
