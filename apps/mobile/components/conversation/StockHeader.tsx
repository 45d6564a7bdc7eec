import type { Quote, Stock } from '@wontak/contracts/market';
import { formatMoney } from '@wontak/rules/format-number';
import { stockName } from '@wontak/rules/stock-name';
import type { ReactNode } from 'react';
import { useLanguage } from '@/lib/text/i18n';
import { useTimeLabel } from '@/lib/text/time-labels';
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
  const { asOf } = useTimeLabel();
  const subtitle = quote ? (
    <>
      {`${formatMoney(quote.price, quote.currency, language)} `}
      {quote.changePercent !== null && <PriceChange variant="caption" percent={quote.changePercent} />}
      {` · ${asOf(quote.asOf, { brief: true })}`}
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
