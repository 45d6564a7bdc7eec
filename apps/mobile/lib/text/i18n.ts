import type { Language } from '@wontak/contracts/common';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';

export const deviceLanguage = (): Language => (getLocales()[0]?.languageCode === 'ko' ? 'ko' : 'en');

export const i18n = createInstance();

void i18n.init({
  lng: deviceLanguage(),
  resources: {},
  initAsync: false,
  // React draws values as text, so they need no escaping.
  interpolation: { escapeValue: false },
});

// i18next's own plurals need Intl.PluralRules, which Hermes lacks. Write {{n, counted(one: day; other: days)}}.
i18n.services.formatter?.add(
  'counted',
  (n: number, _language, { one, other }) => `${n} ${n === 1 ? one : other}`,
);

export const currentLanguage = () => i18n.language as Language;

function watchLanguage(onChange: () => void) {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

export const useLanguage = () => useSyncExternalStore(watchLanguage, currentLanguage);
