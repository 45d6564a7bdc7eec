import type { Currency } from '@wontak/contracts/common';
import type { KnownStock } from '@wontak/rules/known-stocks';
import type { Lot } from '@wontak/rules/money';
import { valuePortfolio } from '@wontak/rules/weights';
import { quotesQuery } from '@/lib/queries/market';
import { portfolio } from '@/lib/queries/portfolio';
import { useAppSelector } from '@/lib/store/hooks';
import { joinPhrases } from '@/lib/text/phrases';
import { useAsOf } from '@/lib/text/time-labels';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { changeColor } from '../ui/PriceChange';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { FigureLine } from './FigureLine';
import { useFormText, usePortfolioText } from './text';
import { useFigures } from './use-figures';

interface LotValueProps {
  stock: KnownStock;
  /** Left out while the form lacks a number. */
  lot?: Lot;
  /** Of the cost. */
  currency: Currency;
}

/** What a lot is worth at the latest price that is known, with that price's time. */
export function LotValue({ stock: { symbol, market }, lot, currency }: LotValueProps) {
  const t = useFormText();
  const portfolioText = usePortfolioText();
  const asOfLabel = useAsOf();
  const figures = useFigures();
  // The screen around it keeps the portfolio fresh, so this does not fetch it again.
  const known = useAppSelector(portfolio.select);
  // The portfolio's own price goes first, so that these figures agree with the row's.
  const heldQuote = known?.quotes.find((quote) => quote.symbol === symbol);
  const fetched = quotesQuery.useQuery({ query: { symbols: symbol } }, { skip: !!heldQuote });
  const quote = heldQuote ?? fetched.currentData?.[0];
  if (!quote)
    return fetched.isFetching ? (
      <Skeleton height={134} />
    ) : (
      <Banner tone="neutral" icon="information-circle-outline" message={t('noPreview')} />
    );

  const [row] = valuePortfolio({
    holdings: lot ? [{ ...lot, symbol, market, currency }] : [],
    cash: { krw: '0', usd: '0' },
    prices: new Map([[symbol, quote]]),
    usdKrw: known?.usdKrw?.rate ?? null,
  }).rows;
  const { value = null, profit = null, profitPercent = null } = row ?? {};
  const unknown = lot ? portfolioText('unavailable') : '–';

  return (
    <Card gap={6} testID="lot-value">
      <FigureLine label={t('price')}>{figures.money(quote.price, quote.currency)}</FigureLine>
      <FigureLine label={t('value')}>
        {value === null ? unknown : figures.money(value, quote.currency)}
      </FigureLine>
      <FigureLine label={t('profit')} color={profit ? changeColor(profit) : undefined}>
        {profit === null || profitPercent === null
          ? unknown
          : figures.profit(profit, profitPercent, currency)}
      </FigureLine>
      <Text variant="caption" color="muted">
        {joinPhrases(asOfLabel(quote.asOf), currency !== quote.currency && t('includesRate'))}
      </Text>
    </Card>
  );
}
