import { router } from 'expo-router';
import { StockSearch } from '../stocks/StockSearch';
import { StackHeader } from '../ui/Headers';
import { Screen } from '../ui/Screen';
import { useMarketText } from './text';

export function SearchScreen() {
  const t = useMarketText();
  return (
    <Screen>
      <StackHeader title={t('findStock')} backTo="/market" />
      <StockSearch onPick={({ symbol }) => router.navigate(`/stock/${symbol}`)} />
    </Screen>
  );
}
