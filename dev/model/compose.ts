import { writeConclusion } from './conclusion';
import { readDossier } from './dossier';
import { writePrechatAnswer } from './prechat';
import type { ChatRequest } from './protocol';
import type { Task } from './read-prompt';
import { writeReportSummary, writeSection } from './report/write-report';
import { writeTurn } from './turn';
import { weighEvidence, type Table } from './views';

const TABLES_KEPT = 500;
const tables = new Map<string, Table>();

/** A debate's ten calls begin alike, so their shared part is read once. */
function tableFor(sharedPart: string) {
  if (tables.size > TABLES_KEPT) tables.clear();
  const table = tables.get(sharedPart) ?? weighEvidence(readDossier(sharedPart));
  tables.set(sharedPart, table);
  return table;
}

export function composeReply(messages: ChatRequest['messages'], task: Task) {
  const table = tableFor(messages[0]?.content ?? '');
  const prompt = messages.at(-1)?.content ?? '';
  switch (task.kind) {
    case 'turn':
      return writeTurn(table, task, prompt);
    case 'conclusion':
      return writeConclusion(table, prompt);
    case 'prechat':
      return writePrechatAnswer(table);
    case 'section':
      return writeSection(table.dossier, task, prompt);
    case 'summary':
      return writeReportSummary(table.dossier, prompt);
  }
}
