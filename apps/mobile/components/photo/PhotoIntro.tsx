import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { themedStyles, useTheme } from '@/lib/theme';
import { Badge } from '../ui/Badge';
import { Card, RowGroup } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { usePhotoText } from './text';

const tips = [
  ['showQuantity', 'list-outline'],
  ['several', 'copy-outline'],
  ['notKept', 'lock-closed-outline'],
] as const;

/** The top of a phone whose holdings are being read. */
function PhoneDrawing() {
  const styles = useStyles();
  const { tint } = useTheme();
  return (
    <View aria-hidden style={styles.stage}>
      <View style={styles.phone}>
        <View style={styles.speaker} />
        {(['risk', 'technical', 'fundamental'] as const).map((tone) => (
          <Row key={tone}>
            <View style={[styles.logo, { backgroundColor: tint(tone, 0.35) }]} />
            <Column fill gap={5}>
              <Skeleton width="80%" height={8} />
              <Skeleton width="45%" height={6} />
            </Column>
            <Icon name="checkmark-circle" size={18} color="primary" />
          </Row>
        ))}
      </View>
    </View>
  );
}

export function PhotoTips() {
  const t = usePhotoText();
  return (
    <RowGroup>
      {tips.map(([tip, icon]) => (
        <ListRow
          key={tip}
          leading={<Badge icon={icon} tone="primary" />}
          title={t(tip)}
          subtitle={t(`${tip}Help`)}
        />
      ))}
    </RowGroup>
  );
}

export function PhotoIntro() {
  const t = usePhotoText();
  return (
    <>
      <Card gap={16}>
        <PhoneDrawing />
        <Column gap={4}>
          <Text variant="headline" align="center">
            {t('intro')}
          </Text>
          <Text color="muted" align="center">
            {t('introHelp')}
          </Text>
        </Column>
      </Card>
      <PhotoTips />
    </>
  );
}

const useStyles = themedStyles(({ colors, tint }) => ({
  stage: {
    alignItems: 'center',
    paddingTop: 22,
    borderRadius: radius.field,
    backgroundColor: tint('primary'),
  },
  phone: {
    width: 168,
    gap: 12,
    padding: 14,
    paddingTop: 10,
    borderWidth: 3,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderColor: tint('primary', 0.4),
    backgroundColor: colors.card,
  },
  speaker: {
    alignSelf: 'center',
    width: 40,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: tint('primary', 0.4),
  },
  logo: { width: 24, height: 24, borderRadius: radius.pill },
}));
