import { useIsFocused } from 'expo-router';

export const QUOTES_EVERY_MS = 15_000;

/** A query's options for refreshing only while its screen is in view and the app is in front. */
export const usePolling = (everyMs: number) => ({
  pollingInterval: useIsFocused() ? everyMs : 0,
  skipPollingIfUnfocused: true,
});
