import { formatDay, formatMoment } from '@wontak/rules/format-date';
import { seoulDay, seoulTime } from '@wontak/rules/seoul';
import { useCommonText } from '@/lib/text/common-text';
import { useLanguage } from '@/lib/text/i18n';
import { useToday } from '@/lib/use-today';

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

  /** It moves to the next line in one piece. */
  const asOf: typeof when = (...dated) => t('asOf', { time: when(...dated) }).replaceAll(' ', '\u00a0');
  return { when, asOf };
}
