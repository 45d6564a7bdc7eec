import type { CitedText } from '@wontak/contracts/citations';
import type { Condition } from '@wontak/contracts/conditions';
import type { Judgment } from '@wontak/contracts/facts';
import { overturns } from '@wontak/rules/conditions';
import { z } from 'zod';
import { memoize } from '../../lib/memoize';
import type { Verdict } from '../conversations/conclusions';
import { readJsonReply, watchForStrings } from '../conversations/gate/json-reply';
import type { Briefing, Turn } from '../conversations/prompts/briefing';
import { conclusionPrompt, ConclusionReply, type Repair } from '../conversations/prompts/conclusion';
import { callModel, isUnfinished, UnusableReply, type Voice } from '../conversations/speech';

const MAX_CONDITIONS = 3;

// The message of each UnusableReply here is what the model is told in the repair.

const faultWords = {
  figure: 'has a figure that is not on the fact sheet under that name',
  advice: 'reads as advice',
  language: "is not in the reader's language",
  empty: 'is empty',
};

class UnfitConditions extends UnusableReply {
  constructor(readonly judgment: Judgment) {
    super(`conditionIds must name conditions that would overturn a ${judgment} judgment.`);
  }
}

function parseReply(raw: string) {
  try {
    return ConclusionReply.parse(readJsonReply(raw));
  } catch (error) {
    throw new UnusableReply(
      error instanceof z.ZodError ? z.prettifyError(error) : 'It is not one whole JSON object.',
    );
  }
}

function pickConditions({ judgment, conditionIds }: z.infer<typeof ConclusionReply>, menu: Condition[]) {
  const fitting = menu.filter((condition) => overturns(condition, judgment));
  const picked = [...new Set(conditionIds)].flatMap((id) =>
    fitting.filter((condition) => condition.id === id),
  );
  if (picked.length) return picked.slice(0, MAX_CONDITIONS);
  throw new UnfitConditions(judgment);
}

function readVerdictReply({ gate, tally }: Voice, raw: string, menu: Condition[]): Verdict {
  const reply = parseReply(raw);
  const problems: string[] = [];

  function check(written: string) {
    const { withheld, ...cited } = gate.check(written);
    tally.withheldSentences += withheld.length;
    return { cited, fault: withheld[0]?.reason ?? (cited.text ? undefined : 'empty') } as const;
  }

  function required(field: string, written: string): CitedText {
    const { cited, fault } = check(written);
    if (fault) problems.push(`${field} ${faultWords[fault]}.`);
    return cited;
  }

  const summary = required('The summary', reply.summary);
  const reasons = reply.reasons.map((reason, index) => required(`Reason ${index + 1}`, reason));
  if (problems.length) throw new UnusableReply(problems.join(' '));

  const conditions = pickConditions(reply, menu);
  const worded =
    reply.extraCondition && conditions.length < MAX_CONDITIONS ? check(reply.extraCondition) : undefined;
  return {
    judgment: reply.judgment,
    stances: reply.stances,
    summary,
    reasons,
    conditions: conditions.map((condition) => ({ ...condition, state: 'watching', settledAt: null })),
    wordedCondition: worded && !worded.fault ? worded.cited.text : null,
  };
}

/** One structured call, repaired once. A judgment is never defaulted. */
export async function conclude(voice: Voice, briefing: Briefing, turns: Turn[], menu: Condition[]) {
  // Each sentence is checked as soon as it is written, so that little is left to do when the reply ends.
  const gate = { ...voice.gate, check: memoize(voice.gate.check) };

  async function ask(repair?: Repair): Promise<Verdict> {
    let reply = '';
    const readAhead = watchForStrings((written) => written.includes(' ') && gate.check(written));
    try {
      await callModel(voice, conclusionPrompt(briefing, { turns, menu, repair }), (text) =>
        readAhead((reply += text)),
      );
      return readVerdictReply({ ...voice, gate }, reply, menu);
    } catch (error) {
      const judgment = error instanceof UnfitConditions ? error.judgment : undefined;
      if (!repair && error instanceof UnusableReply) return ask({ reply, problem: error.message, judgment });
      if (!repair && isUnfinished(error)) return ask({ reply, problem: 'It was cut off. Be briefer.' });
      throw error;
    }
  }
  return ask();
}
