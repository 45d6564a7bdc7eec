import type { Language } from '@wontak/contracts/common';
import type { Operator } from '@wontak/contracts/operator';

type Words = Record<Language, string>;

export interface LegalDocument {
  /** The day of its last change. */
  revised: string;
  sections: { heading: Words; points: Words[] }[];
  /** Which of the operator's details close it. */
  details: (keyof Operator)[];
}
