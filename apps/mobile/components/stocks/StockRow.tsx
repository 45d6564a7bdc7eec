import type { Stock } from '@wontak/contracts/market';
import { stockName } from '@wontak/rules/stock-name';
import { useLanguage } from '@/lib/text/i18n';
import { Badge } from '../ui/Badge';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useStockText } from './text';

/** A listing with its ticker, its market and any flag that the exchange has put on it. */
export function StockRow({ stock, ...row }: { stock: Stock } & Partial<ListRowProps>) {
  const t = useStockText();
  const name = stockName(stock, useLanguage());
  const details = [stock.symbol, t(stock.exchange), ...(stock.kind === 'common' ? [] : [t(stock.kind)])];
  const flags = stock.flags.map((flag) => t(flag)).join(' · ');
  return (
    <ListRow
      leading={<Badge initialOf={name} tone={flags ? 'caution' : 'neutral'} />}
      title={name}
      subtitle={
        <>
          {details.join(' · ')}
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
