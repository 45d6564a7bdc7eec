import { router } from 'expo-router';
import { useBrokersText } from '../brokers/text';
import type { MenuItem } from '../ui/MenuSheet';
import { usePortfolioText } from './text';

/** The ways to register holdings, for the add menu and the empty state alike. */
export function useWaysToAdd(): MenuItem[] {
  const t = usePortfolioText();
  const brokersText = useBrokersText();
  return [
    {
      icon: 'create-outline',
      label: t('addByHand'),
      detail: t('addByHandHelp'),
      onPress: () => router.navigate('/holding/new'),
    },
    {
      icon: 'link-outline',
      label: brokersText('linkBroker'),
      detail: brokersText('linkBrokerHelp'),
      onPress: () => router.navigate('/brokers'),
    },
  ];
}
