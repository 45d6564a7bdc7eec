import { startApp } from '@/start-app';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createHttpBackend } from '@/lib/backend/http-backend';
import { createSampleBilling } from './sample-billing';
import { SampleDataMark } from './SampleDataMark';
import { StoreSheet } from './StoreSheet';

// The API runs on the machine that served the app: on its own port under Metro, on the same one for an export.
const webUrl = Platform.OS === 'web' ? location.origin : `http://${Constants.expoConfig?.hostUri}`;
const apiUrl = new URL('/v1', webUrl);
apiUrl.port = process.env.EXPO_PUBLIC_API_PORT ?? apiUrl.port;

// Metro and the browser tests name the store's port. Otherwise it is the dev server's, next to the API's.
const { SAMPLE_STORE_PORT = Number(apiUrl.port) + 1 } = globalThis as { SAMPLE_STORE_PORT?: number };
const storeUrl = new URL('/store', webUrl);
storeUrl.port = process.env.EXPO_PUBLIC_STORE_PORT ?? String(SAMPLE_STORE_PORT);

startApp(
  { backend: createHttpBackend(apiUrl.href), billing: createSampleBilling(storeUrl.href), webUrl },
  <>
    {process.env.EXPO_PUBLIC_SAMPLE_DATA !== 'false' && <SampleDataMark />}
    <StoreSheet />
  </>,
);
