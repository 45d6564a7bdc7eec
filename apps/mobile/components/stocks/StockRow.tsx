import type { KnownStock } from '@wontak/rules/known-stocks';
import { stockName } from '@wontak/rules/stock-name';
import { useLanguage } from '@/lib/text/i18n';
import { Badge } from '../ui/Badge';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useStockText } from './text';
import { useListingLine } from './use-listing-line';

/** A listing with its ticker, its market and any flag that the exchange has put on it. */
export function StockRow({ stock, ...row }: { stock: KnownStock } & Partial<ListRowProps>) {
  const t = useStockText();
  const name = stockName(stock, useLanguage());
  const listing = useListingLine(stock);
  const flags = stock.flags?.map((flag) => t(flag)).join(' · ');
  return (
    <ListRow
      ornament={<Badge initialOf={name} tone={flags ? 'caution' : 'neutral'} />}
      title={name}
      subtitle={
        <>
          {listing}
          {!!flags && (
            <Text variant="small" weight="semibold" color="caution">
              {`\n${flags}`}
            </Text>
          )}
        </>
      }
      {...row}
    />
  );
}
