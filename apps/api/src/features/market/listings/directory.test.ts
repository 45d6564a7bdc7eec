import { assemble, disassemble } from 'es-hangul';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDirectory } from './directory';
import { withReadableNames } from './readable-names';

const TRILLION = 1e12;
const base = {
  kind: 'common',
  sector: null,
  flags: [],
  englishName: null,
  marketCap: null,
  indexMemberships: 0,
};
const krx = (symbol, name, trillions, rest) => ({
  ...base,
  market: 'KRX',
  symbol,
  name,
  marketCap: trillions * TRILLION,
  ...rest,
});
const us = (symbol, name, englishName, rest) => ({
  ...base,
  market: 'US',
  symbol,
  name,
  englishName,
  ...rest,
});
const electronics = { sector: '전기·전자' };
const media = { sector: '미디어', indexMemberships: 2 };

const listed = [
  krx('900001', '삼성전선', 0.1, electronics),
  krx('005935', '삼성전자우', 1, { ...electronics, kind: 'preferred' }),
  krx('005930', '삼성전자', 400, electronics),
  krx('000660', 'SK하이닉스', 150, electronics),
  krx('900002', '멈춘전자', 300, { ...electronics, flags: ['halted'] }),
  krx('900003', '한빛전기', 2, electronics),
  krx('0126Z0', '삼성에피스홀딩스', 9),
  krx('28513K', 'SK케미칼우', 0.05, { kind: 'preferred' }),
  krx('035420', 'NAVER', 30),
  krx('900004', 'TIGER 미국배당+7%프리미엄', 0.5, { kind: 'etf' }),
  us('BRK.A', '버크셔 해서웨이 A', 'BERKSHIRE HATHAWAY INC'),
  us('BRK.B', '버크셔 해서웨이 B', 'BERKSHIRE HATHAWAY INC'),
  us('APLE', '애플 호텔', 'APPLE HOTELS INC'),
  us('AAPL', '애플', 'APPLE INC'),
  us('AA', '알코아', 'ALCOA CORP'),
  us('NVDA', '엔비디아', 'NVIDIA CORP'),
  us('GOOG', '알파벳 C', 'ALPHABET INC', media),
  us('GOOGL', '알파벳 A', 'ALPHABET INC', media),
  us('META', '메타 플랫폼스', 'META PLATFORMS INC', media),
  us('TINY', '타이니 라디오', 'TINY RADIO INC', { sector: '미디어' }),
];
const directory = createDirectory([
  ...listed.map((listing) => ({ listing: withReadableNames(listing), delisted: false })),
  { listing: krx('900009', '사라진전자', 390, electronics), delisted: true },
]);
const symbolsOf = (listings) => listings.map((listing) => listing.symbol);
const search = (query) => symbolsOf(directory.search(query));

// prettier-ignore
test.each([
  ['005930', ['005930', '００５９３０', 'A005930', '005930.KS', '삼전', '삼성', '삼성 전자', '전자', 'samsung', 'Electronics']],
  ['005930', ['ㅅㅅㅈㅈ', 'ㅅㅅㅈㅈ'.normalize('NFKD'), '삼성ㅈㅈ', 'tkatjd', '삼성전자'.normalize('NFD')]],
  ['000660', ['하닉', '하이닉스', '에스케이', 'sk 하이닉스', 'ＳＫ하이', 'skㅎㅇㄴㅅ']],
  ['0126Z0', ['0126Z0', '0126z0']],
  ['28513K', ['28513K']],
  ['035420', ['네이버', 'naver', '네입']],
  ['AAPL', [' aapl ', 'ＡＡＰＬ', '$AAPL', 'apple', '애플']],
  ['AA', ['aa']],
  ['NVDA', ['엔비디아', '엔비디아 주가', '엔비딩', 'ㅇㅂㄷㅇ']],
  ['GOOGL', ['구글', 'google', '알파벳']],
  ['900004', ['tiger 배당', '타이거 미국']],
  ['005935', ['삼전우', '삼성전자 우선주']],
])('%s comes first for %j', (symbol, queries) => {
  expect(queries.map((query) => search(query)[0])).toEqual(queries.map(() => symbol));
});

test.each(['BRK.B', 'brk-b', 'BRK/B'])('%s is one stock', (query) => {
  expect(search(query)).toEqual(['BRK.B']);
});

test.each(['삼성전자', '엔비디아', '삼성에피스홀딩스'])('%s stays in view at every key pressed', (name) => {
  const keys = [...disassemble(name)];
  for (let pressed = 1; pressed <= keys.length; pressed++) {
    const shown = assemble(keys.slice(0, pressed));
    expect(
      directory.search(shown).map((listing) => listing.name),
      shown,
    ).toContain(name);
  }
});

test('signs are text, never patterns', () => {
  expect(search('%')).toEqual(['900004']);
  expect(['_', '.*', '\\', '삼%자', '삼성ㅋㅋ'].flatMap(search)).toEqual([]);
});

test('any text is a valid query, and finds no stock twice', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      (query) => new Set(search(query)).size === search(query).length,
    ),
    { seed: 7 },
  );
});

test('a delisted stock is found by its symbol only', () => {
  expect(directory.find('900009').name).toBe('사라진전자');
  expect(['900009', '사라진'].flatMap(search)).toEqual([]);
});

test("peers are other companies' trading common shares, the nearest in size first", () => {
  const peersOf = (symbol, count) => symbolsOf(directory.peers(directory.find(symbol), count));
  expect(peersOf('005930', 2)).toEqual(['000660', '900003']);
  expect(peersOf('005935', 2)).toEqual(['000660', '900003']);
  expect(peersOf('900001', 1)).toEqual(['900003']);
  expect(peersOf('GOOG', 5)).toEqual(['META', 'TINY']);
  expect(peersOf('META', 5)).toEqual(['GOOGL', 'TINY']);
  expect(peersOf('900004', 5)).toEqual([]);
});
