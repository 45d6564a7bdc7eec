import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppProviders } from './components/shell/AppProviders';
import type { Services } from './lib/services';
import { routes } from './routes';

/** `overlay` is drawn above every screen. */
export function startApp(services: Services, overlay?: ReactNode) {
  void preventAutoHideAsync();
  registerRootComponent(function Wontak() {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
        {overlay}
      </AppProviders>
    );
  });
}
