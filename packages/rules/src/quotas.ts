import type { Allowance, Tier } from '@wontak/contracts/membership';
import { nextSeoulDayStart, nextSeoulMonthStart, seoulDay, seoulMonth } from './seoul';

/** Debates and analyses are counted by the Seoul month, pre-chat questions by the Seoul day. */
export const quotas: Record<Tier, Record<Allowance, number>> = {
  free: { debates: 3, analyses: 0, prechat: 20 },
  pro: { debates: 60, analyses: 20, prechat: Infinity },
  premium: { debates: 300, analyses: 100, prechat: Infinity },
};

export const remaining = (tier: Tier, allowance: Allowance, used: number) =>
  Math.max(0, quotas[tier][allowance] - used);

export const quotaPeriod = (allowance: Allowance, now: Date) =>
  allowance === 'prechat' ? seoulDay(now) : seoulMonth(now);

export const quotaRenewsAt = (allowance: Allowance, now: Date) =>
  allowance === 'prechat' ? nextSeoulDayStart(now) : nextSeoulMonthStart(now);
