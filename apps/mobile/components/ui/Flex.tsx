import { View, type ViewProps, type ViewStyle } from 'react-native';

interface FlexProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...rest }: FlexProps) {
  return (
    <View
      style={[{ gap, alignItems: align, justifyContent: justify }, fill && { flex: 1 }, style]}
      {...rest}
    />
  );
}

export function Row({ gap = 8, align = 'center', wrap, style, ...rest }: FlexProps & { wrap?: boolean }) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
      {...rest}
    />
  );
}
