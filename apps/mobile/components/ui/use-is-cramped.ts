import { useWindowDimensions } from 'react-native';

const ROOMY_FROM = 360;

/** On a narrow phone, or with large text. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_FROM;
}
