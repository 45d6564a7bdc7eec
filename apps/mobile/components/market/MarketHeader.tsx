import { router } from 'expo-router';
import { useShellText } from '@/components/shell/text';
import { useTimeLabel } from '@/lib/text/time-labels';
import { useDividendText } from '../dividends/text';
import { useStockText } from '../stocks/text';
import { TabHeader } from '../ui/Headers';
import { IconButton } from '../ui/IconButton';
import type { headlineStatus } from './headline-status';
import { useMarketText } from './text';

/** A saved session may be long over, so it is named only while the status is `current`. */
export function MarketHeader({
  status,
  current,
}: {
  status?: ReturnType<typeof headlineStatus>;
  current: boolean;
}) {
  const t = useMarketText();
  const shell = useShellText();
  const dividends = useDividendText();
  const stocks = useStockText();
  const { asOf } = useTimeLabel();
  const parts = status
    ? [current && t(status.session, { market: t(status.market) }), status.asOf && asOf(status.asOf)]
    : [];
  return (
    <TabHeader
      title={shell('market')}
      subtitle={parts.filter(Boolean).join('\u00a0· ') || '\u00a0'}
      actions={
        <>
          <IconButton
            icon="calendar-outline"
            label={dividends('title')}
            onPress={() => router.navigate('/dividends')}
          />
          <IconButton
            icon="search-outline"
            label={stocks('search')}
            onPress={() => router.navigate('/search')}
          />
        </>
      }
    />
  );
}
