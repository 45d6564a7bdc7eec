import { formatWeight } from '@wontak/rules/allocation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, type Tone } from '@/constants/theme';
import { useTheme } from '@/lib/theme';
import { stockColor } from '../portfolio/AllocationBar';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** `share` runs from 0 to 1. The figure beside it says the same in words. */
export function Bar({ share, tone }: { share: number; tone: Tone }) {
  const backgroundColor = stockColor(useTheme(), tone);
  return (
    share > 0 && <View aria-hidden style={[styles.bar, { width: `${share * 100}%`, backgroundColor }]} />
  );
}

interface WeightRowProps {
  name: string;
  detail?: ReactNode;
  /** In percent, like `scale`, which is the weight that fills the bar. */
  weight: number;
  scale: number;
  tone: Tone;
  /** It opens another screen. */
  leadsOn?: boolean;
  onPress?(): void;
}

export function WeightRow({ name, detail, weight, scale, tone, leadsOn, onPress }: WeightRowProps) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame style={styles.row} {...(onPress && { onPress })}>
      <Row>
        <Row fill wrap gap={0} align="baseline">
          <Text weight="semibold" color={onPress ? 'heading' : 'muted'} numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {!!detail && (
            <Text variant="small" color="muted" numberOfLines={1}>
              {detail}
            </Text>
          )}
        </Row>
        <Row gap={2}>
          <Text weight="semibold" color="heading" tabular>
            {formatWeight(weight)}
          </Text>
          {leadsOn && <Icon name="chevron-forward" size={15} color="muted" />}
        </Row>
      </Row>
      <Bar share={weight / scale} tone={tone} />
    </Frame>
  );
}

/** One part of total assets beside the rest. */
export function SplitBar({
  part,
  rest,
  weight,
  tone,
}: {
  part: string;
  rest: string;
  weight: number;
  tone: Tone;
}) {
  return (
    <Column gap={6}>
      <Row wrap justify="space-between" align="baseline">
        <Text variant="title" tabular color={tone}>{`${part} ${formatWeight(weight)}`}</Text>
        <Text variant="small" tabular color="muted">{`${rest} ${formatWeight(100 - weight)}`}</Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: useTheme().colors.well }]}>
        <Bar share={weight / 100} tone={tone} />
      </View>
    </Column>
  );
}

export function Footnote({ children }: { children: ReactNode }) {
  return (
    <Text variant="caption" color="muted">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, minWidth: 4, borderRadius: radius.pill },
  row: { minHeight: size.touch, justifyContent: 'center', gap: 4, paddingVertical: 6 },
  name: { marginRight: 6 },
});
