import type { FactSheet } from '@wontak/contracts/facts';
import type { PromptMessage } from '../../../integrations/model/model';
import type { Briefing } from './briefing';
import { joinLines } from './quote';
import { readerPart } from './reader-part';
import { languageReminder, rulesPart } from './rules';
import { sheetPart } from './sheet-part';

const written = new WeakMap<Briefing<FactSheet>, string>();

function sharedPart(briefing: Briefing<FactSheet>) {
  const { sheet, language } = briefing;
  const text =
    written.get(briefing) ??
    joinLines([rulesPart(language), sheetPart(sheet, language), readerPart(briefing)], '\n\n');
  written.set(briefing, text);
  return text;
}

/** Every prompt. The shared part comes first and never varies in a conversation, so a provider can cache it. */
export const promptMessages = (briefing: Briefing<FactSheet>, ...taskParts: string[]): PromptMessage[] => [
  { role: 'system', content: sharedPart(briefing) },
  { role: 'user', content: joinLines([...taskParts, languageReminder[briefing.language]], '\n\n') },
];
