import type { CitedText } from '@wontak/contracts/citations';
import { SUMMARY_LINES, type ReportSection, type SectionName } from '@wontak/contracts/reports';
import { judgmentWords } from '@wontak/rules/cast';
import { conditionInWords } from '@wontak/rules/conditions';
import { formatPercent } from '@wontak/rules/format-number';
import { findingWords, sectionWords } from '@wontak/rules/reports';
import { stockName } from '@wontak/rules/stock-name';
import type { Prompt } from '../../integrations/model/model';
import { joinLines, quote, section } from '../conversations/prompts/quote';
import { secondTry, speechTokens } from '../conversations/prompts/rules';
import { promptMessages } from '../conversations/prompts/shared';
import type { ReportBriefing } from './report-sheet';

/** In characters. */
const budget = { name: 80, note: 300, condition: 100, reading: 700 };

const author = 'You are writing a short report for the reader, alone. Name no analyst, and do not chat.';

const briefs: Record<SectionName, string> = {
  earnings:
    'Say which way revenue and operating profit are going, whether sales or the margin explains it, and how ' +
    'the newest quarter compares with the full year.',
  valuation:
    "Set PER and PBR against the peers' medians, say what that price assumes given the earnings, and place " +
    'the price in its 52-week range.',
  performance:
    'Say how the price has moved over the short and the long run, and place it in its 52-week range.',
  peers:
    "A fact with a company in brackets is that peer's. Say where the stock stands among them in margin, growth " +
    "and PER, and name the one or two that make the most telling comparison. Put a peer's name before its figure.",
  risks:
    'Name the two or three largest risks, exchange flags first, then swings, debt and currency. If the reader ' +
    'holds the stock, say what a fall would do to their account.',
  concentration:
    "Say how far the account depends on its largest holdings. Put a holding's name before its figure.",
  sectors:
    "Say which sectors the account leans on, and what moves together. Put a sector's name before its figure.",
  currency: 'Say how much moves with the dollar, and what the assumed move would do to total assets.',
  cash: 'Say what the cash share does for the account when prices fall, and when they rise.',
  factors:
    'Give up to four factors to consider, a sentence each and the weightiest first, with no introduction. Draw on <judgments> and <notes>: say ' +
    'what to look at, never what to do. With neither, say which holding most needs a stated reason.',
};

/** Only the section on factors sees these. */
function watchedPart({ sheet: { outline }, language }: ReportBriefing) {
  if (outline.kind !== 'portfolio') return [];
  const judgments = outline.judgments.flatMap(({ stock, judgment, conditions }) =>
    conditions.map((condition) =>
      joinLines(
        [
          `- ${quote(stockName(stock, language), budget.name)} was judged "${judgmentWords[judgment][language]}"`,
          `wrong if ${quote(conditionInWords(condition, language), budget.condition)}`,
          condition.state === 'met' ? 'which has happened' : 'which is being watched',
          condition.assetImpact !== null &&
            `and would move total assets by ${formatPercent(condition.assetImpact, { signed: true })}`,
        ],
        ', ',
      ),
    ),
  );
  const notes = outline.notes.map(
    ({ stock, text }) => `- ${quote(stockName(stock, language), budget.name)}: ${quote(text, budget.note)}`,
  );
  return [section('judgments', judgments), section('notes', notes)];
}

export function sectionPrompt(
  briefing: ReportBriefing,
  { name, finding }: ReportSection,
  retry = false,
): Prompt {
  const { sheet, language } = briefing;
  const others = sheet.outline.sections.filter((other) => other.name !== name);
  const task = [
    author,
    `Write the section "${sectionWords[name].en}". ${briefs[name]}`,
    `Leave these to their own sections: ${others.map((other) => sectionWords[other.name].en).join(', ')}.`,
    finding &&
      `The reader sees it marked "${findingWords[finding][language]}", above a chart of its figures.`,
    name !== 'factors' &&
      'Write three or four sentences in one paragraph, with at most five figures. The first is the point of ' +
        'the section, short and without a figure.',
    retry && secondTry,
  ];
  return {
    messages: promptMessages(
      briefing,
      ...(name === 'factors' ? watchedPart(briefing) : []),
      section('task', task, { kind: 'section', section: name, finding }),
    ),
    maxTokens: speechTokens[language],
  };
}

export type Reading = ReportSection & CitedText;

export function summaryPrompt(briefing: ReportBriefing, readings: Reading[], retry = false): Prompt {
  const report = readings.map(
    ({ name, finding, text }) => `- ${name}${finding ? ` (${finding})` : ''}: ${quote(text, budget.reading)}`,
  );
  const task = [
    author,
    `Sum up <report> in exactly ${SUMMARY_LINES} short sentences, each of which stands alone and has at most one ` +
      'figure. The first gives the whole picture, the second the fact that matters most, and the third the ' +
      'factor to consider next. Copy no sentence from <report>.',
    retry && secondTry,
  ];
  return {
    messages: promptMessages(briefing, section('report', report), section('task', task, { kind: 'summary' })),
    maxTokens: speechTokens[briefing.language],
  };
}
