import type { DividendMonth } from '@wontak/contracts/dividends';
import { expectedIn, isInReach } from '@wontak/rules/dividends';
import { formatAmount } from '@wontak/rules/format-amount';
import { formatMonth } from '@wontak/rules/format-date';
import { formatMoney } from '@wontak/rules/format-number';
import { StyleSheet } from 'react-native';
import { typeScale } from '@/constants/theme';
import { useLanguage } from '@/lib/text/i18n';
import { useTimeLabel } from '../market/use-time-label';
import { Column } from '../ui/Flex';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { useDividendText } from './text';

function Sum({ month, data: { events, usdKrw, stocks, reach } }: { month: string; data: DividendMonth }) {
  const t = useDividendText();
  const language = useLanguage();
  const { asOf } = useTimeLabel();
  const { won, dollars, totalKrw, undeclared } = expectedIn(month, events, usdKrw?.rate ?? null);
  if (!won && !dollars) {
    const isComplete = isInReach(month, reach) && !stocks.pending && !stocks.unavailable;
    return (
      <Text variant="hero" color="muted">
        {undeclared ? t('undeclared') : isComplete ? t('nothingPaid') : '–'}
      </Text>
    );
  }
  const inWon = (amount: number) => formatMoney(amount, 'KRW', language);
  const inDollars = formatMoney(dollars, 'USD', language);
  return (
    <>
      <Text variant="hero" tabular>
        {totalKrw === null ? [...(won ? [inWon(won)] : []), inDollars].join(' + ') : inWon(totalKrw)}
      </Text>
      {dollars > 0 && (
        <Text variant="small" color="muted">
          {usdKrw
            ? t('converted', {
                dollars: inDollars,
                rate: formatAmount(String(usdKrw.rate), 'KRW', language),
                asOf: asOf(usdKrw.asOf),
              })
            : t('noRate')}
        </Text>
      )}
    </>
  );
}

export function ExpectedTotal({ month, data }: { month: string; data?: DividendMonth }) {
  const t = useDividendText();
  return (
    <Column testID="expected-total" style={styles.total}>
      <Text variant="small" weight="semibold" color="muted">
        {t('expected', { month: formatMonth(month, useLanguage()) })}
      </Text>
      {data ? <Sum month={month} data={data} /> : <Skeleton width={170} height={typeScale.hero.lineHeight} />}
    </Column>
  );
}

// Room for the rate's line, so that the month's arrows stay under the finger.
const styles = StyleSheet.create({
  total: { minHeight: typeScale.hero.lineHeight + 2 * typeScale.small.lineHeight },
});
