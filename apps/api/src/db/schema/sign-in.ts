import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { owner } from './users';

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attempts: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** Someone who has left for a provider's page. */
export const providerVisits = pgTable('provider_visits', {
  stateHash: text().primaryKey(),
  provider: text().notNull(),
  returnTo: text().notNull(),
  verifierHash: text().notNull(),
  expiresAt: instant().notNull(),
});

/** Someone a provider has vouched for, until the app that holds the verifier collects the session. */
export const providerProofs = pgTable('provider_proofs', {
  codeHash: text().primaryKey(),
  provider: text().notNull(),
  verifierHash: text().notNull(),
  sealedPerson: text().notNull(),
  expiresAt: instant().notNull(),
});

/** Kept only to be revoked when the account is deleted. */
export const providerTokens = pgTable('provider_tokens', {
  userId: owner().primaryKey(),
  provider: text().notNull(),
  sealedToken: text().notNull(),
});

/** Keyed hashes of who has ever signed up. They outlive the account, so they have no owner and no date. */
export const signUpMarks = pgTable('sign_up_marks', { hash: text().primaryKey() });
