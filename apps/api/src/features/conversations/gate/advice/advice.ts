import { score, type Question } from '../learned/score';
import type { Weights } from '../learned/weights';
import { isBlunt } from './blunt';
import { sentenceFeatures } from './sentence-features';
import { triggerFeatures } from './trigger-features';
import { readWording, type Wording } from './wording';

/** The two models' log-odds of advice, added, at which a sentence is withheld. Chosen on batches left out of training. */
const THRESHOLD = -2;
/** Most sentences fall below this when taken whole, and their triggers are not read. */
const BEYOND_SUSPICION = -8;

/** In "To decide whether to sell, look at the debt", only the second half can advise. */
const restatedQuestion =
  /^(?:to (?:decide|determine|assess|judge)|(?:when|before|in) deciding) (?:whether|if|how|where|when|what|the) [^,;:]{1,90}, /;

export const askIfAdvice = (wording: Wording): Question<boolean> => ({
  answers: [true, false],
  clues: [{ features: sentenceFeatures(wording), bearing: (advises) => (advises ? 'advice' : undefined) }],
});

/** Each trigger is judged alone, so that a long run of evidence cannot drown it. The first answer is that none advises. */
export function askWhatAdvises(wording: Wording): Question<unknown> {
  const triggers = triggerFeatures(wording);
  return {
    answers: [undefined, ...triggers],
    clues: triggers.map((features) => ({
      features,
      bearing: (answer) => (answer === features ? 'trigger' : undefined),
    })),
  };
}

/** Whether a folded sentence urges a trade, sets a target or stop price, or promises a return. */
export function isAdvice(sentence: string, weights: Weights) {
  if (isBlunt(sentence)) return true;
  const wording = readWording(sentence.replace(restatedQuestion, ''));
  const [ofSentence = 0] = score(askIfAdvice(wording), weights);
  if (ofSentence < BEYOND_SUSPICION) return false;
  const [, ...ofTriggers] = score(askWhatAdvises(wording), weights);
  return ofSentence + Math.log(ofTriggers.reduce((sum, odds) => sum + Math.exp(odds), 0)) > THRESHOLD;
}
