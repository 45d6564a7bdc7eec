import { Analyst } from '@wontak/contracts/conversations';
import { ROUNDS, type DebateEvent } from '@wontak/contracts/debates';
import { createBubble } from '../conversations/bubble';
import type { Briefing, Turn } from '../conversations/prompts/briefing';
import { turnPrompt } from '../conversations/prompts/turn';
import type { Run } from '../conversations/runs/live-run';
import { speak, type Voice } from '../conversations/speech';

/** Whom each analyst answers. Round 2 challenges everyone once, and round 3 answers that challenger. */
const addressees: Record<number, Record<Analyst, Analyst>> = {
  2: { risk: 'fundamental', technical: 'risk', fundamental: 'technical' },
  3: { risk: 'technical', technical: 'fundamental', fundamental: 'risk' },
};

/** A round's three calls run at once, and are delivered one after another. */
export async function holdRounds(voice: Voice, briefing: Briefing, run: Run<DebateEvent>): Promise<Turn[]> {
  const turns: Turn[] = [];
  const alreadySaid = new Set<string>();

  for (let round = 1; round <= ROUNDS; round++) {
    const earlier = [...turns];
    const seats = Analyst.options.map((speaker) => {
      const turn = { speaker, round, answers: addressees[round]?.[speaker] ?? null };
      const bubble = createBubble(
        (delta) => run.send({ type: 'delta', speaker, round, ...delta }),
        alreadySaid,
      );
      const spoken = speak(voice, (retry) => turnPrompt(briefing, { ...turn, earlier, retry }), bubble);
      // A later speaker's failure waits for their turn, so that the messages before it are kept.
      spoken.catch(() => {});
      return { turn, bubble, spoken };
    });

    for (const { turn, bubble, spoken } of seats) {
      bubble.open();
      await spoken;
      const said = { ...turn, ...bubble.close() };
      run.say(said);
      turns.push(said);
    }
  }
  return turns;
}
