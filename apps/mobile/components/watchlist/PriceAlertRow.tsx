import type { Stock } from '@wontak/contracts/market';
import { useState } from 'react';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { PriceAlertSheet } from './PriceAlertSheet';
import { useWatchlistText } from './text';
import { useAlertSummary } from './use-alert-summary';
import { useWatchItem } from './use-watchlist';

export function PriceAlertRow({ stock }: { stock: Stock }) {
  const t = useWatchlistText();
  const summaryOf = useAlertSummary();
  const { known, item } = useWatchItem(stock.symbol);
  const [editing, setEditing] = useState(false);
  const summary = item && summaryOf(item);
  return (
    <>
      <ListRow
        ornament={<Badge icon={summary ? 'notifications' : 'notifications-outline'} tone="primary" />}
        title={t('priceAlert')}
        subtitle={summary && item.waiting ? `${summary} · ${t('waiting')}` : (summary ?? t('invitation'))}
        disabled={!known}
        onPress={() => setEditing(true)}
      />
      {editing && <PriceAlertSheet stock={stock} item={item} onClose={() => setEditing(false)} />}
    </>
  );
}
