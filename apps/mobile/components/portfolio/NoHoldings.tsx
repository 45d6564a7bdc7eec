import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { usePortfolioText } from './text';
import { useWaysToAdd } from './use-ways-to-add';

export function NoHoldings(words: { title?: string; message?: string }) {
  const t = usePortfolioText();
  const ways = useWaysToAdd();
  return (
    <EmptyState icon="pie-chart-outline" title={t('empty')} message={t('emptyHelp')} {...words}>
      {ways.map(({ label, icon, disabled, onPress }, index) => (
        <Button key={label} kind={index ? 'outline' : 'filled'} {...{ label, icon, disabled, onPress }} />
      ))}
    </EmptyState>
  );
}
