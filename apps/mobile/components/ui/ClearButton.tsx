import { StyleSheet } from 'react-native';
import { size } from '@/constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A `trailing` for a field that holds text. */
export function ClearButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Touchable aria-label={label} style={styles.target} onPress={onPress}>
      <Icon name="close-circle" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: size.touch,
    height: size.touch,
    marginRight: -12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
