import { allowanceOf } from '@wontak/rules/allowance';
import { router } from 'expo-router';
import { meQuery } from '@/lib/queries/account';
import { useAppDispatch } from '@/lib/store/hooks';
import { paywallOpened } from '@/lib/store/paywall';
import type { ButtonProps } from '../ui/Button';
import { OnlineButton } from '../ui/OnlineButton';
import { useHomeText } from './text';

export function NewDebateButton(look: Partial<Pick<ButtonProps, 'icon' | 'label' | 'kind'>>) {
  const t = useHomeText();
  const dispatch = useAppDispatch();
  const { data: user, isLoading } = meQuery.useQuery({});

  function start() {
    if (user && allowanceOf(user, 'debates').left === 0) dispatch(paywallOpened({ allowance: 'debates' }));
    else router.navigate('/pick');
  }

  return <OnlineButton icon="add" label={t('newDebate')} busy={isLoading} onPress={start} {...look} />;
}
