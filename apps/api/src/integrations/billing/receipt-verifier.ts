import type { ProductId } from '@wontak/contracts/billing';

export interface VerifiedPurchase {
  /** Stays the same through renewals and changes of plan. */
  subscriptionId: string;
  productId: ProductId;
  purchasedAt: Date;
  expiresAt: Date;
}

/** The server's side of a store. */
export interface ReceiptVerifier {
  /** Gives undefined for a receipt that the store did not issue, and rejects when the store cannot be asked. */
  verify(receipt: string): Promise<VerifiedPurchase | undefined>;
  /** The newest purchase of a subscription that is still running. */
  latest(subscriptionId: string): Promise<VerifiedPurchase | undefined>;
}
