import { Language } from '@wontak/contracts/common';
import { useMemo } from 'react';
import { i18n, useLanguage } from './i18n';

// A value named `count` would switch on i18next's plurals.
type Values = Record<string, string | number> & { count?: never };

/** Registers a feature's phrases, both languages side by side, and returns the hook that words them. */
export function defineText<Key extends string>(
  namespace: string,
  phrases: Record<Key, Record<Language, string>>,
) {
  for (const language of Language.options) {
    const entries = Object.entries<Record<Language, string>>(phrases).map(([key, phrase]) => [
      key,
      phrase[language],
    ]);
    i18n.addResourceBundle(language, namespace, Object.fromEntries(entries));
  }
  return function useText() {
    const language = useLanguage();
    return useMemo(
      () => i18n.getFixedT(language, namespace) as (key: Key, values?: Values) => string,
      [language],
    );
  };
}
