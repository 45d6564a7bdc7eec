import { MINUTE_MS, seoulDay } from '@wontak/rules/seoul';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchClock(onChange: () => void) {
  const timer = setInterval(onChange, MINUTE_MS);
  const foreground = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** Today in Seoul, kept current on a screen that stays open overnight. */
export const useToday = () => useSyncExternalStore(watchClock, () => seoulDay(new Date()));

/** Whether the device's clock has yet to reach this instant. */
export const useIsBefore = (instant?: string | null) =>
  useSyncExternalStore(watchClock, () => !!instant && Date.now() < Date.parse(instant));
