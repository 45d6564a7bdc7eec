import { hash } from '../learned/feature';
import { tokenize } from '../text/tokens';
import { vocabulary } from '../text/vocabulary';
import { wordClasses, type WordClass } from './word-classes';

const findClasses = vocabulary(Object.entries(wordClasses));

/** The first that fits the end of a Korean sentence is its mood. */
const koreanMoods = Object.entries({
  question: /\?$/,
  command: /(?:[^계이]세요|십시오|시죠|시다|[해하어아여려텨]라|[하가리티두]자)\W*$/,
  past: /[했었았였졌왔됐렸났셨갔줬](?:어요|습니다|죠|네요|다|군요|거든요)\W*$/,
  intent: /(?:겠어요|겠습니다|게요)\W*$/,
  ongoing: /[고어아져려] ?(?:있|계)[가-힣]{1,3}\W*$/,
  naming: /(?:이에요|예요|입니다|이죠)\W*$/,
});

const opener = /^(?:(?:so|and|but|then|just|now|please|simply|maybe|always|never|do not|don't|\w+ly),? )+/;
/** An English order opens with a bare verb, which shows by the object or particle after it. */
const order =
  /^(?!(?:\w+(?:ing|ed|[^s]s)|i|you|we|it|they|that|what|how|why|if|when|while|once|until|for|with|without|in|on|at|to|of|by|from|over|under|after|before|above|below|against|despite|given|even|only|all|both|half|not|are|were|have|do|did|can|could|would|will|should|though|although|because|since|whether|yet|like|unlike) )[a-z]+ (?:the|an?|your\w*|some|it|this|them|these|half|every\w*|in|out|on|off|up|away|back|into)\b/;

function moodOf(text: string, isKorean: boolean) {
  if (isKorean) return koreanMoods.find(([, ending]) => ending.test(text.slice(-8)))?.[0] ?? 'statement';
  return text.endsWith('?') ? 'question' : order.test(text.replace(opener, '')) ? 'command' : 'statement';
}

/** A folded sentence as both advice models read it: hashed words, some of them of a class, and a mood. */
export function readWording(text: string) {
  const isKorean = /[가-힣]/.test(text);
  const classed = findClasses(text).map(({ start, end, meanings: [name] }) => {
    const stem = text.slice(start, end);
    return { start, end, stem, shape: name + (stem.endsWith('ing') ? 'ing' : ''), name: name as WordClass };
  });
  return {
    text,
    isKorean,
    words: tokenize(text, classed).map(({ stem, shape, name }) => ({
      stem: hash(stem, 2),
      shape: hash(shape),
      name,
    })),
    mood: hash(moodOf(text, isKorean)),
    // The main verb ends a Korean sentence and opens an English order.
    verbSide: hash((isKorean ? /[가-힣]{1,3}(?=[^가-힣]*$)/ : /[a-z']+/).exec(text)?.[0] ?? '', 4),
  };
}

export type Wording = ReturnType<typeof readWording>;

/** What stands before the first word and after the last. */
export const edge = { stem: hash('edge', 2), shape: hash('edge') };
