import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { providerTokens } from '../../db/schema/sign-in';
import { waitAtMost } from '../../lib/wait-at-most';
import type { Secrets } from '../../secrets';
import { requireProvider, type ProviderDeps } from './providers';

const LONGEST_WAIT_MS = 3000;

export interface ProviderToken {
  provider: string;
  refreshToken: string;
}

const purposeFor = (userId: string) => `provider token of ${userId}`;

export async function keepProviderToken(
  db: Queryable,
  secrets: Secrets,
  userId: string,
  { provider, refreshToken }: ProviderToken,
) {
  const row = { userId, provider, sealedToken: secrets.seal(purposeFor(userId), refreshToken) };
  await db.insert(providerTokens).values(row).onConflictDoUpdate({ target: providerTokens.userId, set: row });
}

/** Call it before deleting the user. A provider that fails or is slow does not hold the deletion up. */
export async function revokeProviderTokens(deps: ProviderDeps, userId: string) {
  const { db, secrets, log } = deps;
  const [kept] = await db.select().from(providerTokens).where(eq(providerTokens.userId, userId));
  if (!kept) return;
  const { provider, sealedToken } = kept;
  async function revoke() {
    try {
      await requireProvider(deps, provider).revoke(secrets.open(purposeFor(userId), sealedToken));
    } catch (error) {
      log.error({ error, provider }, 'provider token was not revoked');
    }
  }
  await waitAtMost(LONGEST_WAIT_MS, revoke());
}
