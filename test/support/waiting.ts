import { expect } from 'vitest';

/** `expect.poll`, with patience for a busy machine. */
export const eventually = (read) => expect.poll(read, { timeout: 20_000, interval: 20 });

export function latch() {
  let open;
  const opened = new Promise((resolve) => (open = () => resolve(undefined)));
  return { open, opened };
}
