import type { KisReply } from '../client/send';
import type { Candle, InvestorFlow } from '../market-source';
import { dateOf, inUnits, nonZero, numberOf, oldestFirst, rowOf, rowsOf } from '../values';

const MILLION_WON = 1_000_000;

const candleReader = (fields: Record<keyof Candle, string>) => (reply: KisReply) =>
  rowsOf(reply.output2).flatMap((row): Candle[] => {
    const date = dateOf(row[fields.date]);
    const close = nonZero(row[fields.close]);
    if (!date || !close) return [];
    // A day without a trade has a close, but zeros for its range.
    const high = nonZero(row[fields.high]) ?? close;
    const low = nonZero(row[fields.low]) ?? close;
    return [{ date, high, low, close, volume: numberOf(row[fields.volume]) ?? 0 }];
  });

export const readKrxCandles = candleReader({
  date: 'stck_bsop_date',
  high: 'stck_hgpr',
  low: 'stck_lwpr',
  close: 'stck_clpr',
  volume: 'acml_vol',
});

export const readUsCandles = candleReader({
  date: 'xymd',
  high: 'high',
  low: 'low',
  close: 'clos',
  volume: 'tvol',
});

/** KRX indices name their fields `bstp_…`; foreign indices and exchange rates name them `ovrs_…`. */
type LevelPrefix = 'bstp' | 'ovrs';

export const readLevelCloses = (prefix: LevelPrefix, reply: KisReply) =>
  rowsOf(reply.output2).flatMap((row) => {
    const date = dateOf(row.stck_bsop_date);
    const close = nonZero(row[`${prefix}_nmix_prpr`]);
    return date && close ? [{ date, close }] : [];
  });

export function readLatestLevel(prefix: LevelPrefix, reply: KisReply) {
  const row = rowOf(reply.output1);
  const level = nonZero(row[`${prefix}_nmix_prpr`]);
  if (!level) return null;
  const change = numberOf(row[`${prefix}_nmix_prdy_vrss`]);
  const beforeChange = change === null ? null : Number((level - change).toFixed(4));
  return { level, previousClose: nonZero(row[`${prefix}_nmix_prdy_clpr`]) ?? beforeChange };
}

/** Today's row is blank until after the close, and is left out. */
export const readInvestorFlows = (reply: KisReply) =>
  oldestFirst(
    rowsOf(reply.output).flatMap((row): InvestorFlow[] => {
      const date = dateOf(row.stck_bsop_date);
      const foreign = inUnits(numberOf(row.frgn_ntby_tr_pbmn), MILLION_WON);
      const institutional = inUnits(numberOf(row.orgn_ntby_tr_pbmn), MILLION_WON);
      return date && foreign !== null && institutional !== null ? [{ date, foreign, institutional }] : [];
    }),
  );

export const readCalendar = (reply: KisReply) =>
  rowsOf(reply.output).flatMap((row) => {
    const date = dateOf(row.bass_dt);
    return date ? [{ date, open: row.opnd_yn === 'Y' }] : [];
  });
