import type { Phrases } from '../text/phrases';

/** How advice sounds in one language. The lists apply in this order. */
export interface AdviceGrammar {
  /** Trading words that advise nothing: what others did, terms of art, refusals to advise. Set aside first. */
  description: Phrases;
  /** Advice by its words: a trade with approval or obligation, a target, a promise. */
  advice: Phrases;
  /** A trade that is merely mentioned is taken to be the reader's, and so to be advice… */
  bareTrade: Phrases;
  /** …unless the sentence shows that it is somebody else's, is past, or is only being talked about. */
  reporting: Phrases;
  /** Urging the reader only to look, think or ask. Set aside next. */
  harmlessUrging: Phrases;
  /** Advice by its mood: whatever else the reader is urged to do, in words that no list foresaw. */
  urging: Phrases;
}
