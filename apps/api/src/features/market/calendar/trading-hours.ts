import { tzOffset } from '@date-fns/tz';
import type { Market } from '@wontak/contracts/common';
import type { TradingSession } from '@wontak/contracts/market';
import { MINUTE_MS } from '@wontak/rules/seoul';
import { memoize } from '../../../lib/memoize';
import { isWeekend, seekDay, THURSDAY, weekdayOnOrAfter } from './day-rules';
import { krxHolidays } from './krx-holidays';
import { usEarlyCloses, usHolidays } from './us-holidays';

const KRX_EVENING_MARKET_SINCE = '2026-09-14';
const SESSIONS_IN_ORDER = ['pre', 'regular', 'after', 'closed'] as const;

/** When each session of a trading day starts, on the exchange's own clock. */
type Timetable = Record<TradingSession, string>;

const holidays = { KRX: memoize(krxHolidays), US: memoize(usHolidays) };
const yearOf = (date: string) => Number(date.slice(0, 4));

export const opensByRule = (market: Market, date: string) =>
  !isWeekend(date) && !holidays[market](yearOf(date)).includes(date);

function krxTimetable(date: string): Timetable {
  const closed = date >= KRX_EVENING_MARKET_SINCE ? '20:00' : '18:00';
  const collegeExamDay = weekdayOnOrAfter(THURSDAY, `${yearOf(date)}-11-13`);
  const firstDayOfYear = seekDay(`${yearOf(date)}-01-01`, 1, (day) => opensByRule('KRX', day));
  if (date === collegeExamDay) return { pre: '09:30', regular: '10:00', after: '16:30', closed };
  if (date === firstDayOfYear) return { pre: '09:30', regular: '10:00', after: '15:30', closed };
  return { pre: '08:30', regular: '09:00', after: '15:30', closed };
}

const usTimetable = (date: string): Timetable =>
  usEarlyCloses(yearOf(date)).includes(date)
    ? { pre: '04:00', regular: '09:30', after: '13:00', closed: '17:00' }
    : { pre: '04:00', regular: '09:30', after: '16:00', closed: '20:00' };

const sessionStartsIn = (timeZone: string, timetable: (date: string) => Timetable) =>
  memoize((date: string) => {
    const times = timetable(date);
    const offsetMs = tzOffset(timeZone, new Date(`${date}T12:00Z`)) * MINUTE_MS;
    return SESSIONS_IN_ORDER.map((session) => ({
      session,
      date,
      at: new Date(Date.parse(`${date}T${times[session]}Z`) - offsetMs),
    }));
  });

/** The instants at which the sessions of a trading day start. */
export const sessionStartsOn = {
  KRX: sessionStartsIn('Asia/Seoul', krxTimetable),
  US: sessionStartsIn('America/New_York', usTimetable),
};
