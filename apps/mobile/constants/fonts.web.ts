import { FontDisplay } from 'expo-font';
import type * as Native from './fonts';

const swapIn = (uri: string) => ({ uri, display: FontDisplay.SWAP });

// The subset holds the common syllables at a sixth of the size; the system's font draws the rare ones.
export const fontFiles: typeof Native.fontFiles = {
  'Pretendard-Regular': swapIn(
    require('pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2'),
  ),
  'Pretendard-SemiBold': swapIn(
    require('pretendard/dist/web/static/woff2-subset/Pretendard-SemiBold.subset.woff2'),
  ),
  'Pretendard-Bold': swapIn(require('pretendard/dist/web/static/woff2-subset/Pretendard-Bold.subset.woff2')),
};

export const fontFamilies: typeof Native.fontFamilies = {
  regular: 'Pretendard-Regular, system-ui, sans-serif',
  semibold: 'Pretendard-SemiBold, system-ui, sans-serif',
  bold: 'Pretendard-Bold, system-ui, sans-serif',
};
