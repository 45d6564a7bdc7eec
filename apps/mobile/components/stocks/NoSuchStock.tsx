import { router, type Href } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useStockText } from './text';

/** For an address whose symbol is not listed. Its button leads to a search. */
export function NoSuchStock({ label, search }: { label: string; search: Href }) {
  const t = useStockText();
  return (
    <EmptyState icon="search-outline" tone="neutral" title={t('noSuchStock')} message={t('noSuchStockHelp')}>
      <Button label={label} onPress={() => router.dismissTo(search)} />
    </EmptyState>
  );
}
