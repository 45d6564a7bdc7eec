import { meQuery } from '@/lib/queries/account';
import { deleteAccount } from '@/lib/queries/profile';
import { useAppDispatch } from '@/lib/store/hooks';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { pageStyles } from '../ui/Screen';
import type { SheetProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { showToast } from '../ui/Toasts';
import { useDeletionText } from './text';

const losses = [
  { name: 'portfolio', icon: 'pie-chart-outline' },
  { name: 'debates', icon: 'chatbubbles-outline' },
  { name: 'keys', icon: 'key-outline' },
  { name: 'points', icon: 'leaf-outline' },
] as const;

export function DeleteAccountSheet(sheet: Pick<SheetProps, 'open' | 'onClose'>) {
  const t = useDeletionText();
  const dispatch = useAppDispatch();
  const subscribed = meQuery.useQuery({}, { skip: !sheet.open }).data?.tierSource === 'subscription';

  async function confirm() {
    await dispatch(deleteAccount());
    showToast(t('deleted'));
  }

  return (
    <ConfirmSheet
      destructive
      title={t('question')}
      message={t('message')}
      confirmLabel={t('confirm')}
      onConfirm={confirm}
      {...sheet}
    >
      <Card gap={10}>
        {losses.map(({ name, icon }) => (
          <Row key={name} gap={10}>
            <Icon name={icon} size={18} color="muted" />
            <Text style={pageStyles.fill}>{t(name)}</Text>
          </Row>
        ))}
      </Card>
      <Banner
        tone={subscribed ? 'caution' : 'neutral'}
        icon="card-outline"
        message={t(subscribed ? 'stillBilled' : 'billing')}
      />
      <Text variant="small" color="muted">
        {t('kept')}
      </Text>
    </ConfirmSheet>
  );
}
