import { View } from 'react-native';
import { radius, type Tone } from '@/constants/theme';
import { themedStyles, useTheme } from '@/lib/theme';

/** `share` runs from 0 to 1. */
export function ProgressBar({
  share,
  label,
  tone = 'primary',
}: {
  share: number;
  label: string;
  tone?: Tone;
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, share || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {share > 0 && <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.well },
  fill: { height: 6, minWidth: 6, borderRadius: radius.pill },
}));
