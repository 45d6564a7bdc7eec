import { canonicalSymbol } from '@wontak/contracts/common';
import { convertQwertyToAlphabet } from 'es-hangul';
import type { Listing } from '../../../integrations/kis/market-source';
import { aliasesOf } from './aliases';
import { prominenceOf } from './prominence';
import { hasHangul, plainOf, spell, wordsOf, type Spelling } from './spelling';
import { suggestedSymbols } from './well-known';

const MAX_RESULTS = 30;
/** 삼성 typed with the keyboard still in English is tkatjd. Anything shorter may be a mistyped ticker. */
const MAYBE_WRONG_LAYOUT = /^[a-z ]{6,}$/i;

/** Added to a stock's prominence, where one point is worth a tenfold size. Exact matches always lead. */
const FIT = {
  ticker: 200,
  exact: 100,
  start: 2.5,
  halfTypedStart: 1.5,
  inside: 0,
  halfTypedInside: -3,
  none: -Infinity,
};

const toEntry = (listing: Listing) => ({
  listing,
  prominence: prominenceOf(listing),
  symbol: plainOf(listing.symbol),
  name: spell(listing.name),
  aliases: aliasesOf(listing).map(spell),
  english: plainOf(listing.englishName ?? ''),
  englishWords: wordsOf(listing.englishName ?? ''),
});
type Entry = ReturnType<typeof toEntry>;

function toQuery(text: string) {
  const spelling = spell(text);
  return {
    ...spelling,
    // Brokers write A005930, and finance sites 005930.KS and $AAPL.
    ticker: canonicalSymbol(text).replace(/^\$|^A(?=\d{4}\w{2}$)|(?<=^\d\w{5})\.K[SQ]$/g, ''),
    words: wordsOf(text),
    syllableRuns: text.match(/[가-힣]+/g) ?? [],
    isKorean: hasHangul(text),
    hasLoneConsonant: /[\u1100-\u11ff]/.test(spelling.plain),
  };
}
type Query = ReturnType<typeof toQuery>;

function nameFit(name: Spelling, query: Query) {
  const at = name.plain.indexOf(query.plain);
  if (at === 0) return name.plain === query.plain ? FIT.exact : FIT.start;
  if (!query.isKorean) return at > 0 ? FIT.inside : FIT.none;

  const typedAt = name.keystrokes.indexOf(query.keystrokes);
  if (typedAt === 0) return FIT.halfTypedStart;
  if (at > 0) return FIT.inside;

  const initialsAt = query.hasLoneConsonant ? name.initials.indexOf(query.initials) : -1;
  if (initialsAt >= 0 && query.syllableRuns.every((run) => name.plain.includes(run)))
    return initialsAt === 0 ? FIT.halfTypedStart : FIT.halfTypedInside;
  return typedAt > 0 ? FIT.halfTypedInside : FIT.none;
}

function latinFit({ listing, symbol, english, englishWords }: Entry, query: Query) {
  if (listing.symbol === query.ticker) return FIT.ticker;
  if (symbol === query.plain || english === query.plain) return FIT.exact;
  if (symbol.startsWith(query.plain) || english.startsWith(query.plain)) return FIT.start;
  return englishWords.includes(query.words) ? FIT.inside : FIT.none;
}

function fitOf(entry: Entry, query: Query) {
  let best = query.isKorean ? FIT.none : latinFit(entry, query);
  // Korean names run words together, so any part of one counts. "arm" is no match for "Pharma".
  if (entry.name.plain !== entry.english) best = Math.max(best, nameFit(entry.name, query));
  for (const alias of entry.aliases) best = Math.max(best, nameFit(alias, query));
  return best;
}

export function createSearch(listed: Listing[]) {
  const entries = listed.map(toEntry);
  const suggested = suggestedSymbols.flatMap(
    (symbol) => listed.find((listing) => listing.symbol === symbol) ?? [],
  );

  function bestMatches(text: string) {
    const whole = toQuery(text);
    if (!whole.plain) return [];
    const words = [...new Set(text.split(/\s+/))].map(toQuery).filter((word) => word.plain);
    const hasEveryWord = (entry: Entry) =>
      words.length > 1 && words.every((word) => fitOf(entry, word) > FIT.none);

    const found: { listing: Listing; score: number }[] = [];
    for (const entry of entries) {
      let fit = fitOf(entry, whole);
      if (fit === FIT.none && hasEveryWord(entry)) fit = FIT.halfTypedInside;
      if (fit > FIT.none) found.push({ listing: entry.listing, score: fit + entry.prominence });
    }
    return found
      .sort((a, b) => b.score - a.score || (a.listing.symbol < b.listing.symbol ? -1 : 1))
      .slice(0, MAX_RESULTS)
      .map(({ listing }) => listing);
  }

  return (typed: string): Listing[] => {
    const text = typed
      .normalize('NFC')
      .trim()
      .replace(/\s+주가$/, '');
    if (!text) return suggested;
    const found = bestMatches(text);
    return found.length || !MAYBE_WRONG_LAYOUT.test(text)
      ? found
      : bestMatches(convertQwertyToAlphabet(text));
  };
}
