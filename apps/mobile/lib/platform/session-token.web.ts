import type * as Native from './session-token';

export const SESSION_KEY = 'wontak.session';

// A browser has no keychain.
export const sessionToken: typeof Native.sessionToken = {
  read: async () => localStorage.getItem(SESSION_KEY),
  write: async (token) => localStorage.setItem(SESSION_KEY, token),
  clear: async () => localStorage.removeItem(SESSION_KEY),
};
