import { afterAll } from 'vitest';
import { startTestStack } from './stack';

/** One stack for a whole test file: `const stack = await stackForFile()` at its top. */
export async function stackForFile(options) {
  const stack = await startTestStack(options);
  afterAll(() => stack.stop());
  return stack;
}
