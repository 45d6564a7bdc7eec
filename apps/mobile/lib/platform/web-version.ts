import { openBrowserAsync } from 'expo-web-browser';
import { currentLanguage } from '../text/i18n';

export async function openWebVersion(webUrl: string) {
  await openBrowserAsync(webUrl);
}

/** A phone reads it from the web version, so that an old release still shows the text in force. */
export async function openLegalPage(webUrl: string, name: 'terms' | 'privacy') {
  await openBrowserAsync(`${webUrl}/legal/${name}?lang=${currentLanguage()}`);
}
