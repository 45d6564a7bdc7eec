import type { WatchItem } from '@wontak/contracts/watchlist';
import { formatAmount } from '@wontak/rules/format-amount';
import { levelNames } from '@wontak/rules/price-alerts';
import { useLanguage } from '@/lib/text/i18n';
import { useWatchlistText } from './text';

/** Words an item's levels, as in "80,000원 이상 알림". An item with none gives undefined. */
export function useAlertSummary() {
  const t = useWatchlistText();
  const language = useLanguage();
  return (item: WatchItem) => {
    const levels = levelNames.flatMap((name) => {
      const level = item[name];
      return level ? t(name, { level: formatAmount(level, item.stock.currency, language) }) : [];
    });
    return levels.length ? t('summary', { levels: levels.join(', ') }) : undefined;
  };
}
