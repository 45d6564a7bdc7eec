import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useTheme } from '@/lib/theme';
import { Toasts } from '../ui/Toasts';
import { fetchLaterScreensWhenIdle } from './later-screen';

export function RootLayout() {
  const { colors, scheme } = useTheme();
  useEffect(() => fetchLaterScreensWhenIdle(), []);
  // The navigator paints behind a screen while it slides in.
  const navigatorTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
    }),
    [colors, scheme],
  );
  return (
    <ThemeProvider value={navigatorTheme}>
      <Toasts>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
      </Toasts>
    </ThemeProvider>
  );
}
