import type { Listing } from '../../../integrations/kis/market-source';
import { boxAround, overlapOf } from '../../../integrations/ocr/geometry';
import { prominenceOf } from '../../market/listings/prominence';
import type { Phrase } from '../parse/lines';
import type { Token } from '../parse/tokens';
import { codeDistance, isExact, nameDistance } from './likeness';
import type { KnownName, NameIndex } from './name-index';
import { codesIn, readName, withoutTags, type ReadName } from './read-name';

const SUGGESTIONS = 3;
const NEAR = 0.45;
/** A tenfold size makes up for this much distance. */
const PROMINENCE = 0.02;

const listingsOf = (names: { listing: Listing }[]) => [...new Set(names.map(({ listing }) => listing))];

function exactly(tokens: Token[], names: KnownName[]) {
  const read = readName(tokens);
  const found = names.filter((name) => isExact(read, name));
  const own = found.filter(({ isOwn }) => isOwn);
  return listingsOf(own.length ? own : found);
}

/** The stocks of exactly this name, be it beside a tag or something like that stock's code. */
function named(tokens: Token[], names: KnownName[]) {
  const bare = withoutTags(tokens);
  const withCode = (name: Token[], code?: Token) =>
    exactly(name, names).filter(({ symbol }) => codeDistance(code?.english ?? '', symbol) <= 0.5);
  const ways = [
    () => exactly(tokens, names),
    () => exactly(bare, names),
    () => withCode(bare.slice(0, -1), bare.at(-1)),
    () => withCode(bare.slice(1), bare[0]),
  ];
  return ways.reduce<Listing[]>((found, way) => (found.length ? found : way()), []);
}

function nearest(reads: ReadName[], names: KnownName[]) {
  const near = names.flatMap((name) => {
    const apart = Math.min(...reads.map((read, index) => nameDistance(read, name) + (index ? 0.15 : 0)));
    return apart > NEAR ? [] : { ...name, rank: apart - PROMINENCE * prominenceOf(name.listing) };
  });
  return listingsOf(near.sort((a, b) => a.rank - b.rank));
}

/** The first two texts as one, if the second stands under the first. */
function asOneName([first = [], second = []]: Token[][]) {
  const [upper, lower] = [boxAround(first), boxAround(second)];
  return lower.top > upper.bottom && overlapOf(upper, lower) > 0 ? [...first, ...second] : undefined;
}

/** Two lines that together spell a listing are one name that has wrapped. */
function unwrapped(texts: Token[][], names: KnownName[]) {
  const whole = asOneName(texts);
  return whole && exactly(whole, names).length ? [whole, ...texts.slice(2)] : texts;
}

/** The stock that both lines would name, were the second the misread rest of the first. */
function longerName(texts: Token[][], names: KnownName[]) {
  const whole = asOneName(texts);
  return whole && !readName(texts[1] ?? []).isLatin ? nearest([readName(whole)], names)[0] : undefined;
}

function codedIn(tokens: Token[], { isName, isOnlyText }: { isName: boolean; isOnlyText: boolean }) {
  return tokens.flatMap(codesIn).flatMap(({ symbol, isClear }) => {
    if (/^\d/.test(symbol)) return { symbol, isBelieved: isClear };
    // KT and GS are names in Seoul before they are tickers in New York.
    if (isName) return [];
    return { symbol, isBelieved: isClear && tokens.length === 1 && (symbol.length > 2 || isOnlyText) };
  });
}

/** Only a code or an exact name makes a stock certain, and only when nothing else on the row names another. */
export function matchStock(phrases: Phrase[], index: NameIndex, fits: (listing: Listing) => boolean) {
  const names = index.names.filter(({ listing }) => fits(listing));
  const texts = unwrapped(
    phrases.map(({ tokens }) => tokens),
    names,
  ).map((tokens) => ({ bare: withoutTags(tokens), exact: named(tokens, names) }));
  const bare = texts.map((text) => text.bare).filter((tokens) => tokens.length);
  const reads = [
    ...bare,
    ...bare.filter((tokens) => tokens.length > 1).map((tokens) => tokens.slice(0, -1)),
  ].map(readName);

  const exact = texts.flatMap((text) => text.exact);
  const codes = texts
    .flatMap((text) => codedIn(text.bare, { isName: text.exact.length > 0, isOnlyText: texts.length === 1 }))
    .flatMap(({ symbol, isBelieved }) =>
      (index.bySymbol.get(symbol) ?? []).map((known) => ({ ...known, isBelieved })),
    )
    .filter(({ listing }) => fits(listing));
  const agreed = listingsOf(codes).filter((listing) => exact.includes(listing));
  const candidates = agreed.length
    ? agreed
    : [...new Set([...listingsOf(codes.filter(({ isBelieved }) => isBelieved)), ...exact])];
  const rival = agreed.length ? undefined : longerName(bare, names);
  const name = reads[0]?.shown ?? '';
  const [only] = candidates;
  if (candidates.length === 1 && (rival ?? only) === only)
    return { name, certain: only, suggestions: candidates };

  const likely = new Set([
    ...(rival ? [rival] : []),
    ...nearest(reads, codes),
    ...candidates.sort((a, b) => prominenceOf(b) - prominenceOf(a)),
    ...nearest(reads, names),
    ...listingsOf(codes),
  ]);
  return { name, certain: undefined, suggestions: [...likely].slice(0, SUGGESTIONS) };
}
