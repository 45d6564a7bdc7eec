import { router } from 'expo-router';
import { useState } from 'react';
import { goBack } from '@/lib/go-back';
import { unlinkMutation } from '@/lib/queries/brokers';
import { useOnline } from '@/lib/store/hooks';
import { useCommonText } from '@/lib/text/common-text';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { MenuRows } from '../ui/MenuSheet';
import { Text } from '../ui/Text';
import { showToast } from '../ui/Toasts';
import { useBrokersText } from './text';

export function LinkActions({ id }: { id: string }) {
  const t = useBrokersText();
  const common = useCommonText();
  const [send] = unlinkMutation.useMutation();
  const [asking, setAsking] = useState(false);
  const whenOffline = useOnline() ? {} : { disabled: true, detail: common('offline') };

  async function unlink() {
    await send({ params: { id } }).unwrap();
    showToast(t('unlinked'));
    goBack('/portfolio');
  }

  return (
    <>
      <MenuRows
        items={[
          {
            icon: 'pie-chart-outline',
            label: t('toPortfolio'),
            onPress: () => router.dismissTo('/portfolio'),
          },
          {
            icon: 'key-outline',
            label: t('replaceKey'),
            detail: t('replaceKeyHelp'),
            onPress: () => router.navigate(`/brokers/key/${id}`),
            ...whenOffline,
          },
          {
            icon: 'unlink-outline',
            label: t('unlink'),
            destructive: true,
            onPress: () => setAsking(true),
            ...whenOffline,
          },
        ]}
      />
      <ConfirmSheet
        destructive
        open={asking}
        title={t('unlinkTitle')}
        message={t('unlinkMessage')}
        confirmLabel={t('unlink')}
        onConfirm={unlink}
        onClose={() => setAsking(false)}
      >
        <Text variant="small" color="muted">
          {t('keyStaysValid')}
        </Text>
      </ConfirmSheet>
    </>
  );
}
