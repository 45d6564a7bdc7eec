import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { motion } from '@/constants/theme';

/** Runs from 0 to 1 on mounting. The kit does without Reanimated, which would weigh on the first web screen. */
export function useEntrance() {
  const [shown] = useState(() => new Animated.Value(0));
  useEffect(() => {
    let mounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (!mounted) return;
      Animated.timing(shown, {
        toValue: 1,
        duration: reduced ? 0 : motion.mediumMs,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
    return () => {
      mounted = false;
    };
  }, [shown]);
  return shown;
}
