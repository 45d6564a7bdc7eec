import { setTimeout as sleep } from 'node:timers/promises';
import type { BrokerId, BrokerKey } from '@wontak/contracts/brokers';
import { HOUR_MS, MINUTE_MS } from '@wontak/rules/seoul';
import { and, eq, gt, lte, notExists, or } from 'drizzle-orm';
import type { Core } from '../../core';
import { brokerLinks, brokerTokens } from '../../db/schema/portfolio';
import { BrokerError, type Broker, type BrokerConnection } from '../../integrations/broker/broker';
import type { TokenStore } from '../../integrations/broker/token-keeper';
import { hashKey } from './credentials';
import { keyInUse, refusalFor } from './refusals';

export interface BrokerDeps extends Core {
  brokers: Record<BrokerId, Broker>;
}

const READ_LIMIT_MS = 30_000;
/** Outlasts any read, and frees the key of a process that died. */
const LEASE_MS = MINUTE_MS;
const LEASE_POLL_MS = 100;
const LONGEST_WAIT_MS = 10_000;

/** A lease in a row and not a lock, which would hold a database connection for as long as the broker takes. */
async function leaseKey({ db, clock }: Core, userId: string, keyHash: string) {
  for (let waitedMs = 0; waitedMs < LONGEST_WAIT_MS; waitedMs += LEASE_POLL_MS) {
    const now = clock.now();
    const lease = { userId, leasedUntil: new Date(now.getTime() + LEASE_MS) };
    // A lease that ends implausibly late was taken before the clock was set back.
    const implausible = new Date(now.getTime() + 2 * LEASE_MS);
    const isFree = or(lte(brokerTokens.leasedUntil, now), gt(brokerTokens.leasedUntil, implausible));
    const { rowCount } = await db
      .insert(brokerTokens)
      .values({ keyHash, ...lease })
      .onConflictDoUpdate({
        target: brokerTokens.keyHash,
        set: lease,
        setWhere: isFree,
      });
    if (rowCount) {
      const stillOurs = and(
        eq(brokerTokens.keyHash, keyHash),
        eq(brokerTokens.leasedUntil, lease.leasedUntil),
      );
      return () => db.update(brokerTokens).set({ leasedUntil: now }).where(stillOurs);
    }
    await sleep(LEASE_POLL_MS);
  }
  throw keyInUse();
}

function tokenStoreFor({ db, secrets }: Core, keyHash: string): TokenStore {
  const purpose = `broker-token:${keyHash}`;
  const ofKey = eq(brokerTokens.keyHash, keyHash);
  return {
    async update(choose) {
      const [row] = await db.select().from(brokerTokens).where(ofKey);
      const { sealedToken, expiresAt } = row ?? {};
      const stored =
        sealedToken && expiresAt ? { value: secrets.open(purpose, sealedToken), expiresAt } : undefined;
      const token = await choose(stored);
      // An update and no insert, so that a token cannot come back after unlinking.
      if (token !== stored)
        await db
          .update(brokerTokens)
          .set({ sealedToken: secrets.seal(purpose, token.value), expiresAt: token.expiresAt })
          .where(ofKey);
      return token;
    },
  };
}

/** Runs `work` as the key's only user in any process, and turns the broker's errors into refusals. */
export async function withConnection<Result>(
  deps: BrokerDeps,
  { userId, broker }: { userId: string; broker: BrokerId },
  key: BrokerKey,
  work: (connection: BrokerConnection) => Promise<Result>,
) {
  const keyHash = hashKey(deps.secrets, broker, key);
  const release = await leaseKey(deps, userId, keyHash);
  const use = { tokenStore: tokenStoreFor(deps, keyHash), deadline: AbortSignal.timeout(READ_LIMIT_MS) };
  try {
    return await work(deps.brokers[broker](key, use));
  } catch (error) {
    if (!(error instanceof BrokerError)) throw error;
    deps.log.warn({ broker, fault: error.fault, code: error.code }, 'a broker account could not be read');
    throw refusalFor(error.fault);
  } finally {
    await release();
  }
}

/** Those of attempts that never became a link. */
export async function forgetStrayTokens({ db, clock }: Core) {
  const linksOfKey = db.select().from(brokerLinks).where(eq(brokerLinks.keyHash, brokerTokens.keyHash));
  const anHourAgo = new Date(clock.now().getTime() - HOUR_MS);
  await db.delete(brokerTokens).where(and(lte(brokerTokens.leasedUntil, anHourAgo), notExists(linksOfKey)));
}
