import type { Listing } from '../../../integrations/kis/market-source';
import { hasHangul } from './spelling';
import { wellKnown } from './well-known';

/** Where a company's name ends and its legal form, or the terms of its receipts, begin. */
const LEGAL_TAIL =
  /,?( (&|AND))? (INC|INCORPORATED|CORP|CORPORATION|CO|COMPANY|LTD|LIMITED|PLC|LLC|L[. ]?P|N[. ]?V|S[. ]?A|AG|SE|SPON|ADS|ADR)\.?([ ,(].*)?$/;

const SHORT_WORDS = new Set(
  `AIR ALL AON ARM ART BAY BIG BIO BOX CAP CAR CO DAY DOW END ERA EX FOX FUN GAP GAS GEN HUB ICE INC INN JOY KEY LAB LAM LAS LOW LTD MAX MID
   NET NEW NON OAK OIL OLD ONE OUT PAN PAY PET PRO RED RIO SAN SEA SIX SKY SUN TAX TEN THE TOP TRI TWO VAN WAY WEB
   JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC`.split(/\s+/),
);

const SPELLINGS = new Map(
  `and of for to in on de iShares iBonds iPath ProShares WisdomTree VanEck YieldMax GraniteShares KraneShares BlackRock JPMorgan
   PIMCO PGIM MSCI FTSE EAFE ACWI NYSE REIT TIPS SOFR NVDA TSLA AAPL AMZN`
    .split(/\s+/)
    .map((word) => [word.toUpperCase(), word]),
);

function calmWord(word: string) {
  const isAbbreviation = !SHORT_WORDS.has(word) && (word.length <= 3 || !/[AEIOUY]/.test(word));
  return SPELLINGS.get(word) ?? (isAbbreviation ? word : word.charAt(0) + word.slice(1).toLowerCase());
}

/** A name that already has lower-case letters is left as it is. */
function calm(name: string) {
  if (/[a-z]/.test(name)) return name;
  return name
    .replace(/\s+/g, ' ')
    .replace(/\bHLDG/, 'HOLDING')
    .replace(/(?<=[A-Z]{3}) S(?= |$)/, "'S")
    .replace(/[A-Z]+('S)?/g, calmWord);
}

function usEnglishName({ name, englishName, kind }: Listing) {
  if (!englishName) return null;
  // Only the tail tells a preferred share, a note or a warrant from the company's common stock.
  if (kind === 'preferred' || /채권|워런트|유닛|권리/.test(name)) return calm(englishName);
  const shareClass = name.match(/ [A-C]$/)?.[0] ?? '';
  const company = calm(englishName.replace(LEGAL_TAIL, '').trim());
  return company.endsWith(shareClass) ? company : company + shareClass;
}

/** The master files give KRX stocks no English name, and write US names in capitals with their legal tails. */
export function withReadableNames(listing: Listing): Listing {
  const known = wellKnown.get(listing.symbol)?.englishName;
  if (listing.market === 'KRX') return { ...listing, englishName: known ?? listing.englishName };
  if (listing.kind === 'common' || hasHangul(listing.name))
    return { ...listing, englishName: known ?? usEnglishName(listing) };
  // A fund has no Korean name. What stands in its place is shorter and clearer than its legal name.
  const name = known ?? calm(listing.name);
  return { ...listing, name, englishName: name };
}
