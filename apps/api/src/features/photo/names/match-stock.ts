import type { Listing } from '../../../integrations/kis/market-source';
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

/** The stocks of exactly this name, be it followed by a tag or by something like that stock's code. */
function named(tokens: Token[], names: KnownName[]) {
  const bare = withoutTags(tokens);
  const last = bare.at(-1)?.english ?? '';
  const ways = [
    () => exactly(tokens, names),
    () => exactly(bare, names),
    () => exactly(bare.slice(0, -1), names).filter(({ symbol }) => codeDistance(last, symbol) <= 0.5),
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

/** Only a code or an exact name makes a stock certain, and only when nothing else on the row names another. */
export function matchStock(phrases: Phrase[], index: NameIndex, fits: (listing: Listing) => boolean) {
  const names = index.names.filter(({ listing }) => fits(listing));
  const texts = phrases.map(({ tokens }) => withoutTags(tokens)).filter((tokens) => tokens.length);
  const reads = [
    ...texts,
    ...texts.filter((tokens) => tokens.length > 1).map((tokens) => tokens.slice(0, -1)),
  ].map(readName);

  const byName = phrases.map(({ tokens }) => named(tokens, names));
  const codes = phrases.flatMap(({ tokens }, place) => {
    // KT and GS are names in Seoul before they are tickers in New York.
    if (byName[place]?.length) return [];
    const bare = withoutTags(tokens);
    return bare.flatMap(codesIn).flatMap(({ symbol, isClear }) => {
      const known = index.bySymbol.get(symbol) ?? [];
      const standsAlone = bare.length === 1 && (symbol.length > 2 || phrases.length === 1);
      const isBelieved = isClear && (standsAlone || /^\d/.test(symbol));
      const isBacked = nearest(reads, known).length > 0;
      return listingsOf(known)
        .filter(fits)
        .map((listing) => ({ listing, isBelieved, isBacked }));
    });
  });

  const exact = byName.flat();
  const agreed = codes.filter(({ listing }) => exact.includes(listing));
  const believed = listingsOf(codes.filter(({ isBelieved }) => isBelieved));
  const candidates = agreed.length ? listingsOf(agreed) : [...new Set([...believed, ...exact])];
  const name = reads[0]?.shown ?? '';
  if (candidates.length === 1) return { name, certain: candidates[0], suggestions: candidates };

  const likely = new Set([
    ...listingsOf(codes.filter(({ isBacked }) => isBacked)),
    ...candidates.sort((a, b) => prominenceOf(b) - prominenceOf(a)),
    ...nearest(reads, names),
    ...listingsOf(codes),
  ]);
  return { name, certain: undefined, suggestions: [...likely].slice(0, SUGGESTIONS) };
}
