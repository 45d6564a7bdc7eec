import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, userEvent } from '@testing-library/react-native';
import type { Language } from '@wontak/contracts/common';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppProviders } from '@/components/shell/AppProviders';
import { sessionToken } from '@/lib/platform/session-token';
import { createMemoryBackend } from '../../backend/memory-backend';
import { sampleNow } from '../../support/sample-evidence';
import { phone } from './phone';

const STEP_MS = 250;

const routes = getMockContext('apps/mobile/app');
// Loading the screens now keeps a cold cache's transforming out of the first test's time limit.
for (const route of routes.keys()) routes(route);

/** In steps, so that a timer set by one render is run after it. */
export async function letTimePass(ms: number) {
  for (let passed = 0; passed < ms; passed += STEP_MS)
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
}

/** Starts the whole app at an address, on the in-memory backend and a fake clock. */
export async function openApp(
  address: string,
  { backend = createMemoryBackend(), language = 'en' as Language, signedIn = true, billing = undefined } = {},
) {
  jest.useFakeTimers({ now: sampleNow });
  jest.clearAllTimers();
  jest.clearAllMocks();
  Object.assign(phone, { language, connected: true });
  await AsyncStorage.clear();
  await (signedIn ? sessionToken.write(backend.records.token) : sessionToken.clear());

  render(
    <AppProviders services={{ backend, billing, webUrl: 'https://wontak.example' }}>
      <ExpoRoot context={routes} location={address} />
    </AppProviders>,
  );
  await letTimePass(2 * STEP_MS);

  async function setConnected(isConnected: boolean) {
    phone.connected = backend.reachable = isConnected;
    await act(async () => phone.networkListeners.forEach((listener) => listener({ isConnected })));
  }
  return { backend, setConnected, user: userEvent.setup() };
}
