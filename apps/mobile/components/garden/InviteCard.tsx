import { router } from 'expo-router';
import { useInviteText } from '../invite/text';
import { Badge } from '../ui/Badge';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function InviteCard() {
  const t = useInviteText();
  return (
    <RowGroup>
      <ListRow
        ornament={<Badge icon="gift-outline" tone="risk" />}
        title={t('title')}
        subtitle={t('offer')}
        onPress={() => router.navigate('/invite')}
      />
    </RowGroup>
  );
}
