import type { Quote, Stock } from '@wontak/contracts/market';
import { formatMoney } from '@wontak/rules/format-number';
import { stockName } from '@wontak/rules/stock-name';
import { router } from 'expo-router';
import { memo } from 'react';
import { useLanguage } from '@/lib/text/i18n';
import { useStockText } from '../stocks/text';
import { Badge } from '../ui/Badge';
import { Column } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { PriceChange } from '../ui/PriceChange';
import { Text } from '../ui/Text';
import { useMarketText } from './text';

interface QuoteRowProps {
  stock: Stock;
  quote?: Quote | null;
  /** Takes the ticker's place. */
  detail?: string | null;
  /** Given when the quote's time is not the one at the top of the screen. */
  time?: string;
}

export const QuoteRow = memo(function QuoteRow({ stock, quote, detail, time }: QuoteRowProps) {
  const t = useMarketText();
  const stockText = useStockText();
  const language = useLanguage();
  const name = stockName(stock, language);
  const flags = stock.flags.map((flag) => stockText(flag));
  return (
    <ListRow
      ornament={<Badge initialOf={name} tone={flags.length ? 'caution' : 'neutral'} />}
      title={name}
      subtitle={[detail || stock.symbol, ...flags, time].filter(Boolean).join('\u00a0· ')}
      trailing={
        quote ? (
          <Column align="flex-end">
            <Text weight="semibold" color="heading" tabular>
              {formatMoney(quote.price, quote.currency, language)}
            </Text>
            {quote.changePercent !== null && <PriceChange percent={quote.changePercent} />}
          </Column>
        ) : (
          <Text variant="small" color="muted">
            {t('unavailable')}
          </Text>
        )
      }
      onPress={() => router.navigate(`/stock/${stock.symbol}`)}
    />
  );
});
