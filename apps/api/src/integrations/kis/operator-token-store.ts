import { eq } from 'drizzle-orm';
import type { Core } from '../../core';
import { kisTokens } from '../../db/schema/kis';
import { takeTurn } from '../../db/take-turn';
import type { TokenStore } from '../broker/token-keeper';

/** Shares the operator's token among all processes. While it holds a connection it asks for no other. */
export function createOperatorTokenStore({ db, secrets, log }: Core, keyHash: string): TokenStore {
  const purpose = `kis-token:${keyHash}`;

  function unseal({ sealedToken, expiresAt }: typeof kisTokens.$inferSelect) {
    try {
      return { value: secrets.open(purpose, sealedToken), expiresAt };
    } catch (error) {
      log.warn({ error }, 'the stored KIS token was sealed with another key, and will be replaced');
      return undefined;
    }
  }

  return {
    update: (choose) =>
      db.transaction(async (transaction) => {
        await takeTurn(transaction, purpose);
        const [row] = await transaction.select().from(kisTokens).where(eq(kisTokens.keyHash, keyHash));
        const stored = row && unseal(row);
        const token = await choose(stored);
        if (token !== stored) {
          const sealed = { sealedToken: secrets.seal(purpose, token.value), expiresAt: token.expiresAt };
          await transaction
            .insert(kisTokens)
            .values({ keyHash, ...sealed })
            .onConflictDoUpdate({ target: kisTokens.keyHash, set: sealed });
        }
        return token;
      }),
  };
}
