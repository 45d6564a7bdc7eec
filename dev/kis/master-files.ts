import { usSectorNames } from '@wontak/api/integrations/kis/masters/us-sectors';
import type { Exchange } from '@wontak/contracts/market';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { compactDate } from './calls/call';
import { usExchangeCodes } from './calls/us-prices';
import { HALTED_SYMBOL, NEW_LISTING_SYMBOL, sampleStocks, type SampleStock } from './catalog';
import type { SampleMarket } from './market/sample-market';
import { NEW_LISTING_SESSION } from './market/traits';

const DOW = [
  'AAPL',
  'AMZN',
  'AXP',
  'CRM',
  'CVX',
  'DIS',
  'GS',
  'HD',
  'JNJ',
  'JPM',
  'KO',
  'MRK',
  'MSFT',
  'NVDA',
  'V',
  'WMT',
];
const IN_NO_INDEX = ['BRK.A', 'CPNG', 'HP', 'IONQ', 'RIVN', 'TM', 'TSM'];
const groups: Partial<Record<SampleStock['kind'], string>> = { etf: 'EF', reit: 'RT' };

const listedOn = (...exchanges: Exchange[]) =>
  sampleStocks.filter(({ exchange }) => exchanges.includes(exchange));
const digits = (value: number, width: number) => value.toFixed(0).padStart(width, '0');

const krxSectors = [...new Set(listedOn('KOSPI', 'KOSDAQ').flatMap(({ sector }) => sector ?? []))];
/** The two exchanges number one sector differently. */
const sectorCode = (exchange: Exchange, sector: string | null) =>
  digits(sector ? (exchange === 'KOSPI' ? 5 : 1006) + krxSectors.indexOf(sector) : 0, 4);

/** A line of `width` bytes with each text at its byte offset. */
export function fixedWidthLine(width: number, textAt: Record<number, string>) {
  const line = Buffer.from(`${' '.repeat(width)}\n`);
  for (const [offset, text] of Object.entries(textAt)) line.set(iconv.encode(text, 'cp949'), Number(offset));
  return line;
}

function krxLine({ symbol, exchange, name, kind, sector, price, shares }: SampleStock, market: SampleMarket) {
  // KOSDAQ's rows lack five bytes of KOSPI's flags, and one more before the market value.
  const [early, late] = exchange === 'KOSPI' ? [0, 0] : [5, 6];
  const firstDay =
    symbol === NEW_LISTING_SYMBOL ? market.sessions.KRX.dateOf(NEW_LISTING_SESSION) : '2010-01-04';
  return fixedWidthLine(288 - late, {
    0: symbol,
    9: `KR7${symbol}000`,
    21: name,
    61: groups[kind] ?? 'ST',
    64: `${sectorCode(exchange, sector)}0000`,
    [102 - early]: digits(price, 9),
    [121 - early]: symbol === HALTED_SYMBOL ? 'YNN00' : 'NNN00',
    [166 - early]: compactDate(firstDay),
    [174 - early]: digits(shares / 1000, 15),
    [210 - early]: groups[kind] ? '' : '12',
    [219 - early]: kind === 'preferred' ? '1' : '0',
    [273 - late]: digits((price * shares) / 1e8, 9),
  });
}

function usLine({ symbol, exchange, name, englishName, kind, sector, price }: SampleStock) {
  const columns = Object.assign(Array<string>(24).fill(' '), {
    0: 'US',
    2: usExchangeCodes[exchange],
    4: symbol.replace('.', '/'),
    6: name,
    7: englishName,
    8: kind === 'etf' ? '3' : '2',
    9: 'USD',
    12: price.toFixed(4),
    19: Object.keys(usSectorNames).find((code) => usSectorNames[code] === sector) ?? '000',
    22: kind === 'etf' ? '001' : '   ',
  });
  return iconv.encode(`${columns.join('\t')}\n`, 'cp949');
}

const membershipLine = ({ symbol, exchange, name }: SampleStock) =>
  fixedWidthLine(104, {
    0: `Q${symbol.replace(/\.(.)/, (_, shareClass: string) => shareClass.toLowerCase())}`,
    50: name,
    94: [DOW.includes(symbol), exchange === 'NASDAQ', true].map(Number).join(''),
  });

const sectorLines = (exchange: Exchange, marketDigit: string) =>
  krxSectors.map((sector) =>
    fixedWidthLine(45, { 0: marketDigit, 1: sectorCode(exchange, sector), 5: sector }),
  );

const linesByFile = new Map<string, (market: SampleMarket) => Uint8Array[]>([
  ['kospi_code.mst', (market) => listedOn('KOSPI').map((stock) => krxLine(stock, market))],
  ['kosdaq_code.mst', (market) => listedOn('KOSDAQ').map((stock) => krxLine(stock, market))],
  ['nasmst.cod', () => listedOn('NASDAQ').map(usLine)],
  ['nysmst.cod', () => listedOn('NYSE').map(usLine)],
  ['amsmst.cod', () => listedOn('AMEX').map(usLine)],
  ['idxcode.mst', () => [...sectorLines('KOSPI', '0'), ...sectorLines('KOSDAQ', '1')]],
  [
    'frgn_code.mst',
    () =>
      listedOn('NASDAQ', 'NYSE')
        .filter(({ symbol, business }) => business && !IN_NO_INDEX.includes(symbol))
        .map(membershipLine),
  ],
]);

export function masterZip(name: string, market: SampleMarket) {
  const lines = linesByFile.get(name)?.(market);
  const entry = name.endsWith('.cod') ? name.toUpperCase() : name;
  return lines && zipSync({ [entry]: Buffer.concat(lines) }, { level: 1 });
}
