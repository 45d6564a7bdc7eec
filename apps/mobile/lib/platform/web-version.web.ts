import { router } from 'expo-router';
import type * as Native from './web-version';

// expo-web-browser would open a small pop-up window here, not a tab.
export const openWebVersion: typeof Native.openWebVersion = async (webUrl) => {
  window.open(webUrl, '_blank', 'noopener');
};

export const openLegalPage: typeof Native.openLegalPage = async (_, name) => router.push(`/legal/${name}`);
