import { extname } from 'node:path';
import { Worker, type WorkerOptions } from 'node:worker_threads';
import { ModelError, type Caller, type Model, type Prompt } from './model';
import type { Order, Report } from './model-thread';
import type { ModelSettings } from './openai-model';

// Beside this file in both src/ and the built dist/.
const THREAD = new URL(`model-thread${extname(import.meta.url)}`, import.meta.url);
/** Far more than it needs. Under a limit of this size, V8 lets much less garbage gather. */
const HEAP = { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 24 };

/**
 * Calls the model from a thread of its own. A crowd's replies are tens of thousands of tiny reads a second, and
 * on the main thread every query and new connection would wait behind them.
 */
export function createThreadedModel(settings: ModelSettings, options?: WorkerOptions) {
  const listeners = new Map<number, (report: Report) => void>();
  let thread: Worker | undefined;
  let lastId = 0;

  function startThread() {
    let cause: unknown = 'The model thread stopped';
    return new Worker(THREAD, { ...options, workerData: settings, resourceLimits: HEAP })
      .on('message', (reports: Report[]) => reports.forEach((report) => listeners.get(report.id)?.(report)))
      .on('error', (error) => (cause = error))
      .on('exit', () => {
        thread = undefined;
        const ending: Report['ending'] = { tokens: [], failure: { kind: 'broken', cause } };
        listeners.forEach((listener, id) => listener({ id, text: '', ending }));
      });
  }

  async function stream(prompt: Prompt, { signal, onText, onTokens }: Caller) {
    signal.throwIfAborted();
    const id = ++lastId;
    const stop = () => thread?.postMessage({ id } satisfies Order);
    signal.addEventListener('abort', stop);
    const { tokens, failure } = await new Promise<NonNullable<Report['ending']>>((resolve, reject) => {
      listeners.set(id, ({ text, ending }) => {
        try {
          if (text && !signal.aborted) onText(text);
          if (ending) resolve(ending);
        } catch (error) {
          stop();
          reject(error);
        }
      });
      (thread ??= startThread()).postMessage({ id, prompt } satisfies Order);
    }).finally(() => {
      listeners.delete(id);
      signal.removeEventListener('abort', stop);
    });
    for (const use of tokens) onTokens(use);
    signal.throwIfAborted();
    if (failure) throw new ModelError(failure.kind, failure.cause);
  }

  return { stream, close: async () => void (await thread?.terminate()) } satisfies Model & { close: unknown };
}
