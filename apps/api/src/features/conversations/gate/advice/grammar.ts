import type { Phrases } from '../text/phrases';

/** How advice sounds in one language. The lists apply in this order. */
export interface AdviceGrammar {
  /** Trading words that advise nothing: what others did, terms of art, refusals to advise. Set aside first. */
  description: Phrases;
  /** Advice by its words: a trade with approval or obligation, a target, a promise. */
  advice: Phrases;
  /** Urging the reader only to look, think or ask. Set aside next. */
  harmlessUrging: Phrases;
  /** Advice by its mood: whatever else the reader is urged to do, in words that no list foresaw. */
  urging: Phrases;
  /** Advice by the weight of signs, for hints and figures of speech that fit no pattern. */
  signs: Sign[];
}

/** Something in a sentence that counts, once, for or against its being advice. */
export interface Sign {
  shows: string;
  weight: number;
  /** Advice is about an act or a gain, so one such sign must be there before the others count. */
  essential?: true;
  words: Phrases;
}

/** A trade that nothing explains is enough; so are an everyday verb, approval and a time to act. */
export const WEIGHT_OF_ADVICE = 6;
