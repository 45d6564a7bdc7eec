import type { Clock } from '@wontak/api/clock';
import { seekDay } from '@wontak/api/features/market/calendar/day-rules';
import { createTradingCalendar } from '@wontak/api/features/market/calendar/trading-calendar';
import type { Market } from '@wontak/contracts/common';
import { addDays, MINUTE_MS } from '@wontak/rules/seoul';
import { SESSIONS_OF_HISTORY } from './price-path';

const SESSION_MINUTES = 390;
const calendar = createTradingCalendar();

export const isOpenOn = calendar.isTradingDay;

export const nextOpenDay = (market: Market, date: string, step: 1 | -1 = 1) =>
  seekDay(addDays(date, step), step, (day) => isOpenOn(market, day));

/** The latest session that has opened, and how much of it has passed. */
function sessionAt(market: Market, minute: number) {
  const now = new Date(minute * MINUTE_MS);
  const { date } = calendar.lastCompletedSession(market, now);
  if (calendar.session(market, now) !== 'regular') return { minute, date, progress: 1 };
  const minutesLeft = calendar.nextSessionChange(market, now).getTime() / MINUTE_MS - minute;
  return { minute, date: nextOpenDay(market, date), progress: 1 - minutesLeft / (SESSION_MINUTES + 1) };
}

/** Numbers a market's sessions. Session 0 is the latest one that had opened at start-up. */
export function createSessions(market: Market, clock: Clock) {
  const thisMinute = () => Math.floor(clock.now().getTime() / MINUTE_MS);
  let latest = sessionAt(market, thisMinute());
  let session = 0;
  const [earlier, later] = [[latest.date], [latest.date]];

  function dateOf(number: number) {
    const dates = number < 0 ? earlier : later;
    while (dates.length <= Math.abs(number))
      dates.push(nextOpenDay(market, dates.at(-1)!, number < 0 ? -1 : 1));
    return dates[Math.abs(number)]!;
  }

  function current() {
    if (latest.minute !== thisMinute()) latest = sessionAt(market, thisMinute());
    const { date, progress } = latest;
    while (dateOf(session) < date) session += 1;
    while (dateOf(session) > date && session > 1 - SESSIONS_OF_HISTORY) session -= 1;
    return { session, progress, firstUnfinished: progress < 1 ? session : session + 1 };
  }

  return { dateOf, current };
}

export type Sessions = ReturnType<typeof createSessions>;
