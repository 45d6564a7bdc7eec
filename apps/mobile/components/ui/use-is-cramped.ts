import { useWindowDimensions } from 'react-native';

function useWidthForText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** On a narrow phone, or with large text. Ornaments give way. */
export const useIsCramped = () => useWidthForText() < 360;

/** On a narrow phone with large text. What stood side by side is stacked. */
export const useIsTight = () => useWidthForText() < 290;
