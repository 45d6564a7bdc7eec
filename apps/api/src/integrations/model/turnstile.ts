import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Lets one caller through on each turn of the event loop, so that a busy process starts calls more slowly.
 * Node accepts one connection a turn, and with too many replies streaming, new requests would time out.
 */
export function createTurnstile() {
  let last: Promise<void> = Promise.resolve();
  return () => (last = last.then(() => nextTurn()));
}
