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

interface LevelLabelsProps {
  levels: Level[];
  /** The drawn series. A label takes the side where it hides less of it. */
  values: number[];
  y(value: number): number;
}

export function LevelLabels({ levels, values, y }: LevelLabelsProps) {
  const styles = useStyles();
  const middle = values.length / 2;
  const hidden = (half: number[], top: number) =>
    half.filter((value) => y(value) > top && y(value) < top + LABEL_HEIGHT).length;
  const side = (top: number) =>
    hidden(values.slice(0, middle), top) > hidden(values.slice(middle), top) ? { right: 12 } : { left: 0 };
  return placeLabels(levels, y).map(({ label, tone = 'caution', top }) => (
    <AxisLabel key={label} weight="semibold" color={tone} style={[styles.level, { top }, side(top)]}>
      {label}
    </AxisLabel>
  ));
}

const useStyles = themedStyles(({ colors }) => ({
  level: { position: 'absolute', paddingHorizontal: 4, borderRadius: 4, backgroundColor: colors.card },
}));
