import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { fontFiles } from '@/constants/fonts';
import { themes } from '@/constants/theme';
import { matchSystemChrome } from '@/lib/platform/system-chrome';
import { useAppSelector } from '@/lib/store/hooks';
import { selectSessionStatus } from '@/lib/store/session';
import { deviceLanguage, i18n } from '@/lib/text/i18n';
import { ThemeContext } from '@/lib/theme';

/** Applies theme, language and fonts, and holds the splash screen until they and the session are known. */
export function Appearance({ children }: { children: ReactNode }) {
  const preferences = useAppSelector((state) => state.preferences);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[preferences.theme === 'auto' ? systemScheme : preferences.theme];
  const language = preferences.language === 'auto' ? deviceLanguage() : preferences.language;
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    matchSystemChrome({ theme, language });
  }, [theme, language]);

  const [fontsLoaded, fontError] = useFonts(fontFiles);
  // A browser swaps the font in when it arrives; a phone needs it before the first text.
  const canDrawText = Platform.OS === 'web' || fontsLoaded || fontError !== null;
  const ready = useAppSelector(selectSessionStatus) !== 'restoring' && canDrawText;
  useEffect(() => {
    if (ready) hideSplashScreen();
  }, [ready]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {ready && children}
    </ThemeContext>
  );
}
