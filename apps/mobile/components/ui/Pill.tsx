import { StyleSheet, View } from 'react-native';
import { radius, type Tone } from '@/constants/theme';
import { useTheme } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A short status. It cannot be tapped; a compact Button can. */
export function Pill({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { tint } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: tint(tone) }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="small" weight="semibold" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
