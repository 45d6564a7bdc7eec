import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { motion } from '@/constants/theme';

/** Runs from 0 to 1 on mounting. The kit does without Reanimated, which would weigh on the first web screen. */
export function useEntrance() {
  const [shown] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      Animated.timing(shown, {
        toValue: 1,
        duration: reduced ? 0 : motion.mediumMs,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [shown]);
  return shown;
}
