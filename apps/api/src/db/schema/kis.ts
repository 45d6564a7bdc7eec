import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const kisTokens = pgTable('kis_tokens', {
  keyHash: text().primaryKey(),
  sealedToken: text().notNull(),
  expiresAt: instant().notNull(),
});

export const kisPace = pgTable('kis_pace', {
  keyHash: text().primaryKey(),
  nextSlotAt: instant().notNull(),
});
