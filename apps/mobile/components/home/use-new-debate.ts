import { allowanceOf } from '@wontak/rules/allowance';
import { router } from 'expo-router';
import { meQuery } from '@/lib/queries/account';
import { useAppDispatch } from '@/lib/store/hooks';
import { paywallOpened } from '@/lib/store/paywall';

/** `start` opens the stock picker or, with no debates left, the paywall. */
export function useNewDebate() {
  const dispatch = useAppDispatch();
  const { data: user, isLoading } = meQuery.useQuery({});

  function start() {
    if (user && allowanceOf(user, 'debates').left === 0) dispatch(paywallOpened({ allowance: 'debates' }));
    else router.navigate('/pick');
  }

  return { start, isLoading };
}
