import type { Quote, Stock } from '@wontak/contracts/market';
import { formatMoment } from '@wontak/rules/format-date';
import { formatMoney } from '@wontak/rules/format-number';
import { stockName } from '@wontak/rules/stock-name';
import type { ReactNode } from 'react';
import { quotesQuery } from '@/lib/queries/market';
import { QUOTES_EVERY_MS, usePolling } from '@/lib/store/use-polling';
import { useLanguage } from '@/lib/text/i18n';
import { StackHeader } from '../ui/Headers';
import { PriceChange } from '../ui/PriceChange';

/** Refreshes while its screen is in view. */
export function useLiveQuote(symbol: string) {
  const { currentData } = quotesQuery.useQuery({ query: { symbols: symbol } }, usePolling(QUOTES_EVERY_MS));
  return currentData?.[0];
}

export function StockHeader({
  stock,
  quote,
  actions,
}: {
  stock: Stock;
  quote?: Quote | null;
  actions?: ReactNode;
}) {
  const language = useLanguage();
  const subtitle = quote ? (
    <>
      {`${stock.symbol} · ${formatMoney(quote.price, quote.currency, language)} `}
      {quote.changePercent !== null && <PriceChange variant="caption" percent={quote.changePercent} />}
      {/* On a narrow phone the time moves to the next line in one piece. */}
      {`  ${formatMoment(quote.asOf, language).replaceAll(' ', '\u00a0')}`}
    </>
  ) : (
    stock.symbol
  );
  return (
    <StackHeader
      title={stockName(stock, language)}
      subtitle={subtitle}
      actions={actions}
      titleTo={`/stock/${stock.symbol}`}
    />
  );
}
