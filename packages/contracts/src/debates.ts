import { z } from 'zod';
import { Id, StockSymbol, typedText } from './common';
import { Conclusion, RunEvent, SpeechEvent } from './conversations';
import { limits } from './limits';
import { defineStream } from './route';

export const ROUNDS = 3;

const ConclusionEvent = Conclusion.extend({ type: z.literal('conclusion') });

export const PrechatEvent = SpeechEvent;
export type PrechatEvent = z.infer<typeof PrechatEvent>;

export const DebateEvent = z.discriminatedUnion('type', [...RunEvent.options, ConclusionEvent]);
export type DebateEvent = z.infer<typeof DebateEvent>;

/** Streams `started`, the user's own `message`, then the moderator's answer. It needs no receipt. */
export const askModerator = defineStream({
  method: 'POST',
  path: '/prechat',
  body: z.object({
    symbol: StockSymbol,
    prechatId: Id.nullish(),
    text: typedText(limits.messageCharacters).min(1),
  }),
  events: PrechatEvent,
});

/** Here and in pre-chat, a `prechatId` that is gone, or is another user's or stock's, is 404 `prechat_not_found`. */
export const startDebate = defineStream({
  method: 'POST',
  path: '/debates',
  body: z.object({ symbol: StockSymbol, prechatId: Id.nullish() }),
  events: DebateEvent,
});
