import { formatDay, formatMoment } from '@wontak/rules/format-date';
import { seoulDay, seoulTime } from '@wontak/rules/seoul';
import { useCommonText } from '@/lib/text/common-text';
import { useLanguage } from '@/lib/text/i18n';
import { useToday } from '@/lib/use-today';

/** A figure's time, without its date while that is today's. */
export function useTimeLabel() {
  const t = useCommonText();
  const language = useLanguage();
  const today = useToday();
  const timeIfToday = (at: Date) => (seoulDay(at) === today ? seoulTime(at) : undefined);
  return {
    brief: (instant: string) =>
      timeIfToday(new Date(instant)) ?? formatDay(seoulDay(new Date(instant)), language),
    /** It moves to the next line in one piece. */
    asOf: (instant: string) =>
      t('asOf', { time: timeIfToday(new Date(instant)) ?? formatMoment(instant, language) }).replaceAll(
        ' ',
        '\u00a0',
      ),
  };
}
