import type { ForeignCurrency, IndexCode } from '@wontak/contracts/market';
import type { KisClient } from '../client/kis-client';
import { KisError } from '../client/kis-error';
import type { DateRange, LevelSeries } from '../market-source';
import { readLatestLevel, readLevelCloses } from '../replies/series';
import { dailyQuery, fetchByWindows } from './series';

// A reply holds 50 rows of a KRX index and 100 of the others. An exchange rate may have weekend rows.
const families = {
  krxIndex: { call: 'krxIndex', marketCode: 'U', prefix: 'bstp', windowDays: 70 },
  usIndex: { call: 'worldLevels', marketCode: 'N', prefix: 'ovrs', windowDays: 140 },
  exchangeRate: { call: 'worldLevels', marketCode: 'X', prefix: 'ovrs', windowDays: 100 },
} as const;
type Family = keyof typeof families;

const indices: Record<IndexCode, [Family, string]> = {
  KOSPI: ['krxIndex', '0001'],
  KOSDAQ: ['krxIndex', '1001'],
  SP500: ['usIndex', 'SPX'],
  NASDAQ: ['usIndex', 'COMP'],
};

async function fetchLevels(
  kis: KisClient,
  family: Family,
  code: string,
  range: DateRange,
): Promise<LevelSeries> {
  const { call, marketCode, prefix, windowDays } = families[family];
  const { replies, items } = await fetchByWindows(
    range,
    windowDays,
    (window) =>
      kis.get(call, { FID_COND_MRKT_DIV_CODE: marketCode, FID_INPUT_ISCD: code, ...dailyQuery(window) }),
    (reply) => readLevelCloses(prefix, reply),
  );
  const latest = replies.map((reply) => readLatestLevel(prefix, reply)).findLast(Boolean);
  // KIS answers a code that it does not know with a successful zero, which would spoil every conversion.
  if (!latest) throw new KisError('request', 'NO_LEVEL', `no value for ${code}`);
  return { ...latest, closes: items };
}

export const fetchIndex = (kis: KisClient, code: IndexCode, range: DateRange) =>
  fetchLevels(kis, ...indices[code], range);

/** KIS quotes the other currencies against the dollar: dollars for a euro, but yen and yuan for a dollar. */
export async function fetchExchangeRate(kis: KisClient, currency: ForeignCurrency, range: DateRange) {
  const dollarPair = (other: string) => fetchLevels(kis, 'exchangeRate', `FX@${other}`, range);
  if (currency === 'USD') return dollarPair('KRW');
  const [won, pair] = await Promise.all([dollarPair('KRW'), dollarPair(currency)]);
  return crossed(won, pair, (wonRate, rate) => (currency === 'EUR' ? wonRate * rate : wonRate / rate));
}

function crossed(
  won: LevelSeries,
  pair: LevelSeries,
  cross: (wonRate: number, rate: number) => number,
): LevelSeries {
  const pairCloses = new Map(pair.closes.map(({ date, close }) => [date, close]));
  return {
    level: cross(won.level, pair.level),
    previousClose: won.previousClose && pair.previousClose && cross(won.previousClose, pair.previousClose),
    closes: won.closes.flatMap(({ date, close }) => {
      const rate = pairCloses.get(date);
      return rate ? [{ date, close: cross(close, rate) }] : [];
    }),
  };
}
