import type { Queryable } from '../../../db/connect';
import { storeMessages, type PlacedMessage } from '../messages';

/**
 * Stores the messages of all runs through one connection. Those that arrive while a write is under way
 * share the next, so a crowd of debates neither fills the pool nor pays for a commit each.
 */
export function createMessageWriter(db: Queryable) {
  let waiting: PlacedMessage[] = [];
  let lastWrite: Promise<void> = Promise.resolve();

  function writeWaiting() {
    const batch = waiting;
    waiting = [];
    return storeMessages(db, batch);
  }

  return (message: PlacedMessage) => {
    if (waiting.push(message) === 1) lastWrite = lastWrite.then(writeWaiting, writeWaiting);
    // One bad row, such as a just-deleted debate's, must not fail the others.
    return lastWrite.catch(() => storeMessages(db, [message]));
  };
}

export type MessageWriter = ReturnType<typeof createMessageWriter>;
