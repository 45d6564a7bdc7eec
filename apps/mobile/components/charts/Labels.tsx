import { typeScale, type Tone } from '@/constants/theme';
import { themedStyles } from '@/lib/theme';
import { Text, type TextProps } from '../ui/Text';

const LABEL_HEIGHT = typeScale.caption.lineHeight + 2;

export interface Level {
  value: number;
  label: string;
  tone?: Tone;
}

/** ’26.09, from YYYY-MM or a plain date. */
export const shortMonth = (day: string) => `’${day.slice(2, 4)}.${day.slice(5, 7)}`;

/** It has a fixed place in the drawing, so it keeps its size. The reading above the chart does scale. */
export function AxisLabel(props: TextProps) {
  return <Text variant="caption" color="muted" allowFontScaling={false} numberOfLines={1} {...props} />;
}

/** Each sits on its line, or under it when the label before has taken that place. */
function placeLabels(levels: Level[], y: (value: number) => number) {
  let free = -Infinity;
  return [...levels]
    .sort((a, b) => b.value - a.value)
    .map((level) => {
      const above = y(level.value) - LABEL_HEIGHT;
      const top = above >= free ? above : Math.max(free, y(level.value) + 2);
      free = top + LABEL_HEIGHT;
      return { ...level, top };
    });
}

export function LevelLabels({ levels, y }: { levels: Level[]; y(value: number): number }) {
  const styles = useStyles();
  return placeLabels(levels, y).map(({ label, tone = 'caution', top }) => (
    <AxisLabel key={label} weight="semibold" color={tone} style={[styles.level, { top }]}>
      {label}
    </AxisLabel>
  ));
}

const useStyles = themedStyles(({ colors }) => ({
  level: { position: 'absolute', paddingHorizontal: 4, borderRadius: 4, backgroundColor: colors.card },
}));
