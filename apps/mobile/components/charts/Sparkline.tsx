import { area, line } from 'd3-shape';
import { View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/lib/theme';
import { extent, linearScale, useMeasuredWidth } from './scale';

const HEIGHT = 36;

/** A line over its own tint, down to `floor`. */
export function ShadedLine({
  points,
  floor,
  color,
}: {
  points: [number, number][];
  floor: number;
  color: string;
}) {
  return (
    <>
      <Path d={area().y0(floor)(points) ?? ''} fill={color} fillOpacity={0.08} />
      <Path d={line()(points) ?? ''} fill="none" stroke={color} strokeWidth={1.75} strokeLinejoin="round" />
    </>
  );
}

/** The shape of a series, beside the figures that carry its meaning. */
export function Sparkline({
  values,
  color,
  style,
}: Pick<ViewProps, 'style'> & { values: number[]; color: ColorName }) {
  const { colors } = useTheme();
  const [width, onLayout] = useMeasuredWidth();
  const x = linearScale([0, values.length - 1], [1, width - 1]);
  const y = linearScale(extent(values), [HEIGHT - 4, 2]);
  return (
    <View aria-hidden onLayout={onLayout} style={[{ height: HEIGHT }, style]}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT} style={{ position: 'absolute' }}>
          <ShadedLine
            points={values.map((value, at) => [x(at), y(value)])}
            floor={HEIGHT}
            color={colors[color]}
          />
        </Svg>
      )}
    </View>
  );
}
