import '@expo/metro-runtime';
import './lib/configure-zod';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppProviders } from './components/shell/AppProviders';
import { Column } from './components/ui/Flex';
import type { Services } from './lib/services';

const routes = require.context('./app', true, /\.tsx$/);

/** `banner` stands at the top of every screen. */
export function startApp(services: Services, banner?: ReactNode) {
  void preventAutoHideAsync();
  registerRootComponent(function Wontak() {
    return (
      <AppProviders services={services}>
        <Column fill>
          {banner}
          <ExpoRoot context={routes} />
        </Column>
      </AppProviders>
    );
  });
}
