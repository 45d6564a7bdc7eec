import { z } from 'zod';
import { Citation, CitedText } from './citations';
import { Id, IdParams, Instant, Language, pageOf, StockSymbol } from './common';
import { WatchedCondition } from './conditions';
import { FactSheet, Judgment } from './facts';
import { Stock } from './market';
import { PortfolioSnapshot } from './portfolio-snapshot';
import { Outline, SectionName, Summary } from './reports';
import { defineRoute } from './route';

/** In speaking order. */
export const Analyst = z.enum(['risk', 'technical', 'fundamental']);
export type Analyst = z.infer<typeof Analyst>;

export const Speaker = z.enum(['user', 'moderator', ...Analyst.options]);
export type Speaker = z.infer<typeof Speaker>;

export const ConversationKind = z.enum(['prechat', 'debate', 'stockAnalysis', 'portfolioAnalysis']);
export type ConversationKind = z.infer<typeof ConversationKind>;

export const ConversationStatus = z.enum(['running', 'done', 'failed']);
export type ConversationStatus = z.infer<typeof ConversationStatus>;

export const FailureCode = z.enum([
  'disconnected',
  'no_receipt',
  'replaced',
  'deleted',
  'quota_exceeded',
  'model_unavailable',
  'model_unusable',
  'interrupted',
  'internal',
]);
export type FailureCode = z.infer<typeof FailureCode>;

export const Message = CitedText.extend({
  id: Id,
  speaker: Speaker,
  /** 1 to 3 for the analysts; 0 for the opening and for pre-chat; in a report, the section's number. */
  round: z.number(),
  section: SectionName.optional(),
  /** The colleague whose message of the round before this one answers. */
  answers: Analyst.nullable(),
  createdAt: Instant,
});
export type Message = z.infer<typeof Message>;

export const Conclusion = z.object({
  judgment: Judgment,
  summary: z.string(),
  reasons: z.array(z.string()).length(3),
  citations: z.object({ summary: z.array(Citation), reasons: z.array(z.array(Citation)) }),
  stances: z.record(Analyst, Judgment),
  /** `conditions` in words and in the same order, then at most one that exists in words alone. */
  wrongIf: z.array(z.string()).min(1),
  conditions: z.array(WatchedCondition),
});
export type Conclusion = z.infer<typeof Conclusion>;

const ConversationHead = z.object({
  id: Id,
  kind: ConversationKind,
  status: ConversationStatus,
  failure: FailureCode.nullable(),
  symbol: z.string().nullable(),
  stock: Stock.nullable(),
  judgment: Judgment.nullable(),
  createdAt: Instant,
});

export const ConversationSummary = ConversationHead.extend({
  /** In today's shares. Empty until the status is `done`. */
  conditions: z.array(WatchedCondition),
  /** The price's move since the debate, in percent. */
  changeSince: z.number().nullable(),
});
export type ConversationSummary = z.infer<typeof ConversationSummary>;

/** Only a deep analysis has an outline. */
const ConversationSheet = FactSheet.extend({ outline: Outline.optional() });

export const Conversation = ConversationHead.extend({
  language: Language,
  prechatId: Id.nullable(),
  sheet: ConversationSheet,
  contextSnapshot: PortfolioSnapshot,
  messages: z.array(Message),
  /** Null until the status is `done`. */
  conclusion: Conclusion.nullable(),
  /** Of a deep analysis, once the status is `done`. Its sections are the messages. */
  summary: Summary.optional(),
  withheldSentences: z.number(),
  tokens: z.object({ input: z.number(), output: z.number() }).optional(),
});
export type Conversation = z.infer<typeof Conversation>;

/** The events that every conversation's stream shares. */
export const SpeechEvent = z.discriminatedUnion('type', [
  ConversationSheet.extend({ type: z.literal('started'), conversationId: Id }),
  // One checked sentence to append as it is. Its citations index its own text. The `message` replaces the deltas.
  CitedText.extend({ type: z.literal('delta'), speaker: Speaker, round: z.number() }),
  Message.extend({ type: z.literal('message') }),
  z.object({ type: z.literal('done') }),
  z.object({ type: z.literal('failed'), code: FailureCode }),
]);

/** Those of a conversation that is paid for on receipt. */
export const RunEvent = z.discriminatedUnion('type', [
  ...SpeechEvent.options,
  z.object({ type: z.literal('closing') }),
]);
export type RunEvent = z.infer<typeof RunEvent>;

/** Newest first. Pre-chats are not listed. */
export const listConversations = defineRoute({
  method: 'GET',
  path: '/conversations',
  query: z.object({
    cursor: z.string().max(80).optional(),
    symbol: StockSymbol.optional(),
    kind: ConversationKind.optional(),
  }),
  reply: pageOf(ConversationSummary),
});

export const getConversation = defineRoute({
  method: 'GET',
  path: '/conversations/:id',
  params: IdParams,
  reply: Conversation,
});

export const deleteConversation = defineRoute({
  method: 'DELETE',
  path: '/conversations/:id',
  params: IdParams,
});

/**
 * The app's answer to `closing`. It proves that the reader is still there, and is what uses quota.
 * It is safe to repeat. The reply's status is `failed` when it came too late; before `closing` it is a 409.
 */
export const sendReceipt = defineRoute({
  method: 'POST',
  path: '/conversations/:id/receipt',
  params: IdParams,
  reply: Conversation,
});
