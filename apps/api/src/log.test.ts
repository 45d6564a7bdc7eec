import { expect, test } from 'vitest';
import { createLog } from './log';

test('a refusal that echoes the prompt is logged by its start, which holds nothing of the user', () => {
  const lines = [];
  const echo = new Error(`400 Invalid body: ${'A rule of the prompt. '.repeat(40)}\n    at my wedding fund`);
  createLog('info', { write: (line) => lines.push(line) }).error({
    error: new Error('failed', { cause: echo }),
  });
  expect(lines[0]).toContain('400 Invalid body');
  expect(lines[0]).toContain('log.test.ts');
  expect(lines[0]).not.toContain('wedding fund');
});
