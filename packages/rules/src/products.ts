import type { ProductId } from '@wontak/contracts/billing';
import type { Tier } from '@wontak/contracts/membership';

export type PaidTier = Exclude<Tier, 'free'>;
type BillingPeriod = 'monthly' | 'yearly';

/** `listPrice` is in won. A store's own price takes its place wherever there is a store. */
export const products: Record<ProductId, { tier: PaidTier; period: BillingPeriod; listPrice: number }> = {
  pro_monthly: { tier: 'pro', period: 'monthly', listPrice: 9_900 },
  pro_yearly: { tier: 'pro', period: 'yearly', listPrice: 99_000 },
  premium_monthly: { tier: 'premium', period: 'monthly', listPrice: 24_900 },
  premium_yearly: { tier: 'premium', period: 'yearly', listPrice: 249_000 },
};

/** Rounded down, so that it never promises more than it gives. */
export const yearlySavingPercent = (monthlyPrice: number, yearlyPrice: number) =>
  Math.floor(100 - (100 * yearlyPrice) / (12 * monthlyPrice));
