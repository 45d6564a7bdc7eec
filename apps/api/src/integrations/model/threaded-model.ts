import { extname } from 'node:path';
import { Worker, type WorkerOptions } from 'node:worker_threads';
import { breather } from '../../lib/breather';
import type { Log } from '../../log';
import { ModelError, type Caller, type Prompt } from './model';
import type { Order, Report } from './model-thread';
import type { ModelSettings } from './openai-model';

// Beside this file in both src/ and the built dist/.
const THREAD = new URL(`model-thread${extname(import.meta.url)}`, import.meta.url);
/** Half the default, which is plenty for garbage that lives as briefly as a token's. */
const HEAP = { maxYoungGenerationSizeMb: 24 };
/** How often text is collected. At full load it gives way to requests, and to the ends of calls, which never wait. */
const COLLECTING = { leastMs: 50, mostMs: 1500 };

/**
 * Calls the model from a thread of its own. A crowd's replies are tens of thousands of tiny reads a second, and
 * on the main thread every query and new connection would wait behind them.
 */
export function createThreadedModel(settings: ModelSettings, log: Log, options?: WorkerOptions) {
  const listeners = new Map<number, (report: Report) => void>();
  let thread: Worker | undefined;
  let lastId = 0;
  let isClosed = false;
  let collecting: Promise<void> | undefined;

  const order = (what: Order) => thread?.postMessage(what);

  async function collectTexts() {
    do {
      await breather(COLLECTING);
      order({ type: 'report' });
    } while (listeners.size);
    collecting = undefined;
  }

  function startThread() {
    if (isClosed) throw new ModelError('unavailable', 'The server is stopping');
    return new Worker(THREAD, { ...options, workerData: settings, resourceLimits: HEAP })
      .on('message', (reports: Report[]) => reports.forEach((report) => listeners.get(report.id)?.(report)))
      .on('error', (error) => log.error({ error }, 'model thread failed'))
      .on('exit', () => {
        thread = undefined;
        const ending: Report['ending'] = {
          tokens: [],
          failure: { kind: 'broken', cause: 'Its thread stopped' },
        };
        listeners.forEach((listener, id) => listener({ id, text: '', ending }));
      });
  }

  async function stream(prompt: Prompt, { signal, onText, onTokens }: Caller) {
    signal.throwIfAborted();
    const id = ++lastId;
    const stop = () => order({ type: 'stop', id });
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
      thread ??= startThread();
      order({ type: 'call', id, prompt });
      collecting ??= collectTexts();
    }).finally(() => {
      listeners.delete(id);
      signal.removeEventListener('abort', stop);
    });
    for (const use of tokens) onTokens(use);
    signal.throwIfAborted();
    if (failure?.cause instanceof Error) Object.assign(failure.cause, failure.traits);
    if (failure) throw new ModelError(failure.kind, failure.cause);
  }

  return {
    stream,
    async close() {
      isClosed = true;
      await thread?.terminate();
    },
  };
}
