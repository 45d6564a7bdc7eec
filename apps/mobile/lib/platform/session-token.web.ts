import type * as Native from './session-token';

const KEY = 'wontak.session';

// A browser has no keychain.
export const sessionToken: typeof Native.sessionToken = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
