import { View } from 'react-native';
import { radius, size } from '@/constants/theme';
import { themedStyles } from '@/lib/theme';
import { Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** Spreads the options over the whole width. */
  spread?: boolean;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  spread,
}: SegmentedProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap={0} wrap>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.target, spread && styles.spread]}
          >
            <View style={[styles.face, spread && styles.narrow, chosen && styles.chosen]}>
              <Text weight="semibold" color={chosen ? 'onAccent' : 'muted'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  spread: { flexGrow: 1 },
  face: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  narrow: { paddingHorizontal: 6 },
  chosen: { backgroundColor: colors.primary },
}));
