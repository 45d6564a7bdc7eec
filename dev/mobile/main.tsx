import { startApp } from '@/start-app';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createHttpBackend } from '@/lib/backend/http-backend';
import { SampleDataMark } from './SampleDataMark';

// The API runs on the machine that served the app: on its own port under Metro, on the same one for an export.
const webUrl = Platform.OS === 'web' ? location.origin : `http://${Constants.expoConfig?.hostUri}`;
const apiUrl = new URL('/v1', webUrl);
apiUrl.port = process.env.EXPO_PUBLIC_API_PORT ?? apiUrl.port;

startApp(
  { backend: createHttpBackend(apiUrl.href), webUrl },
  process.env.EXPO_PUBLIC_SAMPLE_DATA !== 'false' && <SampleDataMark />,
);
