import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '@/components/ui/use-is-cramped';
import { size } from '@/constants/theme';
import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useMarketText } from './text';

/** Four cells in a row, or two by two where that would not fit. */
export function FigureCells({ children }: { children: ReactNode }) {
  const slot = useIsCramped() ? styles.half : styles.share;
  return (
    <Row wrap gap={0}>
      {Children.map(children, (cell) => (
        <View style={slot}>{cell}</View>
      ))}
    </Row>
  );
}

export function FigureCell({
  label,
  value,
  onPress,
}: {
  label: string;
  value?: string | null;
  onPress?(): void;
}) {
  const t = useMarketText();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label} ${value ?? t('unavailable')}`}
      style={styles.cell}
      {...(onPress && { onPress })}
    >
      <Text variant="caption" color="muted" align="center">
        {label}
      </Text>
      <Text weight="bold" color={value ? 'heading' : 'muted'} tabular>
        {value ?? '–'}
      </Text>
    </Frame>
  );
}

const styles = StyleSheet.create({
  half: { width: '50%', paddingVertical: 2 },
  share: { flexGrow: 1 },
  cell: { minHeight: size.touch, alignItems: 'center', justifyContent: 'center' },
});
