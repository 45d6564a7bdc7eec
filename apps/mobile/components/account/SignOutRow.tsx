import { useState } from 'react';
import { endSession } from '@/lib/queries/sign-in';
import { useAppDispatch } from '@/lib/store/hooks';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { useAccountText } from './text';

export function SignOutRow() {
  const t = useAccountText();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        leading={<Icon name="log-out-outline" />}
        title={t('signOut')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        title={t('signOutQuestion')}
        message={t('signOutDetail')}
        confirmLabel={t('signOut')}
        onConfirm={() => dispatch(endSession())}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
