import type { StockFlag } from '@wontak/contracts/market';
import { Row } from '../ui/Flex';
import { Pill } from '../ui/Pill';
import { useStockText } from './text';

export function Flags({ flags }: { flags: StockFlag[] }) {
  const t = useStockText();
  if (!flags.length) return null;
  return (
    <Row wrap gap={6}>
      {[...new Set(flags)].map((flag) => (
        <Pill key={flag} tone="caution" icon="warning-outline" label={t(flag)} />
      ))}
    </Row>
  );
}
