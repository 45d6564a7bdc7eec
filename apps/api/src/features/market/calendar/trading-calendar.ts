import { tzOffset } from '@date-fns/tz';
import type { Market } from '@wontak/contracts/common';
import type { TradingSession } from '@wontak/contracts/market';
import { addDays, MINUTE_MS, seoulDay } from '@wontak/rules/seoul';
import { memoize } from '../memoize';
import { isWeekend, seekDay, THURSDAY, weekdayOnOrAfter } from './day-rules';
import { krxHolidays } from './krx-holidays';
import { usEarlyCloses, usHolidays } from './us-holidays';

const KRX_EVENING_MARKET_SINCE = '2026-09-14';

/** Trading days from a trade to its settlement, by the first record date that it applied to. Newest first. */
const SETTLEMENT: Record<Market, { since: string; days: number }[]> = {
  KRX: [],
  US: [{ since: '2024-05-29', days: 1 }],
};
const USUAL_SETTLEMENT_DAYS = 2;

const holidays = { KRX: memoize(krxHolidays), US: memoize(usHolidays) };

const utcOffsetMinutes = {
  KRX: () => 9 * 60,
  US: memoize((date: string) => tzOffset('America/New_York', new Date(`${date}T12:00Z`))),
};

const yearOf = (date: string) => Number(date.slice(0, 4));

/** When each session of a trading day starts, on the exchange's own clock. */
type Timetable = Record<TradingSession, string>;
const SESSIONS_IN_ORDER = ['pre', 'regular', 'after', 'closed'] as const;

/** Dates are the exchange's own. `confirmedKrxDay` gives the feed's word on a day, where it has one. */
export function createTradingCalendar(confirmedKrxDay?: (date: string) => boolean | undefined) {
  const isTradingDay = (market: Market, date: string) =>
    (market === 'KRX' ? confirmedKrxDay?.(date) : undefined) ??
    !(isWeekend(date) || holidays[market](yearOf(date)).includes(date));

  const seekTradingDay = (market: Market, date: string, step: 1 | -1) =>
    seekDay(date, step, (day) => isTradingDay(market, day));

  function timetable(market: Market, date: string): Timetable {
    const year = yearOf(date);
    if (market === 'US') {
      return usEarlyCloses(year).includes(date)
        ? { pre: '04:00', regular: '09:30', after: '13:00', closed: '17:00' }
        : { pre: '04:00', regular: '09:30', after: '16:00', closed: '20:00' };
    }
    const closed = date >= KRX_EVENING_MARKET_SINCE ? '20:00' : '18:00';
    const isCollegeExamDay = date === weekdayOnOrAfter(THURSDAY, `${year}-11-13`);
    if (isCollegeExamDay) return { pre: '09:30', regular: '10:00', after: '16:30', closed };
    return date === seekTradingDay(market, `${year}-01-01`, 1)
      ? { pre: '09:30', regular: '10:00', after: '15:30', closed }
      : { pre: '08:30', regular: '09:00', after: '15:30', closed };
  }

  function sessionStarts(market: Market, date: string) {
    if (!isTradingDay(market, date)) return [];
    const times = timetable(market, date);
    const offsetMs = utcOffsetMinutes[market](date) * MINUTE_MS;
    return SESSIONS_IN_ORDER.map((session) => ({
      session,
      date,
      at: new Date(Date.parse(`${date}T${times[session]}Z`) - offsetMs),
    }));
  }

  // New York's date is Seoul's or the day before, which gives both searches their first day.
  function lastStart(market: Market, at: Date, of?: TradingSession) {
    for (let date = seoulDay(at); ; date = addDays(date, -1)) {
      const found = sessionStarts(market, date).findLast(
        (start) => start.at <= at && (!of || start.session === of),
      );
      if (found) return found;
    }
  }

  function nextSessionChange(market: Market, at: Date) {
    for (let date = addDays(seoulDay(at), -1); ; date = addDays(date, 1)) {
      const found = sessionStarts(market, date).find((start) => start.at > at);
      if (found) return found.at;
    }
  }

  return {
    isTradingDay,
    nextSessionChange,

    session: (market: Market, at: Date): TradingSession => lastStart(market, at).session,

    /** The newest regular session that has ended. */
    lastCompletedSession(market: Market, at: Date) {
      const { date, at: closedAt } = lastStart(market, at, 'after');
      return { date, closedAt };
    },

    /** The first day on which a purchase settles too late for the record date. */
    exDate(market: Market, recordDate: string) {
      const days = SETTLEMENT[market].find(({ since }) => recordDate >= since)?.days ?? USUAL_SETTLEMENT_DAYS;
      let date = addDays(recordDate, 1);
      for (let step = 0; step < days; step++) date = seekTradingDay(market, addDays(date, -1), -1);
      return date;
    },
  };
}

export type TradingCalendar = ReturnType<typeof createTradingCalendar>;
