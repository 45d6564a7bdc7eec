import type { Quote, Stock } from '@wontak/contracts/market';
import { formatMoment } from '@wontak/rules/format-date';
import { formatMoney } from '@wontak/rules/format-number';
import { stockName } from '@wontak/rules/stock-name';
import type { ReactNode } from 'react';
import { useLanguage } from '@/lib/text/i18n';
import { unbroken } from '@/lib/text/phrases';
import { StackHeader } from '../ui/Headers';
import { PriceChange } from '../ui/PriceChange';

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
      {`  ${unbroken(formatMoment(quote.asOf, language))}`}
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
