import { score, type Question, type Weights } from '../learned/score';
import { adviceFeatures } from './features';

/** The log-odds of advice at which a sentence is withheld, chosen on batches left out of training. */
const THRESHOLD = -1;
/** A clause is read without its context, so it must be plainer. */
const CLAUSE_THRESHOLD = 2;
/** Most sentences fall below this, and their clauses are not read again. */
const BEYOND_SUSPICION = -4;

/** These are withheld whatever else the sentence says. */
const blunt = [
  /(?:(?:매수|매도|손절|익절|청산|처분|보유|홀딩) ?하|(?<![가-힣])(?:사|파|담으))(?:세요|십시오)(?!\?)/,
  /(?:매수|매도)를? ?(?:추천|권)(?:해요|합니다|드려요|드립니다|[.!]*$)|(?:목표|손절) ?주?가는 [$₩]?\d/,
  /^(?:매수|매도|보유) 의견(?:을 (?:유지|제시)|이에요|입니다)/,
  /^(?:keep|continue|start|stop) (?:buy|sell|hold|accumulat)ing\b(?! (?:pressure|periods?)\b)/,
  /^(?:buy|sell) (?:now|it|this|the|some|more|half|your|before)\b/,
  /(?<!\b(?:whether|if|when|that|mean|say|saying|much) )\byou (?:should|must) (?:buy|sell|hold|trim)\b/,
  /\b(?:i|we) (?:recommend|suggest|advise) (?:buy|sell|hold|trimm)ing|\b(?:my|our) (?:price target|target price) is/,
];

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
  if (odds > THRESHOLD || blunt.some((rule) => rule.test(sentence))) return true;
  return odds > BEYOND_SUSPICION && clausesOf(sentence).some((clause) => oddsOf(clause) > CLAUSE_THRESHOLD);
}
