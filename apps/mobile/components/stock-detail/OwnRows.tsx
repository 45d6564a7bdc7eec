import type { Quote, Stock } from '@wontak/contracts/market';
import type { Position } from '@wontak/contracts/portfolio-snapshot';
import { formatAmount } from '@wontak/rules/format-amount';
import { formatPercent } from '@wontak/rules/format-number';
import { accountOf, toSnapshot } from '@wontak/rules/weights';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { usePortfolio } from '@/lib/queries/portfolio';
import { useLanguage } from '@/lib/text/i18n';
import { useFigures } from '../portfolio/use-figures';
import { Badge } from '../ui/Badge';
import { RowGroup } from '../ui/Card';
import { Column } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { PriceChange } from '../ui/PriceChange';
import { Text } from '../ui/Text';
import { PriceAlertRow } from '../watchlist/PriceAlertRow';
import { useDetailText } from './text';

/** Valued at the quote on the screen, which is newer than the portfolio's own. */
function usePosition(symbol: string, quote?: Quote) {
  const { data } = usePortfolio();
  return useMemo(() => {
    if (!data?.holdings.some((holding) => holding.symbol === symbol)) return undefined;
    const account = accountOf({ ...data, quotes: data.quotes.concat(quote ?? []) });
    return toSnapshot(account, new Date()).positions.find((position) => position.symbol === symbol);
  }, [data, symbol, quote]);
}

function PositionRow({ quantity, weight, valueKrw, profitPercent }: Position) {
  const t = useDetailText();
  const language = useLanguage();
  const { money } = useFigures();
  return (
    <ListRow
      ornament={<Badge icon="pie-chart-outline" tone="primary" />}
      title={t('held', { shares: formatAmount(quantity, 'shares', language) })}
      subtitle={weight !== null && t('weight', { weight: formatPercent(weight) })}
      trailing={
        <Column align="flex-end">
          {valueKrw !== null && (
            <Text weight="semibold" color="heading" tabular>
              {money(valueKrw, 'KRW')}
            </Text>
          )}
          {profitPercent !== null && <PriceChange decimals={1} percent={profitPercent} />}
        </Column>
      }
      onPress={() => router.dismissTo('/portfolio')}
    />
  );
}

/** What the user has in this stock: a position, and price alerts. */
export function OwnRows({ stock, quote }: { stock: Stock; quote?: Quote }) {
  const position = usePosition(stock.symbol, quote);
  return (
    <RowGroup>
      {position && <PositionRow {...position} />}
      <PriceAlertRow stock={stock} />
    </RowGroup>
  );
}
