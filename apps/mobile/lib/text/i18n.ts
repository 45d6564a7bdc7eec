import type { Language } from '@wontak/contracts/common';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

export const deviceLanguage = (): Language => (getLocales()[0]?.languageCode === 'ko' ? 'ko' : 'en');

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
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

export const useLanguage = () => useTranslation().i18n.language as Language;
