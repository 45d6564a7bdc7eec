import { formatWeight } from '@wontak/rules/allocation';
import type { KnownStock } from '@wontak/rules/known-stocks';
import { memo, useDeferredValue, useRef, useState, type Ref } from 'react';
import { Keyboard, StyleSheet, type FlatList } from 'react-native';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/Headers';
import { Loadable } from '../ui/Loadable';
import { Pill } from '../ui/Pill';
import { ScreenSection } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenScroll';
import { SkeletonRows } from '../ui/Skeleton';
import { SearchField } from './SearchField';
import { StockRow } from './StockRow';
import { useStockText } from './text';
import { useStockSearch } from './use-stock-search';

interface SearchProps {
  heldFirst?: boolean;
  onPick(stock: KnownStock): void;
}

/** A search field above its results. It fills the rest of a `Screen`. */
export function StockSearch(props: SearchProps) {
  const [typed, setTyped] = useState('');
  const list = useRef<FlatList<KnownStock>>(null);
  // The letter shows at once, and the list follows.
  const q = useDeferredValue(typed.trim());

  function type(text: string) {
    setTyped(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <ScreenSection style={styles.field}>
        <SearchField value={typed} onChange={type} />
      </ScreenSection>
      <Results {...props} ref={list} q={q} />
    </>
  );
}

const ResultRow = memo(function ResultRow({
  stock,
  held,
  weight,
  onPick,
}: Pick<SearchProps, 'onPick'> & { stock: KnownStock; held: boolean; weight?: number | null }) {
  const t = useStockText();
  const label = t('heldWeight', { weight: weight ? formatWeight(weight) : '' }).trim();

  function pick() {
    Keyboard.dismiss();
    onPick(stock);
  }

  return (
    <StockRow
      stock={stock}
      trailing={held ? <Pill tone="primary" label={label} /> : undefined}
      onPress={pick}
    />
  );
});

const Results = memo(function Results({
  ref,
  q,
  heldFirst,
  onPick,
}: SearchProps & { ref: Ref<FlatList<KnownStock>>; q: string }) {
  const t = useStockText();
  const { heldWeights, isOnDevice, ...search } = useStockSearch(q, { heldFirst });
  const stocks = search.data ?? [];
  const isHeld = ({ symbol }: KnownStock) => heldWeights.has(symbol);
  // Before anything is typed, the holdings are a section of their own.
  const inSections = heldFirst && !q && stocks.some(isHeld);
  const others = inSections ? stocks.filter((stock) => !isHeld(stock)) : [];

  const row = (stock: KnownStock) => (
    <ResultRow
      key={stock.symbol}
      stock={stock}
      held={isHeld(stock)}
      weight={heldWeights.get(stock.symbol)}
      onPick={onPick}
    />
  );

  return (
    <ScreenList
      ref={ref}
      testID="stock-results"
      items={inSections ? stocks.filter(isHeld) : stocks}
      keyExtractor={(stock) => stock.symbol}
      renderRow={row}
      header={
        stocks.length > 0 && (
          <>
            {isOnDevice && <Banner tone="neutral" icon="cloud-offline-outline" message={t('onDevice')} />}
            <SectionHeader title={t(inSections ? 'held' : q ? 'results' : 'wellKnown')} />
          </>
        )
      }
      footer={
        others.length > 0 && (
          <>
            <SectionHeader title={t('wellKnown')} />
            <RowGroup>{others.map(row)}</RowGroup>
          </>
        )
      }
      placeholder={
        <Loadable query={search} skeleton={<SkeletonRows rows={7} />}>
          {() => <EmptyState icon="search" tone="neutral" title={t('noMatch')} message={t('noMatchHelp')} />}
        </Loadable>
      }
    />
  );
});

const styles = StyleSheet.create({ field: { paddingTop: 2 } });
