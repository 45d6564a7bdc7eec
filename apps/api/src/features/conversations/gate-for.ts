import type { Condition } from '@wontak/contracts/conditions';
import type { FactSheet } from '@wontak/contracts/facts';
import { createGate } from './gate/gate';
import type { Briefing } from './prompts/briefing';

/** The user's own figures are those of their questions and of their notes on this stock. */
export function gateFor(
  { sheet, language, portfolio, prechat }: Briefing<FactSheet>,
  conditions?: Condition[],
) {
  const questions = prechat.filter(({ speaker }) => speaker === 'user').map(({ text }) => text);
  const notes = portfolio.positions.find(({ symbol }) => symbol === sheet.stock?.symbol)?.notes ?? [];
  return createGate({ sheet, language, userTexts: [...notes, ...questions], conditions });
}
