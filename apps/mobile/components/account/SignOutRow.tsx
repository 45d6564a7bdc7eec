import { useState } from 'react';
import { selectWaitingEdits } from '@/lib/offline/edits';
import { endSession } from '@/lib/queries/sign-in';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { useAccountText } from './text';

export function SignOutRow() {
  const t = useAccountText();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const waiting = useAppSelector(selectWaitingEdits).length;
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
        message={waiting ? t('signOutLosesEdits', { n: waiting }) : t('signOutDetail')}
        confirmLabel={t(waiting ? 'discardAndSignOut' : 'signOut')}
        destructive={waiting > 0}
        onConfirm={() => dispatch(endSession())}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
