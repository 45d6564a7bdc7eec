import { setStringAsync } from 'expo-clipboard';
import type * as Native from './share';

export const shareText: typeof Native.shareText = async (text) => {
  if (!(await setStringAsync(text))) throw new Error('The browser refused the clipboard');
  return 'copied';
};

/** @alias */
export const shareTextFile: typeof Native.shareTextFile = shareText;
