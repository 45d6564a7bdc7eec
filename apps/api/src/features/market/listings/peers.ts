import type { Listing } from '../../../integrations/kis/market-source';
import { memoize } from '../../../lib/memoize';
import { sizeOf } from './prominence';

/** 005935 belongs to 005930, and BAC.B to BAC. */
export function commonShareSymbol({ symbol, market, kind }: Listing) {
  if (kind !== 'preferred') return symbol;
  return market === 'KRX' ? `${symbol.slice(0, 5)}0` : symbol.replace(/\..*/, '');
}

const sectorOf = ({ market, sector }: Listing) => `${market}:${sector}`;
/** 알파벳 A and 알파벳 C are one company. */
const companyOf = ({ name }: Listing) => name.replace(/ [A-C]$/, '');
const isBlankCheck = ({ name }: Listing) => /스팩|애퀴지션/.test(name);

/** Finds other companies of a stock's market and sector, the nearest in size first. */
export function createPeerFinder(listed: Listing[]) {
  const comparableIn = memoize((sector: string) =>
    listed
      .filter((listing) => listing.kind === 'common' && sectorOf(listing) === sector)
      .filter((listing) => !listing.flags.includes('halted') && !isBlankCheck(listing))
      .sort((a, b) => (a.symbol < b.symbol ? -1 : 1))
      .map((listing) => ({ listing, size: sizeOf(listing) })),
  );

  function nearest(subject: Listing, count: number) {
    if (!subject.sector) return [];
    const candidates = comparableIn(sectorOf(subject));
    const ownSymbol = commonShareSymbol(subject);
    const company = candidates.find(({ listing }) => listing.symbol === ownSymbol)?.listing ?? subject;
    const ownSize = sizeOf(company);

    const peers = new Map([[companyOf(company), company]]);
    for (const { listing } of candidates.toSorted(
      (a, b) => Math.abs(a.size - ownSize) - Math.abs(b.size - ownSize),
    )) {
      if (peers.size > count) break;
      if (!peers.has(companyOf(listing))) peers.set(companyOf(listing), listing);
    }
    return [...peers.values()].slice(1);
  }

  const peersOf = memoize((subject: Listing) => memoize((count: number) => nearest(subject, count)));
  return (subject: Listing, count: number) => peersOf(subject)(count);
}
