import type { Quote, Stock } from '@wontak/contracts/market';
import { formatMoney } from '@wontak/rules/format-number';
import { stockName } from '@wontak/rules/stock-name';
import type { ReactNode } from 'react';
import { useLanguage } from '@/lib/text/i18n';
import { useTimeLabel } from '@/lib/text/time-labels';
import { BAR_TEXT_SCALE, StackHeader } from '../ui/Headers';
import { PriceChange } from '../ui/PriceChange';
import { useIsCramped } from '../ui/use-is-cramped';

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
  const { when, asOf } = useTimeLabel();
  const dated = useIsCramped() ? when : asOf;
  const subtitle = quote ? (
    <>
      {`${formatMoney(quote.price, quote.currency, language)} `}
      {quote.changePercent !== null && (
        <PriceChange variant="caption" maxFontSizeMultiplier={BAR_TEXT_SCALE} percent={quote.changePercent} />
      )}
      {` · ${dated(quote.asOf, { brief: true })}`}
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
