import Constants from 'expo-constants';
import { RowGroup } from '../ui/Card';
import { StackHeader } from '../ui/Headers';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { PreferenceCard } from './PreferenceCard';
import { useAccountText } from './text';
import { ValueRow } from './ValueRow';

export function SettingsScreen() {
  const t = useAccountText();
  return (
    <Screen>
      <StackHeader title={t('settings')} backTo="/account" />
      <ScreenScroll>
        <PreferenceCard name="language" icon="language-outline" options={['auto', 'ko', 'en']} />
        <PreferenceCard name="theme" icon="contrast-outline" options={['auto', 'light', 'dark']} />
        <RowGroup>
          <ValueRow
            icon="information-circle-outline"
            title={t('version')}
            value={Constants.expoConfig?.version}
          />
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
