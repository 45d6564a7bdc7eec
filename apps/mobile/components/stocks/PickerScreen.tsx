import { router } from 'expo-router';
import { StackHeader } from '../ui/Headers';
import { Screen } from '../ui/Screen';
import { StockSearch } from './StockSearch';
import { useStockText } from './text';

export function PickerScreen() {
  const t = useStockText();
  return (
    <Screen>
      <StackHeader title={t('pick')} />
      <StockSearch heldFirst onPick={({ symbol }) => router.navigate(`/prechat/${symbol}`)} />
    </Screen>
  );
}
