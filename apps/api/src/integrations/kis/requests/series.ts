import type { KisClient } from '../client/kis-client';
import { KisError } from '../client/kis-error';
import type { KisReply } from '../client/send';
import type { DateRange, StockKey } from '../market-source';
import { readCalendar, readKrxCandles, readUsCandles } from '../replies/series';
import { isWithin, oldestFirst, toKisDate, windowsOf } from '../values';
import { blank, krxStockQuery, usStockQuery } from './stock-query';

// A reply holds 100 candles, and 140 days hold exactly 100 weekdays.
const CANDLE_WINDOW_DAYS = 140;
const CALENDAR_WINDOW_DAYS = 24;

/** Asks for windows that each fit one reply, all at once, so that no page waits for the one before it. */
export async function fetchByWindows<Item extends { date: string }>(
  range: DateRange,
  days: number,
  ask: (window: DateRange) => Promise<KisReply>,
  read: (reply: KisReply) => Item[],
) {
  const replies = await Promise.all(windowsOf(range, days).map(ask));
  const byDate = new Map(replies.flatMap(read).map((item) => [item.date, item]));
  return { replies, items: oldestFirst([...byDate.values()].filter(({ date }) => isWithin(range, date))) };
}

export const dailyQuery = ({ from, to }: DateRange) => ({
  FID_INPUT_DATE_1: toKisDate(from),
  FID_INPUT_DATE_2: toKisDate(to),
  FID_PERIOD_DIV_CODE: 'D',
});

export async function fetchCandles(kis: KisClient, stock: StockKey, range: DateRange, raw: boolean) {
  // The two markets' adjustment flags run opposite ways.
  const askKrx = (window: DateRange) =>
    kis.get('krxCandles', {
      ...krxStockQuery(stock),
      ...dailyQuery(window),
      FID_ORG_ADJ_PRC: raw ? '1' : '0',
    });
  const askUs = ({ to }: DateRange) =>
    kis.get('usCandles', {
      AUTH: '',
      ...usStockQuery(stock),
      GUBN: '0',
      BYMD: toKisDate(to),
      MODP: raw ? '0' : '1',
    });

  const { items } = await (stock.market === 'KRX'
    ? fetchByWindows(range, CANDLE_WINDOW_DAYS, askKrx, readKrxCandles)
    : fetchByWindows(range, CANDLE_WINDOW_DAYS, askUs, readUsCandles));
  return items;
}

export async function fetchKrxCalendar(kis: KisClient, range: DateRange) {
  const ask = ({ from }: DateRange) =>
    kis.get('krxCalendar', { BASS_DT: toKisDate(from), ...blank('CTX_AREA_NK', 'CTX_AREA_FK') });
  const { items } = await fetchByWindows(range, CALENDAR_WINDOW_DAYS, ask, readCalendar);
  if (items.length === 0) throw new KisError('passing', 'NO_CALENDAR', 'the calendar came back empty');
  return items;
}
