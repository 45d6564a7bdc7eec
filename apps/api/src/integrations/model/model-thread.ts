import pLimit from 'p-limit';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { ModelError, type Prompt, type TokenUse } from './model';
import { createOpenAiModel } from './openai-model';

export type Order =
  { type: 'call'; id: number; prompt: Prompt } | { type: 'stop'; id: number } | { type: 'report' };

/** What has become of a call since its last report. */
export interface Report {
  id: number;
  text: string;
  ending?: { tokens: TokenUse[]; failure?: Failure };
}

interface Failure extends Pick<ModelError, 'kind' | 'cause'> {
  /** An error loses these on its way between threads, and the log needs them. */
  traits?: Pick<NodeJS.ErrnoException, 'name' | 'code'>;
}

const port = parentPort!;
const model = createOpenAiModel(workerData);
const underWay = new Map<number, AbortController>();
const unreported = new Map<number, string>();
/** No call connects until the event loop's turn ends, so only a few begin in each. */
const fewAtATime = pLimit(30);

const report = (reports: Report[]) => port.postMessage(reports);

function reportTexts() {
  report(Array.from(unreported, ([id, text]) => ({ id, text })));
  unreported.clear();
}

async function call(id: number, prompt: Prompt) {
  const stop = new AbortController();
  const ending: Report['ending'] = { tokens: [] };
  underWay.set(id, stop);
  try {
    await fewAtATime(() => nextTurn());
    await model.stream(prompt, {
      signal: stop.signal,
      onText: (text) => unreported.set(id, (unreported.get(id) ?? '') + text),
      onTokens: (use) => ending.tokens.push(use),
    });
  } catch (error) {
    const { kind, cause } = error instanceof ModelError ? error : new ModelError('broken', String(error));
    const { name, code } = Object(cause);
    ending.failure = { kind, cause, traits: { name, code } };
  }
  report([{ id, text: unreported.get(id) ?? '', ending }]);
  unreported.delete(id);
  underWay.delete(id);
}

port.on('message', (order: Order) => {
  if (order.type === 'call') void call(order.id, order.prompt);
  else if (order.type === 'stop') underWay.get(order.id)?.abort();
  else reportTexts();
});
