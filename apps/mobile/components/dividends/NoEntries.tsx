import type { DividendMonth } from '@wontak/contracts/dividends';
import { isInReach, nearestInReach } from '@wontak/rules/dividends';
import { formatMonth } from '@wontak/rules/format-date';
import { router } from 'expo-router';
import { useLanguage } from '@/lib/text/i18n';
import { useMarketText } from '../market/text';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/Loadable';
import { useDividendText } from './text';

interface NoEntriesProps extends DividendMonth {
  month: string;
  isOneDay: boolean;
  onChooseMonth(month: string): void;
}

/** Says why the list is empty. */
export function NoEntries({ month, reach, stocks, isOneDay, onChooseMonth }: NoEntriesProps) {
  const t = useDividendText();
  const market = useMarketText();
  const language = useLanguage();
  const name = (named: string) => formatMonth(named, language, { withYear: true });
  if (stocks.total === 0)
    return (
      <EmptyState icon="calendar-outline" title={t('noStocks')} message={t('noStocksHelp')}>
        <Button label={market('findStock')} onPress={() => router.navigate('/search')} />
      </EmptyState>
    );
  if (!isInReach(month, reach)) {
    const nearest = nearestInReach(month, reach);
    return (
      <EmptyState
        icon="time-outline"
        tone="neutral"
        title={t('outOfReach')}
        message={t('outOfReachHelp', { from: name(reach.from), to: name(reach.to) })}
      >
        <Button
          kind="outline"
          label={t('showMonth', { month: name(nearest) })}
          onPress={() => onChooseMonth(nearest)}
        />
      </EmptyState>
    );
  }
  if (stocks.pending > 0) return <LoadingState />;
  return (
    <EmptyState
      icon="calendar-clear-outline"
      tone="neutral"
      title={t(isOneDay ? 'quietDay' : 'quietMonth')}
      message={t('quietHelp')}
    />
  );
}
