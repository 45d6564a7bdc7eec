import { StyleSheet, View } from 'react-native';
import { radius } from '@/constants/theme';
import { useTheme } from '@/lib/theme';
import { AnalystTrio } from '../cast/PersonaAvatar';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { pageStyles } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useIsTight } from '../ui/use-is-cramped';
import { useDebateText } from './text';
import { analystSeats } from './turns';

/** `spoken` counts the analysts' turns. */
export function ProgressCard({ title, spoken }: { title: string; spoken: number }) {
  const t = useDebateText();
  const { colors } = useTheme();
  return (
    <View style={[pageStyles.column, styles.pinned]}>
      <Card gap={8} style={styles.card}>
        <Row gap={10}>
          {!useIsTight() && <AnalystTrio size={24} />}
          <Text weight="semibold" color="heading" style={pageStyles.fill}>
            {title}
          </Text>
          <Text variant="small" color="muted" tabular>
            {`${spoken} / ${analystSeats.length}`}
          </Text>
        </Row>
        <Row
          accessible
          role="progressbar"
          aria-label={t('progress')}
          aria-valuemin={0}
          aria-valuemax={analystSeats.length}
          aria-valuenow={spoken}
          gap={3}
        >
          {analystSeats.map(({ speaker, round }, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                round > (analystSeats[index - 1]?.round ?? round) && styles.newRound,
                { backgroundColor: colors[index < spoken ? speaker : 'well'] },
              ]}
            />
          ))}
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingBottom: 8 },
  card: { paddingVertical: 12, paddingHorizontal: 14, borderRadius: radius.field },
  segment: { flex: 1, height: 5, borderRadius: radius.pill },
  newRound: { marginLeft: 5 },
});
