import { holdingOrders, type HoldingOrder } from '@wontak/rules/holding-order';
import { useState } from 'react';
import { useAppDispatch } from '@/lib/store/hooks';
import { preferencesChanged } from '@/lib/store/preferences';
import { SectionHeader } from '../ui/Headers';
import { MenuSheet } from '../ui/MenuSheet';
import { usePortfolioText } from './text';

export function HoldingsHeader({ order }: { order: HoldingOrder }) {
  const t = usePortfolioText();
  const dispatch = useAppDispatch();
  const [sorting, setSorting] = useState(false);
  return (
    <>
      <SectionHeader title={t('holdings')} link={{ label: t(order), onPress: () => setSorting(true) }} />
      <MenuSheet
        open={sorting}
        onClose={() => setSorting(false)}
        title={t('sort')}
        items={holdingOrders.map((holdingOrder) => ({
          label: t(holdingOrder),
          chosen: holdingOrder === order,
          onPress: () => dispatch(preferencesChanged({ holdingOrder })),
        }))}
      />
    </>
  );
}
