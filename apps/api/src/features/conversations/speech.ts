import type { CitedText } from '@wontak/contracts/citations';
import type { FailureCode } from '@wontak/contracts/conversations';
import { ModelError, type Caller, type Model, type Prompt } from '../../integrations/model/model';
import type { Gate, GatedText } from './gate/gate';

/** In sentences. */
const SHORTEST_TURN = 2;
const FULL_TURN = 4;

export const emptyTally = () => ({ inputTokens: 0, outputTokens: 0, withheldSentences: 0 });
export type Tally = ReturnType<typeof emptyTally>;

/** The model as one conversation uses it: checked by its gate, counted, and stopped with it. */
export interface Voice {
  model: Model;
  gate: Gate;
  tally: Tally;
  signal: AbortSignal;
}

/** The model answered twice, and neither reply could be shown. */
export class UnusableReply extends Error {}

/** A reply that began and did not finish, which is worth asking for again. */
export const isUnfinished = (error: unknown) => error instanceof ModelError && error.kind !== 'unavailable';

export function failureCodeOf(error: unknown): FailureCode {
  if (error instanceof ModelError) return error.kind === 'cutOff' ? 'model_unusable' : 'model_unavailable';
  return error instanceof UnusableReply ? 'model_unusable' : 'internal';
}

export const callModel = ({ model, tally, signal }: Voice, prompt: Prompt, onText: Caller['onText']) =>
  model.stream(prompt, {
    signal,
    onText,
    onTokens({ input, output }) {
      tally.inputTokens += input;
      tally.outputTokens += output;
    },
  });

interface SentenceListener {
  onSentence(sentence: CitedText): void;
  /** The sentences so far are void, and a new reply follows. */
  onRestart(): void;
}

/** Streams one reply through the gate. One that is unfinished or not `usable` is asked for once more. */
export async function speak(
  voice: Voice,
  promptFor: (retry: boolean) => Prompt,
  { onSentence, onRestart }: SentenceListener,
  usable = (reply: GatedText) => reply.text !== '',
): Promise<GatedText> {
  for (const retry of [false, true]) {
    if (retry) onRestart();
    const reader = voice.gate.open();
    let sentences = 0;
    const pass = (sentence: CitedText) => {
      sentences++;
      onSentence(sentence);
    };
    try {
      await callModel(voice, promptFor(retry), (text) => reader.push(text).forEach(pass));
      reader.end().forEach(pass);
      if (usable(reader.result())) return reader.result();
    } catch (error) {
      // A model that rambles into its token limit has had its say. The half sentence at the end is never read.
      const rambled = error instanceof ModelError && error.cause === 'length';
      if (rambled && sentences >= (retry ? SHORTEST_TURN : FULL_TURN)) return reader.result();
      if (retry || !isUnfinished(error)) throw error;
    } finally {
      voice.tally.withheldSentences += reader.result().withheld.length;
    }
  }
  throw new UnusableReply('No sentence passed the gate');
}
