import { expectedAmount, type DividendEntry } from '@wontak/rules/dividends';
import { formatAmount } from '@wontak/rules/format-amount';
import { formatDay } from '@wontak/rules/format-date';
import { formatMoney } from '@wontak/rules/format-number';
import { stockName } from '@wontak/rules/stock-name';
import { router } from 'expo-router';
import { useLanguage } from '@/lib/text/i18n';
import { Badge } from '../ui/Badge';
import { Column } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { useDividendText } from './text';

export const entryTones = { ex: 'technical', pay: 'positive' } as const;

export function EntryRow({ kind, date, event }: DividendEntry) {
  const t = useDividendText();
  const language = useLanguage();
  const name = stockName(event, language);
  const expected = expectedAmount(event);

  function amountInWords() {
    if (event.amount === null) return t('undeclared');
    const amount = formatAmount(event.amount, event.currency, language);
    return event.quantity === null
      ? t('perShare', { amount })
      : `${amount} × ${formatAmount(event.quantity, 'shares', language)}`;
  }

  return (
    <ListRow
      testID="dividend-row"
      ornament={<Badge initialOf={name} />}
      title={name}
      subtitle={`${formatDay(date, language)}\u00a0· ${amountInWords()}`}
      trailing={
        <Column align="flex-end" gap={2}>
          <Pill tone={entryTones[kind]} label={t(kind)} />
          {/* Each dividend's sum stands once: where it is paid or, lacking a pay date, where it goes ex. */}
          {expected !== null && (kind === 'pay' || !event.payDate) && (
            <Text variant="small" weight="semibold" color="heading" tabular>
              {formatMoney(expected, event.currency, language)}
            </Text>
          )}
        </Column>
      }
      onPress={() => router.navigate(`/stock/${event.symbol}`)}
    />
  );
}
