import type { Language } from '@wontak/contracts/common';
import { setBackgroundColorAsync } from 'expo-system-ui';
import type { Theme } from '@/constants/theme';

/** Makes what the system draws around the app match it. */
export function matchSystemChrome({ theme }: { theme: Theme; language: Language }) {
  void setBackgroundColorAsync(theme.colors.page);
}
