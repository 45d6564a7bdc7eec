import { Language } from '@wontak/contracts/common';
import { formatDay } from '@wontak/rules/format-date';
import { useLocalSearchParams } from 'expo-router';
import { useLanguage } from '@/lib/text/i18n';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { StackHeader, TabHeader } from '../ui/Headers';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { privacy } from './documents/privacy';
import { terms } from './documents/terms';
import { LegalSection } from './LegalSection';
import { OperatorCard } from './OperatorCard';
import { useLegalText } from './text';

export function LegalScreen() {
  const t = useLegalText();
  const { name, lang } = useLocalSearchParams();
  const ownLanguage = useLanguage();
  if (name !== 'terms' && name !== 'privacy') return <NotFoundScreen />;

  // A phone's in-app browser names the app's language, and has its own way back.
  const phoneLanguage = Language.safeParse(lang).data;
  const language = phoneLanguage ?? ownLanguage;
  const { revised, sections, details } = { terms, privacy }[name];
  const titles = {
    title: t(name, { lng: language }),
    subtitle: t('revised', { lng: language, day: formatDay(revised, language, { withYear: true }) }),
  };
  return (
    <Screen>
      {!phoneLanguage && <StackHeader {...titles} backTo="/legal" />}
      <ScreenScroll tabIndex={0}>
        {phoneLanguage && <TabHeader {...titles} />}
        {sections.map((section, index) => (
          <LegalSection key={section.heading.en} section={section} language={language} number={index + 1} />
        ))}
        <OperatorCard details={details} language={language} />
      </ScreenScroll>
    </Screen>
  );
}
