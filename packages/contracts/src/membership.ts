import { z } from 'zod';

export const Tier = z.enum(['free', 'pro', 'premium']);
export type Tier = z.infer<typeof Tier>;

export const TierSource = z.enum(['none', 'subscription', 'trial', 'invite']);
export type TierSource = z.infer<typeof TierSource>;

/** What a tier rations. A 402 names the one that ran out in `values.allowance`. */
export const Allowance = z.enum(['debates', 'analyses', 'prechat']);
export type Allowance = z.infer<typeof Allowance>;
