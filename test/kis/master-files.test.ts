import { parseKrxMaster, parseSectorNames } from '@wontak/api/integrations/kis/masters/krx-master';
import { parseIndexMemberships, parseUsMaster } from '@wontak/api/integrations/kis/masters/us-master';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { fixedWidthLine } from '../../dev/kis/master-files';

const fileOf = (width, ...rows) => Buffer.concat(rows.map((row) => fixedWidthLine(width, row)));
const kinds = (listings) => Object.fromEntries(listings.map(({ symbol, kind }) => [symbol, kind]));
const sectors = parseSectorNames(fileOf(45, { 0: '11009제조' }, { 0: '11028전기·전자' }));

function usFile(...rows) {
  const lines = rows.map(([symbol, name, englishName, type = '2', product = '']) =>
    Object.assign(Array(24).fill(''), {
      4: symbol,
      6: name,
      7: englishName,
      8: type,
      19: '710',
      22: product,
    }).join('\t'),
  );
  return Buffer.from(iconv.encode(lines.join('\r\n'), 'cp949'));
}

test('a KOSDAQ row is cut by bytes, and keeps syllables that only CP949 has', () => {
  const row = {
    0: '1234A0',
    21: '똠방전자',
    61: 'ST',
    64: '10091028',
    116: 'YYY02',
    161: '20190305',
    205: '03',
    214: '0',
    267: '000001234',
  };
  expect(
    parseKrxMaster(fileOf(282, row, { ...row, 64: '10090000', 116: 'NNN01' }), 'KOSDAQ', sectors),
  ).toMatchObject([
    {
      symbol: '1234A0',
      name: '똠방전자',
      sector: '전기·전자',
      flags: ['halted', 'administrative', 'warning', 'delisting'],
      listedOn: '2019-03-05',
      fiscalYearEndMonth: 3,
      marketCap: 123_400_000_000,
    },
    { sector: '제조', flags: [] },
  ]);
});

test('KRX rights and warrants are left out', () => {
  const file = fileOf(
    288,
    { 0: '11111K', 61: 'ST', 219: '9' },
    { 0: 'Q511111', 61: 'EN' },
    { 0: '222220', 61: 'RT' },
    { 0: 'J1111111A', 61: 'SW' },
    { 0: 'J2222222A', 61: 'SR' },
  );
  expect(kinds(parseKrxMaster(file, 'KOSPI', sectors))).toEqual({
    '11111K': 'preferred',
    Q511111: 'etn',
    222220: 'reit',
  });
});

test('US rows are told apart by type and name', () => {
  const file = usFile(
    ['ZZA/B', '지지에이 B', 'ZZA CORP'],
    ['ZZA/C', '지지에이 우선주 C', 'ZZA CORP FXD RT PFD SER C'],
    ['ZZAW', '지지에이 콜 워런트', 'ZZA CORP C/WTS (TO PUR COM)'],
    ['ZZAR', 'ZZA CORP RIGHTS', 'ZZA CORP RIGHTS'],
    ['ZZBR', '지지비 권리주', 'ZZB CORP COM'],
    ['ZZA/D', '지지에이 선순위채권', 'ZZA CORP 6% NOTES DUE 2050'],
    ['ZZE', 'ZZ TRUST', 'ZZ TRUST UNIT SER 1', '3', '001'],
    ['ZZN', 'ZZ NOTES', 'ZZ NOTES', '3', '002'],
    ['ZZI', '지수', 'ZZ INDEX', '1'],
  );
  const memberships = parseIndexMemberships(fileOf(104, { 0: 'QZZAb', 50: '지지에이', 94: '101' }));
  const listings = parseUsMaster(file, 'NYSE', memberships);
  expect(kinds(listings)).toEqual({
    'ZZA.B': 'common',
    'ZZA.C': 'preferred',
    'ZZA.D': 'etn',
    ZZE: 'etf',
    ZZN: 'etn',
  });
  expect(listings[0]).toMatchObject({ name: '지지에이 B', sector: '반도체', indexMemberships: 2 });
});
