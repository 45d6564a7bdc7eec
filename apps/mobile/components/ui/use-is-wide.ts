import { useWindowDimensions } from 'react-native';
import { size } from '@/constants/theme';

export const useIsWide = () => useWindowDimensions().width >= size.sideRailFrom;
