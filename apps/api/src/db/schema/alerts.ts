import type { AlertDetail } from '@wontak/contracts/alerts';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { conversations } from './conversations';
import { owner } from './users';

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    /** Names the event, so that raising it again does nothing. */
    key: text().notNull(),
    symbol: text(),
    conversationId: uuid().references(() => conversations.id, { onDelete: 'cascade' }),
    detail: jsonb().$type<AlertDetail>().notNull(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.key),
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.conversationId),
  ],
);
