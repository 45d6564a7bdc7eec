import { both, hash, type Feature } from '../learned/feature';
import type { WordClass } from './word-classes';
import { edge, type Wording } from './wording';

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
function addSubjectMatter(names: WordClass[], features: Feature[]) {
  const mentions = (...wanted: WordClass[]) => Number(wanted.some((name) => names.includes(name)));
  const [others, thinking] = [mentions('OTHERS'), mentions('THOUGHT', 'TALK', 'DEFINITION')];
  const evidence = mentions('EVIDENCE', 'TERM');
  const doers = hash(`doers ${mentions('TRADE', 'ACT', 'TARGET')}${others}${thinking}`);
  const otherMatter = hash(`other matter ${others || thinking || evidence}`);
  features.push(both(both(doers, evidence), mentions('HOLDING')));
  for (const name of new Set(names)) features.push(hash(name, doers), hash(name, otherMatter));
}

const NEAR_ACT = hash('near an act');

function addWords({ words }: Wording, features: Feature[]) {
  let [last, lastShapes] = [edge, edge.shape];
  for (const word of [...words, edge]) {
    const shapes = both(last.shape, word.shape);
    features.push(word.stem, both(last.stem, word.stem), shapes, both(lastShapes, word.shape));
    last = word;
    lastShapes = shapes;
  }

  // Whether a trade is urged or only reported shows in the words nearest to it.
  words.forEach(({ name }, at) => {
    if (name !== 'TRADE' && name !== 'ACT' && name !== 'TARGET') return;
    const act = hash(name, NEAR_ACT);
    for (const word of words.slice(Math.max(0, at - 3), at))
      features.push(both(word.shape, act), both(word.stem, NEAR_ACT));
    for (const word of words.slice(at + 1, at + 5))
      features.push(both(act, word.shape), both(NEAR_ACT, word.stem));
  });
}

/** A sentence taken whole: its words, their classes, its mood, and how these combine. */
export function sentenceFeatures(wording: Wording) {
  const { text, isKorean, words, mood, verbSide } = wording;
  const features = [mood, hash(isKorean ? 'Korean' : 'English')];
  addWords(wording, features);
  (isKorean ? addSyllables : addLetters)(text, features);
  const names = words.map(({ name }) => name).filter((name) => !!name);
  addSubjectMatter(names, features);

  const classes = names.map((name) => hash(name, 3));
  features.push(both(hash('main', mood), classes.at(isKorean ? -1 : 0) ?? edge.shape));
  classes.forEach((name, at) => features.push(both(both(classes[at - 1] ?? edge.shape, edge.shape), name)));
  [...new Set(classes)].forEach((name, at, distinct) => {
    features.push(name, both(mood, name), both(verbSide, name));
    for (const other of distinct.slice(0, at))
      features.push(both(Math.min(name, other), Math.max(name, other)));
  });
  // A long sentence repeats its plain words, and they would drown the few that matter.
  return [...new Set(features)];
}
