import { formatWeight } from '@wontak/rules/allocation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped, useIsTight } from '@/components/ui/use-is-cramped';
import { radius } from '@/constants/theme';
import { Column, Row } from '../ui/Flex';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { usePortfolioText } from './text';

interface AssetRowProps {
  testID: string;
  /** Where room is short, a dot in the colour of the row's slice of the bar stands for it. */
  badge: ReactNode;
  sliceColor: string;
  name: string;
  weight: number | null;
  /** Null when it cannot be worked out. */
  value: string | null;
  waiting: boolean;
  onPress(): void;
  children: ReactNode;
}

/** What a holding's row and the cash row share. */
export function AssetRow({
  badge,
  sliceColor,
  name,
  weight,
  value,
  waiting,
  children,
  ...touch
}: AssetRowProps) {
  const t = usePortfolioText();
  const cramped = useIsCramped();
  const tight = useIsTight();
  const worth = (
    <Text weight="semibold" color={value ? 'heading' : 'muted'} tabular>
      {value ?? t('unavailable')}
    </Text>
  );
  return (
    <Touchable style={styles.row} {...touch}>
      {!cramped && <View style={styles.badge}>{badge}</View>}
      <Column fill gap={1}>
        <Row gap={6} align="flex-start">
          {cramped && <View style={[styles.dot, { backgroundColor: sliceColor }]} />}
          {/* Never cut short: funds often differ only in the last word of their names. */}
          <Text weight="semibold" color="heading" style={styles.name}>
            {name}
            {!!weight && (
              <Text variant="small" weight="semibold" color="muted">
                {` ${formatWeight(weight)}`}
              </Text>
            )}
          </Text>
          {!tight && worth}
        </Row>
        {tight && worth}
        {children}
        {waiting && (
          <Row style={styles.waiting}>
            <Pill tone="caution" icon="time-outline" label={t('waiting')} />
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 14 },
  badge: { paddingTop: 3 },
  dot: { width: 9, height: 9, marginTop: 7, borderRadius: radius.pill },
  // Without a minimum, a browser lets one long word push the value out of the card.
  name: { flex: 1, minWidth: 0 },
  waiting: { marginTop: 6 },
});
