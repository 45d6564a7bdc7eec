import type { Language } from '@wontak/contracts/common';
import { seoulDay, seoulTime, weekdayOf } from './seoul';

const englishMonths = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

export const weekdayNames: Record<Language, string[]> = {
  ko: ['일', '월', '화', '수', '목', '금', '토'],
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
};

/** 3월 or Mar, from YYYY-MM or a plain date. */
export function formatMonth(day: string, language: Language, { withYear = false } = {}) {
  const year = day.slice(0, 4);
  const month = Number(day.slice(5, 7));
  if (language === 'ko') return withYear ? `${year}년 ${month}월` : `${month}월`;
  return withYear ? `${englishMonths[month - 1]} ${year}` : `${englishMonths[month - 1]}`;
}

/** 1월 7일 or Jan 7, from a plain date. No time zone can move it. */
export function formatDay(day: string, language: Language, { withYear = false } = {}) {
  const dayOfMonth = Number(day.slice(8, 10));
  if (language === 'ko') return `${formatMonth(day, 'ko', { withYear })} ${dayOfMonth}일`;
  return `${formatMonth(day, 'en')} ${dayOfMonth}${withYear ? `, ${day.slice(0, 4)}` : ''}`;
}

/** The day in Seoul on which an instant falls. */
export const formatDayOf = (instant: Date | string, language: Language, options?: { withYear: boolean }) =>
  formatDay(seoulDay(new Date(instant)), language, options);

/** 1월 7일 목요일 or Thu, Jan 7. */
export function formatDayWithWeekday(day: string, language: Language) {
  const weekday = weekdayNames[language][weekdayOf(day)];
  return language === 'ko' ? `${formatDay(day, 'ko')} ${weekday}요일` : `${weekday}, ${formatDay(day, 'en')}`;
}

/** 1월 7일 15:30 or Jan 7, 15:30, in Seoul time. */
export function formatMoment(instant: Date | string, language: Language, options?: { withYear: boolean }) {
  const moment = new Date(instant);
  return `${formatDayOf(moment, language, options)}${language === 'ko' ? '' : ','} ${seoulTime(moment)}`;
}
