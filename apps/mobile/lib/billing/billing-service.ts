import type { ProductId } from '@wontak/contracts/billing';
import type { Currency } from '@wontak/contracts/common';

export interface StoreProduct {
  id: ProductId;
  price: number;
  currency: Currency;
}

export interface StoreEntitlement {
  productId: ProductId;
  expiresAt: string;
  /** The only part that the server believes. */
  receipt: string;
}

/** The app's side of a store. `userId` keeps apart the purchases of accounts that share a device. */
export interface BillingService {
  getProducts(): Promise<StoreProduct[]>;
  /** Also changes the plan of a running subscription. Gives null when the user cancels, and rejects when it fails. */
  purchase(productId: ProductId, userId: string): Promise<StoreEntitlement | null>;
  /** Asks the store afresh, which may make the user sign in to it. */
  restore(userId: string): Promise<StoreEntitlement | null>;
  /** The running subscription, also after a restart or a renewal. It never prompts. */
  currentEntitlement(userId: string): Promise<StoreEntitlement | null>;
}
