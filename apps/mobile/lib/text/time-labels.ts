import type { Language } from '@wontak/contracts/common';
import { formatDay, formatMoment } from '@wontak/rules/format-date';
import { daysBetween, seoulDay, seoulTime } from '@wontak/rules/seoul';
import { useToday } from '../use-today';
import { useCommonText } from './common-text';
import { useLanguage } from './i18n';
import { unbroken } from './phrases';

/** "As of Jan 7, 15:30". */
export function useAsOf() {
  const t = useCommonText();
  const language = useLanguage();
  return (instant: string | number) => t('asOf', { time: formatMoment(new Date(instant), language) });
}

/** A figure's time, without its date while that is today's. A `brief` one from an earlier day is its date alone. */
export function useTimeLabel() {
  const t = useCommonText();
  const language = useLanguage();
  const today = useToday();

  function when(instant: string, { brief = false } = {}) {
    const at = new Date(instant);
    if (seoulDay(at) === today) return seoulTime(at);
    return brief ? formatDay(seoulDay(at), language) : formatMoment(at, language);
  }

  const asOf: typeof when = (...dated) => unbroken(t('asOf', { time: when(...dated) }));
  return { when, asOf };
}

/** Today, Yesterday, a day of this year as `format` writes it, or an earlier one with its year. */
export function useDayName(format: (day: string, language: Language) => string = formatDay) {
  const t = useCommonText();
  const language = useLanguage();
  const today = useToday();
  return (day: string) => {
    const recent = (['today', 'yesterday'] as const)[daysBetween(day, today)];
    if (recent) return t(recent);
    const isThisYear = day.slice(0, 4) === today.slice(0, 4);
    return isThisYear ? format(day, language) : formatDay(day, language, { withYear: true });
  };
}
