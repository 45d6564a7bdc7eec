import { index, pgTable, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** `email:<address>`, or an OpenID issuer and subject. Accounts never merge on an e-mail. */
    authId: text().notNull().unique(),
    email: text(),
    displayName: text().notNull(),
    createdAt: instant().notNull(),
    consentedAt: instant(),
    inviteCode: text().notNull().unique(),
    invitedBy: uuid().references((): AnyPgColumn => users.id, { onDelete: 'set null' }),
    inviteRewardedAt: instant(),
  },
  (table) => [index().on(table.invitedBy)],
);

/** Every table of a user's records takes this column, so that deleting the user deletes them. */
export const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: owner(), expiresAt: instant().notNull() },
  (table) => [index().on(table.userId)],
);
