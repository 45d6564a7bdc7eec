import type { Language } from '@wontak/contracts/common';
import { eraser, matcher } from '../text/phrases';
import { english } from './english';
import type { AdviceGrammar } from './grammar';
import { korean } from './korean';

function detector(grammar: AdviceGrammar) {
  const withoutDescription = eraser(grammar.description);
  const withoutHarmlessUrging = eraser(grammar.harmlessUrging);
  // V8 stops optimising a pattern that grows too large, so each rule is compiled alone.
  const advice = grammar.advice.map((rule) => matcher([rule]));
  const urging = grammar.urging.map((rule) => matcher([rule]));
  const bareTrade = matcher(grammar.bareTrade);
  const reporting = matcher(grammar.reporting);
  const urges = (text: string) => urging.some((rule) => rule.test(text));

  return (sentence: string) => {
    const claim = withoutDescription(sentence);
    return (
      advice.some((rule) => rule.test(claim)) ||
      (bareTrade.test(claim) && !reporting.test(sentence)) ||
      (urges(claim) && urges(withoutHarmlessUrging(claim)))
    );
  };
}

const detectors = { ko: detector(korean), en: detector(english) };
const traces = { ko: /[가-힣]/, en: /[a-z]{2} [a-z]{2}/ };

/** Whether a folded sentence urges a trade, sets a target or stop price, or promises a return. */
export function isAdvice(sentence: string, language: Language) {
  const other = language === 'ko' ? 'en' : 'ko';
  return detectors[language](sentence) || (traces[other].test(sentence) && detectors[other](sentence));
}
