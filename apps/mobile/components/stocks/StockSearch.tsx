import type { Stock } from '@wontak/contracts/market';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, type FlatList } from 'react-native';
import { stockSearchQuery } from '@/lib/queries/market';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/Headers';
import { Loadable } from '../ui/Loadable';
import { ScreenSection } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenScroll';
import { SkeletonRows } from '../ui/Skeleton';
import { SearchField } from './SearchField';
import { StockRow } from './StockRow';
import { useStockText } from './text';

/** A search field above its results. It fills the rest of a `Screen`. */
export function StockSearch({ onPick }: { onPick(stock: Stock): void }) {
  const t = useStockText();
  const [typed, setTyped] = useState('');
  const list = useRef<FlatList<Stock>>(null);
  const q = typed.trim();
  const search = stockSearchQuery.useQuery({ query: { q } });
  // The last results stay up while the next are fetched, but must not pass for the answer to a failed search.
  const stocks = search.error ? search.currentData : search.data;

  function type(text: string) {
    setTyped(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function pick(stock: Stock) {
    Keyboard.dismiss();
    onPick(stock);
  }

  return (
    <>
      <ScreenSection style={styles.field}>
        <SearchField value={typed} onChange={type} />
      </ScreenSection>
      <ScreenList
        ref={list}
        testID="stock-results"
        items={stocks ?? []}
        keyExtractor={(stock) => stock.symbol}
        renderRow={(stock) => <StockRow stock={stock} onPress={() => pick(stock)} />}
        header={!!stocks?.length && <SectionHeader title={t(q ? 'results' : 'wellKnown')} />}
        placeholder={
          <Loadable query={{ ...search, data: stocks }} skeleton={<SkeletonRows rows={7} />}>
            {() => (
              <EmptyState icon="search" tone="neutral" title={t('noMatch')} message={t('noMatchHelp')} />
            )}
          </Loadable>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ field: { paddingTop: 2 } });
