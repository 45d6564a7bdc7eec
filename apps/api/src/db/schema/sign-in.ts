import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attempts: integer().notNull(),
  expiresAt: instant().notNull(),
});
