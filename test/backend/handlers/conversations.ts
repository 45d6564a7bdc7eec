import { randomUUID } from 'node:crypto';
import {
  deleteConversation,
  getConversation,
  listConversations,
  sendReceipt,
  type Conversation,
  type Message,
} from '@wontak/contracts/conversations';
import { sampleNow } from '../../support/sample-evidence';
import { handle, notFound, refusal } from '../handle';
import type { Records } from '../records';

export function conversationOf({ conversations }: Records, id: string) {
  const conversation = conversations.get(id);
  if (!conversation) throw notFound();
  return conversation;
}

export function addConversation(
  records: Records,
  fields: Pick<Conversation, 'kind' | 'sheet'> & Partial<Conversation>,
) {
  const conversation: Conversation = {
    id: randomUUID(),
    status: 'running',
    failure: null,
    symbol: fields.sheet.stock?.symbol ?? null,
    stock: fields.sheet.stock,
    judgment: null,
    createdAt: sampleNow.toISOString(),
    language: 'en',
    prechatId: null,
    contextSnapshot: records.snapshot,
    messages: [],
    conclusion: null,
    withheldSentences: 0,
    ...fields,
  };
  records.conversations.set(conversation.id, conversation);
  return conversation;
}

/** Stores a message and returns its event. */
export function say(conversation: Conversation, said: Pick<Message, 'speaker' | 'text'> & Partial<Message>) {
  const message = {
    id: randomUUID(),
    round: 0,
    answers: null,
    citations: [],
    createdAt: sampleNow.toISOString(),
    ...said,
  };
  conversation.messages.push(message);
  return { type: 'message', ...message } as const;
}

export const conversationHandlers = [
  handle(listConversations, ({ conversations }, { query }) => ({
    items: [...conversations.values()]
      .filter(({ kind, symbol }) => kind !== 'prechat' && (!query.symbol || symbol === query.symbol))
      .filter(({ kind }) => !query.kind || kind === query.kind)
      .map((saved) => ({ ...saved, conditions: saved.conclusion?.conditions ?? [], changeSince: null }))
      .reverse(),
    next: null,
  })),
  handle(getConversation, (records, { params }) => conversationOf(records, params.id)),
  handle(deleteConversation, ({ conversations }, { params }) => {
    if (!conversations.delete(params.id)) throw notFound();
  }),
  handle(sendReceipt, (records, { params }) => {
    const conversation = conversationOf(records, params.id);
    if (conversation.status !== 'running') return conversation;
    const finish = records.closing.get(params.id);
    if (!finish) throw refusal(409, 'not_closing');
    finish();
    return conversation;
  }),
];
