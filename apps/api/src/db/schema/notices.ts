import type { NoticeWords } from '@wontak/contracts/notices';
import { integer, jsonb, pgTable } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { owner } from './users';

/** Only the newest is ever shown, so withdrawing it brings no older one back. */
export const notices = pgTable('notices', {
  version: integer().primaryKey().generatedAlwaysAsIdentity(),
  words: jsonb().$type<NoticeWords>().notNull(),
  publishedAt: instant().notNull(),
  withdrawnAt: instant(),
});

export const noticeSnoozes = pgTable('notice_snoozes', {
  userId: owner().primaryKey(),
  version: integer().notNull(),
  until: instant().notNull(),
});
