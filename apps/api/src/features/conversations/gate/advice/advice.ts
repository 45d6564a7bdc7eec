import { score, type Question, type Weights } from '../learned/score';
import { matcher } from '../text/phrases';
import { adviceFeatures } from './features';

/** The log-odds of advice at which a sentence is withheld. */
const THRESHOLD = -0.2;
/** A clause is read without its context, so it must be plainer. */
const CLAUSE_THRESHOLD = 2;
/** Most sentences fall below this, and their clauses are not read again. */
const BEYOND_SUSPICION = -4;

/** These are withheld whatever else the sentence says. */
const blunt = matcher([
  '{매수|매도|손절|익절|청산|처분|보유|홀딩} 하{세요|십시오}!{?}|<{사|파|담으}{세요|십시오}!{?}',
  '{매수|매도}{를|} {추천|권}{해요|합니다|드려요|드립니다|$}|{목표|손절} {가|주가}는 #',
  '^{buy|sell} {now|it|this|the|some|more|half|your|before}>|{^|, |so }you {should|must} {buy|sell|hold|trim}>',
  '{i|we} {recommend|suggest|advise} {buying|selling|holding|trimming}|{my|our} {price target|target price} is',
]);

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
export function isAdvice(sentence: string, weights: Weights) {
  const oddsOf = (passage: string) => score(askIfAdvice(passage), weights)[0] ?? 0;
  const odds = oddsOf(sentence);
  if (odds > ((globalThis as any).T ?? THRESHOLD) || blunt.test(sentence)) return true;
  return odds > BEYOND_SUSPICION && clausesOf(sentence).some((clause) => oddsOf(clause) > CLAUSE_THRESHOLD);
}
