import { score, type Question, type Weights } from '../learned/score';
import { isBlunt } from './blunt';
import { adviceFeatures } from './features';

/** The log-odds of advice at which a sentence is withheld, chosen on batches left out of training. */
const THRESHOLD = -1;
/** A clause is read without its context, so it must be plainer. */
const CLAUSE_THRESHOLD = 0.5;
/** Most sentences fall below this, and their clauses are not read again. */
const BEYOND_SUSPICION = -6;

/** In "To decide whether to sell, look at the debt", only the second half can advise. */
const restatedQuestion =
  /^(?:to (?:decide|determine|assess|judge)|(?:when|before|in) deciding) (?:whether|if|how|where|when|what|the) [^,;:]{1,90}, /;

const clauseBreak =
  /[;:—] ?|, (?:so |but |and )?| (?:so|but) |(?<=지만|으니|[하이되]니|니까|므로|만큼|는데|인데|라서) /;

/** These are judged alone too, so that a long run of evidence cannot drown a short piece of advice. */
export function clausesOf(sentence: string) {
  const clauses = sentence.split(clauseBreak);
  if (clauses.length === 1) return [];
  // Only the last clause of a Korean sentence has a mood.
  return clauses.slice(/[가-힣]/.test(sentence) ? -1 : 0).filter((clause) => /\S \S|[가-힣]{3}/.test(clause));
}

export const askIfAdvice = (passage: string): Question<boolean> => ({
  answers: [true, false],
  clues: [{ features: adviceFeatures(passage), bearing: (advises) => (advises ? 'advice' : undefined) }],
});

/** Whether a folded sentence urges a trade, sets a target or stop price, or promises a return. */
export function isAdvice(whole: string, weights: Weights) {
  const sentence = whole.replace(restatedQuestion, '');
  const oddsOf = (passage: string) => score(askIfAdvice(passage), weights)[0] ?? 0;
  const odds = oddsOf(sentence);
  if (odds > THRESHOLD || isBlunt(whole)) return true;
  return odds > BEYOND_SUSPICION && clausesOf(sentence).some((clause) => oddsOf(clause) > CLAUSE_THRESHOLD);
}
