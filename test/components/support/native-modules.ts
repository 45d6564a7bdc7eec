jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: require('./phone').phone.language }],
}));

jest.mock('expo-network', () => {
  const { phone } = require('./phone');
  return {
    getNetworkStateAsync: async () => ({ isConnected: phone.connected }),
    addNetworkStateListener(listener) {
      phone.networkListeners.add(listener);
      return { remove: () => phone.networkListeners.delete(listener) };
    },
  };
});

jest.mock('expo-secure-store', () => {
  const { keychain } = require('./phone').phone;
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

// The router's testing library puts Reanimated's own mock in place, and that lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
