import { useEffect, type ReactNode } from 'react';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { motion } from '@/constants/theme';

const RISE = 12;

interface EntranceProps {
  /** False for what was already there when the screen opened. */
  isNew: boolean;
  /** Read out on a phone. In a browser the thread's `log` role does that. */
  announcement?: string;
  children: ReactNode;
}

export function Entrance({ isNew, announcement, children }: EntranceProps) {
  const shown = useSharedValue(isNew ? 0 : 1);
  useEffect(() => {
    shown.set(withTiming(1, { duration: motion.mediumMs, easing: Easing.out(Easing.cubic) }));
  }, [shown]);
  useAnnouncement(isNew && announcement);
  const rise = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * RISE }],
  }));
  return <Animated.View style={rise}>{children}</Animated.View>;
}
