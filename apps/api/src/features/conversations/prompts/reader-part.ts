import type { FactSheet } from '@wontak/contracts/facts';
import { limits } from '@wontak/contracts/limits';
import type { Position } from '@wontak/contracts/portfolio-snapshot';
import { OTHER_HOLDINGS_NOTED } from '@wontak/rules/personal-sentences';
import { latestQuestion, type Briefing } from './briefing';
import { joinLines, quote, section, within } from './quote';

/** From this share of total assets, in percent, a position's size must be discussed. */
export const CONCENTRATED_WEIGHT = 25;

/** In characters. Together they keep a prompt the same size however much the reader has written. */
const budget = { note: 500, ownNotes: 1600, otherNote: 150, otherNotes: 900, message: 400, chat: 2000 };

const ownPosition = ({ sheet, portfolio }: Briefing<FactSheet>) =>
  portfolio.positions.find((position) => position.symbol === sheet.stock?.symbol);

export const isConcentrated = (briefing: Briefing<FactSheet>) =>
  (ownPosition(briefing)?.weight ?? 0) >= CONCENTRATED_WEIGHT;

function standing(briefing: Briefing<FactSheet>, own: Position | undefined) {
  if (isConcentrated(briefing))
    return "Position: concentrated. This stock is a large share of the reader's assets, and that must be raised.";
  if (own) return 'Position: held. What is known of its size and result is in <facts>.';
  return briefing.portfolio.positions.length
    ? 'Position: none. The reader holds other stocks but not this one. Do not speak as if they did.'
    : 'Position: none. The reader has registered no holdings. Assume no position, cost or profit.';
}

export function readerPart(briefing: Briefing<FactSheet>) {
  const own = ownPosition(briefing);
  const ownNotes = (own?.notes ?? []).map((note) => `Note on this stock: ${quote(note, budget.note)}`);
  const otherNotes = briefing.portfolio.positions
    .filter((position) => position !== own && position.notes.length)
    .slice(0, OTHER_HOLDINGS_NOTED)
    .map(({ name, notes }) => `Note on ${quote(name, 40)}: ${quote(notes.join(' / '), budget.otherNote)}`);

  const question = latestQuestion(briefing);
  const newestFirst = briefing.prechat
    .slice(-20)
    .map((message) =>
      message === question
        ? 'user: (see <question>)'
        : `${message.speaker}: ${quote(message.text, budget.message)}`,
    )
    .reverse();

  return joinLines(
    [
      section('reader', [
        briefing.sheet.stock && standing(briefing, own),
        ...within(budget.ownNotes, ownNotes),
        ...within(budget.otherNotes, otherNotes),
      ]),
      section('chat', within(budget.chat, newestFirst).reverse()),
      section('question', [question && quote(question.text, limits.messageCharacters)]),
    ],
    '\n\n',
  );
}
