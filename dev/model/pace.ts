import type { ServerResponse } from 'node:http';

export interface Pace {
  chunkDelayMs: number;
  /** How many pieces each reply is cut into. */
  chunks?: number;
}

/** About 3.3 s a call, and so 13 s a debate. */
export const lifelikePace: Pace = { chunkDelayMs: 55, chunks: 60 };

export function cutIntoChunks(text: string, count = 20) {
  const characters = [...text];
  const boundary = (index: number) => Math.ceil((index * characters.length) / count);
  return Array.from({ length: count }, (_, index) =>
    characters.slice(boundary(index), boundary(index + 1)).join(''),
  );
}

/** Node accepts one connection a turn of the event loop, so long turns would leave a crowd's new calls waiting. */
const WRITES_A_TURN = 10;
const waitingWrites = new Set<() => void>();

function writeSome() {
  let left = WRITES_A_TURN;
  for (const write of waitingWrites) {
    if (left-- === 0) return void setImmediate(writeSome);
    waitingWrites.delete(write);
    write();
  }
}

function queueWrite(write: () => void) {
  if (!waitingWrites.size) setImmediate(writeSome);
  waitingWrites.add(write);
}

/** Each event is due at a fixed time from the start, so a busy process does not stretch the reply. */
export function writePaced(response: ServerResponse, events: string[], delayMs: number, onEnd: () => void) {
  let sent = 0;
  function writeUpTo(due: number) {
    if (due <= sent) return;
    response.write(events.slice(sent, due).join(''));
    sent = due;
  }
  function finish() {
    writeUpTo(events.length);
    onEnd();
  }
  if (!delayMs) return finish();

  const startedAt = performance.now();
  const writeDue = () =>
    writeUpTo(Math.min(events.length, Math.round((performance.now() - startedAt) / delayMs)));
  const ticker = setInterval(queueWrite, delayMs, writeDue);
  setTimeout(() => {
    clearInterval(ticker);
    finish();
  }, delayMs * events.length);
}
