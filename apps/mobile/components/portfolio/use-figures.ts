import type { Currency } from '@wontak/contracts/common';
import { formatAmount } from '@wontak/rules/format-amount';
import { formatLargeMoney, formatMoney, formatPercent } from '@wontak/rules/format-number';
import type { Lot } from '@wontak/rules/money';
import { useLanguage } from '@/lib/text/i18n';
import { joinPhrases } from '@/lib/text/phrases';
import { usePortfolioText } from './text';

/** From here a sum no longer fits beside a name, and is written as 123.4억 원 or $12.3M. */
const SHORTENED_FROM: Record<Currency, number> = { KRW: 1e10, USD: 1e7 };

export function useFigures() {
  const t = usePortfolioText();
  const language = useLanguage();
  const money = (amount: number, currency: Currency, signed = false) =>
    (Math.abs(amount) < SHORTENED_FROM[currency] ? formatMoney : formatLargeMoney)(
      amount,
      currency,
      language,
      {
        signed,
      },
    );
  return {
    money,
    profit: (amount: number, percent: number, currency: Currency) =>
      `${money(amount, currency, true)} (${formatPercent(percent, { signed: true })})`,
    lot: ({ quantity, avgCost }: Lot, currency: Currency) =>
      joinPhrases(
        formatAmount(quantity, 'shares', language),
        t('averageCost', { cost: money(Number(avgCost), currency) }),
      ),
  };
}
