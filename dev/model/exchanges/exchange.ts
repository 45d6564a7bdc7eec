import type { Wording } from '../wording';

/** The argument over one claim, through rounds 2 and 3. `{who}` is the colleague spoken to. */
export interface Exchange {
  /** The claim as a noun phrase, for a colleague who agrees with it. */
  gist: Wording;
  /** What a colleague with evidence to the contrary says. */
  objection: Wording;
  /** Asked by either kind of colleague. */
  question: Wording;
  /** The claim's author answers that question. */
  concession: Wording;
}
