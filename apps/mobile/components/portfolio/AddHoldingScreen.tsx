import { manualRowOf, type NotedLot } from '@wontak/rules/holding-draft';
import type { KnownStock } from '@wontak/rules/known-stocks';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { stockQuery } from '@/lib/queries/market';
import { editHolding, usePortfolio } from '@/lib/queries/portfolio';
import { StockSearch } from '../stocks/StockSearch';
import { Button } from '../ui/Button';
import { DiscardGuard } from '../ui/DiscardGuard';
import { StackHeader } from '../ui/Headers';
import { Screen } from '../ui/Screen';
import { HoldingForm } from './HoldingForm';
import { MergeSheet } from './MergeSheet';
import { useFormText } from './text';
import { useHoldingDraft } from './use-holding-draft';
import { useSaveAndLeave } from './use-save-and-leave';

/** Begins with the search or, given `?symbol=`, with that stock. */
export function AddHoldingScreen() {
  const t = useFormText();
  const holdings = usePortfolio().data?.holdings ?? [];
  const { symbol = '' } = useLocalSearchParams<{ symbol?: string }>();
  const linked = stockQuery.useQuery({ params: { symbol } }, { skip: !symbol }).currentData;
  const [choice, setChoice] = useState<{ stock?: KnownStock }>();
  const stock = choice ? choice.stock : linked;
  const [toMerge, setToMerge] = useState<NotedLot>();
  const { save, saved, ...saving } = useSaveAndLeave();
  const draft = useHoldingDraft(stock?.market ?? 'KRX', {
    source: 'manual',
    quantity: '',
    avgCost: '',
    note: '',
    currency: (stock && manualRowOf(holdings, stock.symbol)?.currency) ?? 'USD',
  });
  const held = stock && manualRowOf(holdings, stock.symbol, draft.currency);

  function saveLot(lot: NotedLot, id = randomUUID()) {
    setToMerge(undefined);
    if (stock) void save(editHolding({ id, stock, currency: draft.currency, ...lot }));
  }

  return (
    <Screen>
      <StackHeader title={t('addHolding')} backTo="/portfolio" />
      {stock ? (
        <HoldingForm
          stock={stock}
          stockAction={<Button compact kind="tinted" label={t('change')} onPress={() => setChoice({})} />}
          draft={draft}
          onSubmit={held ? setToMerge : saveLot}
          {...saving}
        />
      ) : (
        <StockSearch onPick={(picked) => setChoice({ stock: picked })} />
      )}
      {held && toMerge && (
        <MergeSheet
          held={held}
          added={toMerge}
          onMerge={(merged) => saveLot(merged, held.id)}
          onKeepApart={() => saveLot(toMerge)}
          onClose={() => setToMerge(undefined)}
        />
      )}
      <DiscardGuard unsaved={draft.isChanged && !saved} />
    </Screen>
  );
}
