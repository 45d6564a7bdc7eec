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

/** Each event is due at a fixed time from the start, so a busy process does not stretch the reply. */
export function writePaced(response: ServerResponse, events: string[], delayMs: number, onEnd: () => void) {
  const startedAt = performance.now();
  let sent = 0;
  function writeDue() {
    if (response.destroyed) return;
    const elapsed = performance.now() - startedAt;
    const due = delayMs ? Math.floor(elapsed / delayMs) : events.length;
    if (due > sent) response.write(events.slice(sent, due).join(''));
    sent = due;
    if (sent >= events.length) onEnd();
    else setTimeout(writeDue, Math.ceil((sent + 1) * delayMs - elapsed));
  }
  writeDue();
}
