import type { BillingService, StoreEntitlement } from '@/lib/billing/billing-service';
import { listPrices } from '@/lib/billing/prices';
import { askHowPurchaseEnds } from './StoreSheet';

/** The app's side of the store stand-in in dev/billing, which issues the receipts. */
export function createSampleBilling(storeUrl: string): BillingService {
  async function callStore(method: string, path: string): Promise<StoreEntitlement | null> {
    const response = await fetch(`${storeUrl}/${path}`, { method });
    if (!response.ok) throw new Error(`The store answered ${response.status}`);
    return response.json();
  }
  const currentEntitlement = (userId: string) => callStore('GET', userId);

  return {
    getProducts: async () => listPrices,
    async purchase(productId, userId) {
      const ending = await askHowPurchaseEnds(productId);
      if (ending === 'fail') throw new Error('The card was declined');
      return ending === 'cancel' ? null : callStore('POST', `${userId}/${productId}`);
    },
    restore: currentEntitlement,
    currentEntitlement,
  };
}
