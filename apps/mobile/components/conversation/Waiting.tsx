import type { Persona } from '@wontak/rules/cast';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { motion, radius, typeScale, type Tone } from '@/constants/theme';
import { useTheme } from '@/lib/theme';
import { PersonaAvatar } from '../cast/PersonaAvatar';
import { Column, Row } from '../ui/Flex';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { useWaitingLabel } from './use-waiting-label';

interface DotsProps {
  tone: Tone;
  size: number;
}

function Dot({ tone, size, place }: DotsProps & { place: number }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    const beat = withRepeat(withTiming(0.3, { duration: motion.longMs }), -1, true);
    opacity.set(withDelay((place * motion.longMs) / 3, beat));
  }, [opacity, place]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const backgroundColor = useTheme().colors[tone];
  return (
    <Animated.View
      style={[{ width: size, height: size, borderRadius: radius.pill, backgroundColor }, pulse]}
    />
  );
}

export function WaitingDots(dots: DotsProps) {
  return (
    <Row aria-hidden gap={4} style={styles.dots}>
      {[0, 1, 2].map((place) => (
        <Dot key={place} place={place} {...dots} />
      ))}
    </Row>
  );
}

/** Stands where a speaker's bubble is about to be. */
export function WaitingRow({ persona, label }: { persona: Persona; label: string }) {
  const words = useWaitingLabel(label);
  return (
    <Row gap={10}>
      <PersonaAvatar persona={persona} />
      <WaitingDots tone={persona} size={8} />
      <Text variant="small" color="muted" style={styles.label}>
        {words}
      </Text>
    </Row>
  );
}

export function ThreadSkeleton() {
  return [72, 116, 94].map((height) => (
    <Row key={height} gap={10} align="flex-start">
      <Skeleton width={32} height={32} />
      <Column fill gap={8}>
        <Skeleton width="30%" />
        <Skeleton height={height} />
      </Column>
    </Row>
  ));
}

const styles = StyleSheet.create({ dots: { height: typeScale.caption.lineHeight }, label: { flex: 1 } });
