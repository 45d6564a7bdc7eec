import { router } from 'expo-router';
import { useOnline } from '@/lib/store/hooks';
import { useCommonText } from '@/lib/text/common-text';
import { useBrokersText } from '../brokers/text';
import type { MenuItem } from '../ui/MenuSheet';
import { usePortfolioText } from './text';

/** The ways to register holdings, for the add menu and the empty state alike. */
export function useWaysToAdd(): MenuItem[] {
  const t = usePortfolioText();
  const brokersText = useBrokersText();
  const common = useCommonText();
  const online = useOnline();
  return [
    {
      icon: 'create-outline',
      label: t('addByHand'),
      detail: t('addByHandHelp'),
      onPress: () => router.navigate('/holding/new'),
    },
    {
      icon: 'images-outline',
      label: online ? t('addByPhoto') : `${t('addByPhoto')} · ${common('offline')}`,
      detail: t('addByPhotoHelp'),
      disabled: !online,
      onPress: () => router.navigate('/holding/photo'),
    },
    {
      icon: 'link-outline',
      label: brokersText('linkBroker'),
      detail: brokersText('linkBrokerHelp'),
      onPress: () => router.navigate('/brokers'),
    },
  ];
}
