import { radius } from '@/constants/theme';
import { themedStyles } from '@/lib/theme';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { useIsTight } from '../ui/use-is-cramped';
import { useInviteText } from './text';
import { useOwnInvite } from './use-own-invite';

export function InviteOffer() {
  const t = useInviteText();
  const styles = useStyles();
  const invite = useOwnInvite();
  return (
    <Card>
      <Column align="center" gap={12} style={styles.words}>
        <Badge icon="gift-outline" tone="risk" size={64} />
        <Column gap={4}>
          <Text variant="title" align="center">
            {t('offer')}
          </Text>
          <Text color="muted" align="center">
            {t('howItWorks')}
          </Text>
        </Column>
      </Column>
      <Row style={styles.well}>
        <Column fill>
          <Text variant="caption" color="muted">
            {t('code')}
          </Text>
          <Text selectable variant={useIsTight() ? 'headline' : 'title'} style={styles.code}>
            {invite?.code ?? '–'}
          </Text>
        </Column>
        <IconButton icon="copy-outline" label={t('copy')} disabled={!invite} onPress={invite?.copy} />
      </Row>
      <Button icon="share-outline" label={t('share')} disabled={!invite} onPress={invite?.share} />
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  words: { paddingVertical: 8 },
  well: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radius.field,
    backgroundColor: colors.well,
  },
  code: { letterSpacing: 2 },
}));
