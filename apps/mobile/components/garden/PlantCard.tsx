import type { Garden } from '@wontak/contracts/garden';
import { plantOf } from '@wontak/rules/garden';
import { View } from 'react-native';
import { space } from '@/constants/theme';
import { themedStyles } from '@/lib/theme';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { Plant } from './Plant';
import { formatPoints, useGardenText } from './text';
import { TrialProgress } from './TrialProgress';

export function PlantCard({ garden: { points, earned, streak } }: { garden: Garden }) {
  const t = useGardenText();
  const styles = useStyles();
  const { stage, next } = plantOf(earned);
  return (
    <Card gap={0} style={styles.card}>
      <Row gap={0} align="stretch" justify="space-between" style={styles.scene}>
        <Column justify="space-between" gap={14} style={styles.words}>
          <View>
            <Text variant="small" weight="semibold" color="muted">
              {t('myPoints')}
            </Text>
            <Text variant="hero" testID="points">
              {formatPoints(points)}
            </Text>
            <Text variant="small" color="muted">
              {streak ? t('streak', { n: streak }) : t('noStreak')}
            </Text>
          </View>
          <View>
            <Text variant="small" weight="bold" color="positive">
              {t(stage)}
            </Text>
            {next && (
              <Text variant="caption" color="muted">
                {t('growsIn', { points: formatPoints(next.from - earned) })}
              </Text>
            )}
          </View>
        </Column>
        <View style={styles.plot}>
          <Plant stage={stage} />
        </View>
      </Row>
      <Column gap={10} style={styles.trial}>
        <TrialProgress points={points} />
      </Column>
    </Card>
  );
}

const useStyles = themedStyles(({ tint }) => ({
  card: { overflow: 'hidden', paddingHorizontal: 0, paddingVertical: 0 },
  scene: { minHeight: 180, paddingLeft: space.inCard, paddingRight: 6, backgroundColor: tint('positive') },
  words: { flexShrink: 1, paddingVertical: space.gutter },
  plot: { flexGrow: 1, minWidth: 110, maxWidth: 260 },
  trial: { padding: space.inCard },
}));
