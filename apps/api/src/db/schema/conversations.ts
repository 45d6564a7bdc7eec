import type { Citation, CitedText } from '@wontak/contracts/citations';
import type { Language } from '@wontak/contracts/common';
import type { Condition, ConditionState, WatchedCondition } from '@wontak/contracts/conditions';
import type {
  Analyst,
  ConversationKind,
  ConversationStatus,
  FailureCode,
  Speaker,
} from '@wontak/contracts/conversations';
import type { FactSheet, Judgment } from '@wontak/contracts/facts';
import type { Stock } from '@wontak/contracts/market';
import type { PortfolioSnapshot } from '@wontak/contracts/portfolio-snapshot';
import type { SectionName } from '@wontak/contracts/reports';
import { sql } from 'drizzle-orm';
import {
  date,
  doublePrecision,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { owner } from './users';

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    kind: text().$type<ConversationKind>().notNull(),
    /** A pre-chat is always `done`: it needs no receipt, and can be added to at any time. */
    status: text().$type<ConversationStatus>().notNull(),
    failure: text().$type<FailureCode>(),
    symbol: text(),
    /** The sheet's stock, price and newest quarter again, so that no list or job reads a sheet. */
    stock: json().$type<Stock>(),
    price: doublePrecision(),
    quarterEnd: date(),
    language: text().$type<Language>().notNull(),
    prechatId: uuid().references((): AnyPgColumn => conversations.id, { onDelete: 'set null' }),
    sheet: json().$type<FactSheet>().notNull(),
    contextSnapshot: json().$type<PortfolioSnapshot>().notNull(),
    /** A deep analysis stores it before the receipt: read it only once the status is `done`. */
    summary: json().$type<CitedText[]>(),
    inputTokens: integer().notNull().default(0),
    outputTokens: integer().notNull().default(0),
    withheldSentences: integer().notNull().default(0),
    /** The API process that holds, or held, the stream. */
    runner: text(),
    /** Set once the hidden result is stored. A receipt counts only from then until this time. */
    receiptDueAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.userId, table.symbol, table.createdAt),
    index().on(table.prechatId),
    uniqueIndex('conversations_one_running')
      .on(table.userId, table.kind)
      .where(sql`${table.status} = 'running'`),
  ],
);

const partOfConversation = () =>
  uuid()
    .notNull()
    .references(() => conversations.id, { onDelete: 'cascade' });

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    conversationId: partOfConversation(),
    position: integer().notNull(),
    speaker: text().$type<Speaker>().notNull(),
    round: integer().notNull(),
    section: text().$type<SectionName>(),
    answers: text().$type<Analyst>(),
    text: text().notNull(),
    citations: json().$type<Citation[]>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.conversationId, table.position)],
);

/** Stored before the receipt: read it, and its conditions, only for a conversation that is `done`. */
export const conclusions = pgTable('conclusions', {
  conversationId: partOfConversation().primaryKey(),
  judgment: text().$type<Judgment>().notNull(),
  summary: json().$type<CitedText>().notNull(),
  reasons: json().$type<CitedText[]>().notNull(),
  stances: json().$type<Record<Analyst, Judgment>>().notNull(),
  /** The one "wrong if" that code cannot check. */
  wordedCondition: text(),
});

export const conditions = pgTable(
  'conditions',
  {
    conversationId: partOfConversation(),
    id: text().notNull(),
    position: integer().notNull(),
    symbol: text().notNull(),
    metric: text().$type<Condition['metric']>().notNull(),
    direction: text().$type<Condition['direction']>().notNull(),
    threshold: doublePrecision().notNull(),
    unit: text().$type<Condition['unit']>().notNull(),
    basis: text().$type<NonNullable<Condition['basis']>>(),
    startValue: doublePrecision().notNull(),
    endDate: date().notNull(),
    assetImpact: doublePrecision(),
    state: text().$type<ConditionState>().notNull().default('watching'),
    settledAt: instant(),
    reading: jsonb().$type<WatchedCondition['reading']>(),
    /** The last session whose data it was checked against. */
    checkedThrough: date(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.id] }),
    index('conditions_open_by_symbol')
      .on(table.symbol)
      .where(sql`${table.state} in ('watching', 'unchecked')`),
  ],
);

/** Kept apart from the conversations, so that deleting one does not lower the count. */
export const abandonedRuns = pgTable(
  'abandoned_runs',
  { conversationId: uuid().primaryKey(), userId: owner(), abandonedAt: instant().notNull() },
  (table) => [index().on(table.userId, table.abandonedAt)],
);
