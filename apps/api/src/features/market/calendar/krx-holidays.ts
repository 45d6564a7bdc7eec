import { addDays, weekdayOf } from '@wontak/rules/seoul';
import { isWeekend, seekDay, SUNDAY } from './day-rules';

/** Elections, and holidays declared by the government. The feed adds new ones. */
// prettier-ignore
const ONE_OFF_CLOSURES = [
  '2015-08-14', '2016-04-13', '2016-05-06', '2017-05-09', '2017-10-02', '2018-06-13', '2020-04-15',
  '2020-08-17', '2022-03-09', '2022-06-01', '2023-10-02', '2024-04-10', '2024-10-01', '2025-01-27',
  '2025-06-03', '2026-06-03', '2028-04-12',
];

const koreanLunarDate = new Intl.DateTimeFormat('en-US-u-ca-dangi', {
  month: 'numeric',
  day: 'numeric',
  timeZone: 'UTC',
});

const lunarDay = (monthAndDay: string, earliest: string) =>
  seekDay(earliest, 1, (date) => koreanLunarDate.format(new Date(date)) === monthAndDay);

const withDayEitherSide = (date: string) => [addDays(date, -1), date, addDays(date, 1)];

interface Holiday {
  days: string[];
  /** The first year in which a day lost to a weekend or to another holiday is made up for. */
  substitutedSince?: number;
}

const holidaysOf = (year: number): Holiday[] => [
  { days: [`${year}-01-01`] },
  { days: [`${year}-06-06`] },
  { days: [`${year}-03-01`], substitutedSince: 2022 },
  { days: [`${year}-05-01`], substitutedSince: 2026 },
  { days: year >= 2026 ? [`${year}-07-17`] : [], substitutedSince: 2026 },
  { days: [`${year}-08-15`], substitutedSince: 2021 },
  { days: [`${year}-10-03`], substitutedSince: 2021 },
  { days: [`${year}-10-09`], substitutedSince: 2021 },
  { days: [`${year}-12-25`], substitutedSince: 2023 },
  { days: [lunarDay('4/8', `${year}-04-25`)], substitutedSince: 2023 },
  // The oldest rights to a substitute come last, so that they see every holiday that they overlap.
  { days: [`${year}-05-05`], substitutedSince: 2014 },
  { days: withDayEitherSide(lunarDay('1/1', `${year}-01-20`)), substitutedSince: 2014 },
  { days: withDayEitherSide(lunarDay('8/15', `${year}-09-05`)), substitutedSince: 2014 },
];

export function krxHolidays(year: number) {
  const closed = new Set(ONE_OFF_CLOSURES.filter((date) => date.startsWith(`${year}`)));
  const isWorkday = (date: string) => !isWeekend(date) && !closed.has(date);

  const lostDays: string[] = [];
  for (const { days, substitutedSince = Infinity } of holidaysOf(year)) {
    for (const day of days) {
      // The three-day holidays get nothing back for a Saturday.
      const onDayOff = days.length > 1 ? weekdayOf(day) === SUNDAY : isWeekend(day);
      if (year >= substitutedSince && (onDayOff || closed.has(day))) lostDays.push(day);
      closed.add(day);
    }
  }
  for (const day of lostDays) closed.add(seekDay(day, 1, isWorkday));

  return [...closed, seekDay(`${year}-12-31`, -1, isWorkday)];
}
