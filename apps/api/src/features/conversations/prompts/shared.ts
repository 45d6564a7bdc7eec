import type { FactSheet } from '@wontak/contracts/facts';
import type { PromptMessage } from '../../../integrations/model/model';
import { oncePer } from '../../../lib/memoize';
import type { Briefing } from './briefing';
import { joinLines } from './quote';
import { readerPart } from './reader-part';
import { languageReminder, rulesPart } from './rules';
import { sheetPart } from './sheet-part';

const sharedPart = oncePer((briefing: Briefing<FactSheet>) => {
  const { sheet, language } = briefing;
  return joinLines([rulesPart(language), sheetPart(sheet, language), readerPart(briefing)], '\n\n');
});

/** Every prompt. The shared part comes first and never varies in a conversation, so a provider can cache it. */
export const promptMessages = (briefing: Briefing<FactSheet>, ...taskParts: string[]): PromptMessage[] => [
  { role: 'system', content: sharedPart(briefing) },
  { role: 'user', content: joinLines([...taskParts, languageReminder[briefing.language]], '\n\n') },
];
