import type { CitedText } from '@wontak/contracts/citations';
import type { RunEvent } from '@wontak/contracts/conversations';
import { SUMMARY_LINES } from '@wontak/contracts/reports';
import { sentencesOf, withoutLeadingSpace } from '@wontak/rules/sentences';
import type { Model } from '../../integrations/model/model';
import { createBubble } from '../conversations/bubble';
import { gateFor } from '../conversations/gate-for';
import { createGate } from '../conversations/gate/gate';
import type { Run } from '../conversations/runs/live-run';
import { speak, UnusableReply, type Voice } from '../conversations/speech';
import { sectionPrompt, summaryPrompt, type Reading } from './prompts';
import type { ReportBriefing } from './report-sheet';

function reportGate(briefing: ReportBriefing) {
  const { sheet, language } = briefing;
  const { outline } = sheet;
  if (outline.kind === 'stock') return gateFor(briefing);
  return createGate({
    sheet,
    language,
    userTexts: outline.notes.map(({ text }) => text),
    conditions: outline.judgments.flatMap(({ conditions }) => conditions),
  });
}

/** All at once. One that fails lets the others finish, so that the failed report keeps them. */
async function writeSections(voice: Voice, briefing: ReportBriefing, run: Run<RunEvent>) {
  const readings = briefing.sheet.outline.sections.map(async (section, index): Promise<Reading> => {
    const place = { speaker: 'moderator', round: index + 1 } as const;
    const bubble = createBubble((delta) => run.send({ type: 'delta', ...place, ...delta }));
    bubble.open();
    await speak(voice, (retry) => sectionPrompt(briefing, section, retry), bubble);
    const written = bubble.close();
    run.say({ ...place, ...written, answers: null, section: section.name });
    return { ...section, ...written };
  });
  await Promise.allSettled(readings);
  return Promise.all(readings);
}

async function writeSummary(voice: Voice, briefing: ReportBriefing, readings: Reading[]) {
  const lines = new Map<string, CitedText>();
  const add = (sentence: CitedText) =>
    lines.set(sentence.text.trim(), withoutLeadingSpace({ ...sentence, text: sentence.text.trimEnd() }));
  let wanted = SUMMARY_LINES;
  await speak(
    voice,
    (retry) => summaryPrompt(briefing, readings, retry),
    {
      onSentence: add,
      onRestart() {
        lines.clear();
        wanted--;
      },
    },
    () => lines.size >= wanted,
  );
  // One stubborn line fails no report: the last section opens with its weightiest risk or factor.
  for (const reading of readings.slice(-1)) add(sentencesOf(reading)[0]);
  if (lines.size < SUMMARY_LINES) throw new UnusableReply('The summary was cut short');
  return [...lines.values()].slice(0, SUMMARY_LINES);
}

/** Says each section and returns the summary. It knows nothing of storage or HTTP. */
export async function writeReport(model: Model, briefing: ReportBriefing, run: Run<RunEvent>) {
  const voice = { model, gate: reportGate(briefing), tally: run.tally, signal: run.signal };
  return writeSummary(voice, briefing, await writeSections(voice, briefing, run));
}
