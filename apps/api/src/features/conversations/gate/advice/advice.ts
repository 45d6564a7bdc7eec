import type { Language } from '@wontak/contracts/common';
import { eraser, matcher, type Phrases } from '../text/phrases';
import { english } from './english';
import { WEIGHT_OF_ADVICE, type AdviceGrammar, type Sign } from './grammar';
import { korean } from './korean';

/** V8 stops optimising a pattern that grows too large, so each rule is compiled alone. */
function anyRule(rules: Phrases) {
  const patterns = rules.map((rule) => matcher([rule]));
  return (text: string) => patterns.some((pattern) => pattern.test(text));
}

function scale(signs: Sign[]) {
  const patterns = signs.map(({ weight, words }) => ({ weight, pattern: matcher(words) }));
  return (text: string) =>
    patterns.reduce((sum, { weight, pattern }) => sum + (pattern.test(text) ? weight : 0), 0);
}

function detector(grammar: AdviceGrammar) {
  const withoutDescription = eraser(grammar.description);
  const withoutHarmlessUrging = eraser(grammar.harmlessUrging);
  const advises = anyRule(grammar.advice);
  const urges = anyRule(grammar.urging);
  const weighEssentials = scale(grammar.signs.filter((sign) => sign.essential));
  const weighTheRest = scale(grammar.signs.filter((sign) => !sign.essential));

  function soundsLikeAdvice(text: string) {
    if (urges(text)) return true;
    const weight = weighEssentials(text);
    return weight > 0 && weight + weighTheRest(text) >= WEIGHT_OF_ADVICE;
  }

  return (sentence: string) => {
    const claim = withoutDescription(sentence);
    // Few sentences sound like advice at all, so the harmless ones among them are sought only then.
    return advises(claim) || (soundsLikeAdvice(claim) && soundsLikeAdvice(withoutHarmlessUrging(claim)));
  };
}

const detectors = { ko: detector(korean), en: detector(english) };
const traces = { ko: /[가-힣]/, en: /[a-z]{2} [a-z]{2}/ };

/** Whether a folded sentence urges a trade, sets a target or stop price, or promises a return. */
export function isAdvice(sentence: string, language: Language) {
  const other = language === 'ko' ? 'en' : 'ko';
  return detectors[language](sentence) || (traces[other].test(sentence) && detectors[other](sentence));
}
