import type { Stock } from '@wontak/contracts/market';
import { stockName } from '@wontak/rules/stock-name';
import { useState } from 'react';
import { lightHaptic } from '@/lib/platform/haptics';
import { editWatchItem, removeWatchItem } from '@/lib/queries/watchlist';
import { useAppDispatch } from '@/lib/store/hooks';
import { useFailureMessage } from '@/lib/text/common-text';
import { useLanguage } from '@/lib/text/i18n';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { showToast } from '../ui/Toasts';
import { useWatchlistText } from './text';
import { useWatchItem } from './use-watchlist';

export function WatchToggle({ stock }: { stock: Stock }) {
  const t = useWatchlistText();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const failureMessage = useFailureMessage();
  const { known, item } = useWatchItem(stock.symbol);
  const [asking, setAsking] = useState(false);

  async function add() {
    await dispatch(editWatchItem({ stock, alertAbove: null, alertBelow: null }));
    showToast(t('added'));
  }

  async function remove() {
    await dispatch(removeWatchItem(stock));
    showToast(t('removed'));
  }

  function toggle() {
    lightHaptic();
    if (item?.alertAbove || item?.alertBelow) setAsking(true);
    else (item ? remove() : add()).catch((error: unknown) => showToast(failureMessage(error)));
  }

  return (
    <>
      <IconButton
        icon={item ? 'star' : 'star-outline'}
        color={item ? 'primary' : 'heading'}
        label={t(item ? 'remove' : 'add')}
        disabled={!known}
        onPress={toggle}
      />
      <ConfirmSheet
        destructive
        open={asking}
        onClose={() => setAsking(false)}
        title={t('removeTitle')}
        message={t('removeMessage', { name: stockName(stock, language) })}
        confirmLabel={t('removeConfirm')}
        onConfirm={remove}
      />
    </>
  );
}
