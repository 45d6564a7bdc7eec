import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function lightHaptic() {
  // A phone without a haptic engine rejects, and nothing is lost by it.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
