import type { Language } from '@wontak/contracts/common';

/** Korean headlines use a lone 美 or 中, so Chinese takes two characters in a row. */
const otherScripts = /\p{sc=Han}{2}|[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Cyrillic}\p{sc=Thai}\p{sc=Arabic}]/u;
const koreanWords = /[가-힣]+/g;
/** Tickers, acronyms and proper names belong to both languages, and so does a word with a Korean particle. */
const englishWords = /(?:^[A-Z]|\b(?<![&/%]))[a-z]+\b(?![가-힣])/g;
const quotations = /"[^"]*"|“[^“”]*”|\([^()]*\)/g;

const count = (text: string, words: RegExp) => text.match(words)?.length ?? 0;

/** The language of a sentence, leaving aside the given names and what it quotes. "RSI 58.4" is in either. */
export function languageOf(sentence: string, names: string[]): Language | 'other' | 'either' {
  const unnamed = names.reduce((text, name) => text.replaceAll(name, ' '), sentence);
  const unquoted = unnamed.replace(quotations, ' ');
  const own = /\p{L}/u.test(unquoted) ? unquoted : unnamed;
  if (otherScripts.test(own)) return 'other';

  const korean = count(own, koreanWords);
  const english = count(own, englishWords);
  if (korean + english === 0) return 'either';
  // A Korean sentence may borrow many English terms, but it ends in a Korean verb.
  return korean > english || /[요다죠][.!?\s]{0,4}$/.test(own) ? 'ko' : 'en';
}
