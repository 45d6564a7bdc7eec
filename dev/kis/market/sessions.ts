import type { Clock } from '@wontak/api/clock';
import type { Market } from '@wontak/contracts/common';
import { addDays, MINUTE_MS, weekdayOf } from '@wontak/rules/seoul';
import { SESSIONS_OF_HISTORY } from './price-path';

const exchanges = {
  KRX: {
    timeZone: 'Asia/Seoul',
    opens: '09:00',
    closes: '15:30',
    closedEveryYear: '01-01 03-01 05-01 05-05 06-06 08-15 10-03 10-09 12-25 12-31',
    closedIn: new Map([
      ['2026', '02-16 02-17 02-18 03-02 05-25 06-03 08-17 09-24 09-25 10-05'],
      ['2027', '02-08 02-09 05-03 05-13 07-19 08-16 09-14 09-15 09-16 10-04 10-11 12-27'],
    ]),
  },
  US: {
    timeZone: 'America/New_York',
    opens: '09:30',
    closes: '16:00',
    closedEveryYear: '01-01 06-19 07-04 12-25',
    closedIn: new Map([
      ['2026', '01-19 02-16 04-03 05-25 07-03 09-07 11-26'],
      ['2027', '01-18 02-15 03-26 05-31 06-18 07-05 09-06 11-25 12-24'],
    ]),
  },
};

export function isOpenOn(market: Market, date: string) {
  const { closedEveryYear, closedIn } = exchanges[market];
  const holidays = `${closedEveryYear} ${closedIn.get(date.slice(0, 4)) ?? ''}`;
  return weekdayOf(date) % 6 !== 0 && !holidays.includes(date.slice(5));
}

export function nextOpenDay(market: Market, date: string, step: 1 | -1 = 1): string {
  const next = addDays(date, step);
  return isOpenOn(market, next) ? next : nextOpenDay(market, next, step);
}

/** Numbers a market's sessions. Session 0 is the latest one that had opened at start-up. */
export function createSessions(market: Market, clock: Clock) {
  const { timeZone, opens, closes } = exchanges[market];
  // Swedish writes dates and times the ISO way.
  const wallClock = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });

  let reading = { minute: NaN, date: '', progress: 1 };
  /** The latest session that has opened, and how much of it has passed. */
  function readClock() {
    const now = clock.now();
    const minute = Math.floor(now.getTime() / MINUTE_MS);
    if (minute === reading.minute) return reading;
    const [today = '', time = ''] = wallClock.format(now).split(' ');
    const sinceOpen = (until: string) => Date.parse(`${today}T${until}Z`) - Date.parse(`${today}T${opens}Z`);
    reading =
      isOpenOn(market, today) && time >= opens
        ? {
            minute,
            date: today,
            progress: Math.min(1, (sinceOpen(time) + MINUTE_MS / 2) / sinceOpen(closes)),
          }
        : { minute, date: nextOpenDay(market, today, -1), progress: 1 };
    return reading;
  }

  const later = [readClock().date];
  const earlier = [...later];
  function dateOf(session: number) {
    const dates = session < 0 ? earlier : later;
    while (dates.length <= Math.abs(session))
      dates.push(nextOpenDay(market, dates.at(-1)!, session < 0 ? -1 : 1));
    return dates[Math.abs(session)]!;
  }

  let session = 0;
  function current() {
    const { date, progress } = readClock();
    while (dateOf(session) < date) session += 1;
    while (dateOf(session) > date && session > 1 - SESSIONS_OF_HISTORY) session -= 1;
    return { session, progress, firstUnfinished: progress < 1 ? session : session + 1 };
  }

  return { dateOf, current };
}

export type Sessions = ReturnType<typeof createSessions>;
