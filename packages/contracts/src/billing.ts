import { z } from 'zod';
import { defineRoute } from './route';

export const ProductId = z.enum(['pro_monthly', 'pro_yearly', 'premium_monthly', 'premium_yearly']);
export type ProductId = z.infer<typeof ProductId>;

/** For a purchase, a renewal, a change of plan and a restore alike. It is safe to repeat. */
export const redeemReceipt = defineRoute({
  method: 'POST',
  path: '/billing/receipts',
  body: z.object({ receipt: z.string().min(1) }),
});
