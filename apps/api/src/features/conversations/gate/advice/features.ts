import { both, hash, type Feature } from '../learned/feature';
import { tokenize, type Token } from '../text/tokens';
import { vocabulary } from '../text/vocabulary';
import { wordClasses } from './word-classes';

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

/** Korean spacing and endings vary, so its words are met as runs of two and three syllables. */
function addSyllables(text: string, features: Feature[]) {
  const letters = `${text.replace(/[^가-힣]+/g, ' ').trim()}$`;
  for (let at = 0; at < letters.length - 1; at++) {
    const pair = both(letters.charCodeAt(at), letters.charCodeAt(at + 1));
    features.push(pair);
    if (at > 0) features.push(both(pair, letters.charCodeAt(at - 1)));
  }
  features.push(hash(letters.slice(-4)), hash(letters.slice(-6)));
}

const RUN = 5;

/** Runs of letters reach across spaces, and so catch set phrases and the parts that related words share. */
function addLetters(text: string, features: Feature[]) {
  const letters = ` ${text} `.replace(/[^a-z']+/g, ' ');
  for (let start = 0; start + RUN <= letters.length; start++) {
    let run = RUN;
    for (let at = start; at < start + RUN; at++) run = both(run, letters.charCodeAt(at));
    features.push(run);
  }
}

/** "Is the better choice" advises when the sentence is about a trade or about nothing else. */
function addSubjectMatter(names: string[], features: Feature[]) {
  const mentions = (...wanted: (keyof typeof wordClasses)[]) =>
    Number(wanted.some((name) => names.includes(name)));
  const [others, thinking] = [mentions('OTHERS'), mentions('THOUGHT', 'TALK', 'DEFINITION')];
  const evidence = mentions('EVIDENCE', 'TERM');
  const doers = hash(`doers ${mentions('TRADE', 'ACT', 'TARGET')}${others}${thinking}`);
  const otherMatter = hash(`other matter ${others || thinking || evidence}`);
  features.push(both(both(doers, evidence), mentions('HOLDING')));
  for (const name of new Set(names)) features.push(hash(name, doers), hash(name, otherMatter));
}

const EDGE = hash('edge');
const NEAR_ACT = hash('near an act');

function addWords(tokens: Token[], features: Feature[]) {
  const words = tokens.map(({ stem, shape }) => ({ stem: hash(stem, 2), shape: hash(shape) }));
  const edge = { stem: EDGE, shape: EDGE };
  let [last, lastShapes] = [edge, EDGE];
  for (const word of [...words, edge]) {
    const shapes = both(last.shape, word.shape);
    features.push(word.stem, both(last.stem, word.stem), shapes, both(lastShapes, word.shape));
    last = word;
    lastShapes = shapes;
  }

  // Whether a trade is urged or only reported shows in the words nearest to it.
  tokens.forEach(({ shape }, at) => {
    if (!/^(?:TRADE|ACT|TARGET)/.test(shape)) return;
    const act = hash(shape.slice(0, 3), NEAR_ACT);
    for (const word of words.slice(Math.max(0, at - 3), at))
      features.push(both(word.shape, act), both(word.stem, NEAR_ACT));
    for (const word of words.slice(at + 1, at + 5))
      features.push(both(act, word.shape), both(NEAR_ACT, word.stem));
  });
}

/** What the classifier sees of a folded text: its words, their classes, its mood, and how these combine. */
export function adviceFeatures(text: string) {
  const isKorean = /[가-힣]/.test(text);
  const found = findClasses(text).map(({ start, end, meanings: [name = ''] }) => {
    const stem = text.slice(start, end);
    return { start, end, stem, shape: stem.endsWith('ing') ? `${name}ing` : name, name };
  });
  const mood = hash(moodOf(text, isKorean));
  const features = [mood, hash(isKorean ? 'Korean' : 'English')];
  addWords(tokenize(text, found), features);
  (isKorean ? addSyllables : addLetters)(text, features);
  const names = found.map(({ name }) => name);
  addSubjectMatter(names, features);

  const classes = names.map((name) => hash(name, 3));
  // The main verb ends a Korean sentence and opens an English order.
  const verbSide = hash((isKorean ? /[가-힣]{1,3}(?=[^가-힣]*$)/ : /[a-z']+/).exec(text)?.[0] ?? '', 4);
  features.push(both(hash('main', mood), classes.at(isKorean ? -1 : 0) ?? EDGE));
  classes.forEach((name, at) => features.push(both(both(classes[at - 1] ?? EDGE, EDGE), name)));
  [...new Set(classes)].forEach((name, at, distinct) => {
    features.push(name, both(mood, name), both(verbSide, name));
    for (const other of distinct.slice(0, at))
      features.push(both(Math.min(name, other), Math.max(name, other)));
  });
  // A long sentence repeats its plain words, and they would drown the few that matter.
  return [...new Set(features)];
}
