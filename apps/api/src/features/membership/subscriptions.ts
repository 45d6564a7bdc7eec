import { and, eq, lt } from 'drizzle-orm';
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

export async function redeem({ db, clock, receiptVerifier }: BillingDeps, userId: string, receipt: string) {
  if (!receiptVerifier) throw noBilling();
  const purchase = await receiptVerifier.verify(receipt);
  if (!purchase) throw receiptInvalid();
  const now = clock.now();
  if (purchase.expiresAt <= now) throw receiptExpired();

  await db.transaction(async (transaction) => {
    await lockEntitlements(transaction, userId);
    const before = await subscribedUntil(transaction, userId, now);
    await recordPurchase(transaction, userId, purchase);
    const after = await subscribedUntil(transaction, userId, now);
    if (after !== before) await postponeProDays(transaction, userId, after - before, now);
  });
}
