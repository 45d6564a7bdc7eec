/** What the mocked native modules read. `openApp` resets it. */
export const phone = {
  language: 'en',
  connected: true,
  keychain: new Map<string, string>(),
  networkListeners: new Set<(state: { isConnected: boolean }) => void>(),
};
