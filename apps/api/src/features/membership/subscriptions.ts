import { DAY_MS } from '@wontak/rules/seoul';
import { and, between, eq, lt } from 'drizzle-orm';
import type { Core } from '../../core';
import type { Queryable } from '../../db/connect';
import { entitlements } from '../../db/schema/membership';
import type { ReceiptVerifier, VerifiedPurchase } from '../../integrations/billing/receipt-verifier';
import { postponeProDays } from './grants';
import { noBilling, receiptExpired, receiptInvalid, receiptTaken } from './refusals';
import { coveredUntil, lockEntitlements, readEntitlements } from './tier';

export interface BillingDeps extends Core {
  receiptVerifier?: ReceiptVerifier;
}

async function subscribedUntil(db: Queryable, userId: string, now: Date) {
  const running = await readEntitlements(db, userId, now);
  return coveredUntil(
    running.filter(({ source }) => source === 'subscription'),
    now,
  );
}

/** Only a later purchase replaces what is stored, so an old receipt cannot bring back an old plan. */
async function recordPurchase(db: Queryable, userId: string, purchase: VerifiedPurchase) {
  const { subscriptionId, productId, purchasedAt, expiresAt } = purchase;
  const terms = { productId, grantedAt: purchasedAt, endsAt: expiresAt };
  const isOwn = eq(entitlements.userId, userId);
  await db
    .insert(entitlements)
    .values({ userId, source: 'subscription', subscriptionId, ...terms })
    .onConflictDoUpdate({
      target: entitlements.subscriptionId,
      set: terms,
      setWhere: and(isOwn, lt(entitlements.grantedAt, purchasedAt)),
    });
  const owned = await db.$count(entitlements, and(isOwn, eq(entitlements.subscriptionId, subscriptionId)));
  if (!owned) throw receiptTaken();
}

const applyPurchase = (db: Queryable, userId: string, purchase: VerifiedPurchase, now: Date) =>
  db.transaction(async (transaction) => {
    await lockEntitlements(transaction, userId);
    const before = await subscribedUntil(transaction, userId, now);
    await recordPurchase(transaction, userId, purchase);
    const after = await subscribedUntil(transaction, userId, now);
    if (after !== before) await postponeProDays(transaction, userId, after - before, now);
  });

export async function redeem({ db, clock, receiptVerifier }: BillingDeps, userId: string, receipt: string) {
  if (!receiptVerifier) throw noBilling();
  const purchase = await receiptVerifier.verify(receipt);
  if (!purchase) throw receiptInvalid();
  const now = clock.now();
  if (purchase.expiresAt <= now) throw receiptExpired();
  await applyPurchase(db, userId, purchase, now);
}

/** A store may charge a little early, and goes on trying a declined card. */
const RENEWAL_WINDOW = { earlyMs: DAY_MS, lateMs: 3 * DAY_MS };

/** Asks the store about subscriptions near their end, so that a renewal does not wait for the app to be opened. */
export async function collectRenewals({ db, clock, log, receiptVerifier }: BillingDeps) {
  if (!receiptVerifier) return;
  const now = clock.now().getTime();
  const ending = await db
    .select()
    .from(entitlements)
    .where(
      between(
        entitlements.endsAt,
        new Date(now - RENEWAL_WINDOW.lateMs),
        new Date(now + RENEWAL_WINDOW.earlyMs),
      ),
    );
  for (const { userId, subscriptionId } of ending) {
    if (!subscriptionId) continue;
    try {
      const purchase = await receiptVerifier.latest(subscriptionId);
      if (purchase) await applyPurchase(db, userId, purchase, clock.now());
    } catch (error) {
      log.error({ error }, 'a renewal could not be checked');
    }
  }
}
