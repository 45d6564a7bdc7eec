import type { Citation } from '@wontak/contracts/citations';
import type { Language } from '@wontak/contracts/common';
import type { Condition } from '@wontak/contracts/conditions';
import type { FactSheet } from '@wontak/contracts/facts';
import { isAdvice } from './advice/advice';
import { createFigureCheck } from './figures/check-figures';
import { withoutLegalForm } from './figures/proper-names';
import { languageOf } from './language';
import type { Weights } from './learned/weights';
import { fold } from './text/fold';
import { ownerOfFact } from './words/metric-names';

export type Reason = 'figure' | 'advice' | 'language';

export interface Evidence {
  sheet: FactSheet;
  language: Language;
  /** Notes and pre-chat messages, whose figures may be repeated as the user's. */
  userTexts: string[];
  conditions?: Condition[];
}

const isPresent = (name?: string | null): name is string => Boolean(name);

export const stockNamesOn = ({ stock, facts }: FactSheet) =>
  facts
    .filter((fact) => fact.subject && ownerOfFact(fact) === fact.subject)
    .flatMap(({ subject, englishSubject }) => [subject, englishSubject])
    .concat(stock?.name, stock?.englishName ?? undefined)
    .filter(isPresent)
    .map(withoutLegalForm)
    .sort((a, b) => b.length - a.length);

/** Best Buy and Target advise nothing. */
export const withoutNames = (sentence: string, stockNames: string[]) =>
  fold(stockNames.reduce((text, name) => text.replaceAll(name, 'it'), sentence));

/** Gives a sentence's citations, or the reason to withhold it. */
export function createJudge({ sheet, language, userTexts, conditions = [] }: Evidence, weights: Weights) {
  const checkFigures = createFigureCheck(sheet, userTexts, conditions, weights);
  const { stock, facts, headlines } = sheet;
  const stockNames = stockNamesOn(sheet);
  const untranslated = [
    ...headlines.flatMap(({ title, outlet }) => [title, outlet]),
    ...facts.map(({ subject }) => subject),
    ...stockNames,
    stock?.sector,
  ].filter(isPresent);

  return (sentence: string, isFirst: boolean): Citation[] | Reason => {
    const written = languageOf(sentence, untranslated);
    // "RSI 58.4." may follow a sentence in the right language, but must not be all that is left of a reply.
    if (written !== language && (written !== 'either' || isFirst)) return 'language';
    if (isAdvice(withoutNames(sentence, stockNames), weights)) return 'advice';
    return checkFigures(fold(sentence)) ?? 'figure';
  };
}
