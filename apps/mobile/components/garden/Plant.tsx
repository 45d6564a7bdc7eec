import type { PlantStage } from '@wontak/rules/garden';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Ellipse, G, Path, type SvgProps } from 'react-native-svg';
import { motion } from '@/constants/theme';
import { useTheme } from '@/lib/theme';
import { buds, plantShape } from './plant-shapes';

/** The plant on its mound, under the sun or, in the dark theme, the moon. It fills its parent. */
export function Plant({ stage }: { stage: PlantStage }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Sky />
      <Growth key={stage} stage={stage} />
      <Mound />
    </View>
  );
}

function Layer(props: SvgProps) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-85 -156 170 172"
      preserveAspectRatio="xMidYMax meet"
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}

function Sky() {
  const { colors, tint, scheme } = useTheme();
  if (scheme === 'light')
    return (
      <Layer>
        <Circle cx={60} cy={-128} r={19} fill={colors.caution} opacity={0.07} />
        <Circle cx={60} cy={-128} r={13} fill={tint('caution', 0.32)} />
        <Path
          d="M-76 -122 a6 6 0 0 1 1 -12 a9 9 0 0 1 17 -2 a7 7 0 0 1 2 14 Z"
          fill={colors.card}
          opacity={0.85}
        />
      </Layer>
    );
  return (
    <Layer>
      <G fill={tint('caution', 0.7)}>
        <Path d="M60 -141 a12 12 0 1 0 13 15 a10.5 10.5 0 0 1 -13 -15 Z" />
        <Circle cx={-66} cy={-134} r={1.4} />
        <Circle cx={-48} cy={-143} r={1} />
        <Circle cx={76} cy={-102} r={1} />
      </G>
    </Layer>
  );
}

function Mound() {
  const { tint } = useTheme();
  return (
    <Layer>
      <Path d="M-82 17 C-58 -7 58 -7 82 17 Z" fill={tint('positive', 0.3)} />
      <Path
        d="M-42 8 q-1 -6 -5 -9 M-41 8 q0 -7 2 -11 M-40 8 q2 -4 6 -6 M44 9 q-1 -5 -4 -7 M45 9 q1 -6 5 -8"
        fill="none"
        stroke={tint('positive', 0.6)}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </Layer>
  );
}

const LEAF_LENGTH = 40;

function Growth({ stage }: { stage: PlantStage }) {
  const { colors, tint } = useTheme();
  const { isWoody, outlines, leaves } = plantShape(stage);
  const Crop = stage === 'blossom' ? Flower : stage === 'fruit' && Persimmon;
  const scale = useSharedValue(0.8);
  useEffect(() => {
    scale.set(withTiming(1, { duration: motion.longMs, easing: Easing.out(Easing.back(1.5)) }));
  }, [scale]);
  const growing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.rooted, growing]}>
      <Layer>
        {stage === 'seed' && <Seed />}
        {leaves.map(({ x, y, angle, length }, index) => (
          <G key={index} transform={`translate(${x} ${y}) rotate(${angle}) scale(${length / LEAF_LENGTH})`}>
            <Path
              d="M0 0 C8 -14 28 -14 40 0 C28 13 8 13 0 0 Z"
              fill={tint('positive', index % 2 ? 0.68 : 0.8)}
            />
            <Path d="M0 0 Q20 -2 40 0 C28 13 8 13 0 0 Z" fill={tint('positive', index % 2 ? 0.8 : 0.93)} />
          </G>
        ))}
        {outlines.map((outline) => (
          <Path key={outline} d={outline} fill={isWoody ? tint('caution', 0.8) : colors.positive} />
        ))}
        {Crop &&
          buds.map(([x, y]) => (
            <G key={`${x} ${y}`} transform={`translate(${x} ${y})`}>
              <Crop />
            </G>
          ))}
      </Layer>
    </Animated.View>
  );
}

function Seed() {
  const { tint } = useTheme();
  return (
    <>
      <Path d="M3 -32 C20 -18 18 4 0 4 C-18 4 -17 -19 3 -32 Z" fill={tint('caution', 0.72)} />
      <Path
        d="M-2 -21 Q-8 -14 -7 -7"
        fill="none"
        stroke={tint('caution', 0.4)}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {['-18 -68', '4 -90', '20 -62'].map((top) => (
        <Path
          key={top}
          d={`M${top} q5 7 5 10 a5 5 0 0 1 -10 0 q0 -3 5 -10 Z`}
          fill={tint('fundamental', 0.45)}
        />
      ))}
    </>
  );
}

function Flower() {
  const { colors, tint, scheme } = useTheme();
  return (
    <>
      {[0, 72, 144, 216, 288].map((angle) => (
        <Circle
          key={angle}
          cy={-4.2}
          r={3.4}
          transform={`rotate(${angle})`}
          fill={tint('risk', scheme === 'dark' ? 1 : 0.3)}
        />
      ))}
      <Circle r={2.2} fill={scheme === 'dark' ? colors.heading : colors.risk} />
    </>
  );
}

function Persimmon() {
  const { colors, tint } = useTheme();
  return (
    <>
      <Ellipse rx={7.4} ry={6.6} fill={tint('risk', 0.88)} stroke={tint('positive')} />
      <Path d="M-4.5 -5 L0 -8.5 L4.5 -5 L1.5 -4.5 L0 -2.5 L-1.5 -4.5 Z" fill={colors.positive} />
    </>
  );
}

const styles = StyleSheet.create({ rooted: { transformOrigin: '50% 91%' } });
