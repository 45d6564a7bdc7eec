import type { DividendMonth } from '@wontak/contracts/dividends';
import { expectedIn, isInReach } from '@wontak/rules/dividends';
import { formatAmount } from '@wontak/rules/format-amount';
import { formatMonth } from '@wontak/rules/format-date';
import { formatMoney } from '@wontak/rules/format-number';
import { typeScale } from '@/constants/theme';
import { useLanguage } from '@/lib/text/i18n';
import { useTimeLabel } from '@/lib/text/time-labels';
import { Column } from '../ui/Flex';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { useIsTight } from '../ui/use-is-cramped';
import { useDividendText } from './text';

export function ExpectedTotal({ month, data }: { month: string; data?: DividendMonth }) {
  const t = useDividendText();
  const language = useLanguage();
  const { asOf } = useTimeLabel();
  const tight = useIsTight();
  const rate = data?.usdKrw;
  const { won, dollars, totalKrw, undeclared } = expectedIn(month, data?.events ?? [], rate?.rate ?? null);
  const inWon = (amount: number) => formatMoney(amount, 'KRW', language);
  const inDollars = formatMoney(dollars, 'USD', language);

  function sum({ reach, stocks }: DividendMonth) {
    if (totalKrw) return inWon(totalKrw);
    if (dollars) return won ? `${inWon(won)} + ${inDollars}` : inDollars;
    if (undeclared) return t('undeclared');
    return isInReach(month, reach) && !stocks.pending && !stocks.unavailable ? t('nothingPaid') : '–';
  }

  // There is always a line here, so that the month's arrows stay under the finger.
  function basis() {
    if (!dollars) return t('basis');
    if (!rate) return t('noRate');
    return t('converted', {
      dollars: inDollars,
      rate: formatAmount(String(rate.rate), 'KRW', language),
      asOf: asOf(rate.asOf),
    });
  }

  return (
    <Column testID="expected-total">
      <Text variant="small" weight="semibold" color="muted">
        {t('expected', { month: formatMonth(month, language) })}
      </Text>
      {data ? (
        <Text variant={tight ? 'title' : 'hero'} color={won || dollars ? 'heading' : 'muted'} tabular>
          {sum(data)}
        </Text>
      ) : (
        <Skeleton width={170} height={typeScale.hero.lineHeight} />
      )}
      <Text variant="small" color="muted">
        {basis()}
      </Text>
    </Column>
  );
}
