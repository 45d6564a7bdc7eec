import type { WatchedCondition } from '@wontak/contracts/conditions';
import { formatConditionValue } from '@wontak/rules/conditions';
import { factPeriod } from '@wontak/rules/facts';
import { formatDay } from '@wontak/rules/format-date';
import { useLanguage } from '@/lib/text/i18n';
import { useFollowUpText } from './text';

/** The figure that settled a condition and its date, in words. */
export function useReading(condition: WatchedCondition) {
  const t = useFollowUpText();
  const language = useLanguage();
  const { metric, reading } = condition;
  if (!reading) return undefined;
  return t(metric, {
    value: formatConditionValue(condition, reading.value, language),
    when:
      metric === 'close'
        ? formatDay(reading.date, language)
        : factPeriod({ period: { kind: 'quarter', end: reading.date } }, language),
  });
}
