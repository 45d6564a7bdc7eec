import type { FailureCode, RunEvent } from '@wontak/contracts/conversations';
import type { FactSheet } from '@wontak/contracts/facts';
import { once } from 'node:events';
import type { Core } from '../../../core';
import type { EventSink } from '../../../http/event-stream';
import { newMessage, type MessageDraft } from '../messages';
import { emptyTally, failureCodeOf, type Tally } from '../speech';
import { sendStarted } from '../started';
import type { MessageWriter } from './message-writer';
import { openForReceipt, settleAsFailed } from './run-rows';
import type { Outcome } from './signals';

/** What the work of a run may use. Whatever it sends and says reaches the reader in that order. */
export interface Run<Event> {
  /** Aborts when the run ends, for whatever reason. */
  signal: AbortSignal;
  tally: Tally;
  send(event: Event): void;
  /** Stores a message, then sends it. */
  say(draft: MessageDraft): void;
}

/** What the reader pays for. It is stored before `closing`, and `reveal` is sent only after the receipt. */
interface RunResult<Event> {
  store(conversationId: string): Promise<void>;
  reveal: Event;
}

export type Work<Event> = (run: Run<Event>) => Promise<RunResult<Event>>;

export interface LiveRun {
  id: string;
  sheet: FactSheet;
  /** Aborted with an `Outcome` as its reason. */
  ending: AbortController;
}

/** Takes a stored run from `started` to `done` or `failed`. It never rejects. */
export async function streamRun<Event>(
  core: Core & { storeMessage: MessageWriter },
  { id, sheet, ending }: LiveRun,
  work: Work<Event>,
  sink: EventSink<Event | RunEvent>,
) {
  const { clock, log, settings, storeMessage } = core;
  const { signal } = ending;
  const ended = signal.aborted || once(signal, 'abort');
  const tally = emptyTally();
  const end = (code: FailureCode) => ending.abort(code);
  const onDisconnect = () => end('disconnected');

  function onFault(error: unknown) {
    if (!signal.aborted) log.error({ error, conversationId: id }, 'conversation failed');
    end(failureCodeOf(error));
  }

  // Events queue behind the messages being stored, so that the next model call never waits for the database.
  let outbox: Promise<unknown> = Promise.resolve();
  let position = 0;
  function enqueue(step: () => unknown) {
    outbox = outbox.then(step);
    outbox.catch(onFault);
  }
  const send = (event: Event | RunEvent) => enqueue(() => sink.send(event));
  function say(draft: MessageDraft) {
    signal.throwIfAborted();
    const message = newMessage(draft, clock.now());
    const stored = storeMessage({ ...message, conversationId: id, position: position++ });
    stored.catch(onFault);
    enqueue(() => stored);
    send({ type: 'message', ...message });
  }

  let result: RunResult<Event> | undefined;
  let receiptTimer: NodeJS.Timeout | undefined;
  if (sink.signal.aborted) onDisconnect();
  sink.signal.addEventListener('abort', onDisconnect);
  try {
    sendStarted(sink, id, sheet);
    result = await work({ signal, tally, send, say });
    await outbox;
    signal.throwIfAborted();
    await result.store(id);
    if (!(await openForReceipt(core, id, tally))) end('interrupted');
    signal.throwIfAborted();
    // The receipt comes on a connection of its own, so from here the stream may drop without harm.
    sink.signal.removeEventListener('abort', onDisconnect);
    send({ type: 'closing' });
    receiptTimer = setTimeout(end, settings.RECEIPT_WAIT_MS, 'no_receipt');
  } catch (error) {
    onFault(error);
  }

  await Promise.allSettled([ended, outbox]);
  clearTimeout(receiptTimer);
  let outcome: Outcome = signal.reason;
  try {
    if (outcome !== 'done') outcome = await settleAsFailed(core, id, outcome, tally);
  } catch (error) {
    log.error({ error, conversationId: id }, 'could not store a failure');
    // A receipt may have won. Only the database knows, so the stream ends without a verdict on it.
    if (!receiptTimer) sink.send({ type: 'failed', code: 'internal' });
    return { settled: false };
  }
  if (outcome === 'done' && result) sink.send(result.reveal);
  sink.send(outcome === 'done' ? { type: 'done' } : { type: 'failed', code: outcome });
  return { settled: true };
}
