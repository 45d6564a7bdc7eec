export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Korea keeps no summer time, so a fixed offset is exact and needs no Intl support on the phone.
const SEOUL_OFFSET_MS = 9 * HOUR_MS;

const twoDigits = (value: number) => (value < 10 ? `0${value}` : value);

// Several times quicker than toISOString, and the trading calendar asks on every request.
function dayOf(date: Date) {
  // Or a search through the days would never end.
  if (Number.isNaN(date.getTime())) throw new RangeError('Invalid date');
  return `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
}

const seoulWallClock = (instant: Date) => new Date(instant.getTime() + SEOUL_OFFSET_MS);

/** YYYY-MM-DD */
export const seoulDay = (instant: Date) => dayOf(seoulWallClock(instant));
/** YYYY-MM */
export const seoulMonth = (instant: Date) => seoulDay(instant).slice(0, 7);
/** HH:MM */
export const seoulTime = (instant: Date) => seoulWallClock(instant).toISOString().slice(11, 16);

export const startOfSeoulDay = (day: string) => new Date(Date.parse(day) - SEOUL_OFFSET_MS);

export const addDays = (day: string, count: number) => dayOf(new Date(Date.parse(day) + count * DAY_MS));

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 is Sunday. */
export const weekdayOf = (day: string) => new Date(day).getUTCDay();

export function shiftMonth(month: string, count: number) {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return dayOf(first).slice(0, 7);
}

/** The same day of another month, or that month's last day if it is shorter. */
export function addMonths(day: string, count: number) {
  const sameDay = shiftMonth(day.slice(0, 7), count) + day.slice(7);
  const lastDay = addDays(`${shiftMonth(day.slice(0, 7), count + 1)}-01`, -1);
  return sameDay < lastDay ? sameDay : lastDay;
}

export const nextSeoulDayStart = (instant: Date) => startOfSeoulDay(addDays(seoulDay(instant), 1));
export const nextSeoulMonthStart = (instant: Date) =>
  startOfSeoulDay(`${shiftMonth(seoulMonth(instant), 1)}-01`);
