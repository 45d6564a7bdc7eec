import type { FactSheet } from '@wontak/contracts/facts';
import type { Finding, NamedStock, Outline } from '@wontak/contracts/reports';
import type { Briefing } from '../conversations/prompts/briefing';

export type ReportSheet = FactSheet & { outline: Outline };
export type ReportBriefing = Briefing<ReportSheet>;

/** A fact's label has to hold its subject whole in a prompt, or the gate would not know the name again. */
const SUBJECT_LENGTH = 55;

export const named = ({ symbol, name, englishName }: NamedStock): NamedStock => ({
  symbol,
  name,
  englishName,
});

/** Makes a fact a peer's or a holding's. */
export const ofStock = ({ symbol, name, englishName }: NamedStock) => ({
  suffix: symbol,
  subject: name.slice(0, SUBJECT_LENGTH).trim(),
  englishSubject: (englishName ?? name).slice(0, SUBJECT_LENGTH).trim(),
});

/** The first finding whose floor the value reaches. There is none for a figure that is missing. */
export const graded = (value: number | undefined, ...steps: [floor: number, finding: Finding][]) =>
  steps.find(([floor]) => value !== undefined && value >= floor)?.[1] ?? null;
