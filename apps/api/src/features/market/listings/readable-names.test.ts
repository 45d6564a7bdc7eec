import { expect, test } from 'vitest';
import { withReadableNames } from './readable-names';

test.each([
  ['애크미', 'ACME  ROCKET WORKS INC', 'Acme Rocket Works'],
  ['뱅크 오브 애크미', 'BANK OF ACME & CO.', 'Bank of Acme'],
  ['AKM 미디어 B', 'AKM MEDIA CORP', 'AKM Media B'],
  ['마조리스', 'MARJORIE S CORPORATION', "Marjorie's"],
  ['뉴 오일(ADR)', 'NEW OIL S.A. SPON ADS EACH REP 3 ORD SHS', 'New Oil'],
  ['이애크미', 'eAcme', 'eAcme'],
])('%s, listed as %s, reads %s', (name, englishName, readable) => {
  const listing = { symbol: 'ZZZZ', market: 'US', kind: 'common', name, englishName };
  expect(withReadableNames(listing)).toEqual({ ...listing, englishName: readable });
});

test('a US fund goes by its short name in both languages', () => {
  const fund = {
    symbol: 'ZZZZ',
    market: 'US',
    kind: 'etf',
    name: 'ACME MSCI US S&P 500 2X',
    englishName: 'ACME TR II',
  };
  expect(withReadableNames(fund)).toMatchObject({
    name: 'Acme MSCI US S&P 500 2X',
    englishName: 'Acme MSCI US S&P 500 2X',
  });
});
