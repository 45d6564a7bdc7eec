import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CitedText } from '@wontak/contracts/citations';
import type { Conversation, FailureCode, Message } from '@wontak/contracts/conversations';
import type { PrechatEvent } from '@wontak/contracts/debates';
import type { FactSheet } from '@wontak/contracts/facts';
import { isOffline, type Failure } from '../backend/failure';
import { sessionEnded } from './session';

export interface Prechat {
  id: string | null;
  sheet: FactSheet | null;
  messages: Message[];
  /** What is in the text box. */
  typed: string;
  /** A question that the server has not yet confirmed. */
  sending: string | null;
  /** The sentences so far of the answer. Null when none is awaited. */
  answer: CitedText[] | null;
  /** Why the last question was not taken. */
  refusal: Failure | null;
  /** Why the last question, though taken, went unanswered. */
  failure: FailureCode | null;
}

const blank: Prechat = {
  id: null,
  sheet: null,
  messages: [],
  typed: '',
  sending: null,
  answer: null,
  refusal: null,
  failure: null,
};

type BySymbol = Record<string, Prechat>;

const changing =
  <Payload = object>(change: (chat: Prechat, payload: Payload) => Partial<Prechat>) =>
  (chats: BySymbol, { payload }: PayloadAction<Payload & { symbol: string }>) => {
    const chat = chats[payload.symbol] ?? blank;
    chats[payload.symbol] = { ...chat, ...change(chat, payload) };
  };

function receive(chat: Prechat, { event }: { event: PrechatEvent }): Partial<Prechat> {
  switch (event.type) {
    case 'started':
      return { id: event.conversationId, sheet: event };
    case 'delta':
      return { answer: [...(chat.answer ?? []), event] };
    case 'message':
      return {
        // A question that is sent again comes back under its first id.
        messages: [...chat.messages.filter(({ id }) => id !== event.id), event],
        sending: null,
        answer: event.speaker === 'user' ? [] : null,
      };
    case 'failed':
      return { answer: null, failure: event.code };
    case 'done':
      return {};
  }
}

export const prechatsSlice = createSlice({
  name: 'prechats',
  initialState: {} as BySymbol,
  reducers: {
    questionTyped: changing((_, { typed }: { typed: string }) => ({ typed })),
    questionSent: changing((chat, { text }: { text: string }) => ({
      typed: chat.typed.trim() === text ? '' : chat.typed,
      sending: chat.failure && chat.messages.at(-1)?.text === text ? null : text,
      answer: [],
      refusal: null,
      failure: null,
    })),
    prechatEventCame: changing(receive),
    // A question that never reached the server goes back into the box; one that did keeps its bubble.
    questionDropped: changing(({ sending, typed }, { refusal }: { refusal: Failure }) =>
      sending
        ? { answer: null, sending: null, refusal, typed: `${sending}\n${typed}`.trim() }
        : { answer: null, failure: 'disconnected', refusal: isOffline(refusal) ? null : refusal },
    ),
    prechatRestored: changing((_, { saved: { id, sheet, messages } }: { saved: Conversation }) => ({
      id,
      sheet,
      messages,
      failure: messages.at(-1)?.speaker === 'user' ? 'disconnected' : null,
    })),
    prechatForgotten: changing((chat, { id }: { id: string | null }) =>
      id && chat.id === id ? { ...blank, typed: chat.typed, refusal: chat.refusal } : {},
    ),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => ({})),
  selectors: { selectPrechat: (chats, symbol: string) => chats[symbol] ?? blank },
});

export const {
  questionTyped,
  questionSent,
  prechatEventCame,
  questionDropped,
  prechatRestored,
  prechatForgotten,
} = prechatsSlice.actions;
export const { selectPrechat } = prechatsSlice.selectors;
