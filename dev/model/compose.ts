import { LRUCache } from 'lru-cache';
import { writeConclusion } from './conclusion';
import { readDossier } from './dossier';
import { writePrechatAnswer } from './prechat';
import type { ChatRequest } from './protocol';
import type { Task } from './read-prompt';
import { writeTurn } from './turn';
import { weighEvidence, type Table } from './views';

/** A debate's ten calls begin alike, so their shared part is read once. */
const tables = new LRUCache<string, Table>({
  max: 500,
  memoMethod: (sharedPart) => weighEvidence(readDossier(sharedPart)),
});

export function composeReply(messages: ChatRequest['messages'], task: Task) {
  const table = tables.memo(messages[0]?.content ?? '');
  const prompt = messages.at(-1)?.content ?? '';
  switch (task.kind) {
    case 'turn':
      return writeTurn(table, task, prompt);
    case 'conclusion':
      return writeConclusion(table, prompt);
    case 'prechat':
      return writePrechatAnswer(table);
  }
}
