import { DAY_MS } from '@wontak/rules/seoul';

/** A clock that keeps running and can be moved. The API and the stand-ins share it. */
export function createMovableClock(startAt = new Date()) {
  let offsetMs = startAt.getTime() - Date.now();
  return {
    now: () => new Date(Date.now() + offsetMs),
    set(instant: Date | string) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    advance(ms: number) {
      offsetMs += ms;
    },
    advanceDays(days: number) {
      offsetMs += days * DAY_MS;
    },
  };
}

export type MovableClock = ReturnType<typeof createMovableClock>;
