import { openLegalPage } from '@/lib/platform/web-version';
import { useServices } from '@/lib/services';
import { useLanguage } from '@/lib/text/i18n';
import { ConsentPoints } from '../consent/ConsentPoints';
import { RowGroup } from '../ui/Card';
import { SectionHeader, StackHeader } from '../ui/Headers';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { disclaimerSections } from './documents/disclaimer';
import { LegalSection } from './LegalSection';
import { useLegalText } from './text';

const pages = [
  { name: 'terms', icon: 'document-text-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
] as const;

export function DisclaimerScreen() {
  const t = useLegalText();
  const language = useLanguage();
  const { webUrl } = useServices();
  return (
    <Screen>
      <StackHeader title={t('overview')} />
      <ScreenScroll>
        <RowGroup>
          {pages.map(({ name, icon }) => (
            <ListRow
              key={name}
              role="link"
              leading={<Icon name={icon} />}
              title={t(name)}
              onPress={() => openLegalPage(webUrl, name)}
            />
          ))}
        </RowGroup>
        <SectionHeader title={t('disclaimer')} />
        <ConsentPoints />
        {disclaimerSections.map((section) => (
          <LegalSection key={section.heading.en} section={section} language={language} />
        ))}
      </ScreenScroll>
    </Screen>
  );
}
