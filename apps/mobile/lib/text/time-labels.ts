import { formatMoment } from '@wontak/rules/format-date';
import { useCommonText } from './common-text';
import { useLanguage } from './i18n';

/** "As of Jan 7, 15:30". */
export function useAsOf() {
  const t = useCommonText();
  const language = useLanguage();
  return (instant: string | number) => t('asOf', { time: formatMoment(new Date(instant), language) });
}
