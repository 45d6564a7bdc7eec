import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { restorePurchases } from '@/lib/billing/purchases';
import { useServices } from '@/lib/services';
import { useAppDispatch, useOnline } from '@/lib/store/hooks';
import { useCommonText, useFailureMessage } from '@/lib/text/common-text';
import { useTheme } from '@/lib/theme';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { showToast } from '../ui/Toasts';
import { useRestoreText } from './text';

export function RestoreRow() {
  const t = useRestoreText();
  const common = useCommonText();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const failureMessage = useFailureMessage();
  const { billing } = useServices();
  const online = useOnline();
  const [busy, setBusy] = useState(false);
  const obstacle = billing ? !online && common('offline') : t('noStore');

  async function restore() {
    setBusy(true);
    showToast(await dispatch(restorePurchases()).then(t, failureMessage));
    setBusy(false);
  }

  return (
    <ListRow
      leading={<Icon name="refresh-outline" color={obstacle ? 'muted' : 'body'} />}
      title={t('title')}
      subtitle={obstacle}
      trailing={busy ? <ActivityIndicator aria-hidden color={colors.muted} /> : undefined}
      disabled={busy || !!obstacle}
      onPress={restore}
    />
  );
}
